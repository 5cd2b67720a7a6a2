/** In ascending order, so a rank's index is its strength. */
export const RANKS = ['2', '3', '4', '5', '6', '7', '8', '9', 'T', 'J', 'Q', 'K', 'A'] as const;
export const DESCENDING_RANKS = [...RANKS].reverse();
export const SUITS = ['c', 'd', 'h', 's'] as const;

export type Rank = (typeof RANKS)[number];
export type Suit = (typeof SUITS)[number];

/** The stored and transmitted form of a card, such as 'As' or 'Td'. */
export type Card = `${Rank}${Suit}`;
export type HoleCards = readonly [Card, Card];

/** The numeric form for hot loops: rankIndex * 4 + suitIndex, from 0 (2c) to 51 (As). */
export type CardIndex = number;

/** All 52 cards, in CardIndex order. */
export const DECK: readonly Card[] = RANKS.flatMap((rank) =>
  SUITS.map((suit): Card => `${rank}${suit}`),
);

const CARD_INDEX_BY_CARD = new Map<unknown, CardIndex>(DECK.map((card, index) => [card, index]));

export function isCard(value: unknown): value is Card {
  return CARD_INDEX_BY_CARD.has(value);
}

export function getRank(card: Card): Rank {
  // The Card type guarantees its first character.
  return card[0] as Rank;
}

export function getSuit(card: Card): Suit {
  // The Card type guarantees its second character.
  return card[1] as Suit;
}

export function getCardIndex(card: Card): CardIndex {
  const cardIndex = CARD_INDEX_BY_CARD.get(card);
  if (cardIndex === undefined) throw new RangeError(`card (${card}) must be a rank and a suit`);
  return cardIndex;
}

export function getCardAtIndex(cardIndex: CardIndex): Card {
  const card = DECK[cardIndex];
  if (card === undefined) throw new RangeError(`cardIndex (${cardIndex}) must be in [0, 51]`);
  return card;
}

/** Returns the index in RANKS: 0 for a two, 12 for an ace. */
export function getRankIndex(cardIndex: CardIndex): number {
  return cardIndex >> 2;
}

export function getSuitIndex(cardIndex: CardIndex): number {
  return cardIndex & 3;
}

/** Parses one card in either letter case. Throws a SyntaxError for any other text. */
export function parseCard(text: string): Card {
  const card = text.slice(0, 1).toUpperCase() + text.slice(1).toLowerCase();
  if (!isCard(card)) throw new SyntaxError(`card (${text}) must be a rank and a suit, such as As`);
  return card;
}

/** Parses cards with or without separators: 'AsKd', 'As Kd' or 'As, Kd'. */
export function parseCards(text: string): Card[] {
  return (text.replace(/[\s,]/g, '').match(/..?/g) ?? []).map(parseCard);
}

/** Parses exactly two cards. Throws a SyntaxError for any other text. */
export function parseHoleCards(text: string): HoleCards {
  const [firstCard, secondCard, ...extraCards] = parseCards(text);
  if (!firstCard || !secondCard || extraCards.length > 0) {
    throw new SyntaxError(`text (${text}) must be two cards, such as AsKd`);
  }
  return [firstCard, secondCard];
}

export function formatCards(cards: readonly Card[]): string {
  return cards.join('');
}

/** Returns the first card that appears twice, or null if all are distinct. */
export function findDuplicateCard(cards: readonly Card[]): Card | null {
  return cards.find((card, index) => cards.indexOf(card) !== index) ?? null;
}
