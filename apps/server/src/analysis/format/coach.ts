import { formatPercent } from '@poker-journal/journal/numberFormat';
import type { RatedChoice } from '../engine/handAnalysis.ts';
import { describeDeviation } from './deviations.ts';
import { describeBoard } from './holdings.ts';
import { describePlan } from './plans.ts';
import { describeBlockers, explainPostflopChoice } from './postflopReasons.ts';
import { explainPreflopChoice } from './preflopReasons.ts';
import { describeOpponentRanges, isUnopenedPot } from './ranges.ts';
import {
  formatGerund,
  formatImperative,
  formatRecommendation,
  getMoveName,
  joinSentences,
  writeByStreet,
  type DecisionText,
  type DecisionView,
} from './wording.ts';

/** Says what to do and why. */
export function writeCoachText(view: DecisionView): DecisionText {
  const { action, recommendation } = view;
  const isPlanRelevant = action.rating !== 'good' || action.move === recommendation.move;
  const advice = `${describeConclusion(view)}: ${explainChoice(view, recommendation)}`;
  const board = writeByStreet(view, () => null, describeBoard);
  const blockers = writeByStreet(view, () => null, describeBlockers);
  return {
    brief: joinSentences([advice]),
    standard: joinSentences([
      view.isFirstOnStreet ? board : null,
      advice,
      recommendation.move === 'fold' ? blockers : null,
      describeActionDeviation(view),
      isPlanRelevant ? describePlan(view) : null,
    ]),
    details: [describeRanges(view), describeAlternatives(view)],
  };
}

function explainChoice(view: DecisionView, choice: RatedChoice): string {
  return writeByStreet(
    view,
    (preflopView) => explainPreflopChoice(preflopView, choice),
    (postflopView) => explainPostflopChoice(postflopView, choice),
  );
}

function describeConclusion(view: DecisionView): string {
  const { action, recommendation, isTieBreak } = view;
  const imperative = formatImperative(view, recommendation);
  if (action.rating === 'mistake') return imperative;
  if (action.rating === 'marginal') {
    return isTieBreak
      ? `this one is close, so ${formatRecommendation(view)}`
      : `better to ${imperative}`;
  }
  if (action.move === recommendation.move) return `good ${getMoveName(view, action)}`;
  return `${formatGerund(view, action)} is fine, though the first choice is to ${imperative}`;
}

/** The advice already explains a mistaken call or fold, and its cost is shown with the rating. */
function describeActionDeviation(view: DecisionView): string | null {
  const { rating, deviation } = view.action;
  const isExplained =
    rating === 'mistake' && (deviation === 'looseCall' || deviation === 'tightFold');
  return rating === 'good' || view.isTieBreak || isExplained
    ? null
    : describeDeviation(view, view.action);
}

function describeRanges(view: DecisionView): string {
  const ranges = describeOpponentRanges(view);
  if (isUnopenedPot(view)) return ranges;
  return `You have ${formatPercent(view.facts.equity)} equity against:\n${ranges}`;
}

function describeAlternatives(view: DecisionView): string {
  return joinSentences(view.alternatives.map((choice) => describeDeviation(view, choice)));
}
