import { assertNoFieldErrors, RuleError } from '@poker-journal/journal/ruleError';
import {
  assertRescalable,
  rescaleSession,
  SESSION_AMOUNT_FIELDS,
} from '@poker-journal/journal/sessions/currencyChange';
import {
  toSessionInput,
  type Session,
  type SessionInput,
  type SessionSource,
} from '@poker-journal/journal/sessions/session';
import { findSessionErrors } from '@poker-journal/journal/sessions/validation';
import { moveSessionStart } from '@poker-journal/journal/sessions/wallClock';
import type { CallAmounts } from '@poker-journal/poker/equity/calculation';
import { listHandAmounts } from '@poker-journal/poker/hand/amounts';
import { insertRecord, updateRecord, type Writer } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';
import { closeOpenBreaks } from './breaks.ts';
import { selectChangedFields, toSessionColumns } from './sessionColumns.ts';
import { getSession, listChildRows } from './sessionDetail.ts';
import { listSessions } from './sessionSummaries.ts';
import { resolveVenueId } from './venues.ts';

export interface SessionEnd {
  cashOut: number;
  endedAt: number;
}

export async function assertNoLiveSession(reader: Reader): Promise<void> {
  const [liveSession] = await listSessions(reader, { status: 'live' }, 1);
  if (liveSession) {
    throw new RuleError(
      `session ${liveSession.id} already has status "live"`,
      'You already have a live session. End it first.',
    );
  }
}

/** Checks every stored amount of session that changes does not replace. */
async function assertCurrencyChangeable(
  reader: Reader,
  session: Session,
  changes: Partial<SessionInput>,
): Promise<void> {
  const { currency = session.currency } = changes;
  if (currency === session.currency) return;
  const amounts = [
    ...SESSION_AMOUNT_FIELDS.filter((field) => !(field in changes)).map((field) => session[field]),
    ...session.rebuys.flatMap(({ amount, stackAfter }) => [amount, stackAfter]),
    ...session.stackUpdates.map(({ stack }) => stack),
  ];
  assertRescalable(amounts, session.currency, currency);
  for (const hand of await listChildRows(reader, 'hands', session.id)) {
    assertRescalable(listHandAmounts(JSON.parse(hand.hand_json)), hand.currency, currency);
  }
  for (const row of await listChildRows(reader, 'calculations', session.id)) {
    const { potBeforeCall, callAmount }: CallAmounts = JSON.parse(row.calculation_json);
    assertRescalable([potBeforeCall, callAmount], row.currency, currency);
  }
}

/** Validates and inserts a session in an open transaction, and returns its ID. */
export async function insertSession(
  writer: Writer,
  input: SessionInput,
  source: SessionSource,
): Promise<string> {
  assertNoFieldErrors(findSessionErrors(input, { source, now: writer.now }));
  if (input.status === 'live') await assertNoLiveSession(writer);
  const venueId = await resolveVenueId(writer, input.venueName);
  return insertRecord(writer, 'sessions', { ...toSessionColumns(input, venueId), source });
}

/**
 * Validates and applies changes in an open transaction. Amounts in changes are in the session's
 * resulting currency. A currency change alone keeps every typed number.
 */
export async function applySessionChanges(
  writer: Writer,
  sessionId: string,
  changes: Partial<SessionInput>,
): Promise<void> {
  const session = await getSession(writer, sessionId);
  const currency = changes.currency ?? session.currency;
  await assertCurrencyChangeable(writer, session, changes);

  const previous = rescaleSession(toSessionInput(session), currency);
  const next = { ...previous, ...changes };
  assertNoFieldErrors(
    findSessionErrors(next, { source: session.source, now: writer.now, previous }),
  );

  const changedColumns = selectChangedFields(
    toSessionColumns(previous, session.venue?.id ?? null),
    toSessionColumns(next, await resolveVenueId(writer, next.venueName)),
  );
  await updateRecord(writer, 'sessions', sessionId, { ...changedColumns, currency });
}

async function applySessionEnd(writer: Writer, sessionId: string, end: SessionEnd): Promise<void> {
  const session = await getSession(writer, sessionId);
  if (session.status !== 'live') {
    throw new RuleError(
      `session ${sessionId} already has status "ended"`,
      'This session has already ended. Open it to change its result.',
    );
  }
  await applySessionChanges(writer, sessionId, { ...end, status: 'ended' });
  await closeOpenBreaks(writer, session, end.endedAt);
}

export function startSession(store: Store, input: SessionInput): Promise<string> {
  return store.runTransaction((writer) =>
    insertSession(writer, { ...input, status: 'live' }, 'live'),
  );
}

export function addPastSession(store: Store, input: SessionInput): Promise<string> {
  return store.runTransaction((writer) =>
    insertSession(writer, { ...input, status: 'ended' }, 'manual'),
  );
}

export function updateSession(
  store: Store,
  sessionId: string,
  changes: Partial<SessionInput>,
): Promise<void> {
  return store.runTransaction((writer) => applySessionChanges(writer, sessionId, changes));
}

export function endSession(store: Store, sessionId: string, end: SessionEnd): Promise<void> {
  return store.runTransaction((writer) => applySessionEnd(writer, sessionId, end));
}

/** Ends a session and starts the next in one transaction. Returns the ID of the next. */
export function changeGame(
  store: Store,
  sessionId: string,
  end: SessionEnd,
  nextGame: Pick<SessionInput, 'game' | 'smallBlind' | 'bigBlind'>,
): Promise<string> {
  return store.runTransaction(async (writer) => {
    const liveInput = toSessionInput(await getSession(writer, sessionId));
    await applySessionEnd(writer, sessionId, end);
    const nextInput = {
      ...liveInput,
      ...nextGame,
      buyIn: end.cashOut,
      ...moveSessionStart(liveInput, end.endedAt),
      notes: '',
    };
    return insertSession(writer, nextInput, 'live');
  });
}
