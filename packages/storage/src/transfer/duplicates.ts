import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import { getDayStart } from '@poker-journal/journal/time/localTime';
import { normalizeVenueName } from '@poker-journal/journal/venue';
import { listSessions } from '../sessions/sessionSummaries.ts';
import type { Reader } from '../store.ts';

export interface NewSession extends ImportedSession {
  /**
   * Derived from the row, so two devices that import it create one record. It starts with the
   * row's fingerprint, so the row is still recognized after the session is edited.
   */
  id: string;
}

interface FingerprintedRow {
  session: ImportedSession;
  fingerprint: string;
}

type Identity = Pick<
  ImportedSession,
  'writtenStart' | 'venueName' | 'game' | 'currency' | 'profit'
>;

const ID_SEPARATOR = '_';
const NAME_HASH_LENGTH = 12;

export function hashName(name: string): string {
  return bytesToHex(sha256(utf8ToBytes(name))).slice(0, NAME_HASH_LENGTH);
}

/**
 * The result is equal for sessions with the same start minute, venue, game, currency and profit.
 * nameHashes caches the hash of each venue and game.
 */
function createFingerprint(identity: Identity, nameHashes: Map<string, string>): string {
  const { writtenStart, venueName, game, currency, profit } = identity;
  const names = `${normalizeVenueName(venueName)}\n${game.toLowerCase()}`;
  const nameHash = nameHashes.get(names) ?? hashName(names);
  nameHashes.set(names, nameHash);
  return `${Math.floor(writtenStart / MINUTE_MS)}-${nameHash}-${currency}${profit}`;
}

/** Returns the IDs of the stored sessions by their current and by their original fingerprint. */
async function indexStoredSessions(
  reader: Reader,
  nameHashes: Map<string, string>,
): Promise<Map<string, string[]>> {
  const storedSessions = [
    ...(await listSessions(reader)),
    ...(await listSessions(reader, { isDeleted: true })),
  ];
  const idsByFingerprint = new Map<string, string[]>();
  for (const session of storedSessions) {
    const { id, venue, game, currency, profit } = session;
    const localStart = getLocalStartTime(session);
    const identity = {
      writtenStart: session.hasStartTime ? localStart : getDayStart(localStart),
      venueName: venue?.name ?? '',
      game,
      currency,
      profit: profit ?? 0,
    };
    const [originalFingerprint = ''] = id.split(ID_SEPARATOR);
    for (const fingerprint of [originalFingerprint, createFingerprint(identity, nameHashes)]) {
      const ids = idsByFingerprint.get(fingerprint) ?? [];
      ids.push(id);
      idsByFingerprint.set(fingerprint, ids);
    }
  }
  return idsByFingerprint;
}

/** Gives each session the first ID of its row that is not in storedIds or already assigned. */
function assignIds(
  rows: readonly FingerprintedRow[],
  storedIds: ReadonlySet<string>,
): NewSession[] {
  const nextIndexes = new Map<string, number>();
  return rows.map(({ session, fingerprint }) => {
    // Rebuys are separate records, so merging rows that differ in them would change the profit.
    const rebuyTotal = session.rebuyAmounts.reduce((total, amount) => total + amount, 0);
    const prefix = [fingerprint, session.rebuyAmounts.length, rebuyTotal, ''].join(ID_SEPARATOR);
    let index = nextIndexes.get(prefix) ?? 0;
    while (storedIds.has(prefix + index)) index += 1;
    nextIndexes.set(prefix, index + 1);
    return { ...session, id: prefix + index };
  });
}

/**
 * Returns the sessions that the journal lacks, deleted sessions counting as present. A stored
 * session matches at most one row, so equal rows within a file are all kept.
 */
export async function selectNewSessions(
  reader: Reader,
  sessions: readonly ImportedSession[],
): Promise<NewSession[]> {
  const nameHashes = new Map<string, string>();
  const idsByFingerprint = await indexStoredSessions(reader, nameHashes);
  const matchedIds = new Set<string>();
  const newRows: FingerprintedRow[] = [];
  for (const session of sessions) {
    const fingerprint = createFingerprint(session, nameHashes);
    const candidateIds = idsByFingerprint.get(fingerprint) ?? [];
    let id = candidateIds.pop();
    while (id !== undefined && matchedIds.has(id)) id = candidateIds.pop();
    if (id === undefined) newRows.push({ session, fingerprint });
    else matchedIds.add(id);
  }
  return assignIds(newRows, new Set([...idsByFingerprint.values()].flat()));
}
