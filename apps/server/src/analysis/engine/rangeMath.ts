import type { Combo } from '@poker-journal/poker/ranges/combos';
import {
  countCombos,
  createRange,
  getComboWeight,
  type Range,
} from '@poker-journal/poker/ranges/range';

export type ComboFunction = (combo: Combo) => number;

/** Multiplies each weight by getFactor, which is not called for a combo outside range. */
export function weightRange(range: Range, getFactor: ComboFunction): Range {
  return createRange((combo) => {
    const weight = getComboWeight(range, combo);
    return weight === 0 ? 0 : weight * getFactor(combo);
  });
}

export function averageOverRange(range: Range, getValue: ComboFunction): number {
  return countCombos(weightRange(range, getValue)) / countCombos(range);
}

/** Returns the share of their weight that two ranges have in common, from 0 to 1. */
export function calculateOverlap(first: Range, second: Range): number {
  const firstTotal = countCombos(first);
  const secondTotal = countCombos(second);
  return countCombos(
    createRange((combo) =>
      Math.min(
        getComboWeight(first, combo) / firstTotal,
        getComboWeight(second, combo) / secondTotal,
      ),
    ),
  );
}

/** Gives each of ranges the same total weight. */
export function averageRanges(ranges: Range[]): Range {
  const parts = ranges.map((range) => ({ range, total: countCombos(range) * ranges.length }));
  return createRange((combo) =>
    parts.reduce((sum, { range, total }) => sum + getComboWeight(range, combo) / total, 0),
  );
}
