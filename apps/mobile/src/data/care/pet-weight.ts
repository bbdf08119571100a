import type { Care } from '@pfs/core/diary/care/care';
import { weighingsOf } from '@pfs/core/diary/care/weight-trend';
import type { Change, Records } from '../household-data';

export function weightLogChange(petId: string, weightKg: number, at: number, id: string): Change {
  return {
    action: 'create',
    type: 'care',
    id,
    fields: { petId, at, detail: { kind: 'weight', weightKg } },
  };
}

/** A care record that appears (`before` is null), changes, or goes (`after` is null). */
interface CareEdit {
  id: string;
  petId: string;
  before: Care | null;
  after: Care | null;
}

/** Keeps the profile at the newest logged weight. Editing an older one leaves it alone. */
export async function petWeightChanges(
  records: Records,
  { id, petId, before, after }: CareEdit,
): Promise<Change[]> {
  const [pet, newestTwo] = await Promise.all([
    records.get('pet', petId),
    records.list('care', { petId, kind: 'weight', limit: 2 }),
  ]);
  const newestOther = newestTwo.filter((care) => care.id !== id).slice(0, 1);
  const newestKg = (care: Care | null) =>
    weighingsOf(care ? [...newestOther, care] : newestOther).at(-1)?.weightKg;

  const weightKg = newestKg(after);
  const isNewest = after?.detail.kind === 'weight' && after.detail.weightKg === weightKg;
  if (!pet || weightKg === undefined || weightKg === pet.weightKg) return [];
  if (!isNewest && weightKg === newestKg(before)) return [];
  return [{ action: 'update', type: 'pet', id: petId, before: pet, after: { weightKg } }];
}
