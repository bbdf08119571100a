import { administer, databaseUrlFor, postgresUrl } from '@pfs/server/test/scratch-database';
import pg from 'pg';

const OWN_NAME = 'pet_food_scanner_dev';

/** The database that DATABASE_URL names, or our own if it names only the server. Made if missing. */
export async function ensureDevDatabase(): Promise<string> {
  const named = decodeURIComponent(postgresUrl().pathname.slice(1));
  const name = ['', 'postgres'].includes(named) ? OWN_NAME : named;
  const existing = await administer('select from pg_database where datname = $1', [name]);
  if (existing.length === 0) await administer(`create database ${pg.escapeIdentifier(name)}`);
  return databaseUrlFor(name);
}
