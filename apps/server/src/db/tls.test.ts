import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { issueCertificate } from '../../test/certificates';
import { openDatabase } from './database';
import { migrate } from './migrate';

const authority = issueCertificate('Private authority', { authority: true });
const { cert, key } = issueCertificate('localhost', { issuer: authority });
const SIGNED_IN_AND_READY = 'R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I';

/** Speaks PostgreSQL's protocol as far as the end of its handshake. */
const database = createServer((socket) => {
  socket.once('data', () => {
    socket.write('S');
    const secure = new TLSSocket(socket, { isServer: true, cert, key });
    secure.on('error', () => undefined).once('data', () => secure.write(SIGNED_IN_AND_READY));
  });
}).listen(0, 'localhost');
await once(database, 'listening');
afterAll(() => void database.close());

function open(query) {
  const opened = openDatabase(
    `postgres://pets@localhost:${database.address().port}/pets?${query}`,
    1,
  );
  onTestFinished(() => opened.pool.end());
  return opened;
}

test.each(['sslmode=require', 'sslrootcert=system', 'sslmode=verify-full&sslrootcert=system'])(
  'with %s, a private certificate is refused and the operator is told what to add',
  async (query) => {
    await expect(migrate(open(query).db)).rejects.toThrow('add sslrootcert=FILE');
  },
);

test('with its authority’s file, a private certificate is accepted', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'pfs-ca-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'ca.pem'), authority.cert);

  const { pool } = open(`sslmode=verify-full&sslrootcert=${join(folder, 'ca.pem')}`);
  (await pool.connect()).release();
  expect(pool.idleCount).toBe(1);
});
