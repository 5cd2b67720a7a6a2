'worklet';

/* eslint-disable @typescript-eslint/no-non-null-assertion -- Hot loops whose indexes are in bounds by construction. */

import type { CardIndex } from '../cards.ts';
import type { RandomGenerator } from '../random.ts';
import type { Assignment } from './assignments.ts';
import { selectItem } from './distribution.ts';
import type { Proposal, ProposalEntry } from './proposals.ts';

interface PartialDeal extends Assignment {
  /** The cards of hands. */
  cardIndexes: CardIndex[];
}

/** Rejection sampling is faster than a linear scan only above both of these values. */
const MIN_REJECTION_ENTRY_COUNT = 24;
const MIN_REJECTION_LIVE_PROBABILITY = 0.05;

/** Returns the probability that proposal avoids cardIndexes, by inclusion-exclusion. */
function calculateLiveProbability(proposal: Proposal, cardIndexes: CardIndex[]): number {
  const { cardProbabilities, comboProbabilities } = proposal;
  let liveProbability = 1;
  for (let index = 0; index < cardIndexes.length; index++) {
    const cardIndex = cardIndexes[index]!;
    const rowOffset = cardIndex * 52;
    liveProbability -= cardProbabilities[cardIndex]!;
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      liveProbability += comboProbabilities[rowOffset + cardIndexes[otherIndex]!]!;
    }
  }
  return liveProbability;
}

function addHand(deal: PartialDeal, entry: ProposalEntry, liveProbability: number): void {
  const { cardSet, highCardIndex, lowCardIndex } = entry.combo;
  deal.hands.push(cardSet);
  deal.cardIndexes.push(highCardIndex, lowCardIndex);
  deal.lowMask |= cardSet.lowMask;
  deal.highMask |= cardSet.highMask;
  deal.weight *= entry.importanceWeight * liveProbability;
}

/** Returns false, and adds no hand, if a linear scan would be faster. */
function dealByRejection(
  deal: PartialDeal,
  proposal: Proposal,
  getRandom: RandomGenerator,
): boolean {
  if (proposal.distribution.items.length < MIN_REJECTION_ENTRY_COUNT) return false;
  const liveProbability = calculateLiveProbability(proposal, deal.cardIndexes);
  if (liveProbability < MIN_REJECTION_LIVE_PROBABILITY) return false;

  for (;;) {
    const entry = selectItem(proposal.distribution, getRandom());
    const { lowMask, highMask } = entry.combo.cardSet;
    if (lowMask & deal.lowMask || highMask & deal.highMask) continue;
    addHand(deal, entry, liveProbability);
    return true;
  }
}

/** Returns false, and adds no hand, if deal blocks every entry. */
function dealByScan(deal: PartialDeal, proposal: Proposal, getRandom: RandomGenerator): boolean {
  const entries = proposal.distribution.items;
  const liveEntries: ProposalEntry[] = [];
  let liveProbability = 0;
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]!;
    const { lowMask, highMask } = entry.combo.cardSet;
    if (lowMask & deal.lowMask || highMask & deal.highMask) continue;
    liveEntries.push(entry);
    liveProbability += entry.probability;
  }
  if (liveEntries.length === 0) return false;

  let remainingProbability = getRandom() * liveProbability;
  let entryIndex = liveEntries.length - 1;
  for (; entryIndex > 0; entryIndex--) {
    remainingProbability -= liveEntries[entryIndex]!.probability;
    if (remainingProbability < 0) break;
  }
  addHand(deal, liveEntries[entryIndex]!, liveProbability);
  return true;
}

/**
 * Sequential importance sampling: deals each opponent in turn from the combos that are left, and
 * records the weight that cancels the bias of that order. Returns null if an opponent has no combo
 * left.
 */
export function dealInSequence(
  proposals: Proposal[],
  getRandom: RandomGenerator,
): Assignment | null {
  const deal: PartialDeal = { hands: [], cardIndexes: [], lowMask: 0, highMask: 0, weight: 1 };
  for (const proposal of proposals) {
    const isDealt =
      dealByRejection(deal, proposal, getRandom) || dealByScan(deal, proposal, getRandom);
    if (!isDealt) return null;
  }
  return deal;
}
