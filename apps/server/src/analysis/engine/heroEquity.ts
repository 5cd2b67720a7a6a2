import { calculateEquity } from '@poker-journal/poker/equity/equity';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import type { Range } from '@poker-journal/poker/ranges/range';
import { getPlayer, type DecisionContext, type PublicState } from './decisionContext.ts';
import { sumValues } from './numeric.ts';
import { listContestedPots } from './sidePots.ts';

/** Gives a standard error of at most 0.5 percentage points. */
const MAX_DEAL_COUNT = 10_000;
/** Bounds the time that a multiway pot takes. Against nine opponents, the error is under 1 point. */
const MAX_DEALT_HAND_COUNT = 24_000;

export function calculateHeroEquity(
  hero: Combo,
  { board }: PublicState,
  opponentRanges: Range[],
): number {
  return calculateEquity({
    heroCards: hero.cards,
    board: board?.cards ?? [],
    opponentRanges,
    dealCount: Math.min(MAX_DEAL_COUNT, Math.round(MAX_DEALT_HAND_COUNT / opponentRanges.length)),
  }).equity;
}

/** Returns hero's share of the chips at showdown. A side pot is played against its own contenders. */
export function calculatePotEquity(hero: Combo, context: DecisionContext): number {
  const pots = listContestedPots(context)
    .map(({ amount, seatIndexes }) => ({
      amount,
      ranges: context.situation.contenderSeatIndexes
        .filter((seatIndex) => seatIndexes.includes(seatIndex))
        .map((seatIndex) => getPlayer(context, seatIndex).range),
    }))
    .filter(({ ranges }) => ranges.length > 0);
  const winnings = pots.map(
    ({ amount, ranges }) => amount * calculateHeroEquity(hero, context, ranges),
  );
  return sumValues(winnings) / sumValues(pots.map(({ amount }) => amount));
}
