import { getLegalActions, getMove } from '@poker-journal/poker/betting/legalActions';
import type { BettingState } from '@poker-journal/poker/betting/state';
import type { HandAction } from '@poker-journal/poker/hand/hand';
import { formatAmount, type AmountUnit } from './amountUnit.ts';
import type { Choice } from './analysis.ts';

/** state is the state before action. */
export function getChoice(state: BettingState, action: HandAction): Choice {
  const move = getMove(state, action);
  const amount = move === 'call' ? getLegalActions(state).callAmount : action.amount;
  return { move, amount, isAllIn: action.type === 'allin' };
}

/** Returns "Fold", "Call $110", "Raise to $50" or "All-in $285". */
export function formatChoice({ move, amount, isAllIn }: Choice, unit: AmountUnit): string {
  if (move === 'fold') return 'Fold';
  if (move === 'check') return 'Check';
  const money = formatAmount(amount, unit);
  if (move === 'call') return `Call ${money}`;
  if (isAllIn) return `All-in ${money}`;
  return move === 'bet' ? `Bet ${money}` : `Raise to ${money}`;
}
