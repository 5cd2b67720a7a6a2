import type { AnalysisRequest, AnalysisResponse } from '@poker-journal/api/analysis';
import { analyzeHand } from './engine/analyzeHand.ts';
import type { HandAnalysis } from './engine/handAnalysis.ts';
import { formatAnalysis } from './format/formatAnalysis.ts';
import { roundEstimate } from './format/wording.ts';

export interface AnalysisResult {
  analysis: HandAnalysis;
  response: AnalysisResponse;
}

/** The task of a worker thread. */
export default function runAnalysis(request: AnalysisRequest): AnalysisResult {
  const { perspective, length, currency } = request;
  const analysis = analyzeHand(request.hand, request.tagSummary);
  const text = formatAnalysis(analysis, { perspective, length, currency });

  const decisions = analysis.decisions.map((decision, decisionIndex) => {
    const { assumedRange = null, tagAdvice: tagText } = text.decisions[decisionIndex] ?? {};
    const { rating, cost } = decision.action;
    const { move, amount, isAllIn } = decision.recommendation;
    return {
      actionIndex: decision.actionIndex,
      street: decision.street,
      rating,
      cost: cost === null ? null : roundEstimate(cost, currency),
      recommendation: { move, amount, isAllIn },
      rangeEquity: decision.facts.equity,
      assumedRange,
      tagAdvice:
        decision.tagAdvice && tagText ? { tagId: decision.tagAdvice.tagId, text: tagText } : null,
    };
  });
  const { suggestedScore } = analysis;
  return {
    analysis,
    response: { streets: text.streets, decisions, suggestedScore, engine: 'range' },
  };
}
