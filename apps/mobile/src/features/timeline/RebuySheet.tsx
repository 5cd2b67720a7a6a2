import { formatMoney } from '@poker-journal/journal/money';
import { listBuyInPresets } from '@poker-journal/journal/sessions/presets';
import { calculateStackBefore } from '@poker-journal/journal/sessions/profit';
import type { Rebuy } from '@poker-journal/journal/sessions/session';
import { findRebuyErrors } from '@poker-journal/journal/sessions/validation';
import { saveRebuy } from '@poker-journal/storage/sessions/entries';
import { useState, type ReactNode } from 'react';
import { AmountTile } from '../../ui/amounts/AmountTile.tsx';
import { Keypad } from '../../ui/amounts/Keypad.tsx';
import { useAmountEntry } from '../../ui/amounts/useAmountEntry.ts';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { DerivedValue } from './DerivedValue.tsx';
import { EntrySheet, EntryTimeChip } from './EntrySheet.tsx';

/** Adds a rebuy, or edits the given one. */
export function RebuySheet({ session, rebuy }: SessionProps & { rebuy?: Rebuy }): ReactNode {
  const { currency } = session;
  const [at, setAt] = useState(rebuy?.at ?? null);
  const [isEditingStack, setIsEditingStack] = useState(false);

  const defaultAmount = session.rebuys.at(-1)?.amount ?? session.buyIn;
  const amountEntry = useAmountEntry(rebuy?.amount ?? defaultAmount, currency);
  // A rebuy at the table usually follows a bust, which leaves a stack equal to the amount.
  const stackAfterBust = session.status === 'live' ? amountEntry.amount : null;
  const stackEntry = useAmountEntry(rebuy ? rebuy.stackAfter : stackAfterBust, currency);

  const input = { amount: amountEntry.amount ?? 0, stackAfter: stackEntry.amount };
  const errors = findRebuyErrors(input, currency);
  const error = errors.amount ?? errors.stackAfter;
  const stackBefore =
    input.stackAfter === null ? null : calculateStackBefore(input.amount, input.stackAfter);

  return (
    <EntrySheet
      title="Rebuy"
      noun="rebuy"
      table="rebuys"
      entryId={rebuy?.id}
      timeChip={<EntryTimeChip session={session} at={at} onChange={setAt} />}
      isValid={!error}
      saveEntry={(store) =>
        saveRebuy(store, { ...input, sessionId: session.id, id: rebuy?.id, at })
      }
    >
      <Row>
        <AmountTile
          label="Amount"
          displayText={amountEntry.displayText}
          isActive={!isEditingStack}
          hasError={errors.amount !== undefined}
          onPress={() => setIsEditingStack(false)}
        />
        <AmountTile
          label="Stack after rebuy"
          displayText={stackEntry.displayText}
          isActive={isEditingStack}
          hasError={errors.stackAfter !== undefined}
          onPress={() => setIsEditingStack(true)}
        />
      </Row>
      <DerivedValue
        label="Stack before"
        value={stackBefore === null ? null : formatMoney(stackBefore, currency)}
        color={errors.stackAfter ? 'loss' : 'text'}
      />
      <ErrorMessage message={error?.userMessage} />
      <Keypad
        entry={isEditingStack ? stackEntry : amountEntry}
        presets={listBuyInPresets(session.bigBlind)}
      />
    </EntrySheet>
  );
}
