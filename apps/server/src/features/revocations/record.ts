import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Revocation, RevocationKind } from '../../db/tables/revocations';
import { commitUnderLock } from '../sync/commit';
import { SUBJECTS } from './subjects';

type Revocable = Omit<Revocation, 'kind'> & { householdId: string | null };

/**
 * Call it just before the thing is ended, under its household's lock. `id` is the session's, the
 * user's for an account or a membership, and otherwise the household's.
 */
export async function recordRevocation(
  transaction: Db,
  kind: RevocationKind,
  id: string,
): Promise<void> {
  const { rows } = await sql<Revocable>`
    select subject, household_id, expires_at from (${sql.raw(SUBJECTS[kind])}) as live
    where id = ${id}`.execute(transaction);

  for (const { householdId, ...revoked } of rows) {
    // The commit brings each device a receipt, and a cursor that no earlier backup knows.
    const head = householdId === null ? null : await commitUnderLock(transaction, householdId, []);
    const witnesses = { householdId, commitNumber: head?.number ?? null };
    await transaction
      .insertInto('revocations')
      .values({ kind, ...revoked, ...witnesses, enforced: true })
      .onConflict((conflict) => conflict.columns(['subject', 'kind']).doUpdateSet(witnesses))
      .execute();
  }
}
