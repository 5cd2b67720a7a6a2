'worklet';

import type { RandomGenerator } from '../random.ts';
import { listAssignments, type Candidate, type Assignment } from './assignments.ts';
import { createDistribution, selectItem } from './distribution.ts';
import { createProposals, type Proposal } from './proposals.ts';
import { dealInSequence } from './sequentialDealing.ts';

/** Returns a random deal, or null if the ranges cannot be dealt together. */
export type RangeDealer = () => Assignment | null;

/** Up to this many assignments are listed and drawn directly. */
const MAX_LISTED_ASSIGNMENT_COUNT = 3000;

/** A dealing order is accepted if enough of its trial deals succeed. */
const TRIAL_COUNT = 50;
const SUFFICIENT_SUCCESS_COUNT = 40;

/** Ranges that fail this many attempts in a row are treated as impossible. */
const MAX_ATTEMPT_COUNT = 2000;

function createListDealer(assignments: Assignment[], getRandom: RandomGenerator): RangeDealer {
  if (assignments.length === 0) return () => null;
  const distribution = createDistribution(assignments, (assignment) => assignment.weight);
  return () => {
    // The frequency of a draw already reflects the weight of its assignment.
    const { hands, lowMask, highMask } = selectItem(distribution, getRandom());
    return { hands, lowMask, highMask, weight: 1 };
  };
}

function countSuccessfulTrials(proposals: Proposal[], getRandom: RandomGenerator): number {
  let successCount = 0;
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex++) {
    if (dealInSequence(proposals, getRandom) !== null) successCount++;
  }
  return successCount;
}

/**
 * Returns the proposals for a rotation of lists that seldom leaves an opponent without a combo. The
 * order affects only speed and variance.
 */
function selectDealingOrder(lists: Candidate[][], getRandom: RandomGenerator): Proposal[] {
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

function createSequentialDealer(lists: Candidate[][], getRandom: RandomGenerator): RangeDealer {
  const proposals = selectDealingOrder(lists, getRandom);
  return () => {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const deal = dealInSequence(proposals, getRandom);
      if (deal !== null) return deal;
    }
    return null;
  };
}

/** candidateLists must be ordered as listCandidates returns them. */
export function createRangeDealer(
  candidateLists: Candidate[][],
  getRandom: RandomGenerator,
): RangeDealer {
  const assignments = listAssignments(candidateLists, MAX_LISTED_ASSIGNMENT_COUNT);
  return assignments === null
    ? createSequentialDealer(candidateLists, getRandom)
    : createListDealer(assignments, getRandom);
}
