import { DECK, getRank, getSuit, type CardIndex, type HoleCards } from '../cards.ts';
import { createCardSet, type CardSet } from '../evaluator/cardSet.ts';
import { getHandClass, HAND_CLASSES, type HandClass } from './handClasses.ts';

/** One two-card holding. */
export interface Combo {
  /** The index in COMBOS and in a Range. */
  readonly index: number;
  /** The higher card first. */
  readonly cards: HoleCards;
  readonly highCardIndex: CardIndex;
  readonly lowCardIndex: CardIndex;
  readonly cardSet: CardSet;
  readonly handClass: HandClass;
}

export const COMBO_COUNT = 1326;

/** Accepts two distinct cards in either order. */
function getComboIndex(firstCardIndex: CardIndex, secondCardIndex: CardIndex): number {
  const highCardIndex = Math.max(firstCardIndex, secondCardIndex);
  return (highCardIndex * (highCardIndex - 1)) / 2 + Math.min(firstCardIndex, secondCardIndex);
}

/** Ordered by highCardIndex, then by lowCardIndex. */
export const COMBOS: readonly Combo[] = DECK.flatMap((highCard, highCardIndex) =>
  DECK.slice(0, highCardIndex).map((lowCard, lowCardIndex): Combo => ({
    index: getComboIndex(highCardIndex, lowCardIndex),
    cards: [highCard, lowCard],
    highCardIndex,
    lowCardIndex,
    cardSet: createCardSet([highCardIndex, lowCardIndex]),
    handClass: getHandClass(
      getRank(highCard),
      getRank(lowCard),
      getSuit(highCard) === getSuit(lowCard),
    ),
  })),
);

const COMBOS_BY_HAND_CLASS = new Map<HandClass, Combo[]>(
  HAND_CLASSES.map((handClass) => [handClass, []]),
);
for (const combo of COMBOS) COMBOS_BY_HAND_CLASS.get(combo.handClass)?.push(combo);

/** Returns 6 combos for a pair, 4 for a suited hand and 12 for an offsuit hand. */
export function getHandClassCombos(handClass: HandClass): readonly Combo[] {
  return COMBOS_BY_HAND_CLASS.get(handClass) ?? [];
}

export function getCombo(firstCardIndex: CardIndex, secondCardIndex: CardIndex): Combo {
  const combo = COMBOS[getComboIndex(firstCardIndex, secondCardIndex)];
  if (combo === undefined || firstCardIndex === secondCardIndex) {
    throw new RangeError(
      `card indexes (${firstCardIndex}, ${secondCardIndex}) must be distinct and in [0, 51]`,
    );
  }
  return combo;
}
