import type {
  AnalysisRequest,
  AnalysisResponse,
  DecisionReview,
} from '@poker-journal/api/analysis';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import type { AnalysisEngine } from '@poker-journal/server/analysis/analysisEngine';

export const CANNED_GOOD_TEXT = 'Good. You are ahead of most of their range here.';
export const CANNED_MISTAKE_TEXT =
  'Fold. Almost every hand that bets this much beats you, and few bluffs are left.';
const CANNED_COST_IN_BIG_BLINDS = 19;

function createGoodReview({ actionIndex, street, equity }: DecisionMetrics): DecisionReview {
  return {
    actionIndex,
    street,
    rating: 'good',
    cost: null,
    recommendation: { move: 'check', amount: 0, isAllIn: false },
    rangeEquity: equity,
    assumedRange: null,
    tagAdvice: null,
  };
}

function createMistakeReview(metrics: DecisionMetrics, request: AnalysisRequest): DecisionReview {
  const [tag = null] = request.tagSummary.recentTags.map(({ tagId }) => getTag(tagId));
  return {
    ...createGoodReview(metrics),
    rating: 'mistake',
    cost: CANNED_COST_IN_BIG_BLINDS * request.hand.setup.bigBlind,
    recommendation: { move: 'fold', amount: 0, isAllIn: false },
    rangeEquity: 0.19,
    assumedRange: 'CO: 46% two pair (KQ), 35% straights (JT), 19% missed draws',
    tagAdvice: tag && {
      tagId: tag.id,
      text: `You tagged ${tag.label} recently. Before a big call, name three bluffs you beat.`,
    },
  };
}

/** Returns canned text: hero's last decision is a mistake, and every earlier one is good. */
export class FakeAnalysisEngine implements AnalysisEngine {
  providerName: string | null = null;
  readonly requests: AnalysisRequest[] = [];

  async analyzeHand(request: AnalysisRequest): Promise<AnalysisResponse> {
    this.requests.push(request);
    const decisions = request.metrics.map((metrics) =>
      metrics === request.metrics.at(-1)
        ? createMistakeReview(metrics, request)
        : createGoodReview(metrics),
    );
    const streets = Object.fromEntries(
      decisions.map(({ street, rating }) => [
        street,
        rating === 'good' ? CANNED_GOOD_TEXT : CANNED_MISTAKE_TEXT,
      ]),
    );
    return { streets, decisions, suggestedScore: 2, engine: 'fake' };
  }
}
