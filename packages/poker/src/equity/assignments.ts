'worklet';

import { hasCommonCard, type CardSet } from '../evaluator/cardSet.ts';
import type { Range } from '../ranges/range.ts';
import { getEquityTables, type ComboCards } from './tables.ts';

/** A combo that one opponent may hold, with its positive weight in that opponent's range. */
export interface Candidate {
  combo: ComboCards;
  weight: number;
}

/** One candidate for each opponent, with no card in common. */
export type Assignment = Candidate[];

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
  const partialAssignment: Assignment = [];
  let stepCount = 0;

  /** Returns false once a limit is exceeded. */
  function extendAssignment(usedLowMask: number, usedHighMask: number): boolean {
    const candidates = candidateLists[partialAssignment.length];
    if (candidates === undefined) {
      assignments.push(partialAssignment.slice());
      return assignments.length <= maxCount;
    }
    stepCount += candidates.length;
    if (stepCount > MAX_SEARCH_STEP_COUNT) return false;

    for (const candidate of candidates) {
      const { lowMask, highMask } = candidate.combo.cardSet;
      if (lowMask & usedLowMask || highMask & usedHighMask) continue;
      partialAssignment.push(candidate);
      if (!extendAssignment(usedLowMask | lowMask, usedHighMask | highMask)) return false;
      partialAssignment.pop();
    }
    return true;
  }

  return extendAssignment(0, 0) ? assignments : null;
}
