import { calculateEquity } from '@poker-journal/poker/equity/equity';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import type { Range } from '@poker-journal/poker/ranges/range';
import type { PublicState } from './decisionContext.ts';

/** Gives a standard error of at most 0.5 percentage points. */
const DEAL_COUNT = 10_000;

export function calculateHeroEquity(
  hero: Combo,
  { board }: PublicState,
  opponentRanges: Range[],
): number {
  return calculateEquity({
    heroCards: hero.cards,
    board: board?.cards ?? [],
    opponentRanges,
    dealCount: DEAL_COUNT,
  }).equity;
}
