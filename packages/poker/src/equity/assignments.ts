'worklet';

import { hasCommonCard, type CardSet } from '../evaluator/cardSet.ts';
import type { Range } from '../ranges/range.ts';
import { getEquityTables, type ComboCards } from './tables.ts';

/** A combo that one opponent may hold, with its positive weight in that opponent's range. */
export interface Candidate {
  combo: ComboCards;
  weight: number;
}

/** One hand for each opponent, with no card in common. */
export interface Assignment {
  hands: CardSet[];
  /** The union of the masks of hands. */
  lowMask: number;
  highMask: number;
  /** How much a deal with these hands counts, relative to other deals. */
  weight: number;
}

/** Bounds the time of one listAssignments call to tens of milliseconds on Hermes. */
const MAX_SEARCH_STEP_COUNT = 300_000;

/** Returns the candidates of each range that avoid deadCards, shortest list first. */
export function listCandidates(ranges: readonly Range[], deadCards: CardSet): Candidate[][] {
  return ranges
    .map((range) =>
      getEquityTables()
        .combos.filter((combo) => range[combo.index] && !hasCommonCard(combo.cardSet, deadCards))
        .map((combo) => ({ combo, weight: range[combo.index] ?? 0 })),
    )
    .sort((first, second) => first.length - second.length);
}

/** Returns every assignment, or null if they exceed maxCount or MAX_SEARCH_STEP_COUNT is reached. */
export function listAssignments(
  candidateLists: Candidate[][],
  maxCount: number,
): Assignment[] | null {
  const assignments: Assignment[] = [];
  const hands: CardSet[] = [];
  let stepCount = 0;

  /** Returns false once a limit is exceeded. */
  function extendAssignment(lowMask: number, highMask: number, weight: number): boolean {
    const candidates = candidateLists[hands.length];
    if (candidates === undefined) {
      assignments.push({ hands: hands.slice(), lowMask, highMask, weight });
      return assignments.length <= maxCount;
    }
    stepCount += candidates.length;
    if (stepCount > MAX_SEARCH_STEP_COUNT) return false;

    for (const candidate of candidates) {
      const hand = candidate.combo.cardSet;
      if (hand.lowMask & lowMask || hand.highMask & highMask) continue;
      hands.push(hand);
      const isWithinLimits = extendAssignment(
        lowMask | hand.lowMask,
        highMask | hand.highMask,
        weight * candidate.weight,
      );
      if (!isWithinLimits) return false;
      hands.pop();
    }
    return true;
  }

  return extendAssignment(0, 0, 1) ? assignments : null;
}
