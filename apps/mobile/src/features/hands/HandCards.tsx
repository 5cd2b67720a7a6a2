import type { HandPlay } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';

const CARD_WIDTH = 36;

/** Hero's cards at the leading edge and the board at the trailing edge. */
export function HandCards({ play }: { play: HandPlay }): ReactNode {
  const { heroCards, board, assumedCards } = play;
  return (
    <Row>
      <CardRow cards={heroCards} assumedCards={assumedCards} width={CARD_WIDTH} />
      <Fill />
      <CardRow cards={board} assumedCards={assumedCards} width={CARD_WIDTH} />
    </Row>
  );
}
