import { formatStakes } from '@poker-journal/journal/sessions/game';
import { formatStartDate, type SessionSummary } from '@poker-journal/journal/sessions/session';
import type { AwardedPot } from '@poker-journal/poker/betting/pots';
import type { ReplayStep } from '@poker-journal/poker/betting/replay';
import type { Card } from '@poker-journal/poker/cards';
import {
  evaluateCards,
  getHandCategory,
  type HandCategory,
} from '@poker-journal/poker/evaluator/evaluator';
import {
  BOARD_CARD_COUNTS,
  listPlayingOpponents,
  type Hand,
  type HandPlay,
  type Street,
} from '@poker-journal/poker/hand/hand';
import { getPosition, type Position } from '@poker-journal/poker/hand/positions';
import { settleHand } from '@poker-journal/poker/hand/settlement';
import { joinParts } from '../sessions/sessionText.ts';
import type { HandFormat } from './handFormat.ts';

export const STREET_NAMES: Record<Street, string> = {
  preflop: 'Preflop',
  flop: 'Flop',
  turn: 'Turn',
  river: 'River',
};

const POSITION_PHRASES: Partial<Record<Position, string>> = {
  SB: 'in the small blind',
  BB: 'in the big blind',
  UTG: 'under the gun',
  LJ: 'in the lojack',
  HJ: 'in the hijack',
  CO: 'in the cutoff',
  BTN: 'on the button',
};

const CATEGORY_PHRASES: Record<HandCategory, string> = {
  highCard: 'high card',
  pair: 'a pair',
  twoPair: 'two pair',
  threeOfAKind: 'three of a kind',
  straight: 'a straight',
  flush: 'a flush',
  fullHouse: 'a full house',
  fourOfAKind: 'four of a kind',
  straightFlush: 'a straight flush',
};

/** Returns "You call", "CO calls" or "SB, BB call". */
function formatClause(seatIndexes: number[], verb: string, format: HandFormat): string {
  const isThirdPerson = seatIndexes.length === 1 && seatIndexes[0] !== format.setup.heroSeatIndex;
  return `${seatIndexes.map(format.getSeatName).join(', ')} ${verb}${isThirdPerson ? 's' : ''}`;
}

/** Returns "CO raises to $15". A call shows the chips that it adds. */
export function describeStep(
  { action, move, stateBefore }: ReplayStep,
  format: HandFormat,
): string {
  const clause = formatClause([action.seatIndex], move, format);
  if (move === 'fold' || move === 'check') return clause;
  const previousBet = move === 'call' ? (stateBefore.seats[action.seatIndex]?.streetBet ?? 0) : 0;
  const amountText = format.formatAmount(action.amount - previousBet);
  const text = move === 'raise' ? `${clause} to ${amountText}` : `${clause} ${amountText}`;
  return action.type === 'allin' ? `${text}, all-in` : text;
}

export interface ActionLine {
  text: string;
  /** The last step that the line covers. */
  step: ReplayStep;
}

/** Returns one line for each step, except that consecutive folds by opponents share one. */
export function listActionLines(steps: ReplayStep[], format: HandFormat): ActionLine[] {
  const isOpponentFold = (step: ReplayStep | undefined): boolean =>
    step?.move === 'fold' && step.action.seatIndex !== format.setup.heroSeatIndex;
  const lines: ActionLine[] = [];
  let foldedSeatIndexes: number[] = [];
  for (const [index, step] of steps.entries()) {
    if (!isOpponentFold(step)) {
      lines.push({ step, text: describeStep(step, format) });
      continue;
    }
    foldedSeatIndexes.push(step.action.seatIndex);
    if (isOpponentFold(steps[index + 1])) continue;
    lines.push({ step, text: formatClause(foldedSeatIndexes, 'fold', format) });
    foldedSeatIndexes = [];
  }
  return lines;
}

/** Returns "on the button". */
export function describeHeroPosition({ setup }: HandFormat): string {
  const position = getPosition(setup.heroSeatIndex, setup.stacks.length);
  return POSITION_PHRASES[position] ?? `from ${position}`;
}

/** Returns "Lost $500 on the button". */
export function describeResult(result: number, format: HandFormat): string {
  const verb = result > 0 ? 'Won' : 'Lost';
  const text = result === 0 ? 'Broke even' : `${verb} ${format.formatAmount(Math.abs(result))}`;
  return format.settings.arePositionsShown ? `${text} ${describeHeroPosition(format)}` : text;
}

/** Returns "2/5 · 8 players · Straddle $10". */
export function describeTable({ setup, currency, formatAmount, getSeatName }: HandFormat): string {
  const { stacks, isBombPot, ante, bigBlindAnte, straddles, posts } = setup;
  const extraBets = [
    { name: isBombPot ? 'Bomb pot' : 'Ante', amount: ante },
    { name: 'Big-blind ante', amount: bigBlindAnte },
    ...straddles.map(({ seatIndex, amount }) => ({
      name: `${getSeatName(seatIndex)} straddle`,
      amount,
    })),
    ...posts.map(({ seatIndex, amount }) => ({
      name: `${getSeatName(seatIndex)} post`,
      amount,
    })),
  ];
  return [
    formatStakes({ ...setup, currency }),
    `${stacks.length} players`,
    ...extraBets
      .filter(({ amount }) => amount > 0)
      .map(({ name, amount }) => `${name} ${formatAmount(amount)}`),
  ].join(' · ');
}

/** Returns a phrase such as "CO is loose" for each opponent that has a type. */
export function describeOpponents({ opponentTypes }: HandPlay, format: HandFormat): string[] {
  return opponentTypes.flatMap((type, seatIndex) =>
    type ? [`${format.getSeatName(seatIndex)} is ${type}`] : [],
  );
}

/** Lists hero and the opponents who did more than fold. */
export function describeStacks(play: HandPlay, format: HandFormat): string {
  const { setup } = play;
  const stackTexts = [setup.heroSeatIndex, ...listPlayingOpponents(play)].map(
    (seatIndex) =>
      `${format.getSeatName(seatIndex)} ${format.formatAmount(setup.stacks[seatIndex] ?? 0)}`,
  );
  return `Stacks: ${stackTexts.join(', ')}`;
}

/** Returns "River Club · Jan 22, 2027". */
export function describeSession(session: SessionSummary): string {
  return joinParts(session.venue?.name, formatStartDate(session));
}

/** Returns "CO shows two pair", or "CO shows" before the flop. */
export function describeShownCards(
  { seatIndex, cards }: { seatIndex: number; cards: readonly Card[] },
  board: Card[],
  format: HandFormat,
): string {
  const clause = formatClause([seatIndex], 'show', format);
  if (board.length < BOARD_CARD_COUNTS.flop) return clause;
  return `${clause} ${CATEGORY_PHRASES[getHandCategory(evaluateCards([...cards, ...board]))]}`;
}

/** Returns "the pot", "the main pot" or "side pot 2". */
export function getPotName(potIndex: number, potCount: number): string {
  if (potCount === 1) return 'the pot';
  if (potIndex === 0) return 'the main pot';
  return potCount === 2 ? 'the side pot' : `side pot ${potIndex}`;
}

/** Returns "CO wins the pot of $1,007". pot must have a winner. */
export function describePot(pot: AwardedPot, potName: string, format: HandFormat): string {
  const verb = pot.winnerSeatIndexes.length === 1 ? 'win' : 'split';
  const clause = formatClause(pot.winnerSeatIndexes, verb, format);
  return `${clause} ${potName} of ${format.formatAmount(pot.amount)}`;
}

/** Returns a line for each pot whose winner is known, and one for the rake. */
export function describePots({ play, outcome }: Hand, format: HandFormat): string[] {
  const { pots } = settleHand(play, outcome);
  const lines = pots.flatMap((pot, potIndex) =>
    pot.winnerSeatIndexes.length > 0
      ? [describePot(pot, getPotName(potIndex, pots.length), format)]
      : [],
  );
  return outcome.rake > 0 ? [...lines, `Rake ${format.formatAmount(outcome.rake)}`] : lines;
}
