import { isCurrent } from '@pfs/core/diary/medicine/courses';
import type { Regimen } from '@pfs/core/diary/medicine/turns';
import type { Stored } from '@pfs/core/sync/record-types';
import { DAY_MS } from '@pfs/core/values/days';
import { uniqueBy } from '@pfs/core/values/lists';
import type { Day } from '@pfs/core/values/schemas';
import type { Records } from '../household-data';

/** Over two days of the fullest schedule. */
const LATEST_DOSES = 14;
const NEARBY_MS = 3 * DAY_MS;

export type StoredRegimen = Regimen<Stored<'medicine'>, Stored<'dose'>>;

export async function loadRegimen(
  records: Records,
  medicine: Stored<'medicine'>,
): Promise<StoredRegimen> {
  const { id, petId } = medicine;
  return { medicine, doses: await records.list('dose', { petId, kind: id, limit: LATEST_DOSES }) };
}

/** By name. One that has only just ended is among them, since its last dose may still be due. */
export async function loadRegimens(
  records: Records,
  petId: string,
  today: Day,
): Promise<StoredRegimen[]> {
  const medicines = await records.list('medicine', { petId, from: Date.parse(today) - NEARBY_MS });
  medicines.sort((first, second) => first.name.localeCompare(second.name));
  return Promise.all(medicines.map((medicine) => loadRegimen(records, medicine)));
}

/** The latest to end come first. */
export async function loadFinishedMedicines(
  records: Records,
  petId: string,
  today: Day,
  limit: number,
): Promise<Stored<'medicine'>[]> {
  const lists = await Promise.all([
    records.list('medicine', { petId, from: Date.parse(today) }),
    records.list('medicine', { petId, to: Date.parse(today), limit }),
  ]);
  return lists
    .flat()
    .filter((medicine) => !isCurrent(medicine, today))
    .slice(0, limit);
}

export interface Medication {
  regimens: StoredRegimen[];
  /** Theirs, and any others near the day, such as those of a medicine that was deleted. */
  doses: Stored<'dose'>[];
}

export async function loadMedication(
  records: Records,
  petId: string,
  day: Day,
): Promise<Medication> {
  const midday = Date.parse(day) + DAY_MS / 2;
  const regimens = await loadRegimens(records, petId, day);
  if (regimens.length === 0) return { regimens, doses: [] };
  const nearby = await records.list('dose', {
    petId,
    from: midday - NEARBY_MS,
    to: midday + NEARBY_MS,
  });
  const doses = uniqueBy(
    [...regimens.flatMap((regimen) => regimen.doses), ...nearby],
    ({ id }) => id,
  );
  return { regimens, doses };
}
