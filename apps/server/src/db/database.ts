import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { AssistantTables } from './tables/assistant';
import type { CatalogueTables } from './tables/catalogue';
import type { RevocationTables } from './tables/revocations';
import type { SyncTables } from './tables/sync';
import { withSystemAuthorities } from './tls';

export type Tables = AccountTables &
  SyncTables &
  CatalogueTables &
  RevocationTables &
  AssistantTables;

/** The database, or one transaction in it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** For the hot routes, whose named prepared statements kysely cannot make. */
  pool: pg.Pool;
}

const CONNECT_TIMEOUT_MS = 10_000;
const ABANDONED_TRANSACTION_MS = 60_000;

export interface Deadlines {
  lockMs: number;
  statementMs: number;
  /** For a database that has stalled, and so can't keep the other two. */
  silenceMs: number;
}

/** For serving requests. Migrations and operators' commands take as long as they need. */
export const SERVING_DEADLINES: Deadlines = {
  lockMs: 4000,
  statementMs: 10_000,
  silenceMs: 12_000,
};

function columnParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // Instants, versions and counts all fit in a double.
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  // A day parsed as a local Date moves when it is printed in another zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  return parsers;
}

/** pg's own `query_timeout` would hand the connection back to the pool in mid-transaction. */
function endWhenSilent(pool: pg.Pool, silenceMs: number): void {
  const timers = new WeakMap<pg.ClientBase, NodeJS.Timeout>();
  pool.on('connect', (connection) =>
    connection.on('drain', () => timers.get(connection)?.refresh()),
  );
  pool.on('acquire', (connection) => {
    timers.set(
      connection,
      setTimeout(() => void connection.end(), silenceMs),
    );
  });
  pool.on('release', (_error, connection) => {
    clearTimeout(timers.get(connection));
    timers.delete(connection);
  });
}

export function openDatabase(url: string, poolSize: number, deadlines?: Deadlines): Database {
  const pool = new pg.Pool({
    connectionString: withSystemAuthorities(url),
    max: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    lock_timeout: deadlines?.lockMs,
    statement_timeout: deadlines?.statementMs,
    types: columnParsers(),
  });
  if (deadlines) endWhenSilent(pool, deadlines.silenceMs);

  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (connection) => connection.on('error', () => undefined));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
