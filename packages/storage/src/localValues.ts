import type { Writer } from './records/writer.ts';
import type { Reader, Store } from './store.ts';

/** A JSON value that stays on this device, such as a preference. Keys are permanent. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  { database }: Reader,
  { key, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const row = await database
    .selectFrom('local_values')
    .select('value_json')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? JSON.parse(row.value_json) : defaultValue;
}

export async function writeLocalValue<Value>(
  { database }: Writer,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  await database
    .replaceInto('local_values')
    .values({ key, value_json: JSON.stringify(value) })
    .execute();
}

/** Writes value in a transaction of its own. */
export function saveLocalValue<Value>(
  store: Store,
  localValue: LocalValue<Value>,
  value: Value,
): Promise<void> {
  return store.runTransaction((writer) => writeLocalValue(writer, localValue, value));
}
