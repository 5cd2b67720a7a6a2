import {
  findDuplicateCard,
  formatCards,
  getCardIndex,
  type Card,
  type CardIndex,
} from '../cards.ts';
import { createCardSet } from './cardSet.ts';
import { evaluateCardSets, type HandStrength } from './strength.ts';

/** In ascending order of strength. */
const HAND_CATEGORIES = [
  'highCard',
  'pair',
  'twoPair',
  'threeOfAKind',
  'straight',
  'flush',
  'fullHouse',
  'fourOfAKind',
  'straightFlush',
] as const;

export type HandCategory = (typeof HAND_CATEGORIES)[number];

const EMPTY_CARD_SET = createCardSet([]);

/** Evaluates 5 to 7 distinct cards without validating them. */
export function evaluateCardIndexes(cardIndexes: readonly CardIndex[]): HandStrength {
  return evaluateCardSets(createCardSet(cardIndexes), EMPTY_CARD_SET);
}

export function evaluateCards(cards: readonly Card[]): HandStrength {
  if (cards.length < 5 || cards.length > 7 || findDuplicateCard(cards) !== null) {
    throw new RangeError(`cards (${formatCards(cards)}) must be 5 to 7 distinct cards`);
  }
  return evaluateCardIndexes(cards.map(getCardIndex));
}

export function getHandCategory(strength: HandStrength): HandCategory {
  const category = HAND_CATEGORIES[strength >> 26];
  if (category === undefined) throw new RangeError(`strength (${strength}) has no category`);
  return category;
}
