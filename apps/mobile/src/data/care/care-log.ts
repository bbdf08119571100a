import type { CareDetail } from '@pfs/core/diary/care/care';
import {
  latestVaccinations,
  nextDoses,
  type NextDose,
  type Vaccination,
} from '@pfs/core/diary/care/vaccinations';
import type { Day } from '@pfs/core/values/schemas';
import type { Records } from '../household-data';

export async function loadNextDoses(
  records: Records,
  petId: string,
  today: Day,
): Promise<NextDose[]> {
  return nextDoses(await records.list('care', { petId, kind: 'vaccination' }), today);
}

/** What a new entry starts from. */
export interface CareHabits {
  lastWalk: CareDetail | null;
  lastVaccinations: Vaccination[];
}

export async function loadCareHabits(records: Records, petId: string): Promise<CareHabits> {
  const [[walk], vaccinations] = await Promise.all([
    records.list('care', { petId, kind: 'walk', limit: 1 }),
    records.list('care', { petId, kind: 'vaccination' }),
  ]);
  return {
    lastWalk: walk?.detail ?? null,
    lastVaccinations: latestVaccinations(vaccinations),
  };
}
