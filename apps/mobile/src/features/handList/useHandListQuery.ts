import {
  HAND_TABLES,
  listHands,
  type HandFilter,
  type HandRecord,
} from '@poker-journal/storage/hands/handRecords';
import { usePagedQuery, type PagedQuery } from '../../data/pagedQuery.ts';

const PAGE_SIZE = 50;

export function useHandListQuery(filter: HandFilter): PagedQuery<HandRecord> {
  return usePagedQuery<HandRecord, number>({
    key: ['handPages', filter],
    tables: HAND_TABLES,
    async readPage(store, cursor) {
      const offset = cursor ?? 0;
      const items = await listHands(store, filter, { offset, limit: PAGE_SIZE });
      return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
    },
  });
}
