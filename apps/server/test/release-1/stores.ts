import { readFileSync } from 'node:fs';
import pg from 'pg';
import initSqlJs from 'sql.js';
import { createScratchDatabase } from '../scratch-database';

// One household, written by the data layer, scan queue and server of release 0768e27: the device's
// SQLite and the server's PostgreSQL as dumps, and that release's JSON export of the device.
// The device also has a draft, a queued scan, and unsent edits of a scan, a meal and the plan.

const read = (name: string) => readFileSync(new URL(name, import.meta.url), 'utf8');

export const RELEASED_EXPORT = JSON.parse(read('export.json'));

export async function releasedDeviceFile(): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.exec(read('device.sql'));
  return database.export();
}

export async function releasedServerDatabase() {
  const database = await createScratchDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(read('server.sql')).finally(() => client.end());
  return database;
}
