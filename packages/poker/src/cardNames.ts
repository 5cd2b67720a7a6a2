import { getRank, getSuit, type Card, type Rank, type Suit } from './cards.ts';

export const RANK_NAMES: Record<Rank, string> = {
  2: 'Two',
  3: 'Three',
  4: 'Four',
  5: 'Five',
  6: 'Six',
  7: 'Seven',
  8: 'Eight',
  9: 'Nine',
  T: 'Ten',
  J: 'Jack',
  Q: 'Queen',
  K: 'King',
  A: 'Ace',
};

export const SUIT_NAMES: Record<Suit, string> = {
  s: 'spades',
  h: 'hearts',
  d: 'diamonds',
  c: 'clubs',
};

export const SUIT_SYMBOLS: Record<Suit, string> = { s: '♠', h: '♥', d: '♦', c: '♣' };

/** Returns "Ace of spades". */
export function formatCardName(card: Card): string {
  return `${RANK_NAMES[getRank(card)]} of ${SUIT_NAMES[getSuit(card)]}`;
}

/** Returns the rank as a card's face prints it: "10" for T. */
export function formatRankSymbol(rank: Rank): string {
  return rank === 'T' ? '10' : rank;
}
