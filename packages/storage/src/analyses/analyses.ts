import type { AnalysisResponse, AnalysisStyle } from '@poker-journal/api/analysis';
import type { AnalysisRow } from '../database/schema.ts';
import type { Version } from '../records/version.ts';
import { deleteRecord } from '../records/writer.ts';
import {
  listRequests,
  removeRequest,
  type QueuedRequest,
  type RequestState,
} from '../requests/requestQueue.ts';
import type { Reader, Store } from '../store.ts';
import type { AnalysisContent, HandSnapshot } from './analysisContent.ts';
import { ANALYSIS_REQUEST, type AnalysisPayload } from './analysisRequests.ts';

/** The tables that an Analysis is read from. */
export const ANALYSIS_TABLES = ['analyses', 'requests'] as const;

interface AnalysisBase {
  id: string;
  createdAt: number;
  /** The HandRecord.version that was analysed. */
  handVersion: Version;
  style: AnalysisStyle;
  snapshot: HandSnapshot;
}

export interface PendingAnalysis extends AnalysisBase, RequestState {}

export interface FinishedAnalysis extends AnalysisBase {
  status: 'done';
  response: AnalysisResponse;
}

export type Analysis = PendingAnalysis | FinishedAnalysis;

function toPendingAnalysis(request: QueuedRequest<AnalysisPayload>): PendingAnalysis {
  const { id, createdAt, status, failureReason } = request;
  const { handVersion, style, snapshot } = request.payload;
  return { id, createdAt, handVersion, style, snapshot, status, failureReason };
}

function toFinishedAnalysis(row: AnalysisRow): FinishedAnalysis {
  const content: AnalysisContent = JSON.parse(row.analysis_json);
  return {
    id: row.id,
    createdAt: row.created_at,
    handVersion: row.hand_version,
    style: { perspective: row.perspective, length: row.length },
    status: 'done',
    ...content,
  };
}

/** Returns the hand's analyses in every status, latest first. */
export async function listAnalyses(reader: Reader, handId: string): Promise<Analysis[]> {
  // In this order, a request that finishes between the two reads is seen twice and never missed.
  const requests = await listRequests(reader, ANALYSIS_REQUEST, { parentId: handId });
  const rows = await reader.database
    .selectFrom('analyses')
    .selectAll()
    .where('hand_id', '=', handId)
    .where('deleted', '=', 0)
    .execute();
  const pendingRequests = requests.filter(({ id }) => !rows.some((row) => row.id === id));
  return [...pendingRequests.map(toPendingAnalysis), ...rows.map(toFinishedAnalysis)].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
}

/** Cancels a pending analysis, or deletes a finished one. */
export function deleteAnalysis(store: Store, analysisId: string): Promise<void> {
  return store.runTransaction(async (writer) => {
    const wasPending = await removeRequest(writer, analysisId);
    if (!wasPending) await deleteRecord(writer, 'analyses', analysisId);
  });
}
