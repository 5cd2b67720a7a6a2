import { createRandomGenerator } from '../random.ts';
import { enumerateDeals } from './enumeration.ts';
import { ImpossibleDealError } from './impossibleDealError.ts';
import { summarizeTallies, type EquityResult } from './result.ts';
import { sampleDeals } from './sampling.ts';
import { createScenario, type Matchup, type Scenario } from './scenario.ts';
import type { Tally } from './tally.ts';

export const DEFAULT_DEAL_COUNT = 20_000;

const DEFAULT_SEED = 1;
const BATCH_DEAL_COUNT = 5000;

/** Enumeration replaces sampling up to this multiple of dealCount, which covers a heads-up turn. */
const MAX_EXACT_DEAL_RATIO = 2.5;

export interface EquityQuery extends Matchup {
  /** Defaults to DEFAULT_DEAL_COUNT. */
  dealCount?: number;
  /** Equal queries give equal results; the seed has a fixed default. */
  seed?: number;
}

/** Calls a worklet function on another runtime. Arguments and the result are copied. */
export type WorkletRunner = <Arguments extends unknown[], Result>(
  worklet: (...workletArguments: Arguments) => Result,
  ...workletArguments: Arguments
) => Promise<Result>;

export interface BatchOptions {
  runWorklet: WorkletRunner;
  /** Once aborted, no further batch starts and the calculation rejects. */
  signal?: AbortSignal;
  /** Called after each sampled batch with the completed share of the deals, in (0, 1]. */
  onProgress?: (progress: number) => void;
}

interface Plan {
  scenario: Scenario;
  maxExactDealCount: number;
  batches: { dealCount: number; seed: number }[];
}

function createPlan(query: EquityQuery): Plan {
  const { dealCount = DEFAULT_DEAL_COUNT, seed = DEFAULT_SEED } = query;
  if (!Number.isInteger(dealCount) || dealCount < 1) {
    throw new RangeError(`dealCount (${dealCount}) must be a positive integer`);
  }
  const getRandom = createRandomGenerator(seed);
  return {
    scenario: createScenario(query),
    maxExactDealCount: dealCount * MAX_EXACT_DEAL_RATIO,
    batches: Array.from({ length: Math.ceil(dealCount / BATCH_DEAL_COUNT) }, (_, index) => ({
      dealCount: Math.min(BATCH_DEAL_COUNT, dealCount - index * BATCH_DEAL_COUNT),
      seed: getRandom() * 2 ** 32,
    })),
  };
}

function requireDeals(tally: Tally | null): Tally {
  if (tally === null || tally.dealCount === 0) {
    throw new ImpossibleDealError({ type: 'overlappingRanges' });
  }
  return tally;
}

/** Calculates hero's equity on the calling thread. Throws an ImpossibleDealError if no deal exists. */
export function calculateEquity(query: EquityQuery): EquityResult {
  const { scenario, maxExactDealCount, batches } = createPlan(query);
  const exactTally = enumerateDeals(scenario, maxExactDealCount);
  if (exactTally) return summarizeTallies([requireDeals(exactTally)], { isExact: true });

  const tallies = batches.map(({ dealCount, seed }) =>
    requireDeals(sampleDeals(scenario, dealCount, seed)),
  );
  return summarizeTallies(tallies, { isExact: false });
}

/** Returns the same result as calculateEquity, with each batch run through runWorklet. */
export async function calculateEquityInBatches(
  query: EquityQuery,
  { runWorklet, signal, onProgress }: BatchOptions,
): Promise<EquityResult> {
  const { scenario, maxExactDealCount, batches } = createPlan(query);
  signal?.throwIfAborted();
  const exactTally = await runWorklet(enumerateDeals, scenario, maxExactDealCount);
  signal?.throwIfAborted();
  if (exactTally) return summarizeTallies([requireDeals(exactTally)], { isExact: true });

  const tallies: Tally[] = [];
  for (const { dealCount, seed } of batches) {
    const tally = await runWorklet(sampleDeals, scenario, dealCount, seed);
    signal?.throwIfAborted();
    tallies.push(requireDeals(tally));
    onProgress?.(tallies.length / batches.length);
  }
  return summarizeTallies(tallies, { isExact: false });
}
