import type { Choice } from '@poker-journal/api/analysis';
import { isAggressiveMove, type Move } from '@poker-journal/poker/betting/legalActions';
import type { PreflopReason } from '../handAnalysis.ts';
import { isMultiway, type Situation } from '../situation.ts';
import {
  createJudgement,
  judgeAggression,
  judgeShortfall,
  limitSeverity,
  pickWorse,
  SEVERITY,
  type Judgement,
  type Verdict,
} from '../verdict.ts';
import { isShortStacked } from './strategy.ts';

export interface PreflopHand {
  situation: Situation;
  equity: number;
  /** The hand's distances inside the cutoffs of a PreflopStrategy, in log odds. */
  raiseMargin: number;
  continueMargin: number;
  /** The recommended size, or null if hero cannot raise. */
  raiseTo: number | null;
}

/** With a cutoff of 15%, a hand from 30% down is a mistake to play, and one from 7% up to fold. */
const MISTAKE_MARGIN = 0.9;
/** Choosing wrongly between a raise and a call costs less than playing the wrong hand. */
const RAISE_OR_CALL_MISTAKE_MARGIN = 2.2;
/** Limits of the actual size over the recommended size. */
const SIZE_RATIO = { min: 0.6, max: 2.1, mistake: 6 };
const VALUE_EQUITY_EDGE = 1.08;

export function judgeByRank(hand: PreflopHand, choice: Choice): Verdict {
  const reason = getReason(hand, choice.move);
  return { ...judgeMove(hand, choice), choice, reason, betOutcome: null };
}

function judgeMove(hand: PreflopHand, choice: Choice): Judgement {
  const { situation, raiseMargin, continueMargin, raiseTo } = hand;
  const playMargin = Math.max(raiseMargin, continueMargin);
  const isFree = situation.callAmount === 0;
  if (choice.move === 'fold') {
    if (isFree) return createJudgement(SEVERITY.mistake);
    return playMargin < 0
      ? createJudgement(SEVERITY.best)
      : judgeShortfall(playMargin, MISTAKE_MARGIN);
  }
  if (playMargin < 0 && !isFree) return judgeLoosePlay(hand, choice, -playMargin);

  const shouldRaise = raiseMargin >= 0 && raiseTo !== null;
  if (!isAggressiveMove(choice.move)) {
    return shouldRaise ? judgeMissedRaise(hand) : createJudgement(SEVERITY.best);
  }
  const sizeJudgement = judgeSize(hand, choice);
  if (shouldRaise) return sizeJudgement;
  // In position against a lone limper, any two cards can raise.
  const canRaiseAnyHand = isFree && situation.isInPosition && situation.callerCount === 1;
  const handJudgement = limitSeverity(
    judgeAggression(-raiseMargin, RAISE_OR_CALL_MISTAKE_MARGIN),
    canRaiseAnyHand ? SEVERITY.acceptable : Infinity,
  );
  return pickWorse(handJudgement, sizeJudgement);
}

function judgeLoosePlay(hand: PreflopHand, choice: Choice, shortfall: number): Judgement {
  const { situation } = hand;
  const judgement = judgeShortfall(shortfall, MISTAKE_MARGIN);
  if (isAggressiveMove(choice.move)) return pickWorse(judgement, judgeSize(hand, choice));
  // Completing the small blind risks too little to be a mistake.
  if (situation.callAmount < situation.blind) return limitSeverity(judgement, SEVERITY.minor);
  return isOpenLimp(situation) ? pickWorse(judgement, createJudgement(SEVERITY.minor)) : judgement;
}

function judgeMissedRaise({ situation, raiseMargin, continueMargin }: PreflopHand): Judgement {
  if (isOpenLimp(situation)) return createJudgement(SEVERITY.minor);
  // Against the big blind alone, the small blind can complete with any hand that it plays.
  const isBlindLimp =
    situation.raiseCount === 0 && situation.callAmount > 0 && !isMultiway(situation);
  if (isBlindLimp && !isShortStacked(situation)) return createJudgement(SEVERITY.acceptable);
  const judgement = pickWorse(
    judgeAggression(raiseMargin, RAISE_OR_CALL_MISTAKE_MARGIN),
    judgeShortfall(-continueMargin, MISTAKE_MARGIN),
  );
  // Heads-up, a premium hand can trap. With callers in, it invites a multiway pot.
  return situation.callerCount === 0 ? limitSeverity(judgement, SEVERITY.minor) : judgement;
}

function judgeSize({ situation, raiseTo }: PreflopHand, { amount }: Choice): Judgement {
  const ratio = Math.min(amount, situation.effectiveStack) / (raiseTo ?? amount);
  if (ratio > SIZE_RATIO.mistake) return createJudgement(SEVERITY.mistake);
  const isTooSmall = ratio < SIZE_RATIO.min && !isShortStacked(situation);
  return createJudgement(isTooSmall || ratio > SIZE_RATIO.max ? SEVERITY.minor : SEVERITY.best);
}

function isOpenLimp({ raiseCount, callerCount, streetBet }: Situation): boolean {
  return raiseCount === 0 && callerCount === 0 && streetBet === 0;
}

function getReason({ situation, equity }: PreflopHand, move: Move): PreflopReason {
  const isRaised = situation.raiseCount > 0;
  if (move === 'check') return 'checkOption';
  if (move === 'fold') return isRaised ? 'foldToRaise' : 'foldUnraised';
  if (move === 'call') return isRaised ? 'flatCall' : 'limp';
  if (isShortStacked(situation)) return 'shortStackShove';
  if (!isRaised) return situation.callerCount > 0 ? 'isolate' : 'open';
  const fairShare = 1 / (situation.contenderSeatIndexes.length + 1);
  return equity > fairShare * VALUE_EQUITY_EDGE ? 'valueReraise' : 'pressureReraise';
}
