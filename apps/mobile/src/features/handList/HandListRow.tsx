import { formatStakes } from '@poker-journal/journal/sessions/game';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import type { ReactNode } from 'react';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { RowDivider } from '../../ui/lists/ListPanel.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, getProfitColor, spacing } from '../../ui/theme.ts';
import { useHandFormat } from '../hands/handFormat.ts';
import { joinParts } from '../sessions/sessionText.ts';

interface HandListRowProps {
  record: HandRecord;
  isHighlighted: boolean;
  onPress: () => void;
}

export function HandListRow({ record, isHighlighted, onPress }: HandListRowProps): ReactNode {
  const styles = useStyles();
  const format = useHandFormat(record);
  const { areNotesShown } = format.settings;
  const { hand, currency, notes, decisionScore } = record;
  const { setup, heroCards, board, assumedCards } = hand.play;
  const { result } = hand.outcome;

  return (
    <Touchable
      label={undefined}
      onPress={() => onPress()}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    >
      <RowDivider />
      <Row gap="md">
        <CardRow cards={heroCards} assumedCards={assumedCards} width={34} />
        <Fill style={styles.summary}>
          <Row>
            <Text weight="semibold" numberOfLines={1} style={styles.title}>
              {joinParts(format.heroPosition, formatStakes({ ...setup, currency }))}
            </Text>
            <Fill>
              <FittedText variant="headline" color={getProfitColor(result)} align="right">
                {format.formatResult(result)}
              </FittedText>
            </Fill>
          </Row>
          <Row style={styles.details}>
            <CardRow cards={board} assumedCards={assumedCards} width={19} />
            {decisionScore !== null && (
              <Text variant="caption" color="textSecondary">
                {`Score ${decisionScore}/5`}
              </Text>
            )}
          </Row>
        </Fill>
      </Row>
      {areNotesShown && notes !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {notes}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  highlightedRow: { backgroundColor: colors.surfaceRaised },
  summary: { gap: 2 },
  title: { maxWidth: '60%' },
  details: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
}));
