import { toValues } from '@pfs/core/sync/record-fields';
import type { Fields, RecordType } from '@pfs/core/sync/record-types';
import { stampNew } from '@pfs/core/sync/stamps';
import type { SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Db } from '../src/db/database';
import { lockHouseholds } from '../src/features/households/households';
import { commitUnderLock } from '../src/features/sync/commit';

export type NewRecord = {
  [T in RecordType]: { type: T; id: string; authorId: string; fields: Fields<T> };
}[RecordType];

/** Years of records in one statement would miss the database's deadline. */
const RECORDS_A_COMMIT = 2000;

export function stamped({ type, id, authorId, fields }: NewRecord, now: number): SyncedRecord {
  return { type, id, authorId, cells: stampNew({}, toValues(type, fields), now) };
}

/** Gives a household records, as if its members' devices had synced them at `now`. */
export function seedRecords(db: Db, householdId: string, records: NewRecord[], now: number) {
  const revisions = records.map((record) => ({ record: stamped(record, now), replacedBytes: 0 }));
  return db.transaction().execute(async (transaction) => {
    await lockHouseholds(transaction, [householdId]);
    do await commitUnderLock(transaction, householdId, revisions.splice(0, RECORDS_A_COMMIT));
    while (revisions.length > 0);
  });
}
