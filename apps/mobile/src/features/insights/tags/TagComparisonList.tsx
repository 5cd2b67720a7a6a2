import type { TagComparison } from '@poker-journal/journal/insights/tagComparisons';
import { formatCount, formatNumber, formatPercent } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '../../../ui/layout/Row.tsx';
import { RowDivider } from '../../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { Meter } from '../../../ui/Meter.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../../ui/theme.ts';
import { PagedListPanel } from '../../../ui/lists/PagedListPanel.tsx';

function TagComparisonRow({ tag, withTag, withoutTag, difference }: TagComparison): ReactNode {
  const color = getProfitColor(difference);
  const rateWithTag = formatPercent(withTag.winRate);
  const rateWithoutTag = formatPercent(withoutTag.winRate);
  const sampleSizes = `${formatCount(withTag.sessionCount, 'session')} with, ${formatNumber(withoutTag.sessionCount)} without`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${tag.label}: won ${rateWithTag} against ${rateWithoutTag}, ${sampleSizes}`}
      style={styles.row}
    >
      <RowDivider />
      <View>
        <Row gap="xs" style={styles.heading}>
          <Fill>
            <Text weight="semibold">{tag.label}</Text>
          </Fill>
          <Text variant="headline" color={color} maxFontSizeMultiplier={1.3}>
            {rateWithTag}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            vs {rateWithoutTag}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {sampleSizes}
        </Text>
      </View>
      <Meter end={withTag.winRate} marker={withoutTag.winRate} color={color} />
    </View>
  );
}

export function TagComparisonList({ comparisons }: { comparisons: TagComparison[] }): ReactNode {
  return (
    <>
      <SectionHeader
        title="How often you win"
        subtitle="With each tag, against sessions without it"
      />
      <PagedListPanel>
        {comparisons.map((comparison) => (
          <TagComparisonRow key={comparison.tag.id} {...comparison} />
        ))}
      </PagedListPanel>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        A tag can go with a result without causing it.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  heading: { alignItems: 'baseline' },
  footnote: { paddingHorizontal: spacing.xs },
});
