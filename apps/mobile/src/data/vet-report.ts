import { careDay } from '@pfs/core/diary/care/care';
import { vetReport, type Period, type VetReport } from '@pfs/core/reports/vet-report';
import type { Stored } from '@pfs/core/sync/record-types';
import { loggedDay } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import { loadPlan } from './feeding/plans';
import type { Records } from './household-data';
import { loadTrialTimelines } from './trial/trials';

export async function loadVetReport(
  records: Records,
  subject: Period & { pet: Stored<'pet'>; today: Day },
  timeZone: string,
): Promise<VetReport> {
  const { pet, firstDay, lastDay, today } = subject;
  const query = { petId: pet.id, oldestFirst: true };
  const [meals, care, plan, trials] = await Promise.all([
    records.list('meal', query),
    records.list('care', query),
    loadPlan(records, pet, today),
    loadTrialTimelines(records, pet.id, [firstDay, lastDay], today, timeZone),
  ]);
  return vetReport({ ...subject, plan, trials }, { meals, care }, timeZone);
}

export async function loadFirstLoggedDay(
  records: Records,
  petId: string,
  timeZone: string,
): Promise<Day | null> {
  const query = { petId, oldestFirst: true, limit: 1 };
  const [meals, care] = await Promise.all([
    records.list('meal', query),
    records.list('care', query),
  ]);
  const days = [
    ...meals.map((meal) => loggedDay(meal, timeZone)),
    ...care.map((record) => careDay(record, timeZone)),
  ];
  return days.sort()[0] ?? null;
}
