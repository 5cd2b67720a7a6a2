import {
  ANALYZE_HAND,
  type AnalysisResponse,
  type AnalysisStyle,
  type TagSummary,
} from '@poker-journal/api/analysis';
import type { DecisionMetrics } from '@poker-journal/poker/hand/metrics';
import { DISPLAY_SETTINGS } from '../hands/displaySettings.ts';
import { findHand, type HandRecord } from '../hands/handRecords.ts';
import { readLocalValue, writeLocalValue } from '../localValues.ts';
import type { Version } from '../records/version.ts';
import { insertRecords } from '../records/writer.ts';
import { enqueueRequest, type RequestKind } from '../requests/requestQueue.ts';
import type { RequestHandler } from '../requests/requestRunner.ts';
import type { Store } from '../store.ts';
import type { AnalysisContent, HandSnapshot } from './analysisContent.ts';
import { CONSENTED_PROVIDER, LAST_ANALYSIS_STYLE } from './analysisPreferences.ts';
import { getTagSummary } from './tagSummary.ts';

export interface AnalysisPayload {
  style: AnalysisStyle;
  snapshot: HandSnapshot;
  handVersion: Version;
  tagSummary: TagSummary;
}

/** A request's parentId is its hand, and its ID becomes the ID of the finished analysis. */
export const ANALYSIS_REQUEST: RequestKind<AnalysisPayload> = {
  name: 'analysis',
  parsePayload: JSON.parse,
};

/** Queues an analysis of the hand as it is now, and returns the analysis ID. */
export function requestAnalysis(
  store: Store,
  record: HandRecord,
  metrics: DecisionMetrics[],
  style: AnalysisStyle,
): Promise<string> {
  return store.runTransaction(async (writer) => {
    await writeLocalValue(writer, LAST_ANALYSIS_STYLE, style);
    const { units } = await readLocalValue(writer, DISPLAY_SETTINGS);
    return enqueueRequest(writer, ANALYSIS_REQUEST, record.id, {
      style,
      snapshot: { hand: record.hand.play, currency: record.currency, units, metrics },
      handVersion: record.version,
      tagSummary: await getTagSummary(writer, record, writer.now),
    });
  });
}

/** The result is null if the hand was deleted while its request was queued. */
export const ANALYSIS_HANDLER: RequestHandler<AnalysisPayload, AnalysisResponse | null> = {
  kind: ANALYSIS_REQUEST,

  async sendRequest({ parentId, payload }, { store, api }) {
    const record = await findHand(store, parentId);
    if (record === null) return null;
    // Read at sending time, so that withdrawing consent also covers queued requests.
    const consentedProvider = await readLocalValue(store, CONSENTED_PROVIDER);
    return api.sendRequest(ANALYZE_HAND, {
      ...payload.style,
      ...payload.snapshot,
      tagSummary: payload.tagSummary,
      notes: consentedProvider === null ? '' : record.notes,
      consentedProvider,
    });
  },

  async saveResult(writer, { id, parentId, createdAt, payload }, response) {
    if (response === null) return;
    const content: AnalysisContent = { snapshot: payload.snapshot, response };
    await insertRecords(writer, 'analyses', [
      {
        id,
        hand_id: parentId,
        created_at: createdAt,
        hand_version: payload.handVersion,
        ...payload.style,
        analysis_json: JSON.stringify(content),
      },
    ]);
  },
};
