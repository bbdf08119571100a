import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

/** The user is waiting, and nodemailer's own limits run to minutes. */
const PATIENCE_MS = 8000;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
