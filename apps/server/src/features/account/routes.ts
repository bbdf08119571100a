import {
  deleteAccount,
  getProfile,
  previewDeletion,
  requestDeletionCode,
  updateAccount,
} from '@pfs/core/api/account';
import { HOUR_MS } from '@pfs/core/values/days';
import { heavy, type Api } from '../../http/api';
import { clientNetwork } from '../../http/client-network';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { redeemCode, sendCode } from '../auth/emailed-codes';
import { checkShown } from '../households/confirmations';
import { endInvite } from '../households/invites';
import { countDosesKept, countLosses } from '../sync/erasure-losses';
import { eraseAccount, readDeletionFacts } from './deletion';
import { readProfile } from './profile';
import { readUser, updateUser } from './users';

/** Each reads all that the user has written. */
const LOSS_COUNTS: RateLimit = {
  name: 'deletion-loss-counts',
  uses: 60,
  perMs: HOUR_MS,
  message: 'Too many tries at deleting this account.',
};

export function mountAccountRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.mount(getProfile, ({ caller }) => readProfile(context, caller.userId));

  api.mount(updateAccount, async ({ input, caller: { userId, householdId } }) => {
    await updateUser(db, userId, input);
    if (input.backupOn === false && householdId) await endInvite(db, { userId, householdId });
    return readProfile(context, userId);
  });

  api.mount(previewDeletion, async ({ caller: { userId } }) => {
    await spend(context, LOSS_COUNTS, userId);
    return {
      profile: await readProfile(context, userId),
      losses: await countLosses(db, userId),
      dosesKept: await countDosesKept(db, userId),
    };
  });

  api.mount(requestDeletionCode, async ({ caller, request }) => {
    const { email } = await readUser(db, caller.userId);
    return sendCode(context, { email, purpose: 'deletion', network: clientNetwork(request) });
  });

  api.mount(heavy(deleteAccount), async ({ input, caller }) => {
    const { email } = await readUser(db, caller.userId);
    await spend(context, LOSS_COUNTS, caller.userId);
    // Also before the code is used up, so that it still works once the user has looked again.
    await checkShown(input.shown, () => readDeletionFacts(db, caller.userId));
    const proven = await redeemCode(context, { ...input, purpose: 'deletion' });
    if (proven.email !== email) throw new Refused('forbidden', 'That code is for another account.');
    await eraseAccount(context, caller.userId, input);
    return {};
  });
}
