import { isDeepStrictEqual } from 'node:util';
import { rosterOf, type Roster } from '@pfs/core/api/account';
import type { Db } from '../../db/database';
import { Refused } from '../../http/refusal';
import { householdIdOf, membersOf } from './households';

export async function readRoster(db: Db, userId: string): Promise<Roster> {
  const id = await householdIdOf(db, userId);
  return id === null ? null : rosterOf({ id, members: await membersOf(db, id) });
}

/** Refuses if the user agreed to something that is no longer so. A program may show nothing. */
export async function checkShown<Facts>(
  shown: Facts | undefined,
  read: () => Promise<Facts>,
): Promise<void> {
  if (shown === undefined || isDeepStrictEqual(shown, await read())) return;
  throw new Refused(
    'conflict',
    'Your household has changed since you were asked, so nothing was done. Check, and try again.',
  );
}
