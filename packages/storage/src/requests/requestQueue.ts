// The durable queue of requests to the server. requestRunner.ts sends them.

import { sql } from 'kysely';
import type { Writer } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';

/** A request that succeeds is removed, so no status stands for it. */
export type RequestStatus = 'queued' | 'running' | 'failed';

export type FailureReason =
  | 'network'
  | 'timeout'
  | 'rateLimited'
  | 'serverError'
  | 'rejected'
  | 'invalidResponse'
  | 'unexpected';

export interface RequestState {
  status: RequestStatus;
  /** 'network' for a queued request that waits for a connection; set for every failed request. */
  failureReason: FailureReason | null;
}

export interface QueuedRequest<Payload> extends RequestState {
  id: string;
  /** The record that the request is about, such as a hand. */
  parentId: string;
  createdAt: number;
  payload: Payload;
}

export interface RequestKind<Payload> {
  /** Permanent: it is stored with each request. */
  name: string;
  parsePayload: (payloadJson: string) => Payload;
}

export interface RequestFilter {
  id?: string;
  parentId?: string;
}

/** Returns the ID of the new request. A started runner sends it once the transaction commits. */
export async function enqueueRequest<Payload>(
  writer: Writer,
  kind: RequestKind<Payload>,
  parentId: string,
  payload: Payload,
): Promise<string> {
  const id = writer.createId();
  await writer.database
    .insertInto('requests')
    .values({
      id,
      kind: kind.name,
      parent_id: parentId,
      created_at: writer.now,
      status: 'queued',
      failure_reason: null,
      payload_json: JSON.stringify(payload),
    })
    .execute();
  return id;
}

/** Returns the matching requests in the order that they were enqueued. */
export async function listRequests<Payload>(
  { database }: Reader,
  kind: RequestKind<Payload>,
  { id, parentId }: RequestFilter = {},
): Promise<QueuedRequest<Payload>[]> {
  let query = database.selectFrom('requests').selectAll().where('kind', '=', kind.name);
  if (id !== undefined) query = query.where('id', '=', id);
  if (parentId !== undefined) query = query.where('parent_id', '=', parentId);
  const rows = await query.orderBy(sql`rowid`).execute();
  return rows.map((row) => ({
    id: row.id,
    parentId: row.parent_id,
    createdAt: row.created_at,
    status: row.status,
    failureReason: row.failure_reason,
    payload: kind.parsePayload(row.payload_json),
  }));
}

/** Returns false if the request no longer exists. */
export async function setRequestState(
  { database }: Writer,
  id: string,
  { status, failureReason }: RequestState,
): Promise<boolean> {
  const rows = await database
    .updateTable('requests')
    .set({ status, failure_reason: failureReason })
    .where('id', '=', id)
    .returning('id')
    .execute();
  return rows.length > 0;
}

/** Returns false if the request no longer exists. The result of a running one is discarded. */
export async function removeRequest({ database }: Writer, id: string): Promise<boolean> {
  const rows = await database.deleteFrom('requests').where('id', '=', id).returning('id').execute();
  return rows.length > 0;
}

/** Queues a failed request again, with a new allowance of retries. */
export async function retryRequest(store: Store, id: string): Promise<void> {
  await store.runTransaction((writer) =>
    setRequestState(writer, id, { status: 'queued', failureReason: null }),
  );
}

export function isWaitingForNetwork({ failureReason }: RequestState): boolean {
  return failureReason === 'network';
}
