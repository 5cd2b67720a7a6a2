import {
  CURRENCY_DEFINITIONS,
  getDecimalCount,
  type Currency,
} from '@poker-journal/journal/currency';
import { formatAmount, parseAmount } from '@poker-journal/journal/money';
import { groupDigits } from '@poker-journal/journal/numberFormat';
import { useState } from 'react';
import { applyKey, type KeypadKey } from './keypadInput.ts';

/** One amount that the keypad edits. */
export interface AmountEntry {
  currency: Currency;
  /** In minor units; null while the field is empty. */
  amount: number | null;
  /** The amount as typed so far, such as "$1,240."; null while the field is empty. */
  displayText: string | null;
  pressKey: (key: KeypadKey) => void;
  setAmount: (amount: number) => void;
}

interface EntryState {
  text: string;
  /** The text was not typed, so the next digit replaces it. */
  isPrefilled: boolean;
}

function createPrefilledState(amount: number | null, currency: Currency): EntryState {
  return { text: amount === null ? '' : formatAmount(amount, currency), isPrefilled: true };
}

/** The entry follows defaultAmount until the player changes it. */
export function useAmountEntry(defaultAmount: number | null, currency: Currency): AmountEntry {
  const [editedState, setEditedState] = useState<EntryState | null>(null);
  const defaultState = createPrefilledState(defaultAmount, currency);
  const { text } = editedState ?? defaultState;

  function pressKey(key: KeypadKey): void {
    setEditedState((previousState) => {
      const state = previousState ?? defaultState;
      const baseText = state.isPrefilled && key !== 'delete' ? '' : state.text;
      return { text: applyKey(baseText, key, getDecimalCount(currency)), isPrefilled: false };
    });
  }

  return {
    currency,
    amount: parseAmount(text, currency),
    displayText: text === '' ? null : CURRENCY_DEFINITIONS[currency].symbol + groupDigits(text),
    pressKey,
    setAmount: (amount) => setEditedState(createPrefilledState(amount, currency)),
  };
}
