import type { DeletionFacts } from '@pfs/core/api/account';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { queueRevocations } from '../auth/revocations';
import { markSessionsErased } from '../auth/sessions';
import { checkShown, readRoster } from '../households/confirmations';
import { leaveAnyHousehold } from '../households/membership';
import { tidyPhotos } from '../households/tidy-photos';
import { recordRevocation } from '../revocations/record';
import { eraseUserContent, lockHouseholdsTouchedBy } from '../sync/erase-user-content';
import { countLosses } from '../sync/erasure-losses';
import { lockUser } from './users';

export async function readDeletionFacts(db: Db, userId: string): Promise<DeletionFacts> {
  return { roster: await readRoster(db, userId), losses: await countLosses(db, userId) };
}

export async function eraseAccount(
  context: Context,
  userId: string,
  { leaveRecords, shown }: { leaveRecords: boolean; shown?: DeletionFacts },
): Promise<void> {
  const now = context.clock.now();
  const householdIds = await context.db.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const touchedIds = await lockHouseholdsTouchedBy(transaction, userId);
    await checkShown(shown, () => readDeletionFacts(transaction, userId));
    for (const householdId of touchedIds) {
      await eraseUserContent(transaction, { householdId, userId, leaveRecords }, now);
    }
    await recordRevocation(
      transaction,
      leaveRecords ? 'account-leaving-records' : 'account',
      userId,
    );
    await leaveAnyHousehold(transaction, userId);
    await markSessionsErased(transaction, userId);
    await queueRevocations(transaction, userId, now);
    await transaction.deleteFrom('emailedCodes').where('email', '=', email).execute();
    await transaction
      .deleteFrom('socialReturns')
      .where(sql`claim ->> 'email'`, '=', email)
      .execute();
    // Sessions, social identities and entitlements go with the user, and catalogue entries forget them.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return touchedIds;
  });
  await tidyPhotos(context, householdIds);
}
