import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../db/database';

export async function saveReport(db: Db, report: Insertable<Tables['catalogueReports']>) {
  await db
    .insertInto('catalogueReports')
    .values(report)
    .onConflict((conflict) => conflict.columns(['userId', 'barcode']).doUpdateSet(report))
    .execute();
}

/** Without their authors, whom the operator has no need to know. */
export function listReports(db: Db) {
  return db
    .selectFrom('catalogueReports')
    .select(['barcode', 'reportedOn', 'wrong', 'note'])
    .orderBy('barcode')
    .orderBy('reportedOn')
    .execute();
}

/** Gives how many there were. */
export async function closeReports(db: Db, barcode: string): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('catalogueReports')
    .where('barcode', '=', barcode)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
