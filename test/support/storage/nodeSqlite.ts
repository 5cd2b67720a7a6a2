import { DatabaseSync } from 'node:sqlite';
import type { SqliteConnection, SqlValue } from '@poker-journal/storage/database/dialect';

export function openNodeSqlite(filePath = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(filePath);
  return {
    // The caller's SQL determines the row type, as with expo-sqlite's getAllAsync.
    executeQuery: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare(sql).all(...parameters) as Row[],
    closeConnection: async () => database.close(),
  };
}
