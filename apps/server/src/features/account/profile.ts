import type { Profile } from '@pfs/core/api/account';
import type { Context } from '../../http/context';
import { readEntitlement } from '../billing/entitlements';
import { readHouseholdOf } from '../households/households';
import { readUser } from './users';

export async function readProfile(context: Context, userId: string): Promise<Profile> {
  const { db, clock, models, monitor } = context;
  const now = clock.now();
  const { removedFrom, ...user } = await readUser(db, userId);
  return {
    user,
    removedFrom,
    household: await readHouseholdOf(db, userId, now),
    entitlement: await readEntitlement(db, userId, now),
    services: {
      assistant: models.assistant !== null,
      labelModel: models.labelParser !== null,
      monitoring: monitor !== null,
    },
  };
}
