import type { Currency } from '@poker-journal/journal/currency';
import { DEFAULT_CURRENCY, FALLBACK_CURRENCY } from '@poker-journal/storage/preferences';
import { useLocalValue } from '../../data/localValues.ts';

/** RootLayout has read the value, so FALLBACK_CURRENCY applies only until Welcome is finished. */
export function useDefaultCurrency(): Currency {
  return useLocalValue(DEFAULT_CURRENCY) ?? FALLBACK_CURRENCY;
}
