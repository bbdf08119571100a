import type { Household, Profile } from '@pfs/core/api/account';
import { MAX_COUNTED } from '../../data/household-data';
import { countOf } from '../../text/grammar';

export function countOfChanges(count: number): string {
  return count < MAX_COUNTED ? countOf(count, 'change') : `${MAX_COUNTED}+ changes`;
}

/** What becomes of the household when this user goes. */
export function fateOf({ name, ownerId, members }: Household, { user, entitlement }: Profile) {
  const heir = members.find(({ id }) => id !== user.id);
  if (!heir) return `You’re the only member, so ${name} and its cloud copy will be deleted.`;

  const staying = `The pets and their plans stay with ${name}.`;
  if (ownerId !== user.id) return staying;
  const lossOfPro = entitlement.active ? ', and your Pro stops covering its members' : '';
  return `${staying} ${heir.displayName} becomes its owner${lossOfPro}.`;
}

export function leavingWarning(household: Household, profile: Profile): string {
  const losesPro = profile.entitlement.source === 'household-owner';
  const fate = fateOf(household, profile);
  return losesPro ? `${fate} Its owner’s Pro will no longer cover you.` : fate;
}
