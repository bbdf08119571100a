import { randomInt } from 'node:crypto';
import { CODE_DIGITS, emailSchema } from '@pfs/core/api/account-fields';
import type { Db } from '../../db/database';
import { validate } from '../../http/read-input';

export const randomCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** A store's reviewers can't read mail, so their address takes the same code every time. */
export async function reviewerCodeOf(db: Db, email: string): Promise<string | undefined> {
  const reviewer = await db
    .selectFrom('reviewers')
    .select('code')
    .where('email', '=', email)
    .executeTakeFirst();
  return reviewer?.code;
}

export const startReviewerCommand = {
  usage: 'EMAIL',
  async run(db: Db, args: string[]): Promise<string> {
    const email = validate(emailSchema, args.join(' '));
    const code = randomCode();
    await db
      .insertInto('reviewers')
      .values({ email, code })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ code }))
      .execute();
    return `${email} is sent no more codes, and anyone can sign in to it with ${code} until you end this.`;
  },
};

export const endReviewerCommand = {
  usage: 'EMAIL',
  async run(db: Db, args: string[]): Promise<string> {
    const email = validate(emailSchema, args.join(' '));
    await db
      .deleteFrom('reviewers')
      .where('email', '=', email)
      .returning('email')
      .executeTakeFirstOrThrow(() => new Error(`${email} is not a reviewer’s address.`));
    return `${email} is sent its codes by email again.`;
  },
};
