import type { KeyRecord } from '@poker-journal/api/sync';
import type { JSONColumnType } from 'kysely';

export interface SyncTables {
  sync_vaults: {
    user_id: string;
    generation: string;
    key_record: JSONColumnType<KeyRecord>;
    /** Of the latest batch, or 0. */
    last_timestamp: number;
    stored_bytes: number;
  };
  /** The primary key is the blob's name: users/{user_id}/ops/{timestamp}.bin. */
  sync_batches: {
    user_id: string;
    timestamp: number;
    previous_timestamp: number;
    batch_id: string;
    /** The total size of the vault's earlier batches. */
    byte_offset: number;
    blob: Buffer;
  };
  /** Distinguishes a vault that its user deleted from one that the server lost. */
  sync_deleted_generations: { user_id: string; generation: string };
}
