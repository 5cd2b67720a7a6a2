import { RECORDER_STEPS } from '@poker-journal/poker/recorder/draft';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout/Row.tsx';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '../../ui/theme.ts';

/** Decorative: the header's subtitle names the step. */
export function StepProgress({ stepNumber }: { stepNumber: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.track}>
      {RECORDER_STEPS.map((step, index) => (
        <View key={step} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
