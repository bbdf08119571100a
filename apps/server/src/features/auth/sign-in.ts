import { emailSchema } from '@pfs/core/api/account-fields';
import type { SignedIn, SocialOutcome } from '@pfs/core/api/auth';
import type { Db } from '../../db/database';
import type { SocialClaim, SocialIdentity } from '../../db/tables/accounts';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { findOrCreateUser } from '../account/users';
import { sendCode } from './emailed-codes';
import { startSession } from './sessions';

async function linkIdentity(db: Db, userId: string, identity: SocialIdentity): Promise<void> {
  await db
    .insertInto('socialIdentities')
    .values({ ...identity, userId })
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'subject']).doUpdateSet(({ fn }) => ({
        sealedRefreshToken: fn.coalesce(
          'excluded.sealedRefreshToken',
          'socialIdentities.sealedRefreshToken',
        ),
      })),
    )
    .execute();
}

/** For someone who has shown that the address is theirs. */
export async function signIn(
  context: Context,
  { email, identityToLink }: { email: string; identityToLink: SocialIdentity | null },
): Promise<SignedIn> {
  const userId = await findOrCreateUser(context.db, email, context.clock.now());
  if (identityToLink) await linkIdentity(context.db, userId, identityToLink);
  return startSession(context, userId);
}

/**
 * An identity is known by issuer and subject. A new one reaches an account through its address
 * only if the provider runs that mailbox: anyone can put another's address on a social profile.
 */
export async function signInSocially(
  context: Context,
  { identity, controlsMailbox, email: claimedEmail }: SocialClaim,
  network: string,
): Promise<SocialOutcome> {
  const linked = await context.db
    .selectFrom('socialIdentities')
    .innerJoin('users', 'users.id', 'socialIdentities.userId')
    .select('users.email')
    .where('issuer', '=', identity.issuer)
    .where('subject', '=', identity.subject)
    .executeTakeFirst();

  const email = linked?.email ?? emailSchema.safeParse(claimedEmail).data;
  if (!email) {
    throw new Refused('invalid', 'That account didn’t share an email address. Sign in by email.');
  }

  const applicant = { email, identityToLink: identity };
  if (linked || controlsMailbox) {
    return { outcome: 'signed-in', ...(await signIn(context, applicant)) };
  }
  const { requestId } = await sendCode(context, { ...applicant, purpose: 'sign-in', network });
  return { outcome: 'code-sent', email, requestId };
}
