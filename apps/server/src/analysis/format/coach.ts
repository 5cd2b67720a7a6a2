import { formatPercent } from '@poker-journal/journal/numberFormat';
import type { RatedChoice } from '../engine/handAnalysis.ts';
import { describeDeviation } from './deviations.ts';
import { describeBoard } from './holdings.ts';
import { describePlan } from './plans.ts';
import { describeBlockers, explainPostflopChoice } from './postflopReasons.ts';
import { explainPreflopChoice } from './preflopReasons.ts';
import { describeOpponentRanges, describeRange, isUnopenedPot } from './ranges.ts';
import {
  formatGerund,
  formatImperative,
  joinSentences,
  writeByStreet,
  type DecisionText,
  type DecisionView,
} from './wording.ts';

/** Says what to do and why. */
export function writeCoachText(view: DecisionView): DecisionText {
  const { action, recommendation, situation } = view;
  const advice = `${describeVerdict(view)}: ${explainChoice(view, recommendation)}`;
  const board = writeByStreet(view, () => null, describeBoard);
  const blockers = writeByStreet(view, () => null, describeBlockers);
  return {
    brief: joinSentences([advice]),
    standard: joinSentences([
      situation.hasActed ? null : board,
      advice,
      recommendation.move === 'fold' ? blockers : null,
      action.rating === 'good' || view.isLeaning ? null : describeDeviation(view, action),
      describePlan(view),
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

function describeVerdict({ action, recommendation, currency, isLeaning }: DecisionView): string {
  const imperative = formatImperative(recommendation, currency);
  if (action.rating === 'mistake') return imperative;
  if (action.rating === 'marginal') {
    return isLeaning
      ? `this one is close, so given your tags, ${imperative}`
      : `better to ${imperative}`;
  }
  if (action.move === recommendation.move) return `good ${action.move}`;
  return `${formatGerund(action, currency)} is fine, though the first choice is to ${imperative}`;
}

function describeRanges(view: DecisionView): string {
  const { facts } = view;
  if (facts.kind === 'preflop' && isUnopenedPot(view)) {
    return joinSentences([`from this seat, open ${describeRange(facts.raisingRange)}`]);
  }
  return `You have ${formatPercent(facts.equity)} equity against:\n${describeOpponentRanges(view)}`;
}

function describeAlternatives(view: DecisionView): string {
  return joinSentences(view.alternatives.map((choice) => describeDeviation(view, choice)));
}
