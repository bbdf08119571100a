import {
  cancelInvite,
  createHousehold,
  createInvite,
  getEarlierDeletes,
  joinHousehold,
  leaveHousehold,
  removeMember,
  renameHousehold,
} from '@pfs/core/api/households';
import { heavy, type Api } from '../../http/api';
import { clientNetwork } from '../../http/client-network';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { readProfile } from '../account/profile';
import { readUser } from '../account/users';
import { readEarlierDeletes } from './earlier-deletes';
import { changeHousehold, updateHousehold } from './households';
import { endInvite, findInvitingHousehold, renewInvite } from './invites';
import { acceptInvite, expelMember, foundHousehold, leaveAnyHousehold } from './membership';
import { tidyPhotos } from './tidy-photos';

export function mountHouseholdRoutes(api: Api, context: Context): void {
  const { db, clock } = context;

  api.mount(createHousehold, async ({ input, caller: { userId } }) => {
    await foundHousehold(db, { ...input, userId }, clock.now());
    return readProfile(context, userId);
  });

  api.mount(renameHousehold, async ({ input, caller }) => {
    await changeHousehold(db, caller, (transaction) =>
      updateHousehold(transaction, caller.householdId, input),
    );
    return readProfile(context, caller.userId);
  });

  api.mount(createInvite, async ({ caller }) => {
    const { backupOn } = await readUser(db, caller.userId);
    if (!backupOn) throw new Refused('conflict', 'Turn on cloud backup to share your household.');
    await renewInvite(db, caller, clock.now());
    return readProfile(context, caller.userId);
  });

  api.mount(cancelInvite, async ({ caller }) => {
    await endInvite(db, caller);
    return readProfile(context, caller.userId);
  });

  api.mount(joinHousehold, async ({ input, caller, request }) => {
    const { userId, householdId: formerId } = caller;
    const guess = { code: input.code, userId, network: clientNetwork(request) };
    const householdId = await findInvitingHousehold(context, guess);
    await acceptInvite(db, { ...input, userId, householdId }, clock.now());
    if (formerId) await tidyPhotos(context, [formerId]);
    return readProfile(context, userId);
  });

  api.mount(leaveHousehold, async ({ input, caller: { userId, householdId } }) => {
    await db
      .transaction()
      .execute((transaction) => leaveAnyHousehold(transaction, userId, input.shown));
    await tidyPhotos(context, [householdId]);
    return readProfile(context, userId);
  });

  api.mount(heavy(getEarlierDeletes), async ({ input, caller }) => ({
    keys: await readEarlierDeletes(db, caller.userId, input.householdId),
  }));

  api.mount(removeMember, async ({ input, caller }) => {
    await expelMember(db, caller, input.userId);
    return readProfile(context, caller.userId);
  });
}
