import type { Currency } from '@poker-journal/journal/currency';
import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import { useLocalValue } from '../../data/localValues.ts';

/** RootLayout has read the value, so USD applies only until the player finishes Welcome. */
export function useDefaultCurrency(): Currency {
  return useLocalValue(DEFAULT_CURRENCY) ?? 'USD';
}
