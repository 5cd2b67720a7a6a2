import { compareGroups } from '@poker-journal/journal/insights/groupComparison';
import { DIMENSIONS, groupSessions, type Dimension } from '@poker-journal/journal/insights/groups';
import { formatHeadline } from '@poker-journal/journal/insights/headline';
import type { InsightsSelection } from '@poker-journal/storage/insights/selection';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { Columns } from '../../../ui/layout/Columns.tsx';
import { useIsWideLayout } from '../../../ui/layout/SplitView.tsx';
import { ListPanelItem } from '../../../ui/lists/ListPanel.tsx';
import { PagedListPanel } from '../../../ui/lists/PagedListPanel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { TabScrollView, tabStyles } from '../layout.tsx';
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

/** Month and venue have about as many rows as the other dimensions together. */
const FIRST_COLUMN_DIMENSION_COUNT = 2;

interface DimensionProps extends InsightsSelection {
  dimension: Dimension;
}

interface DimensionContent {
  headline: ReturnType<typeof formatHeadline>;
  rows: ComponentProps<typeof GroupRow>[];
}

function useDimensionContent({ sessions, currency, dimension }: DimensionProps): DimensionContent {
  const openGroup = useOpenGroup(dimension);
  const groups = useMemo(() => groupSessions(sessions, dimension), [sessions, dimension]);
  const comparison = useMemo(() => compareGroups(groups), [groups]);
  const profits = groups.map(({ totals }) => totals.profit);
  const profitRange = { min: Math.min(0, ...profits), max: Math.max(0, ...profits) };
  return {
    headline: formatHeadline(comparison, dimension, currency),
    rows: groups.map((group) => ({
      group,
      currency,
      profitRange,
      onPress: () => openGroup(group),
    })),
  };
}

function DimensionHeadline({ title, detail }: DimensionContent['headline']): ReactNode {
  return (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{detail}</Text>
    </>
  );
}

function DimensionSection(props: DimensionProps): ReactNode {
  const { headline, rows } = useDimensionContent(props);
  return (
    <View>
      <View style={[styles.headline, styles.sectionHeadline]}>
        <Text variant="caption" weight="semibold" color="accentText">
          {DIMENSION_LABELS[props.dimension]}
        </Text>
        <DimensionHeadline {...headline} />
      </View>
      <PagedListPanel>
        {rows.map((row) => (
          <GroupRow key={row.group.key} {...row} />
        ))}
      </PagedListPanel>
    </View>
  );
}

function AllDimensions(selection: InsightsSelection): ReactNode {
  const sections = DIMENSIONS.map((dimension) => (
    <DimensionSection key={dimension} {...selection} dimension={dimension} />
  ));
  return (
    <TabScrollView>
      <Columns
        first={sections.slice(0, FIRST_COLUMN_DIMENSION_COUNT)}
        second={sections.slice(FIRST_COLUMN_DIMENSION_COUNT)}
      />
    </TabScrollView>
  );
}

function DimensionList(props: DimensionProps): ReactNode {
  const { headline, rows } = useDimensionContent(props);
  return (
    <View style={tabStyles.scroller}>
      <FlashList
        data={rows}
        keyExtractor={({ group }) => String(group.key)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tabStyles.content}
        ListHeaderComponent={
          <View style={styles.headline}>
            <DimensionHeadline {...headline} />
          </View>
        }
        renderItem={({ item: row, index }) => (
          <ListPanelItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <GroupRow {...row} />
          </ListPanelItem>
        )}
      />
    </View>
  );
}

/** Shows one dimension at a time on a phone, and all of them on a tablet. */
export function DimensionsTab(selection: InsightsSelection): ReactNode {
  const isWideLayout = useIsWideLayout();
  const [dimension, setDimension] = useState<Dimension>('month');
  if (isWideLayout) return <AllDimensions {...selection} />;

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
      <DimensionList key={dimension} {...selection} dimension={dimension} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2, padding: spacing.xs, paddingBottom: spacing.lg },
  sectionHeadline: { paddingTop: spacing.md },
});
