import { findOrCreateUser, updateUser } from '@pfs/server/features/account/users';
import { grantPro } from '@pfs/server/features/billing/entitlements';
import { householdIdOf } from '@pfs/server/features/households/households';
import { foundHousehold } from '@pfs/server/features/households/membership';
import type { Context } from '@pfs/server/http/context';
import { seedRecords } from '@pfs/server/test/seed-records';
import { generateHistory } from './history';
import { newRecord, type NewRecord } from './timeline';

export const DEMO_EMAIL = 'demo@example.com';
const DEMO_DAYS = 92;
const DEMO_VET = { name: 'Sample Vet Clinic', phone: '202-555-0100' };

/** Makes a Pro owner whose household holds `records`. One who has a household is left alone. */
export async function seedAccount(
  { db, clock }: Context,
  email: string,
  records: NewRecord[],
): Promise<void> {
  const now = clock.now();
  const userId = await findOrCreateUser(db, email, now);
  if (await householdIdOf(db, userId)) return;

  await grantPro(db, userId);
  await updateUser(db, userId, { backupOn: true });
  const householdId = await foundHousehold(db, { userId, name: 'Demo home' }, now);
  await seedRecords(
    db,
    householdId,
    records.map((record) => ({ ...record, authorId: userId })),
    now,
  );
}

export function seedDemo(context: Context): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const history = generateHistory({ pets: 2, days: DEMO_DAYS, now: context.clock.now(), timeZone });
  return seedAccount(context, DEMO_EMAIL, [...history, newRecord('vet', DEMO_VET)]);
}
