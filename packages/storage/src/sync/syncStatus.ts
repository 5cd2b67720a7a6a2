import { ApiError } from '@poker-journal/api/apiError';

export interface SyncProgress {
  direction: 'download' | 'upload';
  /** From 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: SyncProgress) => void;

export type SyncState =
  | 'off'
  | 'syncing'
  | 'synced'
  /** The server is unreachable. Changes stay in the outbox. */
  | 'waiting'
  /** The server is unreachable, and still has the vault that Delete all data removes. */
  | 'deletionPending'
  | 'signedOut'
  | 'proRequired'
  /** The journal is linked to the vault of a user other than the signed-in one. */
  | 'otherAccount'
  /** Secure storage lacks the data key, as after the database is restored to a new phone. */
  | 'locked'
  /** Another device deleted the vault that the journal is linked to. */
  | 'cloudReset'
  /** Synced, except for a quarantined batch of a newer format. */
  | 'updateRequired'
  /** Synced, except for a quarantined batch that is corrupt. */
  | 'corruptBatch'
  | 'vaultFull'
  | 'failed';

export interface SyncStatus {
  state: SyncState;
  /** Null unless batches are being transferred. */
  progress: SyncProgress | null;
}

export const OFF_STATUS: SyncStatus = { state: 'off', progress: null };

const STATES_BY_ERROR_CODE = new Map<string | null, SyncState>([
  ['unauthorized', 'signedOut'],
  ['pro_required', 'proRequired'],
  ['user_mismatch', 'otherAccount'],
  ['generation_mismatch', 'cloudReset'],
  ['vault_full', 'vaultFull'],
  ['rate_limited', 'waiting'],
]);

/** Returns the state after a sync that threw error. */
export function getFailureState(error: unknown): SyncState {
  if (!(error instanceof ApiError)) return 'failed';
  const { failure } = error;
  // An invalid response is typically the sign-in page of a card room's Wi-Fi.
  if (failure.kind !== 'http' || failure.status >= 500) return 'waiting';
  return STATES_BY_ERROR_CODE.get(failure.code) ?? 'failed';
}
