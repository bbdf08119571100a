import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../test/scratch-database';
import { findOrCreateUser } from '../features/account/users';
import { openDatabase } from './database';
import { migrate, MIGRATIONS } from './migrate';

async function openServers(count) {
  const { url, drop } = await createScratchDatabase();
  const servers = Array.from({ length: count }, () => openDatabase(url, 1).db);
  onTestFinished(() => Promise.all(servers.map((db) => db.destroy())).then(drop));
  return servers;
}

const withNext = (statements) => ({
  ...MIGRATIONS,
  '9999-next': { up: (db) => sql.raw(statements).execute(db) },
});

test('servers that start together run each migration once', async () => {
  const servers = await openServers(4);
  const migrations = withNext(`insert into rate_limits (key) values (gen_random_uuid())`);
  await Promise.all(servers.map((db) => migrate(db, migrations)));
  expect(await servers[0].selectFrom('rateLimits').selectAll().execute()).toHaveLength(1);
});

test('an upgrade keeps the data, and one that fails changes nothing', async () => {
  const [db] = await openServers(1);
  await migrate(db);
  const id = await findOrCreateUser(db, 'owner@example.com', 0);
  const addColumn = `alter table users add locale text default 'en'`;

  await expect(migrate(db, withNext(`${addColumn}; select 1 / 0`))).rejects.toThrow();
  await migrate(db, withNext(addColumn));
  expect(await db.selectFrom('users').selectAll().execute()).toMatchObject([{ id, locale: 'en' }]);
});

test('an older server refuses a database that a newer one has migrated', async () => {
  const [db] = await openServers(1);
  await migrate(db, withNext('select'));
  await expect(migrate(db)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('9999-next') },
  });
});
