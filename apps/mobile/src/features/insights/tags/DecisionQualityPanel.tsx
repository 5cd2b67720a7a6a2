import { MAX_DECISION_SCORE } from '@poker-journal/journal/decisionScore';
import type { SlotQuality } from '@poker-journal/journal/insights/decisionQuality';
import { formatCount } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../../ui/theme.ts';

const MAX_BAR_HEIGHT = 110;

function SlotBar({ timeSlot, handCount, meanScore, isWorst }: SlotQuality): ReactNode {
  const styles = useStyles();
  const scoreText = meanScore?.toFixed(1);
  const handCountText = formatCount(handCount, 'hand');
  const height = ((meanScore ?? 0) / MAX_DECISION_SCORE) * MAX_BAR_HEIGHT;
  return (
    <View
      accessible
      role="group"
      aria-label={`${timeSlot.label}: ${scoreText ?? 'no score'}, ${handCountText}`}
      style={styles.slot}
    >
      <Text weight="semibold" color={scoreText ? 'text' : 'textSecondary'} align="center">
        {scoreText ?? '–'}
      </Text>
      <View style={[styles.bar, isWorst && styles.worstBar, { height }]} />
      <View style={styles.labels}>
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.1}>
          {timeSlot.label}
        </Text>
        <Text
          variant="micro"
          weight="medium"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {handCountText}
        </Text>
      </View>
    </View>
  );
}

export function DecisionQualityPanel({ slots }: { slots: SlotQuality[] }): ReactNode {
  const styles = useStyles();
  const worstLabels = slots.filter(({ isWorst }) => isWorst).map(({ timeSlot }) => timeSlot.label);
  return (
    <Panel>
      <View style={styles.heading}>
        <Row style={styles.titleRow}>
          <Text role="heading" variant="headline">
            Decision quality
          </Text>
          {worstLabels.length > 0 && (
            <Badge label={`Worst: ${worstLabels.join(', ')}`} color="loss" />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {slots.some(({ handCount }) => handCount > 0)
            ? `Your hand scores out of ${MAX_DECISION_SCORE}, by when you sat down`
            : 'Record a hand, analyse it and score your play to see when you decide best.'}
        </Text>
      </View>
      <Row style={styles.slots}>
        {slots.map((slot) => (
          <SlotBar key={slot.timeSlot.label} {...slot} />
        ))}
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: spacing.xs },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  slots: { alignItems: 'flex-end' },
  slot: { flex: 1, gap: spacing.xs + 2 },
  // Labels extend into the gaps, since a wrapped label would lift its bar off the baseline.
  labels: { marginHorizontal: -spacing.sm },
  bar: { minHeight: spacing.xs, borderRadius: radius.small, backgroundColor: colors.border },
  worstBar: { backgroundColor: colors.loss },
}));
