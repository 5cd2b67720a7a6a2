'worklet';

/* eslint-disable @typescript-eslint/no-non-null-assertion -- Card and combo indexes are in bounds by construction. */

import type { Candidate } from './assignments.ts';
import { createDistribution, type Distribution } from './distribution.ts';
import { getEquityTables, type ComboCards } from './tables.ts';

/** The distribution from which one opponent's combo is drawn. */
export interface Proposal {
  distribution: Distribution<ProposalEntry>;
  /** By CardIndex: the probability that the combo holds that card. */
  cardProbabilities: Float64Array;
  /** At firstCardIndex * 52 + secondCardIndex, in either order. */
  comboProbabilities: Float64Array;
}

export interface ProposalEntry {
  combo: ComboCards;
  probability: number;
  /** The combo's share of its range, divided by probability. */
  importanceWeight: number;
}

/** Keeps every probability positive in spite of rounding. */
const MIN_COMPATIBILITY = 1e-9;

function createProposal(candidates: Candidate[], compatibilities: Float64Array): Proposal {
  let totalWeight = 0;
  let totalScaledWeight = 0;
  for (const { combo, weight } of candidates) {
    totalWeight += weight;
    totalScaledWeight += weight * compatibilities[combo.index]!;
  }

  const cardProbabilities = new Float64Array(52);
  const comboProbabilities = new Float64Array(52 * 52);
  const entries = candidates.map(({ combo, weight }) => {
    const { highCardIndex, lowCardIndex } = combo;
    const scaledWeight = weight * compatibilities[combo.index]!;
    const probability = scaledWeight / totalScaledWeight;
    cardProbabilities[highCardIndex]! += probability;
    cardProbabilities[lowCardIndex]! += probability;
    comboProbabilities[highCardIndex * 52 + lowCardIndex] = probability;
    comboProbabilities[lowCardIndex * 52 + highCardIndex] = probability;
    return { combo, probability, importanceWeight: weight / totalWeight / probability };
  });
  const distribution = createDistribution(entries, (entry) => entry.probability);
  return { distribution, cardProbabilities, comboProbabilities };
}

/**
 * Returns one proposal per list. The lists must be in dealing order, and not empty.
 *
 * A proposal is the range scaled by each combo's compatibility: the probability that it shares no
 * card with the opponents dealt later. That keeps the weights of whole deals close to each other,
 * and makes them equal for one or two ranges.
 */
export function createProposals(candidateLists: Candidate[][]): Proposal[] {
  const { combos } = getEquityTables();
  const compatibilities = new Float64Array(combos.length).fill(1);
  const proposals: Proposal[] = [];
  for (const candidates of candidateLists.slice().reverse()) {
    const proposal = createProposal(candidates, compatibilities);
    proposals.unshift(proposal);
    for (const { index, highCardIndex, lowCardIndex } of combos) {
      const conflictProbability =
        proposal.cardProbabilities[highCardIndex]! +
        proposal.cardProbabilities[lowCardIndex]! -
        proposal.comboProbabilities[highCardIndex * 52 + lowCardIndex]!;
      compatibilities[index]! *= Math.max(1 - conflictProbability, MIN_COMPATIBILITY);
    }
  }
  return proposals;
}
