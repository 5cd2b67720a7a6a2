import { getCardIndex, type Card } from '../cards.ts';
import { createCardSet, hasCommonCard } from '../evaluator/cardSet.ts';
import { COMBO_COUNT, COMBOS, getHandClassCombos, type Combo } from './combos.ts';
import { HAND_CLASSES_BY_STRENGTH, type HandClass } from './handClasses.ts';

/** A weight in [0, 1] for each combo, by Combo.index. Functions never mutate a Range argument. */
export type Range = Float64Array;

export function createRange(getWeight: (combo: Combo) => number): Range {
  const range = new Float64Array(COMBO_COUNT);
  for (const combo of COMBOS) range[combo.index] = getWeight(combo);
  return range;
}

/** Returns the range of a random hand: every combo at weight 1. */
export function createFullRange(): Range {
  return new Float64Array(COMBO_COUNT).fill(1);
}

export function isFullRange(range: Range): boolean {
  return range.length === COMBO_COUNT && range.every((weight) => weight === 1);
}

/** Returns the strongest hand classes whose share of all combos is nearest to percent (0-100). */
export function getTopHandClasses(percent: number): HandClass[] {
  const targetComboCount = (COMBO_COUNT * percent) / 100;
  const handClasses: HandClass[] = [];
  let comboCount = 0;
  for (const handClass of HAND_CLASSES_BY_STRENGTH) {
    const classComboCount = getHandClassCombos(handClass).length;
    if (comboCount + classComboCount / 2 > targetComboCount) break;
    handClasses.push(handClass);
    comboCount += classComboCount;
  }
  return handClasses;
}

export function createTopPercentRange(percent: number): Range {
  const handClasses = new Set(getTopHandClasses(percent));
  return createRange((combo) => (handClasses.has(combo.handClass) ? 1 : 0));
}

export function getComboWeight(range: Range, combo: Combo): number {
  return range[combo.index] ?? 0;
}

/** Returns the mean weight of the combos of handClass. */
export function getHandClassWeight(range: Range, handClass: HandClass): number {
  const combos = getHandClassCombos(handClass);
  return combos.reduce((sum, combo) => sum + getComboWeight(range, combo), 0) / combos.length;
}

export function setHandClassWeight(range: Range, handClass: HandClass, weight: number): Range {
  const updatedRange = range.slice();
  for (const combo of getHandClassCombos(handClass)) updatedRange[combo.index] = weight;
  return updatedRange;
}

/** Returns the sum of the weights, so a combo at weight 0.5 counts as half. */
export function countCombos(range: Range): number {
  return range.reduce((sum, weight) => sum + weight, 0);
}

/** Returns range without the combos that hold one of deadCards. */
export function removeBlockedCombos(range: Range, deadCards: readonly Card[]): Range {
  const deadCardSet = createCardSet(deadCards.map(getCardIndex));
  return createRange((combo) =>
    hasCommonCard(combo.cardSet, deadCardSet) ? 0 : getComboWeight(range, combo),
  );
}
