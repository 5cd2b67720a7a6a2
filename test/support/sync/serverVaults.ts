import type { SyncTables } from '@poker-journal/server/sync/tables';
import type { TestUser } from '../accounts/testUsers.ts';
import type { TestServer } from '../server/testServer.ts';

export function listStoredBatches(
  { database }: TestServer,
  { userId }: TestUser,
): Promise<SyncTables['sync_batches'][]> {
  return database
    .selectFrom('sync_batches')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('timestamp')
    .execute();
}

/** Leaves the user's vault as a backup taken after its first batchCount batches would restore it. */
export async function restoreOlderBackup(
  server: TestServer,
  user: TestUser,
  batchCount: number,
): Promise<void> {
  const firstLostBatch = (await listStoredBatches(server, user))[batchCount];
  if (!firstLostBatch) return;
  await server.database
    .deleteFrom('sync_batches')
    .where('user_id', '=', user.userId)
    .where('timestamp', '>=', firstLostBatch.timestamp)
    .execute();
  await server.database
    .updateTable('sync_vaults')
    .set({
      last_timestamp: firstLostBatch.previous_timestamp,
      stored_bytes: firstLostBatch.byte_offset,
    })
    .where('user_id', '=', user.userId)
    .execute();
}
