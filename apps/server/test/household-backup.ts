import type { TestServer } from './test-server';

const TABLES = ['sync_commits', 'records', 'media'];

/** Dumps one household's synced rows. Gives a function that puts them back as they were. */
export async function backUpHousehold({ context: { pool } }: TestServer, householdId: string) {
  const dumps = new Map<string, unknown>();
  for (const table of TABLES) {
    const { rows } = await pool.query<{ dump: string | null }>(
      `select json_agg(${table})::text as dump from ${table} where household_id = $1`,
      [householdId],
    );
    dumps.set(table, rows[0]?.dump);
  }

  return async function restore() {
    for (const [table, dump] of dumps) {
      await pool.query(`delete from ${table} where household_id = $1`, [householdId]);
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [dump],
      );
    }
  };
}
