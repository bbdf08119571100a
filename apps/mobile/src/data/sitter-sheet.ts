import { isCurrent } from '@pfs/core/diary/medicine/courses';
import { nextTurn } from '@pfs/core/diary/medicine/turns';
import { mealTimesOf } from '@pfs/core/diary/reminders/settings';
import { loggedMealTimes, type SitterSheet } from '@pfs/core/reports/sitter-sheet';
import type { Stored } from '@pfs/core/sync/record-types';
import { addDays, startOfDay } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { loadFeedingToday, loadMealDays } from './feeding/meals';
import type { HouseholdData, Records } from './household-data';
import { loadRegimens } from './medicine/regimens';
import { loadReminderSettings } from './reminders/agenda';
import { loadFoodsInTrial, loadOpenTrial } from './trial/trials';

const DAYS_OF_HABIT = 14;

/** The owner's own reminder times, or else the journal's, or else the usual ones. */
async function loadMealTimes(
  { records, local }: HouseholdData,
  pet: Stored<'pet'>,
  today: Day,
  timeZone: string,
) {
  const settings = await loadReminderSettings(local);
  const reminded = mealTimesOf(pet, settings);
  if (reminded === settings.mealTimesByPet[pet.id]) return reminded;
  const days = await loadMealDays(
    records,
    pet.id,
    [addDays(today, -DAYS_OF_HABIT), today],
    timeZone,
  );
  return loggedMealTimes(days, pet, timeZone) ?? reminded;
}

async function loadMedicines(records: Records, petId: string, today: Day, timeZone: string) {
  return (await loadRegimens(records, petId, today))
    .filter(({ medicine }) => isCurrent(medicine, today))
    .map((regimen) => ({
      ...regimen.medicine,
      nextDueAt: nextTurn(regimen, startOfDay(today, timeZone))?.at ?? null,
    }));
}

/** As the records have it, without the owner's notes. */
export async function loadSitterSheet(
  data: HouseholdData,
  pet: Stored<'pet'>,
  today: Day,
  timeZone: string,
): Promise<SitterSheet> {
  const { records } = data;
  const [{ plan, usual }, openTrial, foods, medicines, vets, mealTimes] = await Promise.all([
    loadFeedingToday(records, pet, today, timeZone),
    loadOpenTrial(records, pet.id),
    loadFoodsInTrial(records, pet.id, today, timeZone),
    loadMedicines(records, pet.id, today, timeZone),
    records.list('vet'),
    loadMealTimes(data, pet, today, timeZone),
  ]);
  const trial = openTrial && { startDay: openTrial.startDay, foods };
  return { pet, today, plan, usual, trial, medicines, vets, mealTimes, note: '' };
}
