import type { Rating } from '@poker-journal/api/analysis';
import { MAX_DECISION_SCORE, MIN_DECISION_SCORE } from '@poker-journal/journal/decisionScore';
import type { DecisionAnalysis } from './handAnalysis.ts';
import { sumValues } from './numeric.ts';

const PENALTIES_BY_RATING: Record<Rating, number> = { good: 0, marginal: 0.6, mistake: 2 };
/** A decision that is marginal only because of the player's tags counts for less. */
const TIE_BREAK_PENALTY_FACTOR = 0.5;
/** In blinds. A mistake loses another point for each of these that its cost reaches. */
const MISTAKE_COST_THRESHOLDS = [10, 40];

/** Returns null if there is no decision to score. */
export function suggestScore(decisions: DecisionAnalysis[]): number | null {
  if (decisions.length === 0) return null;
  return Math.max(
    MIN_DECISION_SCORE,
    Math.round(MAX_DECISION_SCORE - sumValues(decisions.map(getPenalty))),
  );
}

function getPenalty({ action: { rating, cost }, situation, isTieBreak }: DecisionAnalysis): number {
  if (isTieBreak) return PENALTIES_BY_RATING[rating] * TIE_BREAK_PENALTY_FACTOR;
  const costInBlinds = rating === 'mistake' ? (cost ?? 0) / situation.blind : 0;
  const costPenalty = MISTAKE_COST_THRESHOLDS.filter((level) => costInBlinds >= level).length;
  return PENALTIES_BY_RATING[rating] + costPenalty;
}
