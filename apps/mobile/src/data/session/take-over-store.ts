import { z } from 'zod';
import type { HouseholdCopy } from '../database/household-copy';
import { createLocalStore } from '../database/local-store';

const KEY = 'id';
const storeUser = { name: 'store-user', schema: z.string() };

/** A new or restored server gives the same person another id. What they wrote is still theirs. */
export async function takeOverStore(
  copy: HouseholdCopy,
  { firstUserId, userId }: { firstUserId: string; userId: string },
): Promise<void> {
  const local = createLocalStore(copy.query, () => undefined);
  const formerId = (await local.get(storeUser, KEY)) ?? firstUserId;
  if (formerId === userId) return;
  await copy.query('update records set author_id = ? where author_id = ?', [userId, formerId]);
  await local.put(storeUser, KEY, userId);
}
