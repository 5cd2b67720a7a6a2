import { countJournalContents, type JournalCounts } from '@poker-journal/storage/journalCounts';
import { useStoreQuery } from './queries.ts';

export function useJournalCounts(): JournalCounts | undefined {
  return useStoreQuery({
    key: ['journalCounts'],
    tables: ['sessions', 'hands'],
    readData: countJournalContents,
  });
}
