import { calculateEquityInBatches, type WorkletRunner } from '@poker-journal/poker/equity/equity';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import { createFullRange } from '@poker-journal/poker/ranges/range';
import { DRAFT_TABLES, listDrafts, type DraftRecord } from '@poker-journal/storage/hands/drafts';
import { getHandMetrics } from '@poker-journal/storage/hands/handMetrics';
import {
  findHand,
  HAND_TABLES,
  listHands,
  type HandRecord,
} from '@poker-journal/storage/hands/handRecords';
import type { Store } from '@poker-journal/storage/store';
import { useStoreQuery } from '../../data/queries.ts';
import { useServices } from '../../services/services.ts';

/** Returns undefined while loading, and null if the hand is missing or deleted. */
export function useHandQuery(handId: string): HandRecord | null | undefined {
  return useStoreQuery({
    key: ['hand', handId],
    tables: HAND_TABLES,
    readData: (store) => findHand(store, handId),
  });
}

export function useSessionHandsQuery(sessionId: string): HandRecord[] | undefined {
  return useStoreQuery({
    key: ['sessionHands', sessionId],
    tables: HAND_TABLES,
    readData: (store) => listHands(store, { sessionId }),
  });
}

export function useDraftsQuery(
  filter: { id?: string; sessionId?: string } = {},
): DraftRecord[] | undefined {
  return useStoreQuery({
    key: ['drafts', filter],
    tables: DRAFT_TABLES,
    readData: (store) => listDrafts(store, filter),
  });
}

/** Reads the cached metrics, or calculates them off the main thread. */
export function loadHandMetrics(
  store: Store,
  record: HandRecord,
  runWorklet: WorkletRunner,
): Promise<DecisionMetrics[]> {
  return getHandMetrics(store, record, async ({ heroCards, board, opponentCount }) => {
    const opponentRanges = Array.from({ length: opponentCount }, createFullRange);
    const query = { heroCards, board, opponentRanges };
    return (await calculateEquityInBatches(query, { runWorklet })).equity;
  });
}

export function useHandMetricsQuery(record: HandRecord): DecisionMetrics[] | undefined {
  const { runWorklet } = useServices();
  return useStoreQuery({
    key: ['handMetrics', record.id, record.version],
    tables: [],
    readData: (store) => loadHandMetrics(store, record, runWorklet),
  });
}
