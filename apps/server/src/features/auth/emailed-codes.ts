import { randomUUID } from 'node:crypto';
import { CODE_LIFE_MINUTES } from '@pfs/core/api/account-fields';
import { signInLink, type SignInLink } from '@pfs/core/api/sign-in-link';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import type { SocialIdentity } from '../../db/tables/accounts';
import type { Context } from '../../http/context';
import { digest, type Keys } from '../../http/keys';
import { refund, spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { codeMail, type CodePurpose } from './code-mail';
import { randomCode, reviewerCodeOf } from './reviewers';

const TRIES_PER_CODE = 5;

const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes-per-address',
  uses: 10,
  perMs: HOUR_MS,
  message: 'Too many codes have been asked for.',
};
const CODES_PER_NETWORK = { ...CODES_PER_ADDRESS, name: 'codes-per-network', uses: 100 };

/** Counted across codes. Otherwise asking for a new code would buy five more guesses. */
const MISSES_PER_ADDRESS: RateLimit = {
  name: 'code-misses-per-address',
  uses: 10,
  perMs: DAY_MS,
  message: 'Too many wrong codes for this address.',
};

/** So that when a stranger has used up an address's emails, its owner has a link that works. */
const LINK_LIFE_MS = CODES_PER_ADDRESS.perMs;

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  network: string;
  identityToLink?: SocialIdentity;
}

/** Limits are kept apart by purpose, so that a stranger's sign-in tries cannot block a deletion. */
const limitKey = (purpose: CodePurpose, email: string) => `${purpose} ${email}`;

const linkKey = (keys: Keys, requestId: string, email: string) =>
  digest(keys, 'link', requestId, email);

/** Never looks at the accounts, so its answer cannot tell whether an address has one. */
export async function sendCode(
  context: Context,
  { email, purpose, network, identityToLink }: CodeRequest,
): Promise<{ requestId: string }> {
  const { db, clock, keys, mailer, publicUrl } = context;
  await spend(context, CODES_PER_NETWORK, network);
  await spend(context, CODES_PER_ADDRESS, limitKey(purpose, email));

  const id = randomUUID();
  const reviewerCode = await reviewerCodeOf(db, email);
  const code = reviewerCode ?? randomCode();
  const codeDigest = digest(keys, id, email, code);
  const codeExpiresAt = clock.now() + CODE_LIFE_MINUTES * MINUTE_MS;
  const expiresAt = clock.now() + LINK_LIFE_MS;
  const link = signInLink(publicUrl, { requestId: id, key: linkKey(keys, id, email), email });
  await db
    .insertInto('emailedCodes')
    .values({ id, email, purpose, codeDigest, identityToLink, codeExpiresAt, expiresAt })
    .execute();

  try {
    if (!reviewerCode) await mailer.send(codeMail(email, purpose, code, link));
  } catch (cause) {
    await refund(context, CODES_PER_ADDRESS, limitKey(purpose, email));
    const message = 'We couldn’t send the email. Check the address, or try again in a moment.';
    throw new Refused('unavailable', message, { cause });
  }
  return { requestId: id };
}

const deadCode = () => new Refused('invalid', 'That code no longer works. Ask for a new one.');

export async function redeemCode(
  context: Context,
  { requestId, code, purpose }: { requestId: string; code: string; purpose: CodePurpose },
): Promise<{ email: string; identityToLink: SocialIdentity | null }> {
  const { db, clock, keys } = context;

  // The try is taken before the comparison and in one statement, or parallel tries all get one.
  const { email, codeDigest } = await db
    .updateTable('emailedCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('id', '=', requestId)
    .where('purpose', '=', purpose)
    .where('tries', '<', TRIES_PER_CODE)
    .where('codeExpiresAt', '>', clock.now())
    .returning(['email', 'codeDigest'])
    .executeTakeFirstOrThrow(deadCode);

  await spend(context, MISSES_PER_ADDRESS, limitKey(purpose, email));
  if (digest(keys, requestId, email, code) !== codeDigest) {
    throw new Refused('invalid', 'That code isn’t right. Check the newest email and try again.');
  }
  await refund(context, MISSES_PER_ADDRESS, limitKey(purpose, email));

  return db
    .deleteFrom('emailedCodes')
    .where('id', '=', requestId)
    .returning(['email', 'identityToLink'])
    .executeTakeFirstOrThrow(deadCode);
}

/** A stranger may have asked for the email, so a link never ties a social identity to the account. */
export async function redeemLink(
  { db, clock, keys }: Context,
  { requestId, key, email }: SignInLink,
): Promise<void> {
  const deadLink = () => new Refused('invalid', 'That link no longer works. Try the newest email.');
  // Digests of both, so that the time that comparing takes gives nothing away.
  if (digest(keys, key) !== digest(keys, linkKey(keys, requestId, email))) throw deadLink();
  await db
    .deleteFrom('emailedCodes')
    .where('id', '=', requestId)
    .where('purpose', '=', 'sign-in')
    .where('expiresAt', '>', clock.now())
    .returning('id')
    .executeTakeFirstOrThrow(deadLink);
}
