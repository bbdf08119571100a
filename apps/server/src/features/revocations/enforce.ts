import { sql } from 'kysely';
import type { Db } from '../../db/database';
import {
  REVOCATION_KINDS,
  type Revocation,
  type RevocationKind,
} from '../../db/tables/revocations';
import type { Context } from '../../http/context';
import { eraseAccount } from '../account/deletion';
import { lockUser, updateUser } from '../account/users';
import { endSession } from '../auth/sessions';
import { lockHouseholds, membersOf, updateHousehold } from '../households/households';
import { NO_INVITE } from '../households/invites';
import { leaveAnyHousehold } from '../households/membership';
import { emptyCloudCopy } from '../sync/erase-cloud-copy';
import { SUBJECTS } from './subjects';

/** Ends the thing with this id. `isBack` says whether it is still the one that was revoked. */
type Ending = (context: Context, id: string, isBack: (db: Db) => Promise<boolean>) => Promise<void>;
type Step = (transaction: Db, id: string) => Promise<unknown>;

/** Another server may have ended it meanwhile, and its successor must stand. */
function underLock(lock: Step, end: Step): Ending {
  return ({ db }, id, isBack) =>
    db.transaction().execute(async (transaction) => {
      await lock(transaction, id);
      if (await isBack(transaction)) await end(transaction, id);
    });
}

const lockHousehold: Step = (transaction, id) => lockHouseholds(transaction, [id]);

const ENDINGS: Record<RevocationKind, Ending> = {
  account: (context, id) => eraseAccount(context, id, { leaveRecords: false }),
  'account-leaving-records': (context, id) => eraseAccount(context, id, { leaveRecords: true }),
  membership: underLock(lockUser, leaveAnyHousehold),
  session: ({ db }, id) => endSession(db, id),
  invite: underLock(lockHousehold, (transaction, id) =>
    updateHousehold(transaction, id, NO_INVITE),
  ),
  'cloud-copy': underLock(lockHousehold, async (transaction, id) => {
    await emptyCloudCopy(transaction, id);
    for (const member of await membersOf(transaction, id)) {
      await updateUser(transaction, member.id, { backupOn: false });
    }
  }),
};

function selectBack(kind: RevocationKind) {
  return sql<{ id: string }>`
    select id from (${sql.raw(SUBJECTS[kind])}) as live
    where subject in (select subject from revocations where kind = ${kind})`;
}

/** Goes round again, since a cloud copy that was deleted twice is revoked under its next number too. */
async function endAllThatAreBack(context: Context, kind: RevocationKind): Promise<void> {
  const { rows } = await selectBack(kind).execute(context.db);
  if (rows.length === 0) return;

  for (const { id } of rows) {
    const isBack = async (db: Db) =>
      (await sql`${selectBack(kind)} and id = ${id}`.execute(db)).rows.length > 0;
    await ENDINGS[kind](context, id, isBack).catch(async (error: unknown) => {
      if (await isBack(context.db)) throw error;
    });
  }
  context.log.warn({ kind, count: rows.length }, 'revoked again after a restore');
  await endAllThatAreBack(context, kind);
}

/**
 * Takes in revocations from outside the database, and ends whatever a restore has brought back. It
 * is safe to repeat, after a crash too, and on several servers at once.
 */
export async function enforce(context: Context, revocations: Revocation[]): Promise<void> {
  const { db, clock } = context;
  await sql`
    insert into revocations (kind, subject, expires_at, enforced)
    select *, false from json_to_recordset(${JSON.stringify(revocations)})
      as entry (kind text, subject text, "expiresAt" bigint)
    where "expiresAt" is null or "expiresAt" > ${clock.now()}
    order by subject, kind
    on conflict do nothing`.execute(db);

  const pending = await db
    .selectFrom('revocations')
    .select(['kind', 'subject'])
    .where((where) => where.not(where.ref('enforced')))
    .execute();
  for (const kind of REVOCATION_KINDS) {
    const subjects = pending.filter((row) => row.kind === kind).map(({ subject }) => subject);
    if (subjects.length === 0) continue;
    await endAllThatAreBack(context, kind);
    await sql`
      update revocations set enforced = true
      where kind = ${kind} and subject = any(${subjects})`.execute(db);
  }
}
