'worklet';

import type { RandomGenerator } from '../random.ts';
import { listAssignments, type Candidate } from './assignments.ts';
import { createProposals, type Proposal } from './proposals.ts';
import { attemptRangeDeal } from './rangeDealing.ts';

/** Ranges with more assignments than this rarely leave an opponent without a combo. */
const MAX_PRUNING_ASSIGNMENT_COUNT = 1000;

const TRIAL_COUNT = 50;
const SUFFICIENT_SUCCESS_COUNT = 40;

/** If the ranges allow only a few assignments, removes the candidates that are in none. */
function pruneCandidates(candidateLists: Candidate[][]): Candidate[][] {
  const assignments = listAssignments(candidateLists, MAX_PRUNING_ASSIGNMENT_COUNT);
  if (assignments === null) return candidateLists;
  const usedCandidates = new Set(assignments.flat());
  return candidateLists.map((candidates) =>
    candidates.filter((candidate) => usedCandidates.has(candidate)),
  );
}

function countSuccessfulTrials(proposals: Proposal[], getRandom: RandomGenerator): number {
  let successCount = 0;
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex++) {
    if (attemptRangeDeal(proposals, getRandom) !== null) successCount++;
  }
  return successCount;
}

/**
 * Returns the opponents' proposals in an order that seldom leaves one of them without a combo, or
 * null if the lists are known to have no assignment. The order affects only speed and variance.
 */
export function selectDealingOrder(
  candidateLists: Candidate[][],
  getRandom: RandomGenerator,
): Proposal[] | null {
  const lists = pruneCandidates(candidateLists);
  if (lists.some((candidates) => candidates.length === 0)) return null;

  let bestProposals: Proposal[] = [];
  let bestSuccessCount = -1;
  for (let firstIndex = 0; firstIndex < lists.length; firstIndex++) {
    const proposals = createProposals(lists.slice(firstIndex).concat(lists.slice(0, firstIndex)));
    const successCount = countSuccessfulTrials(proposals, getRandom);
    if (successCount >= SUFFICIENT_SUCCESS_COUNT) return proposals;
    if (successCount > bestSuccessCount) {
      bestProposals = proposals;
      bestSuccessCount = successCount;
    }
  }
  return bestProposals;
}
