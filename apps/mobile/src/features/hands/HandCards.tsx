import type { HandPlay } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { MAX_CONTENT_WIDTH } from '../../ui/theme.ts';

/** The width of a card as a fraction of the screen's content width. */
const CARD_WIDTH_FRACTION = 0.096;

/** Hero's cards at the leading edge and the board at the trailing edge. */
export function HandCards({ play }: { play: HandPlay }): ReactNode {
  const { heroCards, board, assumedCards } = play;
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const cardWidth = Math.floor(contentWidth * CARD_WIDTH_FRACTION);
  return (
    <Row>
      <CardRow cards={heroCards} assumedCards={assumedCards} width={cardWidth} />
      <Fill />
      <CardRow cards={board} assumedCards={assumedCards} width={cardWidth} />
    </Row>
  );
}
