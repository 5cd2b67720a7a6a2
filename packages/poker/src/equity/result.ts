import type { Tally } from './tally.ts';

/** Shares are fractions of 1. */
export interface EquityResult {
  /** Hero's expected share of the pot; a k-way tie counts as 1/k. */
  equity: number;
  /** The probability that hero splits the pot. */
  tieProbability: number;
  /** Of equity; 0 if isExact. */
  standardError: number;
  /** Of tieProbability; 0 if isExact. */
  tieStandardError: number;
  dealCount: number;
  /** True if every possible deal was enumerated. */
  isExact: boolean;
}

interface Outcome {
  winnerCount: number;
  weight: number;
  squaredWeight: number;
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the weighted mean of getValue and its delta-method standard error. */
function estimateMean(
  outcomes: Outcome[],
  getValue: (outcome: Outcome) => number,
): { mean: number; standardError: number } {
  const totalWeight = sumBy(outcomes, (outcome) => outcome.weight);
  const mean = sumBy(outcomes, (outcome) => outcome.weight * getValue(outcome)) / totalWeight;
  const squaredError = sumBy(
    outcomes,
    (outcome) => outcome.squaredWeight * (getValue(outcome) - mean) ** 2,
  );
  return { mean, standardError: Math.sqrt(squaredError) / totalWeight };
}

export function summarizeTallies(
  tallies: Tally[],
  { isExact }: { isExact: boolean },
): EquityResult {
  const outcomes = tallies.flatMap(({ weightSums, squaredWeightSums }) =>
    weightSums.map((weight, winnerCount) => ({
      winnerCount,
      weight,
      squaredWeight: squaredWeightSums[winnerCount] ?? 0,
    })),
  );
  const share = estimateMean(outcomes, ({ winnerCount }) =>
    winnerCount > 0 ? 1 / winnerCount : 0,
  );
  const tie = estimateMean(outcomes, ({ winnerCount }) => (winnerCount > 1 ? 1 : 0));
  return {
    equity: share.mean,
    tieProbability: tie.mean,
    standardError: isExact ? 0 : share.standardError,
    tieStandardError: isExact ? 0 : tie.standardError,
    dealCount: sumBy(tallies, (tally) => tally.dealCount),
    isExact,
  };
}

/** Returns the half-width of the 95% confidence interval. */
export function calculateMarginOfError(standardError: number): number {
  return 1.96 * standardError;
}
