import { compareGroups } from '@poker-journal/journal/insights/groupComparison';
import { DIMENSIONS, groupSessions, type Dimension } from '@poker-journal/journal/insights/groups';
import { formatHeadline } from '@poker-journal/journal/insights/headline';
import type { InsightsSelection } from '@poker-journal/storage/insights/selection';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { ListPanelItem } from '../../../ui/lists/ListPanel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { tabStyles } from '../layout.tsx';
import { useOpenGroup } from '../useOpenGroup.ts';
import { GroupRow } from './GroupRow.tsx';

const DIMENSION_LABELS: Record<Dimension, string> = {
  month: 'Month',
  venue: 'Venue',
  weekday: 'Weekday',
  timeSlot: 'Time slot',
  length: 'Length',
  stakes: 'Stakes',
};

export function DimensionsTab({ sessions, currency }: InsightsSelection): ReactNode {
  const [dimension, setDimension] = useState<Dimension>('month');
  const openGroup = useOpenGroup(dimension);
  const groups = useMemo(() => groupSessions(sessions, dimension), [sessions, dimension]);
  const comparison = useMemo(() => compareGroups(groups), [groups]);
  const headline = formatHeadline(comparison, dimension, currency);
  const profits = groups.map(({ totals }) => totals.profit);
  const profitRange = { min: Math.min(0, ...profits), max: Math.max(0, ...profits) };

  return (
    <>
      <ChipScroller>
        {DIMENSIONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={DIMENSION_LABELS[option]}
            isSelected={option === dimension}
            onPress={() => setDimension(option)}
          />
        ))}
      </ChipScroller>
      <View style={tabStyles.scroller}>
        <FlashList
          key={dimension}
          data={groups}
          keyExtractor={({ key }) => `${dimension}:${key}`}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={tabStyles.content}
          ListHeaderComponent={
            <View style={styles.headline}>
              <Text role="heading" variant="title">
                {headline.title}
              </Text>
              <Text color="textSecondary">{headline.detail}</Text>
            </View>
          }
          renderItem={({ item: group, index }) => (
            <ListPanelItem isFirst={index === 0} isLast={index === groups.length - 1}>
              <GroupRow
                group={group}
                currency={currency}
                profitRange={profitRange}
                onPress={() => openGroup(group)}
              />
            </ListPanelItem>
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2, padding: spacing.xs, paddingBottom: spacing.lg },
});
