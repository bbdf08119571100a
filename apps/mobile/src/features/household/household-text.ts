import type { Household, Profile } from '@pfs/core/api/account';
import { MAX_COUNTED, type SyncStatus } from '../../data/household-data';
import type { Belongings } from '../../data/records/earlier-copies';
import { countOf, listOf } from '../../text/grammar';

/** The one count that screens show: whatever the server lacks, for any reason. Empty for none. */
export function unsentChanges({ waiting, refused, rejected }: SyncStatus): string {
  const count = waiting + refused + rejected;
  if (count === 0) return '';
  return count < MAX_COUNTED ? countOf(count, 'change') : `${MAX_COUNTED}+ changes`;
}

/** Empty for none. */
export function belongingsInWords({ petNames, savedScans }: Belongings): string {
  return listOf([
    ...(savedScans > 0 ? [countOf(savedScans, 'saved scan')] : []),
    ...(petNames.length > 0 ? [`the records of ${listOf(petNames)}`] : []),
  ]);
}

export function sentences(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' ');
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

export const OTHERS_MAY_ERASE =
  'If someone else deletes their account, what they logged goes with it, unless they choose to leave it.';

export function leavingWarning(
  household: Household,
  profile: Profile,
  {
    status,
    withRecords,
    hasMedicines = false,
  }: { status: SyncStatus; withRecords: boolean; hasMedicines?: boolean },
): string {
  const unsent = household.members.length > 1 && unsentChanges(status);
  return sentences(
    fateOf(household, profile),
    hasMedicines &&
      household.members.length > 1 &&
      'Their medicines and doses stay too, but you will no longer see each other’s new doses.',
    profile.entitlement.source === 'household-owner' &&
      profile.entitlement.active &&
      'Its owner’s Pro will no longer cover you.',
    unsent && `The others will never get ${unsent} that this device hasn’t sent.`,
    withRecords
      ? 'A copy of the records goes with you.'
      : 'This device keeps a copy of the records, which you can bring into another household.',
    household.members.length > 1 && OTHERS_MAY_ERASE,
  );
}
