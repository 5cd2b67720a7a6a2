import type { InsightsFilter } from '@poker-journal/journal/insights/filter';
import { HOUR_MS } from '@poker-journal/journal/time/duration';
import {
  toDeviceLocalTime,
  toLocalDate,
  type LocalTime,
} from '@poker-journal/journal/time/localTime';
import {
  listCurrencyTotals,
  readInsightsSelection,
  type CurrencyTotals,
  type InsightsSelection,
} from '@poker-journal/storage/insights/selection';
import { INSIGHTS_FILTER } from '@poker-journal/storage/insights/storedFilter';
import {
  readTagsAndScores,
  TAG_AND_SCORE_TABLES,
  type TagsAndScores,
} from '@poker-journal/storage/insights/tagsAndScores';
import { SESSION_SUMMARY_TABLES } from '@poker-journal/storage/sessions/sessionSummaries';
import type { Reader } from '@poker-journal/storage/store';
import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLocalValue } from '../../data/localValues.ts';
import { useStoreQuery, type StoreQuery } from '../../data/queries.ts';
import { useNow } from '../../ui/useNow.ts';
import { useDefaultCurrency } from '../currency/useDefaultCurrency.ts';

/** Keeps a result while a sheet or a session covers the screen. */
const CACHE_TIME_MS = 60_000;

/** For a query over the whole journal: a write on another screen must not wait for its refetch. */
function useFocusedQuery<Data>(query: StoreQuery<Data>): Data | undefined {
  return useStoreQuery({
    ...query,
    subscribed: useIsFocused(),
    gcTime: CACHE_TIME_MS,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

function useFilteredQuery<Data>(
  name: string,
  filter: InsightsFilter,
  readData: (reader: Reader, filter: InsightsFilter, localNow: LocalTime) => Promise<Data>,
): Data | undefined {
  const localNow = toDeviceLocalTime(useNow(HOUR_MS));
  return useFocusedQuery({
    key: [name, filter, toLocalDate(localNow)],
    tables: SESSION_SUMMARY_TABLES,
    readData: (store) => readData(store, filter, localNow),
  });
}

/** Returns the stored filter, in the default currency until the player picks one. */
export function useInsightsFilter(): InsightsFilter | undefined {
  const filter = useLocalValue(INSIGHTS_FILTER);
  const defaultCurrency = useDefaultCurrency();
  return filter && { ...filter, currency: filter.currency ?? defaultCurrency };
}

export function useSelectionQuery(filter: InsightsFilter): InsightsSelection | null | undefined {
  return useFilteredQuery('insightsSelection', filter, readInsightsSelection);
}

export function useCurrencyTotalsQuery(filter: InsightsFilter): CurrencyTotals[] | undefined {
  return useFilteredQuery('currencyTotals', filter, listCurrencyTotals);
}

export function useTagsAndScoresQuery(): TagsAndScores | undefined {
  return useFocusedQuery({
    key: ['sessionBehaviour'],
    tables: TAG_AND_SCORE_TABLES,
    readData: readTagsAndScores,
  });
}
