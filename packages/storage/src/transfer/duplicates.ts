import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { DAY_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { normalizeVenueName } from '@poker-journal/journal/venue';
import { listSessions } from '../sessions/sessionSummaries.ts';
import type { Reader } from '../store.ts';

export interface NewSession extends ImportedSession {
  /** Equal for sessions with the same start minute, venue, game, currency and profit. */
  fingerprint: string;
}

type Identity = Pick<
  ImportedSession,
  'writtenStart' | 'venueName' | 'game' | 'currency' | 'profit'
>;

const ID_SEPARATOR = '_';
const NAME_HASH_LENGTH = 12;

/**
 * An imported session's ID starts with its row's fingerprint, so the row is still recognized after
 * the session is edited or its venue is renamed.
 */
export function formatImportedId({ fingerprint }: NewSession, randomId: string): string {
  return fingerprint + ID_SEPARATOR + randomId;
}

/** nameHashes caches the hash of each venue and game. */
function createFingerprint(identity: Identity, nameHashes: Map<string, string>): string {
  const { writtenStart, venueName, game, currency, profit } = identity;
  const names = `${normalizeVenueName(venueName)}\n${game.toLowerCase()}`;
  const nameHash =
    nameHashes.get(names) ?? bytesToHex(sha256(utf8ToBytes(names))).slice(0, NAME_HASH_LENGTH);
  nameHashes.set(names, nameHash);
  return `${Math.floor(writtenStart / MINUTE_MS)}-${nameHash}-${currency}${profit}`;
}

/** Returns the IDs of the stored sessions by their current and by their original fingerprint. */
async function indexStoredSessions(
  reader: Reader,
  nameHashes: Map<string, string>,
): Promise<Map<string, string[]>> {
  const storedSessions = [
    ...(await listSessions(reader, { status: 'ended' })),
    ...(await listSessions(reader, { status: 'ended', isDeleted: true })),
  ];
  const idsByFingerprint = new Map<string, string[]>();
  for (const session of storedSessions) {
    const { id, venue, game, currency, profit } = session;
    const localStart = getLocalStartTime(session);
    const identity = {
      writtenStart: session.hasStartTime ? localStart : localStart - (localStart % DAY_MS),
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
  const newSessions: NewSession[] = [];
  for (const session of sessions) {
    const fingerprint = createFingerprint(session, nameHashes);
    const candidateIds = idsByFingerprint.get(fingerprint) ?? [];
    let id = candidateIds.pop();
    while (id !== undefined && matchedIds.has(id)) id = candidateIds.pop();
    if (id === undefined) newSessions.push({ ...session, fingerprint });
    else matchedIds.add(id);
  }
  return newSessions;
}
