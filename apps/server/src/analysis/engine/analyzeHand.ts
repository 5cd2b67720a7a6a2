import type { TagSummary } from '@poker-journal/api/analysis';
import { getChoice } from '@poker-journal/api/choice';
import { getCardIndex } from '@poker-journal/poker/cards';
import { getVisibleBoard, type AssumedCard, type HandPlay } from '@poker-journal/poker/hand/hand';
import { listBettingMetrics, type BettingMetrics } from '@poker-journal/poker/hand/metrics';
import { getCombo } from '@poker-journal/poker/ranges/combos';
import { listDecisionContexts, narrowRange, type DecisionContext } from './decisionContext.ts';
import { findBestOption, rateOption } from './evaluation.ts';
import type { DecisionAnalysis, HandAnalysis } from './handAnalysis.ts';
import { assessPostflop } from './postflop/assessPostflop.ts';
import { assessPreflop } from './preflop/assessPreflop.ts';
import { suggestScore } from './score.ts';
import {
  personalizeDecision,
  removeRepeatedAdvice,
  type EvaluatedDecision,
} from './tags/personalize.ts';

export const NO_TAGS: TagSummary = { recentTags: [], sessionTagIds: [] };

/** Equal arguments give equal results. Throws an IllegalActionError if play is illegal. */
export function analyzeHand(play: HandPlay, tags: TagSummary): HandAnalysis {
  const metricsList = listBettingMetrics(play);
  const contexts = listDecisionContexts(play);
  const decisions = removeRepeatedAdvice(
    metricsList.map((metrics, index) => ({
      ...analyzeDecision(play, contexts, metrics, tags),
      assumedCards: listNewAssumedCards(play, metrics, metricsList[index - 1]),
    })),
  );
  return { decisions, suggestedScore: suggestScore(decisions) };
}

/** Analyses the hero decision of metrics. contexts is the result of listDecisionContexts(play). */
export function analyzeDecision(
  play: HandPlay,
  contexts: DecisionContext[],
  metrics: BettingMetrics,
  tags: TagSummary,
): Omit<DecisionAnalysis, 'assumedCards'> {
  const evaluatedDecision = evaluateDecision(play, contexts, metrics.actionIndex);
  const { options, action, ...decision } = personalizeDecision(evaluatedDecision, tags);
  const best = findBestOption(options);
  return {
    ...metrics,
    ...decision,
    action: rateOption(action, best, decision.situation),
    recommendation: rateOption(best, best, decision.situation),
    alternatives: options
      .filter(({ choice }) => ![action.choice.move, best.choice.move].includes(choice.move))
      .map((option) => rateOption(option, best, decision.situation)),
  };
}

function evaluateDecision(
  { actions, heroCards }: HandPlay,
  contexts: DecisionContext[],
  actionIndex: number,
): EvaluatedDecision {
  const action = actions[actionIndex];
  const context = contexts[actionIndex];
  if (!action || !context) {
    throw new RangeError(`actionIndex (${actionIndex}) must be < ${contexts.length}`);
  }
  const hero = getCombo(getCardIndex(heroCards[0]), getCardIndex(heroCards[1]));
  const representedRange = narrowRange(context, action);
  const { facts, choices, evaluateChoice } =
    context.board === null
      ? assessPreflop(context, hero, representedRange)
      : assessPostflop(context, hero, representedRange);
  return {
    situation: context.situation,
    facts,
    options: choices.map(evaluateChoice),
    action: evaluateChoice(getChoice(context.betting, action)),
  };
}

function listNewAssumedCards(
  { assumedCards, heroCards, board }: HandPlay,
  metrics: BettingMetrics,
  previousMetrics: BettingMetrics | undefined,
): AssumedCard[] {
  const listVisible = ({ street }: BettingMetrics): AssumedCard[] => {
    const visibleCards = [...heroCards, ...getVisibleBoard(board, street)];
    return assumedCards.filter(({ card }) => visibleCards.includes(card));
  };
  const knownCards = previousMetrics ? listVisible(previousMetrics) : [];
  return listVisible(metrics).filter((card) => !knownCards.includes(card));
}
