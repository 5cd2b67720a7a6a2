import { expect, it, vi } from 'vitest';
import { openNodeSqlite } from '../../../test/support/storage/nodeSqlite.ts';
import { createTestStore } from '../../../test/support/storage/testStore.ts';
import { migrateDatabase, NewerSchemaError } from './database/migrate.ts';
import { MIGRATIONS } from './database/migrations.ts';
import { insertRecord } from './records/writer.ts';

it('rolls back every statement of a failed write', async () => {
  const store = await createTestStore();

  const write = store.runTransaction(async (writer) => {
    await insertRecord(writer, 'venues', { name: 'River Club' });
    throw new Error('simulated failure');
  });

  await expect(write).rejects.toThrow('simulated failure');
  expect(await store.database.selectFrom('venues').selectAll().execute()).toEqual([]);
});

it('tells a listener which tables a write changed', async () => {
  const store = await createTestStore();
  const listener = vi.fn();
  store.subscribeToChanges(listener);

  await store.runTransaction((writer) => insertRecord(writer, 'venues', { name: 'River Club' }));

  expect(listener).toHaveBeenCalledExactlyOnceWith(new Set(['logical_clock', 'venues', 'outbox']));
});

it('refuses a database from a newer version', async () => {
  const connection = openNodeSqlite();
  await connection.executeQuery('pragma user_version = 999', []);

  await expect(createTestStore({ connection })).rejects.toThrow(NewerSchemaError);
});

it('keeps the records through a later migration', async () => {
  const store = await createTestStore();
  await store.runTransaction((writer) => insertRecord(writer, 'venues', { name: 'River Club' }));

  await migrateDatabase(store.database, [...MIGRATIONS, ['alter table venues add city text']]);

  expect(await store.database.selectFrom('venues').selectAll().execute()).toMatchObject([
    { name: 'River Club', city: null },
  ]);
});

it('leaves the database unchanged when a migration fails halfway', async () => {
  const store = await createTestStore();
  await store.runTransaction((writer) => insertRecord(writer, 'venues', { name: 'River Club' }));

  const migration = migrateDatabase(store.database, [
    ...MIGRATIONS,
    ['drop table venues', 'invalid sql'],
  ]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await store.database.selectFrom('venues').select('name').execute()).toEqual([
    { name: 'River Club' },
  ]);
});
