import type { Currency } from '@poker-journal/journal/currency';
import { writeLocalValue, type LocalValue } from './localValues.ts';
import type { Store } from './store.ts';

export type ThemePreference = 'system' | 'dark' | 'light';

/** Null until the player finishes Welcome. */
export const DEFAULT_CURRENCY: LocalValue<Currency | null> = {
  key: 'default_currency',
  defaultValue: null,
};

/** The instant of the last changeDefaultCurrency, or 0. */
export const DEFAULT_CURRENCY_CHANGED_AT: LocalValue<number> = {
  key: 'default_currency_changed_at',
  defaultValue: 0,
};

/** Applies while DEFAULT_CURRENCY is null. */
export const FALLBACK_CURRENCY: Currency = 'USD';

export const THEME_PREFERENCE: LocalValue<ThemePreference> = {
  key: 'theme',
  defaultValue: 'system',
};

export const ARE_AMOUNTS_HIDDEN: LocalValue<boolean> = {
  key: 'are_amounts_hidden',
  defaultValue: false,
};

export function changeDefaultCurrency(store: Store, currency: Currency): Promise<void> {
  return store.runTransaction(async (writer) => {
    await writeLocalValue(writer, DEFAULT_CURRENCY, currency);
    await writeLocalValue(writer, DEFAULT_CURRENCY_CHANGED_AT, writer.now);
  });
}
