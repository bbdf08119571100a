import { REFUSAL_COUNTS_FOR_MS, standingRefusal } from '@pfs/core/diary/medicine/appetite';
import {
  CLOCK_TOLERANCE_MS,
  concernsAbout,
  newDose,
  type Concern,
} from '@pfs/core/diary/medicine/concerns';
import { wasGiven, type Dose, type Medicine } from '@pfs/core/diary/medicine/records';
import { dueAtOf } from '@pfs/core/diary/medicine/turns';
import { isSameValue } from '@pfs/core/sync/cells';
import type { Stored } from '@pfs/core/sync/record-types';
import { dayOf } from '@pfs/core/values/days';
import { momentOf, type Moment } from '@pfs/core/values/moment';
import type { HouseholdData, Records, Sync } from '../household-data';
import { loadMedication } from './regimens';

/** Someone is standing by the pet, so a poor connection mustn't hold up the dose. */
const SYNC_WAIT_MS = 4000;

export type DoseWarning =
  | Concern<Stored<'dose'>>
  | { code: 'changed'; medicine: Medicine }
  | { code: 'not-eating'; refusedAt: number }
  | { code: 'unchecked'; lastSyncedAt: number | null; backupOn: boolean }
  | { code: 'wrong-clock'; aheadMs: number };

export type DoseEntry = Moment & Partial<Pick<Dose, 'amount' | 'outcome' | 'note'>>;

interface Circumstances {
  now: number;
  online: boolean;
  /** Whether the household has other members. */
  isShared: boolean;
}

function syncsInTime(sync: Sync): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), SYNC_WAIT_MS);
    void sync.check().then(({ ok }) => {
      clearTimeout(timer);
      resolve(ok);
    });
  });
}

async function hearFromOthers(sync: Sync, online: boolean): Promise<DoseWarning[]> {
  const hasHeard = online && sync.status.getState().backupOn && (await syncsInTime(sync));
  const { backupOn, lastSyncedAt, clockOffsetMs } = sync.status.getState();
  if (!hasHeard || !backupOn) return [{ code: 'unchecked', lastSyncedAt, backupOn }];
  const isOut = Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS;
  return isOut ? [{ code: 'wrong-clock', aheadMs: -clockOffsetMs }] : [];
}

async function checkAppetite(records: Records, { petId, at }: Dose): Promise<DoseWarning[]> {
  // A typed time has no seconds, and another member's clock may run fast.
  const lately = { petId, from: at - REFUSAL_COUNTS_FOR_MS, to: at + CLOCK_TOLERANCE_MS };
  const [pet, meals, symptoms] = await Promise.all([
    records.get('pet', petId),
    records.list('meal', lately),
    records.list('symptom', lately),
  ]);
  const refusedAt = pet && standingRefusal(meals, symptoms, pet);
  return refusedAt === null ? [] : [{ code: 'not-eating', refusedAt }];
}

/**
 * Syncs if it can, then gives the dose to save and all that the owner should hear first.
 * `shown` is the medicine as they saw it. Null if it has been deleted.
 */
export async function checkDose(
  { records, sync }: HouseholdData,
  shown: Stored<'medicine'>,
  entry: DoseEntry,
  { now, online, isShared }: Circumstances,
): Promise<{ dose: Dose; warnings: DoseWarning[] } | null> {
  const doubts = await hearFromOthers(sync, online);
  const medicine = await records.get('medicine', shown.id);
  if (!medicine) return null;

  const { petId, timeZone } = medicine;
  const { doses: petsDoses } = await loadMedication(records, petId, dayOf(entry.at, timeZone));
  const doses = petsDoses.filter(({ medicineId }) => medicineId === medicine.id);
  const dose = { ...newDose({ medicine, doses }, momentOf(entry)), ...entry };
  const orderOf = ({ name, amount, schedule, instructions }: Medicine) => [
    name,
    amount,
    schedule,
    instructions,
  ];
  const warnings: DoseWarning[] = concernsAbout(dose, { medicine, petsDoses, now });
  if (!isSameValue(orderOf(shown), orderOf(medicine))) warnings.push({ code: 'changed', medicine });
  if (wasGiven(dose)) warnings.push(...(await checkAppetite(records, dose)));
  if (isShared && wasGiven(dose)) warnings.push(...doubts);
  return { dose, warnings };
}

/** The turn that a logged dose answers once its time is corrected, under the schedule that it had. */
export async function loadCorrectedDueAt(
  records: Records,
  dose: Stored<'dose'>,
  at: number,
): Promise<number | null> {
  const { id, petId, medicineId, schedule } = dose;
  const medicine = await records.get('medicine', medicineId);
  if (at === dose.at || schedule.kind !== 'daily' || !medicine) return dose.dueAt;
  const { doses } = await loadMedication(records, petId, dayOf(at, medicine.timeZone));
  const others = doses.filter((other) => other.medicineId === medicineId && other.id !== id);
  return dueAtOf({ medicine: { ...medicine, schedule }, doses: others }, at);
}
