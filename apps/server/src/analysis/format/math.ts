import { formatAmount, type AmountUnit } from '@poker-journal/api/amountUnit';
import { formatPercent } from '@poker-journal/journal/numberFormat';
import { DECK } from '@poker-journal/poker/cards';
import { calculateCallEv, calculatePotOdds } from '@poker-journal/poker/odds';
import { countOuts } from '../engine/board/holding.ts';
import type { RatedChoice } from '../engine/handAnalysis.ts';
import { hasAllInOpponent } from '../engine/situation.ts';
import { describeOpponentRanges, describeRange, isUnopenedPot } from './ranges.ts';
import {
  formatEstimate,
  formatGerund,
  formatRecommendation,
  formatShare,
  formatSignedEstimate,
  getRangesName,
  joinSentences,
  spellCount,
  writeByStreet,
  type DecisionText,
  type DecisionView,
  type PostflopView,
  type PreflopView,
} from './wording.ts';

type Lines = (string | null)[];

const RATING_PHRASES = { good: 'good', marginal: 'marginal', mistake: 'a mistake' };
/** A smaller difference between equity and realized equity is not shown. */
const MIN_REALIZATION_GAP = 0.005;

/** Shows the calculations, one a line. */
export function writeMathText(view: DecisionView): DecisionText {
  const keyMetric = writeByStreet(view, describePreflopKeyMetric, describePostflopKeyMetric);
  const calculation = writeByStreet(view, listPreflopLines, listPostflopLines);
  const details = writeByStreet(view, listPreflopDetails, listPostflopDetails);
  const alternatives = view.alternatives.map((choice) => describeRating(view, choice));
  return {
    brief: joinSentences([`${keyMetric}: ${describeConclusion(view)}`]),
    standard: joinSentences([...calculation, describeConclusion(view)], '\n'),
    details: [
      joinSentences([...details, ...alternatives], '\n'),
      isUnopenedPot(view) ? '' : describeOpponentRanges(view),
    ],
  };
}

function describeRating(view: DecisionView, choice: RatedChoice): string {
  const { rating, cost, deviation } = choice;
  const isSecondChoice = rating === 'good' && choice.move !== view.recommendation.move;
  const phrase = isSecondChoice ? 'a close second choice' : RATING_PHRASES[rating];
  const conclusion = `${formatGerund(view, choice)} is ${phrase}`;
  if (cost !== null) return `${conclusion} (${formatSignedEstimate(-cost, view.unit)})`;
  const isSpeculative =
    rating !== 'good' && (deviation === 'overplay' || deviation === 'overbluff');
  return isSpeculative ? `${conclusion} (its EV rests on folds)` : conclusion;
}

function describeConclusion(view: DecisionView): string {
  const rating = describeRating(view, view.action);
  if (view.action.rating === 'good') return rating;
  return `${rating}, so ${formatRecommendation(view)}`;
}

function describePreflopKeyMetric(view: PreflopView): string {
  return view.facts.isCommitting
    ? describeEquityNeeded(view, view.facts.breakEvenEquity)
    : describeRank(
        view,
        view.recommendation.move === 'raise' || view.potOdds === null || isUnopenedPot(view)
          ? 'raising'
          : 'continuing',
      );
}

function describePostflopKeyMetric(view: PostflopView): string {
  const { action, recommendation, potOdds, facts } = view;
  const isBetMissed = action.rating !== 'good' && action.deviation === 'missedValue';
  const bet = isBetMissed ? recommendation : action;
  if (bet.betOutcome) {
    const { foldShare, equityWhenCalled } = bet.betOutcome;
    return `a ${bet.move} gets ${formatShare(foldShare)} folds and has ${formatShare(equityWhenCalled)} equity when called`;
  }
  if (potOdds === null) {
    return `equity is ${formatPercent(facts.equity, 1)} against ${getRangesName(view)}`;
  }
  const realization = hasRealizationGap(view) ? `, worth ${describeRealization(view)}` : '';
  return `${describeEquityNeeded(view, potOdds)}${realization}`;
}

function describeEquityNeeded(view: DecisionView, breakEvenEquity: number): string {
  return `you need ${formatPercent(breakEvenEquity, 1)}, and your equity is ${formatPercent(view.facts.equity, 1)} against ${getRangesName(view)}`;
}

function describeRank({ facts }: PreflopView, purpose: 'raising' | 'continuing'): string {
  const { share, percentile } = facts.ranks[purpose];
  return `${purpose} takes a hand in the top ${formatPercent(share, 1)}, and ${facts.handClass} ranks at ${formatPercent(percentile, 1)}`;
}

function listPreflopLines(view: PreflopView): Lines {
  const { facts, situation, unit } = view;
  if (isUnopenedPot(view)) return [describeRank(view, 'raising'), describeStealOdds(view)];
  const priceLines = [describePotOdds(view), describeEquity(view)];
  if (!facts.isCommitting) {
    const continuingRank = view.potOdds === null ? null : describeRank(view, 'continuing');
    return [...priceLines, describeRank(view, 'raising'), continuingRank];
  }
  const { pot, callAmount, stackBehind } = situation;
  const calculation = formatCallEv(facts.equity, pot + stackBehind, callAmount + stackBehind, unit);
  return [
    ...priceLines,
    `EV of ${stackBehind > 0 ? 'playing for stacks' : 'calling'}: ${calculation}`,
  ];
}

function listPreflopDetails(view: PreflopView): Lines {
  const { facts, situation, unit } = view;
  const { effectiveStack, blind } = situation;
  return [
    `effective stack: ${formatAmount(effectiveStack, unit)} ÷ ${formatAmount(blind, unit)} = ${(effectiveStack / blind).toFixed(1)} blinds`,
    isUnopenedPot(view)
      ? `equity against ${spellCount(facts.opponents.length, 'random hand')}: ${formatPercent(facts.equity, 1)}`
      : null,
    facts.isCommitting ? null : `raising range: ${describeRange(facts.raisingRange)}`,
  ];
}

function listPostflopLines(view: PostflopView): Lines {
  const { action, recommendation } = view;
  const isRecommendationShown = action.rating !== 'good' || action.move !== recommendation.move;
  return [
    describePotOdds(view),
    describeEquity(view),
    hasRealizationGap(view) ? `that is worth ${describeRealization(view)}` : null,
    describePassiveEv(view),
    ...listBetLines(view, action),
    ...(isRecommendationShown ? listBetLines(view, recommendation) : []),
  ];
}

function listPostflopDetails(view: PostflopView): Lines {
  const { mdf, spr, street, alternatives } = view;
  return [
    describeOuts(view),
    mdf === null ? null : `MDF: defend ${formatPercent(mdf, 1)} of the time, or any bluff profits`,
    street === 'flop' && spr !== null ? `SPR: ${spr.toFixed(1)}` : null,
    ...alternatives.flatMap((choice) => listBetLines(view, choice)),
  ];
}

/** The EV of a raise has no implied odds, so a call that is compared with one has none either. */
function getCallShare({
  facts: { equity, realizedEquity },
  action,
  recommendation,
}: PostflopView): number {
  const isComparedWithRaise = action.betOutcome !== null || recommendation.betOutcome !== null;
  return isComparedWithRaise ? Math.min(equity, realizedEquity) : realizedEquity;
}

function hasRealizationGap(view: PostflopView): boolean {
  const gap = Math.abs(getCallShare(view) - view.facts.equity);
  return view.potOdds !== null && gap >= MIN_REALIZATION_GAP;
}

function describeRealization(view: PostflopView): string {
  const share = getCallShare(view);
  const cause = share > view.facts.equity ? 'with implied odds' : 'with action still to come';
  return `${formatPercent(share, 1)} of the pot ${cause}`;
}

function describePotOdds({ situation, potOdds, unit }: DecisionView): string | null {
  if (potOdds === null) return null;
  return `pot odds: ${formatBreakEven(situation.pot, situation.callAmount, unit)}`;
}

function describeEquity(view: DecisionView): string {
  return `equity against ${getRangesName(view)}: ${formatPercent(view.facts.equity, 1)}`;
}

function describeStealOdds({
  action,
  recommendation,
  situation,
  unit,
}: PreflopView): string | null {
  const raise = [action, recommendation].find(({ move }) => move === 'raise');
  if (!raise) return null;
  const risk = Math.min(raise.amount, situation.effectiveStack) - situation.streetBet;
  return `folds needed to profit at once: ${formatBreakEven(situation.pot, risk, unit)}`;
}

function describePassiveEv(view: PostflopView): string {
  const { facts, situation, unit } = view;
  const { pot, callAmount } = situation;
  if (callAmount > 0) {
    return `EV of calling: ${formatCallEv(getCallShare(view), pot, callAmount, unit)}`;
  }
  return `EV if checked down: ${formatPercent(facts.equity, 1)} × ${formatAmount(pot, unit)} = ${formatSignedEstimate(facts.equity * pot, unit)}`;
}

function listBetLines(view: PostflopView, choice: RatedChoice): Lines {
  const { situation, unit } = view;
  if (!choice.betOutcome) return [];
  const { risk, foldPot, calledPot, foldShare, equityWhenCalled, ev } = choice.betOutcome;
  const formatPot = hasAllInOpponent(situation) ? formatEstimate : formatAmount;
  const foldTerm = `${formatPercent(foldShare, 1)} folds × ${formatPot(foldPot, unit)}`;
  const callTerm = `${formatPercent(1 - foldShare, 1)} calls × (${formatPercent(equityWhenCalled, 1)} × ${formatEstimate(calledPot, unit)} − ${formatAmount(risk, unit)})`;
  const evLine = `EV of ${formatGerund(view, choice)}: ${foldTerm} + ${callTerm} = ${formatSignedEstimate(ev, unit)}`;
  if (hasAllInOpponent(situation)) {
    return [`pot less the all-in share: ${formatPot(foldPot, unit)}`, evLine];
  }
  if (choice.reason === 'valueBet') return [evLine];
  return [`folds a pure bluff needs: ${formatBreakEven(situation.pot, risk, unit)}`, evLine];
}

function describeOuts({ facts: { holding, board } }: PostflopView): string | null {
  const outCount = countOuts(holding);
  if (outCount === 0) return null;
  const unseenCount = DECK.length - board.length - 2;
  return `outs: ${outCount} ÷ ${unseenCount} unseen cards = ${formatPercent(outCount / unseenCount, 1)} to hit on the next card`;
}

function formatBreakEven(pot: number, risk: number, unit: AmountUnit): string {
  const riskText = formatAmount(risk, unit);
  return `${riskText} ÷ (${formatAmount(pot, unit)} + ${riskText}) = ${formatPercent(calculatePotOdds(pot, risk), 1)}`;
}

function formatCallEv(equity: number, pot: number, callAmount: number, unit: AmountUnit): string {
  const ev = formatSignedEstimate(calculateCallEv(equity, pot, callAmount), unit);
  return `${formatPercent(equity, 1)} × ${formatAmount(pot + callAmount, unit)} − ${formatAmount(callAmount, unit)} = ${ev}`;
}
