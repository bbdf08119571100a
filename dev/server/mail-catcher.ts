import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@pfs/server/ports/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  messages: readonly Mail[];
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher({
  port = 0,
  onMail,
}: { port?: number; onMail?: (mail: Mail) => void } = {}): Promise<MailCatcher> {
  const messages: Mail[] = [];

  async function receive(stream: NodeJS.ReadableStream, recipients: { address: string }[]) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of recipients) {
      const mail = { to: address, subject, text };
      messages.unshift(mail);
      onMail?.(mail);
    }
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      receive(stream, envelope.rcptTo).then(() => done(), done);
    },
  });
  // A sender that hangs up midway is no reason to stop.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(port, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
