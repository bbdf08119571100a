import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../test/scratch-database';
import { openDatabase, SERVING_DEADLINES } from './database';
import { isOutage } from './failures';

const database = await createScratchDatabase();
afterAll(database.drop);

function open(url, deadlines) {
  const { db, pool } = openDatabase(url, 1, { ...SERVING_DEADLINES, ...deadlines });
  onTestFinished(() => pool.end());
  return db;
}

/** While stalled, it keeps its connections open and passes nothing on. */
async function startProxy() {
  const { hostname, port } = new URL(database.url);
  const proxy = { isStalled: false, url: new URL(database.url) };
  const listener = createServer((client) => {
    const upstream = connect(Number(port || 5432), hostname).on('error', () => client.destroy());
    client.on('data', (bytes) => proxy.isStalled || upstream.write(bytes));
    client.on('error', () => undefined).on('close', () => upstream.destroy());
    upstream.pipe(client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  proxy.url.host = `127.0.0.1:${listener.address().port}`;
  return proxy;
}

test('a query gives up on a locked table', async () => {
  const [blocker, db] = [open(database.url), open(database.url, { lockMs: 50 })];
  await sql`create table locked ()`.execute(db);
  await blocker.transaction().execute(async (transaction) => {
    await sql`lock table locked`.execute(transaction);
    await expect(sql`table locked`.execute(db)).rejects.toSatisfy(isOutage);
  });
});

test('a transaction gives up on a stalled database, and leaves nothing half done', async () => {
  const proxy = await startProxy();
  await sql`create table notes (text text)`.execute(open(database.url));
  const db = open(proxy.url.href, { silenceMs: 2000 });

  const stalling = db.transaction().execute(async (transaction) => {
    await sql`insert into notes values ('half done')`.execute(transaction);
    proxy.isStalled = true;
    await sql`select`.execute(transaction);
  });
  await expect(stalling).rejects.toSatisfy(isOutage);

  proxy.isStalled = false;
  expect((await sql`table notes`.execute(db)).rows).toEqual([]);
});
