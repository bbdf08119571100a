import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseLabel } from '@pfs/core/api/labels';
import { syncRecords } from '@pfs/core/api/sync';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { startMailCatcher } from '@pfs/dev-server/mail-catcher';
import { createApi } from '@pfs/mobile/src/data/api-client';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addPetWithPhoto } from '../test/pet-with-photo';
import { createScratchDatabase } from '../test/scratch-database';
import { startServerProcess } from '../test/server-process';
import { ok, startTestServer } from '../test/test-server';

const PATIENCE_MS = 50_000;
const SECRET = randomBytes(32).toString('base64');

const startMain = (settings) =>
  startServerProcess(['--import', 'tsx', join(import.meta.dirname, 'main.ts')], settings);

async function settingsFor(DATABASE_URL) {
  const folder = await mkdtemp(join(tmpdir(), 'pfs-main-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return {
    DATABASE_URL,
    SECRET,
    MAIL_FROM: 'codes@example.com',
    MEDIA_DIR: join(folder, 'media'),
    JOURNAL_DIR: join(folder, 'journal'),
    PORT: '0',
  };
}

test('it refuses to start without its settings', async () => {
  await expect(startMain({})).rejects.toThrow(
    /exited with 1:.*DATABASE_URL is not set.*SECRET is not set.*SMTP_URL is not set/s,
  );
});

test('it outlives its mail server, and finishes a sign-in that is under way when told to stop', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  let mail = await startMailCatcher();
  onTestFinished(() => mail.close());
  const main = await startMain({
    ...(await settingsFor(database.url)),
    SMTP_URL: mail.smtpUrl,
    LOG_LEVEL: 'debug',
  });
  onTestFinished(() => main.stop());
  const post = async (path, body) =>
    (await fetch(main.url + path, { method: 'POST', body: JSON.stringify(body) })).json();
  const askForCode = () => post('/api/auth/codes', { email: 'owner@example.com' });

  await mail.close();
  expect((await askForCode()).code).toBe('unavailable');
  mail = await startMailCatcher({ port: Number(new URL(mail.smtpUrl).port) });
  const { requestId } = await askForCode();

  const blocker = new pg.Client(database.url);
  await blocker.connect();
  await blocker.query('begin; lock table users');
  const signIn = post('/api/auth/session', {
    requestId,
    code: mail.messages[0].subject.slice(0, 6),
  });
  const unusedCode = () => blocker.query('select from emailed_codes where id = $1', [requestId]);
  await vi.waitUntil(async () => (await unusedCode()).rowCount === 0, PATIENCE_MS);
  const exitCode = main.stop('SIGTERM');
  await vi.waitUntil(() => main.output.join().includes('stopping'), PATIENCE_MS);
  await blocker.end();

  expect((await signIn).profile.user.email).toBe('owner@example.com');
  expect(await exitCode).toBe(0);
  expect(main.output.join()).not.toMatch(/owner@|eyJ/);
});

test('it needs the folder that its photos are in, and has a worker that it replaces', async () => {
  const seeded = await startTestServer({}, { secret: SECRET });
  onTestFinished(seeded.close);
  const mail = await startMailCatcher();
  onTestFinished(mail.close);
  const owner = await seeded.signUpOwner();
  const { petId } = await addPetWithPhoto(seeded, owner, 'Ate well');
  const settings = { ...(await settingsFor(seeded.databaseUrl)), SMTP_URL: mail.smtpUrl };
  await expect(startMain(settings)).rejects.toThrow(/has photos, but MEDIA_DIR .* does not exist/);

  const main = await startMain({ ...settings, MEDIA_DIR: seeded.mediaDir, LOG_LEVEL: 'debug' });
  onTestFinished(() => main.stop());
  const api = createApi({ serverUrl: main.url, token: () => owner.token, fetch });
  const patiently = { timeoutMs: PATIENCE_MS };
  const edits = [{ type: 'pet', id: petId, authorId: null, cells: null }];
  const deletion = { format: RECORD_FORMAT, householdId: owner.householdId, cursor: null, edits };
  expect((await ok(api.call(syncRecords, deletion, patiently))).records).toHaveLength(3);

  const isWorkersSync = (line) => line.includes('/api/sync') && JSON.parse(line).pid !== main.pid;
  const { pid } = JSON.parse(
    await vi.waitUntil(() => main.output.find(isWorkersSync), PATIENCE_MS),
  );
  process.kill(pid, 'SIGKILL');
  const label = { text: 'Ingredients: lamb, rice.', fromPhoto: false, modelConsent: false };
  const reading = await vi.waitFor(() => ok(api.call(parseLabel, label, patiently)), PATIENCE_MS);
  expect(reading.ingredients).toEqual(['lamb', 'rice']);
});
