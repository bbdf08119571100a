import { expect, test } from 'vitest';
import { signInLink, signInLinkSchema } from './sign-in-link';

const parts = {
  requestId: '00000000-0000-4000-8000-000000000001',
  key: 'aB-_9'.repeat(9).slice(2),
  email: "o'neil+pets@example.com",
};
const link = signInLink('https://pets.example', parts);

test.each([
  ['as it was sent', link],
  ['wrapped', ` <${link.replace(/.{40}/g, '$&\r\n')}>`],
  ['with the rest of the email', `It works for an hour:\n\n${link}\n\nSent from my phone`],
  [
    'inside a mail filter’s own link',
    `https://filter.example/?url=${encodeURIComponent(link)}&a=1`,
  ],
])('reads a link %s', (_how, pasted) => {
  expect(signInLinkSchema.parse(pasted)).toEqual(parts);
});
