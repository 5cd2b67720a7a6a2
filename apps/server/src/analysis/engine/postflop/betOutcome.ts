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
  const calledPot = Math.round(situation.pot + risk + (increment * callerCount) / calledShare);
  return {
    risk,
    calledPot,
    foldShare,
    breakEvenFoldShare: risk / (situation.pot + risk),
    equityWhenCalled,
    breakEvenEquity: 1 / (1 + callerCount / calledShare),
    ev: foldShare * situation.pot + calledShare * (equityWhenCalled * calledPot - risk),
    worseCallingHands: listWorseHands(
      hero,
      context.board,
      responses.map(({ continuingRange }) => continuingRange),
    ),
  };
}

function listResponses(context: PostflopContext, hero: Combo, raiseTo: number): Response[] {
  const continuingRanges = estimateContinuingRanges(context, raiseTo);
  const countLiveCombos = (range: Range): number =>
    countCombos(removeBlockedCombos(range, hero.cards));
  return context.situation.opponentSeatIndexes.map((seatIndex) => {
    const { range } = getPlayer(context, seatIndex);
    // An opponent who is all-in has no decision, and stays in with the whole range.
    const continuingRange = continuingRanges.get(seatIndex) ?? range;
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
