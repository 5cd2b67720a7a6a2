import { assertNoFieldErrors } from '@poker-journal/journal/ruleError';
import { isPaused } from '@poker-journal/journal/sessions/playTime';
import type { Session } from '@poker-journal/journal/sessions/session';
import { findBreakErrors, type BreakInput } from '@poker-journal/journal/sessions/validation';
import { insertRecord, updateRecord, type Writer } from '../records/writer.ts';
import type { Store } from '../store.ts';
import { getSession } from './sessionDetail.ts';

/** More than one break is open if two devices each paused the session. */
export async function closeOpenBreaks(writer: Writer, session: Session, at: number): Promise<void> {
  for (const { id, startedAt, endedAt } of session.breaks) {
    if (endedAt === null) {
      await updateRecord(writer, 'breaks', id, { ended_at: Math.max(at, startedAt) });
    }
  }
}

export function pauseSession(store: Store, sessionId: string): Promise<void> {
  return store.runTransaction(async (writer) => {
    const session = await getSession(writer, sessionId);
    if (session.status !== 'live' || isPaused(session)) return;
    await insertRecord(writer, 'breaks', {
      session_id: sessionId,
      started_at: writer.now,
      ended_at: null,
    });
  });
}

export function resumeSession(store: Store, sessionId: string): Promise<void> {
  return store.runTransaction(async (writer) =>
    closeOpenBreaks(writer, await getSession(writer, sessionId), writer.now),
  );
}

export async function updateBreak(store: Store, breakId: string, input: BreakInput): Promise<void> {
  assertNoFieldErrors(findBreakErrors(input));
  await store.runTransaction((writer) =>
    updateRecord(writer, 'breaks', breakId, {
      started_at: input.startedAt,
      ended_at: input.endedAt,
    }),
  );
}
