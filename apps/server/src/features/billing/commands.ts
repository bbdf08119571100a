import { emailSchema } from '@pfs/core/api/account-fields';
import type { Db } from '../../db/database';
import { validate } from '../../http/read-input';
import { findOrCreateUser } from '../account/users';
import { endGrantedPro, grantPro, readEntitlement } from './entitlements';

async function accountNamedBy(db: Db, args: string[]) {
  const email = validate(emailSchema, args.join(' '));
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return { email, userId: user?.id };
}

export const grantProCommand = {
  usage: 'EMAIL',
  async run(db: Db, args: string[]): Promise<string> {
    const { email, userId } = await accountNamedBy(db, args);
    await grantPro(db, userId ?? (await findOrCreateUser(db, email, Date.now())));
    return `${email} has Pro until you end it.${userId ? '' : ' It had no account, so one was made.'}`;
  },
};

export const endProCommand = {
  usage: 'EMAIL',
  async run(db: Db, args: string[]): Promise<string> {
    const { email, userId } = await accountNamedBy(db, args);
    if (!userId) throw new Error(`${email} has no account.`);

    await endGrantedPro(db, userId, Date.now());
    const { active, source } = await readEntitlement(db, userId, Date.now());
    return active
      ? `${email} has no grant now, but still has Pro (${source}).`
      : `${email} no longer has Pro.`;
  },
};
