import { randomBytes } from 'node:crypto';
import { SOCIAL_RETURN_MARK, socialReturnAddresses, type SocialProvider } from '@pfs/core/api/auth';
import { MINUTE_MS } from '@pfs/core/values/days';
import type { Tables } from '../../db/database';
import type { SocialClaim } from '../../db/tables/accounts';
import type { Context } from '../../http/context';
import { digest } from '../../http/keys';
import { Refused } from '../../http/refusal';
import type { IdentityProvider } from '../../ports/identity-provider';
import { seal } from './sealing';

export const SOCIAL_CALLBACK_PATH = '/api/auth/social/callback';

const FLOW_LIFE_MS = 15 * MINUTE_MS;
const RETURN_CODE_LIFE_MS = MINUTE_MS;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

type Flow = Tables['socialFlows'];

const randomToken = () => randomBytes(32).toString('base64url');

function providerUnavailable(cause?: unknown): Refused {
  const message = 'That way of signing in isn’t available right now. Use your email address.';
  return new Refused('unavailable', message, { cause });
}

export function identityProvider(context: Context, name: SocialProvider): IdentityProvider {
  const provider = context.identityProviders[name];
  if (!provider) throw providerUnavailable();
  return provider;
}

/** The flow is kept in the database because no cookie comes with Apple's cross-site POST. */
export async function startFlow(
  context: Context,
  choice: Pick<Flow, 'provider' | 'returnTo'>,
): Promise<{ url: string; secret: string }> {
  const { db, clock, keys, publicUrl } = context;
  const checks = { state: randomToken(), nonce: randomToken(), codeVerifier: randomToken() };
  const url = await identityProvider(context, choice.provider)
    .authorizationUrl(new URL(SOCIAL_CALLBACK_PATH, publicUrl), checks)
    .catch((cause: unknown) => Promise.reject(providerUnavailable(cause)));

  const secret = randomToken();
  const expiresAt = clock.now() + FLOW_LIFE_MS;
  await db
    .insertInto('socialFlows')
    .values({ ...choice, ...checks, secretDigest: digest(keys, secret), expiresAt })
    .execute();
  return { url: url.href, secret };
}

async function exchangeForReturnCode(context: Context, flow: Flow, answer: URLSearchParams) {
  const { db, clock, keys, publicUrl } = context;
  const { provider, secretDigest } = flow;
  const callbackUrl = new URL(`${SOCIAL_CALLBACK_PATH}?${answer.toString()}`, publicUrl);
  const { issuer, subject, refreshToken, ...mailbox } = await identityProvider(
    context,
    provider,
  ).identify(callbackUrl, flow);

  const code = randomToken();
  const sealedRefreshToken = refreshToken && seal(keys, refreshToken);
  await db
    .insertInto('socialReturns')
    .values({
      codeDigest: digest(keys, code),
      secretDigest,
      claim: { identity: { provider, issuer, subject, sealedRefreshToken }, ...mailbox },
      expiresAt: clock.now() + RETURN_CODE_LIFE_MS,
    })
    .execute();
  return code;
}

async function outcomeOf(context: Context, flow: Flow, answer: URLSearchParams): Promise<string> {
  if (CANCELLATIONS.includes(answer.get('error') ?? '')) return 'cancelled';
  if (flow.expiresAt <= context.clock.now()) return 'failed';
  try {
    return await exchangeForReturnCode(context, flow, answer);
  } catch (error) {
    context.log.warn({ provider: flow.provider, err: error }, 'social sign-in failed');
    return 'failed';
  }
}

/** Takes the provider's answer, and gives the address that leads back into the app. */
export async function endFlow(context: Context, answer: URLSearchParams): Promise<string> {
  const state = answer.get('state')?.replace(/[^\w-]/g, '') ?? '';
  const flow = await context.db
    .deleteFrom('socialFlows')
    .where('state', '=', state)
    .returningAll()
    .executeTakeFirst();

  const outcome = flow ? await outcomeOf(context, flow, answer) : 'failed';
  return (
    socialReturnAddresses(context.linkScheme)[flow?.returnTo ?? 'web'] +
    SOCIAL_RETURN_MARK +
    outcome
  );
}

/** Another app can catch the return link, but only ours holds the secret. */
export async function redeemReturnCode(
  { db, clock, keys }: Context,
  { code, secret }: { code: string; secret: string },
): Promise<SocialClaim> {
  const { claim } = await db
    .deleteFrom('socialReturns')
    .where('codeDigest', '=', digest(keys, code))
    .where('secretDigest', '=', digest(keys, secret))
    .where('expiresAt', '>', clock.now())
    .returning('claim')
    .executeTakeFirstOrThrow(() => new Refused('invalid', 'That sign-in has expired. Try again.'));
  return claim;
}
