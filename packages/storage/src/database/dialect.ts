import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

export type SqlValue = string | number | null | Uint8Array;

/** An open SQLite database: expo-sqlite on the phone, node:sqlite in tests and benchmarks. */
export interface SqliteConnection {
  executeQuery: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeConnection: () => Promise<void>;
}

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      // Kysely types parameters as unknown; every column type in Schema is a SqlValue.
      return { rows: await sqlite.executeQuery<Row>(sql, parameters as SqlValue[]) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqliteConnection');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin immediate'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => sqlite.closeConnection(),
  };
}

/** SqliteAdapter makes Kysely lock the one connection, so no query enters another's transaction. */
export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlite),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
