import { replayJournals } from '../src/features/revocations/journal';
import type { TestServer } from './test-server';

/** Each comes after those that it refers to. */
const TABLES = [
  'users',
  'sessions',
  'erased_sessions',
  'entitlements',
  'earlier_deletes',
  'households',
  'memberships',
  'sync_commits',
  'records',
  'media',
  'revocations',
];

/** A quick dump of accounts and records. Gives a function that restores it, and starts as a server does. */
export async function backUpTables({ context }: TestServer) {
  const { pool, journals } = context;
  const inserts = TABLES.map(
    (table) => `select format(
      'insert into ${table} overriding system value
       select * from json_populate_recordset(null::${table}, %L)', json_agg(${table})) from ${table}`,
  );
  const dump = (await pool.query(inserts.join(';'))).map(({ rows }) => rows[0].format);
  const deletes = TABLES.toReversed().map((table) => `delete from ${table}`);

  return async function restore({ losingJournals = false } = {}) {
    await pool.query([...deletes, ...dump].join(';'));
    for (const journal of losingJournals ? journals : []) {
      for (const entry of await journal.list()) await journal.remove(entry);
    }
    await replayJournals(context);
  };
}
