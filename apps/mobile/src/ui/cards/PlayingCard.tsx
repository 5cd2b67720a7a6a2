import { formatCardName } from '@poker-journal/poker/cardNames';
import { getRank, getSuit, type Card } from '@poker-journal/poker/cards';
import { findAssumedPart, type AssumedCard } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from '../layout/Row.tsx';
import { useSuitColors } from './cardAppearance.ts';
import { RANK_PATHS } from './rankPaths.ts';
import { SUIT_PATHS } from './SuitIcon.tsx';

/** Height and corner radius, as multiples of the width. */
const CARD_HEIGHT_RATIO = 1.38;
export const CARD_RADIUS_RATIO = 0.16;

const ASSUMED_OPACITY = 0.3;
const ASSUMED_LABELS = { suit: ', suit assumed', card: ', assumed' };

export function getCardShape(width: number): ViewStyle {
  return { width, height: width * CARD_HEIGHT_RATIO, borderRadius: width * CARD_RADIUS_RATIO };
}

interface PlayingCardProps {
  card: Card;
  width: number;
  /** What the player did not remember. It is drawn faded. */
  assumedPart?: AssumedCard['part'];
}

export function PlayingCard({ card, width, assumedPart }: PlayingCardProps): ReactNode {
  const suit = getSuit(card);
  const { faceColor, foregroundColor } = useSuitColors(suit);
  const label = formatCardName(card) + (assumedPart ? ASSUMED_LABELS[assumedPart] : '');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg aria-hidden width={width} height={width * CARD_HEIGHT_RATIO} viewBox="0 0 100 138">
        <Rect
          x={1}
          y={1}
          width={98}
          height={136}
          rx={100 * CARD_RADIUS_RATIO}
          fill={faceColor}
          stroke="#000000"
          strokeOpacity={0.16}
          strokeWidth={100 / width}
        />
        <Path
          d={RANK_PATHS[getRank(card)]}
          fill={foregroundColor}
          opacity={assumedPart === 'card' ? ASSUMED_OPACITY : 1}
        />
        <Path
          d={SUIT_PATHS[suit]}
          fill={foregroundColor}
          opacity={assumedPart ? ASSUMED_OPACITY : 1}
          transform="translate(26 75) scale(2)"
        />
      </Svg>
    </View>
  );
}

interface CardRowProps {
  cards: readonly Card[];
  width: number;
  assumedCards?: readonly AssumedCard[];
}

export function CardRow({ cards, width, assumedCards = [] }: CardRowProps): ReactNode {
  return (
    <Row style={{ gap: width / 10 }}>
      {cards.map((card) => (
        <PlayingCard
          key={card}
          card={card}
          width={width}
          assumedPart={findAssumedPart(card, assumedCards)}
        />
      ))}
    </Row>
  );
}
