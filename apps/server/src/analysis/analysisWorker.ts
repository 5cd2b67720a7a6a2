import { getAmountUnit } from '@poker-journal/api/amountUnit';
import type { AnalysisRequest, AnalysisResponse } from '@poker-journal/api/analysis';
import { analyzeHand } from './engine/analyzeHand.ts';
import type { HandAnalysis } from './engine/handAnalysis.ts';
import { formatAnalysis } from './format/formatAnalysis.ts';
import { roundEstimate } from './format/wording.ts';

export interface AnalysisResult {
  analysis: HandAnalysis;
  response: AnalysisResponse;
}

export interface AnalysisTask {
  request: AnalysisRequest;
  /** In epoch milliseconds. */
  startDeadline: number;
}

/** The entry point of a worker thread. Returns null if startDeadline has passed. */
export default function runTask({ request, startDeadline }: AnalysisTask): AnalysisResult | null {
  return Date.now() > startDeadline ? null : runAnalysis(request);
}

export function runAnalysis(request: AnalysisRequest): AnalysisResult {
  const { perspective, length } = request;
  const unit = getAmountUnit(request);
  const analysis = analyzeHand(request.hand, request.tagSummary);
  const text = formatAnalysis(analysis, { perspective, length, unit });

  const decisions = analysis.decisions.map((decision, decisionIndex) => {
    const { assumedRange = null, tagAdvice: tagText } = text.decisions[decisionIndex] ?? {};
    const { rating, cost } = decision.action;
    const { move, amount, isAllIn } = decision.recommendation;
    return {
      actionIndex: decision.actionIndex,
      street: decision.street,
      rating,
      cost: cost === null ? null : roundEstimate(cost, unit),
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
