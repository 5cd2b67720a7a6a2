import type { SyncErrorCode } from '@poker-journal/api/sync';
import { HttpError } from '../http/httpError.ts';

const STATUS_CODES: Record<SyncErrorCode, number> = {
  user_mismatch: 403,
  generation_mismatch: 409,
  vault_missing: 409,
  batch_missing: 409,
  vault_full: 413,
};

export function createSyncError(code: SyncErrorCode, message: string): HttpError {
  return new HttpError(STATUS_CODES[code], code, message);
}
