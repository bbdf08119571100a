import type { Profile } from '@pfs/core/api/account';
import { MAX_DISPLAY_NAME_LENGTH } from '@pfs/core/api/account-fields';
import type { Db } from '../../db/database';
import { signedOut } from '../../http/access';

/** Until the user picks a name, the household sees "Sam" for sam.jones@example.com. */
function nameFromEmail(email: string): string {
  const word = /[a-z0-9]+/.exec(email)?.[0] ?? email;
  return word.charAt(0).toUpperCase() + word.slice(1, MAX_DISPLAY_NAME_LENGTH);
}

export async function findOrCreateUser(db: Db, email: string, now: number): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, displayName: nameFromEmail(email), createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function readUser(
  db: Db,
  userId: string,
): Promise<Profile['user'] & Pick<Profile, 'removedFrom'>> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'backupOn', 'removedFrom'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
}

export async function updateUser(
  db: Db,
  userId: string,
  changes: { displayName?: string; backupOn?: boolean; removedFrom?: null },
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Puts one user's changes of household in a queue. Take it before any household's lock. */
export function lockUser(transaction: Db, userId: string): Promise<{ email: string }> {
  return transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}
