import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'poker-journal.db';

export async function openDatabase(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
