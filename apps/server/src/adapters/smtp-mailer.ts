import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

/** The user is waiting, and nodemailer's own limits run to minutes. */
const PATIENCE_MS = 8000;

/** Only a relay on this machine, with no password to give away, may do without TLS. */
function needsTls({ hostname, password }: URL): boolean {
  return password !== '' || !/^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const address = new URL(url);
  if (needsTls(address) && !address.searchParams.has('requireTLS'))
    address.searchParams.set('requireTLS', 'true');

  const transport = createTransport({
    url: address.href,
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
