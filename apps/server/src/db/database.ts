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

function columnParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // Instants, versions and counts all fit in a double.
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  // A day parsed as a local Date moves when it is printed in another zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  return parsers;
}

export function openDatabase(url: string, poolSize: number): Database {
  const pool = new pg.Pool({
    connectionString: withSystemAuthorities(url),
    max: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    types: columnParsers(),
  });

  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (connection) => connection.on('error', () => undefined));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
