import type { Currency } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import { formatPercent } from '@poker-journal/journal/numberFormat';
import { DECK } from '@poker-journal/poker/cards';
import { calculateCallEv, calculatePotOdds } from '@poker-journal/poker/odds';
import { countOuts } from '../engine/board/holding.ts';
import type { RatedChoice } from '../engine/handAnalysis.ts';
import { describeOpponentRanges, describeRange, isUnopenedPot } from './ranges.ts';
import {
  formatEstimate,
  formatGerund,
  formatImperative,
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

/** Shows the working, one calculation a line. */
export function writeMathText(view: DecisionView): DecisionText {
  const keyFigure = writeByStreet(view, describePreflopKeyFigure, describePostflopKeyFigure);
  const working = writeByStreet(view, listPreflopLines, listPostflopLines);
  const details = writeByStreet(view, listPreflopDetails, listPostflopDetails);
  const alternatives = view.alternatives.map((choice) => describeRating(view, choice));
  return {
    brief: joinSentences([`${keyFigure}: ${describeVerdict(view)}`]),
    standard: joinSentences([...working, describeVerdict(view)], '\n'),
    details: [
      joinSentences([...details, ...alternatives], '\n'),
      isUnopenedPot(view) ? '' : describeOpponentRanges(view),
    ],
  };
}

function describeRating(view: DecisionView, choice: RatedChoice): string {
  const cost =
    choice.cost === null ? '' : ` (${formatSignedEstimate(-choice.cost, view.currency)})`;
  return `${formatGerund(view, choice)} is ${RATING_PHRASES[choice.rating]}${cost}`;
}

function describeVerdict(view: DecisionView): string {
  const rating = describeRating(view, view.action);
  if (view.action.rating === 'good') return rating;
  const imperative = formatImperative(view, view.recommendation);
  return `${rating}, so ${view.isLeaning ? `given your tags, ${imperative}` : imperative}`;
}

function describePreflopKeyFigure(view: PreflopView): string {
  return view.facts.isCommitting
    ? describeEquityNeeded(view, view.facts.breakEvenEquity)
    : describeRank(
        view,
        view.recommendation.move === 'raise' || view.potOdds === null || isUnopenedPot(view)
          ? 'raising'
          : 'continuing',
      );
}

function describePostflopKeyFigure(view: PostflopView): string {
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
  const realization = hasRealizationGap(view)
    ? ` and worth ${formatPercent(facts.realizedEquity, 1)} after later action`
    : '';
  return `${describeEquityNeeded(view, potOdds)}${realization}`;
}

function describeEquityNeeded(view: DecisionView, breakEvenEquity: number): string {
  return `you need ${formatPercent(breakEvenEquity, 1)}, and your equity is ${formatPercent(view.facts.equity, 1)} against ${getRangesName(view)}`;
}

function describeRank({ facts }: PreflopView, purpose: 'raising' | 'continuing'): string {
  const { share, percentile } = facts.ranks[purpose];
  return `${facts.handClass} is a top ${formatPercent(percentile, 1)} hand for ${purpose}, against a threshold of ${formatPercent(share, 1)}`;
}

function listPreflopLines(view: PreflopView): Lines {
  const { facts, situation, currency } = view;
  if (isUnopenedPot(view)) return [describeRank(view, 'raising'), describeStealOdds(view)];
  const priceLines = [describePotOdds(view), describeEquity(view)];
  if (!facts.isCommitting) {
    const continuingRank = view.potOdds === null ? null : describeRank(view, 'continuing');
    return [...priceLines, describeRank(view, 'raising'), continuingRank];
  }
  const { pot, callAmount, stackBehind } = situation;
  const working = formatCallEv(facts.equity, pot + stackBehind, callAmount + stackBehind, currency);
  return [...priceLines, `EV of ${stackBehind > 0 ? 'playing for stacks' : 'calling'}: ${working}`];
}

function listPreflopDetails(view: PreflopView): Lines {
  const { facts, situation, currency } = view;
  const { effectiveStack, blind } = situation;
  return [
    `effective stack: ${formatMoney(effectiveStack, currency)} ÷ ${formatMoney(blind, currency)} = ${(effectiveStack / blind).toFixed(1)} blinds`,
    isUnopenedPot(view)
      ? `equity against ${spellCount(facts.opponents.length, 'random hand')}: ${formatPercent(facts.equity, 1)}`
      : null,
    facts.isCommitting ? null : `raising range: ${describeRange(facts.raisingRange)}`,
  ];
}

function listPostflopLines(view: PostflopView): Lines {
  const { action, recommendation, facts } = view;
  const isRecommendationShown = action.rating !== 'good' || action.move !== recommendation.move;
  return [
    describePotOdds(view),
    describeEquity(view),
    hasRealizationGap(view)
      ? `allowing for position and later action: ${formatPercent(facts.realizedEquity, 1)}`
      : null,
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

function hasRealizationGap({ facts, potOdds }: PostflopView): boolean {
  return potOdds !== null && Math.abs(facts.realizedEquity - facts.equity) >= MIN_REALIZATION_GAP;
}

function describePotOdds({ situation, potOdds, currency }: DecisionView): string | null {
  if (potOdds === null) return null;
  return `pot odds: ${formatBreakEven(situation.pot, situation.callAmount, currency)}`;
}

function describeEquity(view: DecisionView): string {
  return `equity against ${getRangesName(view)}: ${formatPercent(view.facts.equity, 1)}`;
}

function describeStealOdds({
  action,
  recommendation,
  situation,
  currency,
}: PreflopView): string | null {
  const raise = [action, recommendation].find(({ move }) => move === 'raise');
  if (!raise) return null;
  const risk = Math.min(raise.amount, situation.effectiveStack) - situation.streetBet;
  return `folds needed to profit at once: ${formatBreakEven(situation.pot, risk, currency)}`;
}

function describePassiveEv({ facts, situation, currency }: PostflopView): string {
  const { pot, callAmount } = situation;
  if (callAmount > 0) {
    return `EV of calling: ${formatCallEv(facts.realizedEquity, pot, callAmount, currency)}`;
  }
  return `EV if checked down: ${formatPercent(facts.equity, 1)} × ${formatMoney(pot, currency)} = ${formatSignedEstimate(facts.equity * pot, currency)}`;
}

function listBetLines(view: PostflopView, choice: RatedChoice): Lines {
  const { situation, currency } = view;
  if (!choice.betOutcome) return [];
  const { risk, calledPot, foldShare, equityWhenCalled, ev } = choice.betOutcome;
  const foldTerm = `${formatPercent(foldShare, 1)} folds × ${formatMoney(situation.pot, currency)}`;
  const callTerm = `${formatPercent(1 - foldShare, 1)} calls × (${formatPercent(equityWhenCalled, 1)} × ${formatEstimate(calledPot, currency)} − ${formatMoney(risk, currency)})`;
  return [
    choice.reason === 'valueBet'
      ? null
      : `folds a pure bluff needs: ${formatBreakEven(situation.pot, risk, currency)}`,
    `EV of ${formatGerund(view, choice)}: ${foldTerm} + ${callTerm} = ${formatSignedEstimate(ev, currency)}`,
  ];
}

function describeOuts({ facts: { holding, board } }: PostflopView): string | null {
  const outCount = countOuts(holding);
  if (outCount === 0) return null;
  const unseenCount = DECK.length - board.length - 2;
  return `outs: ${outCount} ÷ ${unseenCount} unseen cards = ${formatPercent(outCount / unseenCount, 1)} to hit on the next card`;
}

function formatBreakEven(pot: number, risk: number, currency: Currency): string {
  const riskText = formatMoney(risk, currency);
  return `${riskText} ÷ (${formatMoney(pot, currency)} + ${riskText}) = ${formatPercent(calculatePotOdds(pot, risk), 1)}`;
}

function formatCallEv(equity: number, pot: number, callAmount: number, currency: Currency): string {
  const ev = formatSignedEstimate(calculateCallEv(equity, pot, callAmount), currency);
  return `${formatPercent(equity, 1)} × ${formatMoney(pot + callAmount, currency)} − ${formatMoney(callAmount, currency)} = ${ev}`;
}
