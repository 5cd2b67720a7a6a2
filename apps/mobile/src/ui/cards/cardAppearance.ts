import type { Suit } from '@poker-journal/poker/cards';
import { createContext, use } from 'react';

/** 'classic' is a colored rank on a white face; 'solid' is a white rank on the suit's color. */
export type CardStyle = 'classic' | 'solid';

export interface CardAppearance {
  cardStyle: CardStyle;
  isFourColor: boolean;
}

export const CARD_FACE_COLOR = '#FBFAF6';

const FOUR_SUIT_COLORS: Record<Suit, string> = {
  s: '#15191B',
  h: '#D22F2F',
  d: '#1B63D1',
  c: '#12803F',
};
const TWO_SUIT_COLORS = { ...FOUR_SUIT_COLORS, d: FOUR_SUIT_COLORS.h, c: FOUR_SUIT_COLORS.s };

export const CardAppearanceContext = createContext<CardAppearance>({
  cardStyle: 'classic',
  isFourColor: true,
});

export interface SuitColors {
  faceColor: string;
  foregroundColor: string;
}

export function useSuitColors(suit: Suit): SuitColors {
  const { cardStyle, isFourColor } = use(CardAppearanceContext);
  const suitColor = (isFourColor ? FOUR_SUIT_COLORS : TWO_SUIT_COLORS)[suit];
  return cardStyle === 'classic'
    ? { faceColor: CARD_FACE_COLOR, foregroundColor: suitColor }
    : { faceColor: suitColor, foregroundColor: CARD_FACE_COLOR };
}
