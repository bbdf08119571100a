import type { Announce, LocalCollection, LocalStore } from '../household-data';
import type { Query } from './connection';

/** A value that no longer fits its schema is left where it is, and reads as absent. */
function readable<Value>({ schema }: LocalCollection<Value>, rows: { value: string }[]): Value[] {
  return rows.flatMap(({ value }) => {
    const parsed = schema.safeParse(JSON.parse(value));
    return parsed.success ? [parsed.data] : [];
  });
}

export function createLocalStore(query: Query, announce: Announce): LocalStore {
  return {
    async get(collection, key) {
      const rows = await query<{ value: string }>(
        'select value from local_values where collection = ? and key = ?',
        [collection.name, key],
      );
      return readable(collection, rows)[0] ?? null;
    },
    async list(collection) {
      const rows = await query<{ value: string }>(
        'select value from local_values where collection = ? order by key',
        [collection.name],
      );
      return readable(collection, rows);
    },
    async put({ name, schema }, key, value) {
      const text = JSON.stringify(schema.parse(value));
      await query('insert or replace into local_values values (?, ?, ?)', [name, key, text]);
      announce([name]);
    },
    async remove({ name }, key) {
      await query('delete from local_values where collection = ? and key = ?', [name, key]);
      announce([name]);
    },
  };
}
