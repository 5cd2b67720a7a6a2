import { formatCount } from '@poker-journal/journal/numberFormat';
import { listOpponentSeats } from '@poker-journal/poker/betting/state';
import type { PlayedStreet } from '@poker-journal/poker/hand/frames';
import type { AssumedCard } from '@poker-journal/poker/hand/hand';
import type { BettingMetrics } from '@poker-journal/poker/hand/metrics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../ui/theme.ts';
import { DecisionStats } from '../hands/DecisionStats.tsx';
import { listActionLines, STREET_NAMES } from '../hands/descriptions.ts';
import type { HandFormat } from '../hands/handFormat.ts';

interface StreetPanelProps {
  playedStreet: PlayedStreet;
  assumedCards: AssumedCard[];
  metrics: BettingMetrics[];
  format: HandFormat;
}

/** A street's cards and actions, with the metrics of each hero decision. */
export function StreetPanel({
  playedStreet,
  assumedCards,
  metrics,
  format,
}: StreetPanelProps): ReactNode {
  const styles = useStyles();
  const { street, newCards, startPot, steps } = playedStreet;
  return (
    <Panel>
      <Row gap="md">
        <Text role="heading" variant="headline">
          {STREET_NAMES[street]}
        </Text>
        <CardRow cards={newCards} assumedCards={assumedCards} width={26} />
        <Fill>
          <FittedText color="textSecondary" align="right">
            {`Pot ${format.formatAmount(startPot)}`}
          </FittedText>
        </Fill>
      </Row>
      {listActionLines(steps, format).map(
        ({ text, step: { actionIndex, action, stateBefore } }) => {
          const decisionMetrics = metrics.find((decision) => decision.actionIndex === actionIndex);
          const opponentCount = listOpponentSeats(stateBefore, action.seatIndex).length;
          return decisionMetrics ? (
            <View key={actionIndex} style={styles.decision}>
              <Text weight="semibold">{text}</Text>
              <DecisionStats isNeutral metrics={decisionMetrics} />
              <Text
                variant="caption"
                color="textSecondary"
              >{`Equity against ${formatCount(opponentCount, 'random hand')}`}</Text>
            </View>
          ) : (
            <Text key={actionIndex} color="textSecondary">
              {text}
            </Text>
          );
        },
      )}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  decision: {
    gap: spacing.sm,
    marginHorizontal: -spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
