import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { queueRevocations } from '../auth/revocations';
import { markSessionsErased } from '../auth/sessions';
import { leaveAnyHousehold } from '../households/membership';
import { tidyPhotos } from '../households/tidy-photos';
import { recordRevocation } from '../revocations/record';
import { eraseUserContent } from '../sync/erase-user-content';
import { lockUser } from './users';

export async function eraseAccount(
  context: Context,
  userId: string,
  { leaveRecords } = { leaveRecords: false },
): Promise<void> {
  const now = context.clock.now();
  const householdIds = await context.db.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const touchedIds = await eraseUserContent(transaction, userId, now);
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
