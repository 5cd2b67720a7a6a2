import {
  DEFAULT_INSIGHTS_FILTER,
  type InsightsFilter,
} from '@poker-journal/journal/insights/filter';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues.ts';
import type { Store } from '../store.ts';

export const INSIGHTS_FILTER: LocalValue<InsightsFilter> = {
  key: 'insights_filter',
  defaultValue: DEFAULT_INSIGHTS_FILTER,
};

export function updateInsightsFilter(
  store: Store,
  changes: Partial<InsightsFilter>,
): Promise<void> {
  return store.runTransaction(async (writer) => {
    const filter = await readLocalValue(writer, INSIGHTS_FILTER);
    await writeLocalValue(writer, INSIGHTS_FILTER, { ...filter, ...changes });
  });
}
