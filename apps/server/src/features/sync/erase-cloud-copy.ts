import type { Member } from '../../http/access';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { updateUser } from '../account/users';
import { changeHousehold, membersOf, updateHousehold } from '../households/households';
import { NO_INVITE } from '../households/invites';
import { removeUnusedMedia } from '../media/sweep';
import { commitUnderLock } from './commit';

/** Leaves no tombstones, which would delete the records from the user's devices as well. */
export async function eraseCloudCopy(context: Context, caller: Member): Promise<void> {
  const { householdId, userId } = caller;
  await changeHousehold(context.db, caller, async (transaction) => {
    if ((await membersOf(transaction, householdId)).length > 1) {
      throw new Refused('forbidden', 'Other members use the cloud copy, so it cannot be deleted.');
    }
    await transaction.deleteFrom('records').where('householdId', '=', householdId).execute();
    await transaction
      .updateTable('syncCommits')
      .set({ erased: true, storedBytes: 0 })
      .where('householdId', '=', householdId)
      .execute();
    // A new head, so that a sync that was already under way has to start again.
    await commitUnderLock(transaction, householdId, []);
    await updateHousehold(transaction, householdId, NO_INVITE);
  });
  await updateUser(context.db, userId, { backupOn: false });
  await removeUnusedMedia(context, [householdId]);
}
