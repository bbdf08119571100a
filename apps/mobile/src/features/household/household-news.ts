import { householdSchema, type Household, type Profile } from '@pfs/core/api/account';
import type { z } from 'zod';
import { countOf, listOf } from '../../text/grammar';
import { sentences } from './household-text';

export const seenSchema = householdSchema.pick({
  id: true,
  ownerId: true,
  members: true,
  erasedRecords: true,
});
type Seen = z.infer<typeof seenSchema>;

function onlyIn({ members }: Seen, other: Seen): string {
  const only = members.filter(({ id }) => !other.members.some((member) => member.id === id));
  return listOf(only.map(({ displayName }) => displayName));
}

/** What has changed since the user last saw the household. Empty for nothing. */
export function newsSince(seen: Seen, now: Household, { user, entitlement }: Profile): string {
  const [joined, gone] = [onlyIn(now, seen), onlyIn(seen, now)];
  const erased = now.erasedRecords - seen.erasedRecords;
  const heir = now.members.find(({ id }) => id === now.ownerId && id !== seen.ownerId);
  const isHeir = heir?.id === user.id;
  return sentences(
    joined && `${joined} joined.`,
    gone && `It no longer includes ${gone}.`,
    heir !== undefined &&
      (isHeir ? 'You’re now its owner.' : `${heir.displayName} is now its owner.`),
    isHeir &&
      (entitlement.active ? 'Your Pro covers every member.' : 'It has Pro only if you subscribe.'),
    erased > 0 &&
      `Someone deleted their account, and ${countOf(erased, 'record')} that they had logged went with it.`,
  );
}
