import type { Db } from '../../db/database';
import type { Member } from '../../http/access';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { updateUser } from '../account/users';
import { changeHousehold, membersOf, updateHousehold } from '../households/households';
import { NO_INVITE } from '../households/invites';
import { removeUnusedMedia } from '../media/sweep';
import { recordRevocation } from '../revocations/record';
import { startNextCopy } from './commit';

/** Leaves no tombstones, which would delete the records from the user's devices as well. */
export async function emptyCloudCopy(transaction: Db, householdId: string): Promise<void> {
  await recordRevocation(transaction, 'cloud-copy', householdId);
  await transaction.deleteFrom('records').where('householdId', '=', householdId).execute();
  await startNextCopy(transaction, householdId);
  await updateHousehold(transaction, householdId, NO_INVITE);
}

export async function eraseCloudCopy(context: Context, caller: Member): Promise<void> {
  const { householdId, userId } = caller;
  await changeHousehold(context.db, caller, async (transaction) => {
    if ((await membersOf(transaction, householdId)).length > 1) {
      throw new Refused('forbidden', 'Other members use the cloud copy, so it cannot be deleted.');
    }
    await emptyCloudCopy(transaction, householdId);
  });
  await updateUser(context.db, userId, { backupOn: false });
  await removeUnusedMedia(context, [householdId]);
}
