import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '@pfs/dev-server/mail-catcher';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../test/scratch-database';
import { startServerProcess } from '../test/server-process';

const PATIENCE_MS = 50_000;

const startMain = (settings) =>
  startServerProcess(['--import', 'tsx', join(import.meta.dirname, 'main.ts')], settings);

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
    DATABASE_URL: database.url,
    SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    MEDIA_DIR: tmpdir(),
    PORT: '0',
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
