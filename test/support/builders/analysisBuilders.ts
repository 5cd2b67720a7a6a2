import type { AnalysisRequest } from '@poker-journal/api/analysis';
import type { HandPlay } from '@poker-journal/poker/hand/hand';
import { listBettingMetrics, type DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import { buildPlay } from './handBuilders.ts';

/** Returns the betting metrics of play, with an equity of 50%. */
export function buildMetrics(play: HandPlay): DecisionMetrics[] {
  return listBettingMetrics(play).map((metrics) => ({ ...metrics, equity: 0.5 }));
}

/** Returns a Coach, Standard request for buildPlay(), without tags or consent. */
export function buildAnalysisRequest(overrides: Partial<AnalysisRequest> = {}): AnalysisRequest {
  const hand = overrides.hand ?? buildPlay();
  return {
    perspective: 'coach',
    length: 'standard',
    hand,
    currency: 'USD',
    units: 'money',
    metrics: overrides.metrics ?? buildMetrics(hand),
    tagSummary: { recentTags: [], sessionTagIds: [] },
    notes: '',
    consentedProvider: null,
    ...overrides,
  };
}
