import { weighingsOf, type Weighing } from '@pfs/core/diary/care/weight-trend';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { widestSpanOf } from '@pfs/core/values/moment';
import type { Records } from '../household-data';

const TREND_WEIGHINGS = 30;
/** Enough to tell a slip among them from the weight that the goal starts at. */
const WEIGHINGS_BEFORE_GOAL = 3;

/** What the chart shows: the latest ones or, with a goal, all since just before it was set. */
export async function loadRecentWeighings(records: Records, pet: KnownPet): Promise<Weighing[]> {
  const query = { petId: pet.id, kind: 'weight' };
  if (pet.weightGoal === null)
    return weighingsOf(await records.list('care', { ...query, limit: TREND_WEIGHINGS }));

  const { from } = widestSpanOf(pet.weightGoal.startDay, pet.weightGoal.startDay);
  const parts = await Promise.all([
    records.list('care', { ...query, from }),
    records.list('care', { ...query, to: from, limit: WEIGHINGS_BEFORE_GOAL }),
  ]);
  return weighingsOf(parts.flat());
}

export interface TypedWeighing {
  /** Given when a logged weight is being edited. */
  id?: string;
  at: number;
  weightKg: number;
}

/** The weighing before this one, or else the one after it. */
export async function findNeighbour(
  records: Records,
  petId: string,
  { id, at }: TypedWeighing,
): Promise<(Weighing & { id: string }) | null> {
  const query = { petId, kind: 'weight', limit: 2 };
  const near = await Promise.all([
    records.list('care', { ...query, to: at + 1 }),
    records.list('care', { ...query, from: at, oldestFirst: true }),
  ]);
  const care = near.flat().find((other) => other.id !== id);
  return care?.detail.kind === 'weight' ? { ...care, weightKg: care.detail.weightKg } : null;
}
