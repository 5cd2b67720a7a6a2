import type { Currency } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import type { Choice } from './analysis.ts';

/** Returns "Fold", "Call $110", "Raise to $50" or "All-in $285". */
export function formatChoice({ move, amount, isAllIn }: Choice, currency: Currency): string {
  if (move === 'fold') return 'Fold';
  if (move === 'check') return 'Check';
  const money = formatMoney(amount, currency);
  if (move === 'call') return `Call ${money}`;
  if (isAllIn) return `All-in ${money}`;
  return move === 'bet' ? `Bet ${money}` : `Raise to ${money}`;
}
