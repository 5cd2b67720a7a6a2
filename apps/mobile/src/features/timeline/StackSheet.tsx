import { findAmountError } from '@poker-journal/journal/fieldValidation';
import { formatSignedMoney } from '@poker-journal/journal/money';
import type { StackUpdate } from '@poker-journal/journal/sessions/session';
import {
  buildStackSeries,
  calculateRunningProfit,
} from '@poker-journal/journal/sessions/stackSeries';
import { saveStackUpdate } from '@poker-journal/storage/sessions/entries';
import { useState, type ReactNode } from 'react';
import { AmountDisplay } from '../../ui/amounts/AmountDisplay.tsx';
import { Keypad } from '../../ui/amounts/Keypad.tsx';
import { useAmountEntry } from '../../ui/amounts/useAmountEntry.ts';
import { getProfitColor } from '../../ui/theme.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { DerivedValue } from './DerivedValue.tsx';
import { EntrySheet, EntryTimeChip } from './EntrySheet.tsx';

/** Records the current stack, or edits the given update. */
export function StackSheet({
  session,
  update,
}: SessionProps & { update?: StackUpdate }): ReactNode {
  const { currency } = session;
  const [at, setAt] = useState(update?.at);
  const lastStack = buildStackSeries(session).at(-1)?.stack ?? null;
  const entry = useAmountEntry(update?.stack ?? lastStack, currency);
  const stack = entry.amount ?? 0;
  const error = findAmountError(stack, currency);
  const profit = calculateRunningProfit(session, stack, at);

  return (
    <EntrySheet
      title={update ? 'Stack' : 'Your stack now'}
      noun="stack"
      table="stack_updates"
      entryId={update?.id}
      timeChip={<EntryTimeChip session={session} at={at ?? null} onChange={setAt} />}
      isValid={entry.amount !== null && !error}
      saveEntry={(store) =>
        saveStackUpdate(store, { sessionId: session.id, id: update?.id, at, stack })
      }
    >
      <AmountDisplay entry={entry} error={error?.userMessage} />
      <DerivedValue
        label="Profit so far"
        value={formatSignedMoney(profit, currency)}
        color={getProfitColor(profit)}
      />
      <Keypad entry={entry} />
    </EntrySheet>
  );
}
