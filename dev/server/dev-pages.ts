import type { Mail } from '@pfs/server/ports/mailer';
import escapeHtml from 'escape-html';
import { SAMPLE_PRODUCTS, type SampleProduct } from '../samples/products';
import { htmlPage } from './html-page';

export interface DevAccount {
  email: string;
  pro: boolean;
}

function accountRow({ email, pro }: DevAccount): string {
  return `<article><form method="post" action="/dev/pro">
    <input type="hidden" name="email" value="${escapeHtml(email)}">
    <button name="active" value="${!pro}">${pro ? 'Expire Pro' : 'Grant Pro'}</button>
    <span>${escapeHtml(email)}</span>
  </form></article>`;
}

function sampleRow({ name, barcode, shows, inCatalogue }: SampleProduct): string {
  const picture = (kind: string) => {
    const path = `/dev/samples/${barcode}-${kind}.png`;
    return `<a href="${path}" download><img src="${path}" alt="Save the ${kind}"></a>`;
  };
  return `<article>
    <h3>${escapeHtml(name)}</h3>
    <p>${escapeHtml(shows)}.</p>
    <p><code>${barcode}</code> is ${inCatalogue ? 'in' : 'not in'} the catalogue.</p>
    <div class="row">${picture('label')}${picture('barcode')}</div>
  </article>`;
}

export function toolsPage(accounts: DevAccount[]): string {
  return htmlPage(
    'Dev tools',
    `<p class="row"><a href="/">Open the app</a> <a href="/dev/mailbox">Mailbox</a></p>
    <h2>Accounts</h2>
    ${accounts.map(accountRow).join('') || '<p>Sign in to the app with any address first.</p>'}
    <h2>Things to scan</h2>
    <p>Click a picture to save it, then choose it in the app's Scan tab.</p>
    ${Object.values(SAMPLE_PRODUCTS).map(sampleRow).join('')}`,
  );
}

function mailRow({ to, subject, text }: Mail): string {
  return `<article>
    <h3>${escapeHtml(subject)}</h3>
    <p>To ${escapeHtml(to)}</p>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

export function mailboxPage(messages: readonly Mail[]): string {
  return htmlPage(
    'Mailbox',
    `<p class="row"><a href="/dev/mailbox">Refresh</a> <a href="/dev">Dev tools</a></p>
    <h2>Newest first</h2>
    ${messages.map(mailRow).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`,
  );
}
