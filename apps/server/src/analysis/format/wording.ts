import { formatAmount, type AmountUnit } from '@poker-journal/api/amountUnit';
import type { Choice } from '@poker-journal/api/analysis';
import { roundToMajorUnit } from '@poker-journal/journal/money';
import { formatPercent, getSignPrefix } from '@poker-journal/journal/numberFormat';
import { isAggressiveMove, type Move } from '@poker-journal/poker/betting/legalActions';
import { formatRankSymbol, SUIT_SYMBOLS } from '@poker-journal/poker/cardNames';
import { getRank, getSuit, type Card } from '@poker-journal/poker/cards';
import type { Street } from '@poker-journal/poker/hand/hand';
import type { Position } from '@poker-journal/poker/hand/positions';
import type {
  DecisionAnalysis,
  PostflopFacts,
  PreflopFacts,
  RatedChoice,
} from '../engine/handAnalysis.ts';

/** A decision with what its text depends on. */
export interface DecisionView<
  Facts = PreflopFacts | PostflopFacts,
> extends DecisionAnalysis<Facts> {
  unit: AmountUnit;
  /** Whether the street's text starts with this decision. */
  isFirstOnStreet: boolean;
  /** The first earlier postflop street on which hero made the same error, if any. */
  sameErrorStreet: Street | null;
}

export type PreflopView = DecisionView<PreflopFacts>;
export type PostflopView = DecisionView<PostflopFacts>;

/** One perspective's text for one decision. */
export interface DecisionText {
  /** One sentence. */
  brief: string;
  standard: string;
  /** The paragraphs that Deep adds to standard. */
  details: string[];
}

const POSITION_NAMES: Partial<Record<Position, string>> = {
  SB: 'the small blind',
  BB: 'the big blind',
  LJ: 'the lojack',
  HJ: 'the hijack',
  CO: 'the cutoff',
  BTN: 'the button',
};
const IMPERATIVES = {
  fold: 'fold',
  check: 'check',
  call: 'call',
  limp: 'limp',
  bet: 'bet',
  raise: 'raise to',
  allIn: 'move all-in',
};
const GERUNDS = {
  fold: 'folding',
  check: 'checking',
  call: 'calling',
  limp: 'limping',
  bet: 'betting',
  raise: 'raising to',
  allIn: 'moving all-in',
};
const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const LIST_FORMAT = new Intl.ListFormat('en-GB');
/** In minor units. A smaller estimate keeps its decimals. */
const MIN_ROUNDED_ESTIMATE = 100;

/** Calls the writer that matches the street of view. */
export function writeByStreet<Result>(
  view: DecisionView,
  writePreflop: (view: PreflopView) => Result,
  writePostflop: (view: PostflopView) => Result,
): Result {
  const { facts } = view;
  return facts.kind === 'preflop'
    ? writePreflop({ ...view, facts })
    : writePostflop({ ...view, facts });
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns each clause into a sentence, and skips those that are null. */
export function joinSentences(clauses: (string | null)[], separator = ' '): string {
  return clauses
    .filter((clause) => clause !== null)
    .map((clause) => `${capitalizeText(clause)}.`)
    .join(separator);
}

export function joinList(items: string[]): string {
  return LIST_FORMAT.format(items);
}

/** Returns "one limper" or "three limpers". */
export function spellCount(count: number, noun: string): string {
  return `${NUMBER_WORDS[count] ?? count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatCard(card: Card): string {
  return formatRankSymbol(getRank(card)) + SUIT_SYMBOLS[getSuit(card)];
}

/** Formats an estimated share without claiming that it is exactly 0 or 1. */
export function formatShare(share: number): string {
  if (share >= 0.995) return 'over 99%';
  return share < 0.005 ? 'under 1%' : formatPercent(share);
}

export function formatEstimate(amount: number, unit: AmountUnit): string {
  return formatAmount(roundEstimate(amount, unit), unit);
}

export function formatSignedEstimate(amount: number, unit: AmountUnit): string {
  return getSignPrefix(roundEstimate(amount, unit)) + formatEstimate(Math.abs(amount), unit);
}

function getPositionName(position: Position): string {
  return POSITION_NAMES[position] ?? position;
}

/** Returns "the button" or "the straddle". */
export function getHeroSeatName({ situation }: DecisionView): string {
  return situation.hasStraddled ? 'the straddle' : getPositionName(situation.position);
}

/** Returns "the cutoff", the latest aggressor among the opponents. */
export function getMainOpponentName({ facts }: DecisionView): string {
  const [opponent] = facts.opponents;
  return opponent ? getPositionName(opponent.position) : 'your opponent';
}

/** Returns "the cutoff's range" or "three opponents' ranges". */
export function getRangesName(view: DecisionView): string {
  const opponentCount = view.facts.opponents.length;
  return opponentCount === 1
    ? `${getMainOpponentName(view)}’s range`
    : `${spellCount(opponentCount, 'opponent')}’ ranges`;
}

/** Returns the move's name, which is "limp" for a call in an unraised pot. */
export function getMoveName({ situation }: DecisionView, { move }: Choice): Move | 'limp' {
  return move === 'call' && situation.raiseCount === 0 ? 'limp' : move;
}

/** Returns "fold", "call", "bet $55" or "move all-in". */
export function formatImperative(view: DecisionView, choice: Choice): string {
  return formatVerb(view, choice, IMPERATIVES);
}

/** Returns the imperative of the recommendation. It names no tag, since the text can be shared. */
export function formatRecommendation(view: DecisionView): string {
  const imperative = formatImperative(view, view.recommendation);
  return view.isTieBreak ? `given your tags, ${imperative}` : imperative;
}

/** Returns hero's postflop bet or raise, or else the one that the engine considered. */
export function findBet({
  action,
  recommendation,
  alternatives,
}: DecisionView): RatedChoice | undefined {
  return [action, recommendation, ...alternatives].find(({ betOutcome }) => betOutcome);
}

/** Returns whether choice leaves no chips to bet once it is called. */
export function endsBetting({ situation }: DecisionView, { move, amount }: Choice): boolean {
  return isAggressiveMove(move) ? amount >= situation.effectiveStack : situation.stackBehind === 0;
}

/** Returns "folding", "calling", "betting $55" or "moving all-in". */
export function formatGerund(view: DecisionView, choice: Choice): string {
  return formatVerb(view, choice, GERUNDS);
}

function formatVerb(view: DecisionView, choice: Choice, verbs: typeof GERUNDS): string {
  const verb = verbs[getMoveName(view, choice)];
  if (!isAggressiveMove(choice.move)) return verb;
  const isAllIn = choice.amount >= view.situation.effectiveStack;
  return isAllIn ? verbs.allIn : `${verb} ${formatAmount(choice.amount, view.unit)}`;
}

export function roundEstimate(amount: number, unit: AmountUnit): number {
  const isRounded = typeof unit === 'string' && Math.abs(amount) >= MIN_ROUNDED_ESTIMATE;
  return isRounded ? roundToMajorUnit(amount, unit) : Math.round(amount);
}
