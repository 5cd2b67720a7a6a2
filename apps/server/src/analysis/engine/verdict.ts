import type { Choice, Rating } from '@poker-journal/api/analysis';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import type {
  BetOutcome,
  Deviation,
  PostflopFacts,
  PreflopFacts,
  RatedChoice,
  Reason,
} from './handAnalysis.ts';
import { isTokenBet, type Situation } from './situation.ts';

/** Levels of Judgement.severity. */
export const SEVERITY = { best: 0, acceptable: 0.2, marginal: 0.4, minor: 0.9, mistake: 1 };

/** A margin is within the error of the range estimates up to these severities. */
const MAX_CLOSE_SEVERITY = 0.45;
const MAX_CLOSE_AGGRESSION_SEVERITY = 0.15;

const VALUE_REASONS: readonly Reason[] = [
  'open',
  'isolate',
  'shortStackShove',
  'valueReraise',
  'valueBet',
];

export interface Judgement {
  /** How much worse than the best choice this one is. */
  severity: number;
  /** Whether a small error in the estimates would make this choice the best. */
  isClose: boolean;
  cost: number | null;
}

export interface Verdict extends Judgement {
  choice: Choice;
  reason: Reason;
  betOutcome: BetOutcome | null;
}

/** One decision, before the player's tags are considered. */
export interface Assessment {
  facts: PreflopFacts | PostflopFacts;
  /** One for each sensible move, at the recommended size. */
  choices: Choice[];
  /** Accepts any legal choice. */
  judgeChoice: (choice: Choice) => Verdict;
}

export function createJudgement(severity: number, cost: number | null = null): Judgement {
  return { severity, isClose: false, cost };
}

/** Judges a choice that misses its threshold by shortfall. It is a mistake from mistakeShortfall. */
export function judgeShortfall(
  shortfall: number,
  mistakeShortfall: number,
  cost: number | null = null,
): Judgement {
  const severity = Math.max(Number.EPSILON, shortfall / mistakeShortfall);
  return { severity, isClose: severity < MAX_CLOSE_SEVERITY, cost };
}

/** Like judgeShortfall, for the threshold between a passive and an aggressive move. */
export function judgeAggression(
  shortfall: number,
  mistakeShortfall: number,
  cost: number | null = null,
): Judgement {
  const judgement = judgeShortfall(shortfall, mistakeShortfall, cost);
  return { ...judgement, isClose: judgement.severity < MAX_CLOSE_AGGRESSION_SEVERITY };
}

export function limitSeverity(judgement: Judgement, maxSeverity: number): Judgement {
  return { ...judgement, severity: Math.min(judgement.severity, maxSeverity) };
}

export function pickWorse(first: Judgement, second: Judgement): Judgement {
  return second.severity > first.severity ? second : first;
}

export function findBestVerdict(verdicts: Verdict[]): Verdict {
  return verdicts.reduce((best, verdict) => (verdict.severity < best.severity ? verdict : best));
}

export function rateVerdict(verdict: Verdict, best: Verdict, situation: Situation): RatedChoice {
  const { choice, severity, cost, reason, betOutcome } = verdict;
  const rating = getRating(severity);
  const roundedCost = Math.round(cost ?? 0);
  return {
    ...choice,
    rating,
    cost: rating !== 'good' && roundedCost > 0 ? roundedCost : null,
    reason,
    deviation: findDeviation(verdict, best, situation),
    betOutcome,
  };
}

/** Returns how verdict differs from best, or null if they are the same choice. */
export function findDeviation(
  { choice, reason }: Verdict,
  best: Verdict,
  situation: Situation,
): Deviation | null {
  const { street, callAmount } = situation;
  if (choice.move === best.choice.move) {
    if (choice.amount === best.choice.amount) return null;
    return choice.amount > best.choice.amount ? 'oversized' : 'undersized';
  }
  if (choice.move === 'fold') return callAmount === 0 ? 'freeFold' : 'tightFold';
  if (isAggressiveMove(choice.move)) {
    if (street === 'preflop') return 'looseRaise';
    if (isTokenBet(situation, choice.amount)) return 'undersized';
    return reason === 'valueBet' ? 'overplay' : 'overbluff';
  }
  if (best.choice.move === 'fold') return 'looseCall';
  if (best.reason === 'open') return 'openLimp';
  return VALUE_REASONS.includes(best.reason) ? 'missedValue' : 'missedBluff';
}

function getRating(severity: number): Rating {
  if (severity >= SEVERITY.mistake) return 'mistake';
  return severity >= SEVERITY.marginal ? 'marginal' : 'good';
}
