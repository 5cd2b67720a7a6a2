import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'poker-journal.db';

export async function openDatabase(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // A commit then costs one fsync instead of several. Drafts commit on every keystroke.
  await database.execAsync('pragma journal_mode = wal');
  return {
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeConnection: () => database.closeAsync(),
  };
}
