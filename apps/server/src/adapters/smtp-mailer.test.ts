import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { issueCertificate } from '../../test/certificates';
import { createLog } from '../log';
import { smtpMailer } from './smtp-mailer';

const NO_TLS = { disabledCommands: ['STARTTLS'] };

async function sendThrough(options, query = '') {
  const signIns = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ password }, { secure }, done) {
      signIns.push({ password, secure });
      done(null, { user: 'codes' });
    },
    onData: (stream, _session, done) => stream.resume().on('end', done),
    ...options,
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => smtp.close());

  const url = `smtp://codes:secret@127.0.0.1:${socket.address().port}${query}`;
  const error = await smtpMailer({ url, from: 'codes@example.com' })
    .send({ to: 'owner@example.com', subject: 'Code', text: '123456' })
    .catch((thrown) => thrown);
  return { error, signIns };
}

test('a password is never sent to a server that offers no TLS, unless the address says so', async () => {
  expect(await sendThrough(NO_TLS)).toMatchObject({ error: { code: 'ETLS' }, signIns: [] });
  expect((await sendThrough(NO_TLS, '?requireTLS=false')).error).toBeUndefined();
});

test('it is sent after STARTTLS', async () => {
  const { cert, key } = issueCertificate('localhost');
  expect(await sendThrough({ cert, key }, '?tls.rejectUnauthorized=false')).toEqual({
    signIns: [{ password: 'secret', secure: true }],
  });
});

test('a refusal is logged with its code, and without the address', async () => {
  const refusal = Object.assign(new Error('No owner@example.com here'), { responseCode: 550 });
  const onRcptTo = (_address, _session, done) => done(refusal);
  const { error } = await sendThrough({ ...NO_TLS, onRcptTo }, '?requireTLS=false');

  const lines = [];
  createLog('info', { write: (line) => lines.push(line) }).error({ err: error }, 'failed');
  expect(JSON.parse(lines[0]).err).toMatchObject({ responseCode: 550, command: 'RCPT TO' });
  expect(lines[0]).not.toContain('owner@');
});
