import type { Currency } from '@poker-journal/journal/currency';
import type { LocalValue } from './localValues.ts';

export type ThemePreference = 'system' | 'dark' | 'light';

/** Null until the player finishes Welcome. */
export const DEFAULT_CURRENCY: LocalValue<Currency | null> = {
  key: 'default_currency',
  defaultValue: null,
};

export const THEME_PREFERENCE: LocalValue<ThemePreference> = {
  key: 'theme',
  defaultValue: 'system',
};

export const ARE_AMOUNTS_HIDDEN: LocalValue<boolean> = {
  key: 'are_amounts_hidden',
  defaultValue: false,
};
