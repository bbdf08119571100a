import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '@pfs/dev-server/mail-catcher';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../test/scratch-database';

const PATIENCE_MS = 50_000;

function startMain(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'main.ts')], {
    env,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const main = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (main.output += text));
  return main;
}

test('it refuses to start without its settings', async () => {
  const main = startMain({});
  expect(await main.exitCode).toBe(1);
  expect(main.output).toMatch(
    /DATABASE_URL is not set.*\nSECRET is not set.*\nSMTP_URL is not set/,
  );
});

test('it outlives its mail server, and finishes a sign-in that is under way when told to stop', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  let mail = await startMailCatcher();
  onTestFinished(() => mail.close());
  const main = startMain({
    DATABASE_URL: database.url,
    SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    MEDIA_DIR: tmpdir(),
    PORT: '0',
    LOG_LEVEL: 'debug',
  });
  const [, port] = await vi.waitUntil(() => /"port":(\d+)/.exec(main.output), PATIENCE_MS);
  const post = async (path, body) =>
    (
      await fetch(`http://127.0.0.1:${port}${path}`, { method: 'POST', body: JSON.stringify(body) })
    ).json();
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
  main.child.kill('SIGTERM');
  await vi.waitUntil(() => main.output.includes('stopping'), PATIENCE_MS);
  await blocker.end();

  expect((await signIn).profile.user.email).toBe('owner@example.com');
  expect(await main.exitCode).toBe(0);
  expect(main.output).not.toMatch(/owner@|eyJ/);
});
