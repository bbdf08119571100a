import type { Database } from '../../ports/storage';
import type { OnProgress } from '../progress';
import { connect, type Connection, type Query } from './connection';
import { migrate } from './migrate';
import { MIGRATIONS } from './schema';

/** One household's rows, inside a transaction or outside. */
export interface Rows {
  /** Its key in this database, which also holds the copies of households that the user has left. */
  household: number;
  query: Query;
}

export interface HouseholdCopy extends Rows {
  transaction: <Result>(work: (rows: Rows) => Promise<Result>) => Promise<Result>;
  close: Connection['close'];
}

const SETTINGS = `
  -- Deleted content would otherwise linger in free pages and in the journal.
  pragma secure_delete = on;
  pragma journal_size_limit = 0;
  -- This is the only connection, so SQLite need not look at the file again for each statement.
  pragma locking_mode = exclusive;
  pragma temp_store = memory;
  pragma cache_size = -32000;
`;

async function keyOfHousehold({ query }: Database, householdId: string): Promise<number> {
  await query('insert or ignore into households (id) values (?)', [householdId]);
  const [row] = await query<{ key: number }>('select key from households where id = ?', [
    householdId,
  ]);
  if (!row) throw new Error('The household was not saved.');
  return row.key;
}

export async function openHouseholdCopy(
  database: Database,
  householdId: string,
  onMigrating?: OnProgress,
): Promise<HouseholdCopy> {
  await database.script(SETTINGS);
  await migrate(database, MIGRATIONS, onMigrating);
  const household = await keyOfHousehold(database, householdId);
  const connection = connect(database);
  return {
    ...connection,
    household,
    transaction: (work) => connection.transaction((query) => work({ household, query })),
  };
}
