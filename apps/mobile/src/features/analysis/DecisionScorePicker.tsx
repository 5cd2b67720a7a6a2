import { DECISION_SCORES } from '@poker-journal/journal/decisionScore';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { setDecisionScore } from '@poker-journal/storage/hands/hands';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';

const QUESTION = 'How well did you play it?';

interface DecisionScorePickerProps {
  record: HandRecord;
  suggestedScore: number | null;
}

/** A suggestion is only outlined, and is never saved. Pressing the chosen score clears it. */
export function DecisionScorePicker({
  record,
  suggestedScore,
}: DecisionScorePickerProps): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const { playHaptic } = useServices();
  const toggleAction = useAction((score: number) => {
    playHaptic('selection');
    return setDecisionScore(store, record.id, score === record.decisionScore ? null : score);
  });

  return (
    <View style={styles.container}>
      <Row style={styles.heading}>
        <Text weight="semibold" maxFontSizeMultiplier={1.4}>
          {QUESTION}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {suggestedScore === null ? '5 is best' : `Suggested: ${suggestedScore} of 5`}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={QUESTION}>
        {DECISION_SCORES.map((score) => {
          const isSelected = score === record.decisionScore;
          return (
            <Touchable
              key={score}
              role="radio"
              label={`Score ${score} of 5`}
              aria-checked={isSelected}
              onPress={() => toggleAction.runOperation(score)}
              style={[
                styles.score,
                score === suggestedScore && record.decisionScore === null && styles.suggestedScore,
                isSelected && styles.selectedScore,
              ]}
            >
              <Text variant="headline" color={isSelected ? 'onAccent' : 'text'}>
                {score}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  score: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  suggestedScore: { borderColor: colors.accentText },
  selectedScore: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
