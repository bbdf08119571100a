import type { Care } from '@pfs/core/diary/care/care';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Change, Records, WriteOutcome } from '../household-data';
import { petWeightChanges } from './pet-weight';

/** `before` is null for a new record. */
export async function saveCare(
  records: Records,
  id: string,
  before: Care | null,
  after: Care,
): Promise<WriteOutcome> {
  const change: Change = before
    ? { action: 'update', type: 'care', id, before, after }
    : { action: 'create', type: 'care', id, fields: after };
  return records.write([
    change,
    ...(await petWeightChanges(records, { id, petId: after.petId, before, after })),
  ]);
}

export async function deleteCare(records: Records, care: Stored<'care'>): Promise<WriteOutcome> {
  const { id, petId } = care;
  const weightChanges = await petWeightChanges(records, { id, petId, before: care, after: null });
  return records.write([{ action: 'delete', type: 'care', id }, ...weightChanges]);
}

export async function undoDeleteCare(records: Records, care: Stored<'care'>): Promise<boolean> {
  const { id, petId } = care;
  if (!(await records.undoDelete('care', id))) return false;
  await records.write(await petWeightChanges(records, { id, petId, before: null, after: care }));
  return true;
}
