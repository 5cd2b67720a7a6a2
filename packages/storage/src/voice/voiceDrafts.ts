// A draft is a voice review that the player has not confirmed. Drafts stay on this device.

import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import { assertNoFieldErrors } from '@poker-journal/journal/ruleError';
import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import { findTranscriptErrors } from '@poker-journal/journal/voice/transcript';
import type { Writer } from '../records/writer.ts';
import {
  enqueueRequest,
  listRequests,
  removeRequest,
  type QueuedRequest,
  type RequestKind,
} from '../requests/requestQueue.ts';
import type { RequestHandler } from '../requests/requestRunner.ts';
import type { Reader, Store } from '../store.ts';

/** The tables that a VoiceDraft is read from. */
export const VOICE_DRAFT_TABLES = ['voice_drafts', 'requests'] as const;

interface ExtractionPayload {
  transcript: string;
}

export interface VoiceDraft {
  id: string;
  createdAt: number;
  transcript: string;
  /** Set from submission until the extraction arrives. */
  request: QueuedRequest<ExtractionPayload> | null;
  extraction: VoiceExtraction | null;
}

const EXTRACTION_REQUEST: RequestKind<ExtractionPayload> = {
  name: 'voice_extraction',
  parsePayload: JSON.parse,
};

export const VOICE_EXTRACTION_HANDLER: RequestHandler<ExtractionPayload, VoiceExtraction> = {
  kind: EXTRACTION_REQUEST,
  sendRequest: ({ payload }, { api }) => api.sendRequest(EXTRACT_VOICE_FIELDS, payload),
  async saveResult({ database }, { parentId }, extraction) {
    await database
      .updateTable('voice_drafts')
      .set({ extracted_json: JSON.stringify(extraction) })
      .where('id', '=', parentId)
      .execute();
  },
};

/** Returns the drafts, latest first. */
export async function listVoiceDrafts(reader: Reader): Promise<VoiceDraft[]> {
  // Requests are read first, so one that finishes between the reads has its extraction in rows.
  const requests = await listRequests(reader, EXTRACTION_REQUEST);
  const rows = await reader.database
    .selectFrom('voice_drafts')
    .selectAll()
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.created_at,
    transcript: row.transcript,
    request: requests.find(({ parentId }) => parentId === row.id) ?? null,
    extraction: row.extracted_json === null ? null : JSON.parse(row.extracted_json),
  }));
}

export async function findVoiceDraft(reader: Reader, draftId: string): Promise<VoiceDraft | null> {
  return (await listVoiceDrafts(reader)).find(({ id }) => id === draftId) ?? null;
}

async function cancelExtraction(writer: Writer, draftId: string): Promise<void> {
  for (const { id } of await listRequests(writer, EXTRACTION_REQUEST, { parentId: draftId })) {
    await removeRequest(writer, id);
  }
}

export async function removeVoiceDraft(writer: Writer, draftId: string): Promise<void> {
  await cancelExtraction(writer, draftId);
  await writer.database.deleteFrom('voice_drafts').where('id', '=', draftId).execute();
}

async function writeTranscript(writer: Writer, draftId: string, transcript: string): Promise<void> {
  await cancelExtraction(writer, draftId);
  await writer.database
    .insertInto('voice_drafts')
    .values({ id: draftId, created_at: writer.now, transcript, extracted_json: null })
    .onConflict((conflict) => conflict.doUpdateSet({ transcript, extracted_json: null }))
    .execute();
}

/** Creates or updates the draft, and discards its extraction. A blank transcript removes it. */
export function saveVoiceDraft(store: Store, draftId: string, transcript: string): Promise<void> {
  return store.runTransaction((writer) =>
    transcript.trim() === ''
      ? removeVoiceDraft(writer, draftId)
      : writeTranscript(writer, draftId, transcript),
  );
}

/** Saves transcript and queues its extraction. */
export async function submitVoiceDraft(
  store: Store,
  draftId: string,
  transcript: string,
): Promise<void> {
  assertNoFieldErrors(findTranscriptErrors(transcript));
  const payload = { transcript: transcript.trim() };
  await store.runTransaction(async (writer) => {
    await writeTranscript(writer, draftId, payload.transcript);
    await enqueueRequest(writer, EXTRACTION_REQUEST, draftId, payload);
  });
}

export function discardVoiceDraft(store: Store, draftId: string): Promise<void> {
  return store.runTransaction((writer) => removeVoiceDraft(writer, draftId));
}
