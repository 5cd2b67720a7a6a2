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

/** Levels of Evaluation.severity. */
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

export interface Evaluation {
  /** How much worse than the best choice this one is. */
  severity: number;
  /** Whether a small error in the estimates would make this choice the best. */
  isClose: boolean;
  cost: number | null;
}

export interface EvaluatedOption extends Evaluation {
  choice: Choice;
  reason: Reason;
  betOutcome: BetOutcome | null;
}

/** One decision, before the player's tags are considered. */
export interface Assessment {
  facts: PreflopFacts | PostflopFacts;
  /** One for each candidate move, at the recommended size. */
  choices: Choice[];
  /** Accepts any legal choice. */
  evaluateChoice: (choice: Choice) => EvaluatedOption;
}

export function createEvaluation(severity: number, cost: number | null = null): Evaluation {
  return { severity, isClose: false, cost };
}

/** Evaluates a choice that misses its threshold by shortfall. It is a mistake from mistakeShortfall. */
export function evaluateShortfall(
  shortfall: number,
  mistakeShortfall: number,
  cost: number | null = null,
): Evaluation {
  const severity = Math.max(Number.EPSILON, shortfall / mistakeShortfall);
  return { severity, isClose: severity < MAX_CLOSE_SEVERITY, cost };
}

/** Like evaluateShortfall, for the threshold between a passive and an aggressive move. */
export function evaluateAggression(
  shortfall: number,
  mistakeShortfall: number,
  cost: number | null = null,
): Evaluation {
  const evaluation = evaluateShortfall(shortfall, mistakeShortfall, cost);
  return { ...evaluation, isClose: evaluation.severity < MAX_CLOSE_AGGRESSION_SEVERITY };
}

export function limitSeverity(evaluation: Evaluation, maxSeverity: number): Evaluation {
  return { ...evaluation, severity: Math.min(evaluation.severity, maxSeverity) };
}

export function selectWorseEvaluation(first: Evaluation, second: Evaluation): Evaluation {
  return second.severity > first.severity ? second : first;
}

export function findBestOption(options: EvaluatedOption[]): EvaluatedOption {
  return options.reduce((best, option) => (option.severity < best.severity ? option : best));
}

export function rateOption(
  option: EvaluatedOption,
  best: EvaluatedOption,
  situation: Situation,
): RatedChoice {
  const { choice, severity, cost, reason, betOutcome } = option;
  const rating = getRating(severity);
  const roundedCost = Math.round(cost ?? 0);
  return {
    ...choice,
    rating,
    cost: rating !== 'good' && roundedCost > 0 ? roundedCost : null,
    reason,
    deviation: findDeviation(option, best, situation),
    betOutcome,
  };
}

/** Returns how option differs from best, or null if they are the same choice. */
export function findDeviation(
  { choice, reason }: EvaluatedOption,
  best: EvaluatedOption,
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
