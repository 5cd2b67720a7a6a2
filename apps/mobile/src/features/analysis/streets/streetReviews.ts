import { getAmountUnit } from '@poker-journal/api/amountUnit';
import type { DecisionReview } from '@poker-journal/api/analysis';
import { formatChoice, getChoice } from '@poker-journal/api/choice';
import { listHeroDecisions } from '@poker-journal/poker/betting/replay';
import { STREETS, type Street } from '@poker-journal/poker/hand/hand';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import type { Analysis } from '@poker-journal/storage/analyses/analyses';

export interface ReviewedDecision {
  /** Such as "Call $110". */
  actionLabel: string;
  /** Its equity is against the estimated ranges once there is a review. */
  metrics: DecisionMetrics;
  /** Undefined until the analysis is done. */
  review: DecisionReview | undefined;
}

export interface StreetReview {
  street: Street;
  /** Such as "Check, Call $110". */
  actionSummary: string;
  decisions: ReviewedDecision[];
  reviews: DecisionReview[];
  /** Undefined until the analysis is done. */
  text: string | undefined;
}

/** Returns the streets on which hero acted, joining the submitted hand with the response. */
export function listStreetReviews(analysis: Analysis): StreetReview[] {
  const { hand, metrics: allMetrics } = analysis.snapshot;
  const unit = getAmountUnit(analysis.snapshot);
  const response = analysis.status === 'done' ? analysis.response : undefined;

  const allDecisions = listHeroDecisions(hand).flatMap(({ actionIndex, action, stateBefore }) => {
    const metrics = allMetrics.find((candidate) => candidate.actionIndex === actionIndex);
    const review = response?.decisions.find((candidate) => candidate.actionIndex === actionIndex);
    const actionLabel = formatChoice(getChoice(stateBefore, action), unit);
    if (!metrics) return [];
    const equity = review?.rangeEquity ?? metrics.equity;
    return { actionLabel, metrics: { ...metrics, equity }, review };
  });

  return STREETS.flatMap((street) => {
    const decisions = allDecisions.filter(({ metrics }) => metrics.street === street);
    if (decisions.length === 0) return [];
    return {
      street,
      actionSummary: decisions.map(({ actionLabel }) => actionLabel).join(', '),
      decisions,
      reviews: decisions.flatMap(({ review }) => review ?? []),
      text: response?.streets[street],
    };
  });
}
