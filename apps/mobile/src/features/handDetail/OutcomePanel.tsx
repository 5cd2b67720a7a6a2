import type { Hand } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor } from '../../ui/theme.ts';
import { describePots, describeShownCards } from '../hands/descriptions.ts';
import type { HandFormat } from '../hands/handFormat.ts';

export function OutcomePanel({ hand, format }: { hand: Hand; format: HandFormat }): ReactNode {
  const { play, outcome } = hand;
  return (
    <Panel>
      <Row>
        <Text role="heading" variant="headline">
          Result
        </Text>
        <Fill>
          <FittedText variant="title" color={getProfitColor(outcome.result)} align="right">
            {format.formatResult(outcome.result)}
          </FittedText>
        </Fill>
      </Row>
      {outcome.shownCards.map((shown) => (
        <Row key={shown.seatIndex}>
          <Fill>
            <Text color="textSecondary">{describeShownCards(shown, play.board, format)}</Text>
          </Fill>
          <CardRow cards={shown.cards} assumedCards={play.assumedCards} width={26} />
        </Row>
      ))}
      {describePots(hand, format).map((line) => (
        <Text key={line} color="textSecondary">
          {line}
        </Text>
      ))}
    </Panel>
  );
}
