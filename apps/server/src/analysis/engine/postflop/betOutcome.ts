import { createBetOrRaise, createFold } from '@poker-journal/poker/betting/legalActions';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import { countCombos, removeBlockedCombos, type Range } from '@poker-journal/poker/ranges/range';
import {
  createPostflopContext,
  getPlayer,
  observeAction,
  type PostflopContext,
} from '../decisionContext.ts';
import type { BetOutcome } from '../handAnalysis.ts';
import { calculateHeroEquity } from '../heroEquity.ts';
import { multiplyValues, sumValues } from '../numeric.ts';
import { listContestedPots } from '../sidePots.ts';
import { getMatchedAmount } from '../situation.ts';
import { estimateContinuingRange } from './actionModel.ts';
import { listWorseHands } from './matchups.ts';

interface Response {
  continuingRange: Range;
  continueShare: number;
  /** Hero's, against continuingRange. */
  equity: number;
}

/** Treats the opponents' responses as independent, and assumes no betting after a call. */
export function estimateBetOutcome(
  context: PostflopContext,
  hero: Combo,
  raiseTo: number,
): BetOutcome {
  const { situation } = context;
  const responses = listResponses(context, hero, raiseTo);
  const foldShare = multiplyValues(responses.map(({ continueShare }) => 1 - continueShare));
  const winShare = multiplyValues(
    responses.map(({ continueShare, equity }) => 1 - continueShare * (1 - equity)),
  );
  const callerCount = sumValues(responses.map(({ continueShare }) => continueShare));
  const calledShare = Math.max(1 - foldShare, Number.EPSILON);
  const equityWhenCalled = (winShare - foldShare) / calledShare;

  const effectiveRaiseTo = Math.min(raiseTo, situation.effectiveStack);
  const risk = effectiveRaiseTo - situation.streetBet;
  const increment = effectiveRaiseTo - getMatchedAmount(situation);
  const foldPot = situation.pot - estimateAllInWinnings(context, hero);
  const calledPot = Math.round(foldPot + risk + (increment * callerCount) / calledShare);
  return {
    risk,
    foldPot,
    calledPot,
    foldShare,
    breakEvenFoldShare: risk / (Math.max(0, foldPot) + risk),
    equityWhenCalled,
    breakEvenEquity: 1 / (1 + callerCount / calledShare),
    ev: foldShare * foldPot + calledShare * (equityWhenCalled * calledPot - risk),
    worseCallingHands: listWorseHands(
      hero,
      context.board,
      responses.map(({ continuingRange }) => continuingRange),
    ),
  };
}

/** Returns the mean amount that all-in opponents win from hero, whatever the others do. */
function estimateAllInWinnings(context: PostflopContext, hero: Combo): number {
  const winnings = listContestedPots(context).map(({ amount, seatIndexes }) => {
    const ranges = context.situation.allInSeatIndexes
      .filter((seatIndex) => seatIndexes.includes(seatIndex))
      .map((seatIndex) => getPlayer(context, seatIndex).range);
    return ranges.length > 0 ? amount * (1 - calculateHeroEquity(hero, context, ranges)) : 0;
  });
  return Math.round(sumValues(winnings));
}

/** Returns one Response for each opponent who is not all-in. */
function listResponses(context: PostflopContext, hero: Combo, raiseTo: number): Response[] {
  const countLiveCombos = (range: Range): number =>
    countCombos(removeBlockedCombos(range, hero.cards));
  return [...estimateContinuingRanges(context, raiseTo)].map(([seatIndex, continuingRange]) => {
    const { range } = getPlayer(context, seatIndex);
    return {
      continuingRange,
      continueShare: countLiveCombos(continuingRange) / countLiveCombos(range),
      equity: calculateHeroEquity(hero, context, [continuingRange]),
    };
  });
}

/** Returns, by seatIndex, each opponent's continuing range if those before them fold. */
function estimateContinuingRanges(context: PostflopContext, raiseTo: number): Map<number, Range> {
  const ranges = new Map<number, Range>();
  let state = observeAction(context, createBetOrRaise(context.betting, raiseTo));
  while (state.betting.actorIndex !== null) {
    const responder = createPostflopContext(state, context.board);
    ranges.set(state.betting.actorIndex, estimateContinuingRange(responder));
    state = observeAction(responder, createFold(state.betting));
  }
  return ranges;
}
