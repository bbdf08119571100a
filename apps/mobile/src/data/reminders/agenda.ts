import { isProperMeal } from '@pfs/core/diary/feeding/intake';
import type { Agenda, PetAgenda } from '@pfs/core/diary/reminders/reminders';
import {
  DEFAULT_REMINDERS,
  reminderSettingsSchema,
  type ReminderSettings,
} from '@pfs/core/diary/reminders/settings';
import type { Stored } from '@pfs/core/sync/record-types';
import { addDays, startOfDay } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { loadNextDoses } from '../care/care-log';
import type { HouseholdData, LocalCollection, LocalStore, Records } from '../household-data';
import { loadRegimens } from '../medicine/regimens';
import { loadScores } from '../trial/scores';
import { loadOpenTrial } from '../trial/trials';

const REMINDER_SETTINGS: LocalCollection<ReminderSettings> = {
  name: 'reminder-settings',
  schema: reminderSettingsSchema,
};
const KEY = 'settings';

export async function loadReminderSettings(local: LocalStore): Promise<ReminderSettings> {
  return (await local.get(REMINDER_SETTINGS, KEY)) ?? DEFAULT_REMINDERS;
}

export function saveReminderSettings(local: LocalStore, settings: ReminderSettings): Promise<void> {
  return local.put(REMINDER_SETTINGS, KEY, settings);
}

async function loadPetAgenda(
  records: Records,
  { id, name, mealsPerDay, weightKg }: Stored<'pet'>,
  { settings, today, timeZone }: { settings: ReminderSettings; today: Day; timeZone: string },
): Promise<PetAgenda> {
  const from = startOfDay(addDays(today, -2), timeZone);
  const [meals, trial, scores, vaccinations, regimens] = await Promise.all([
    settings.meals ? records.list('meal', { petId: id, from }) : [],
    settings.itchScore ? loadOpenTrial(records, id) : null,
    // A member further east may have scored tomorrow already.
    settings.itchScore ? loadScores(records, id, today, addDays(today, 1)) : [],
    settings.vaccinations ? loadNextDoses(records, id, today) : [],
    settings.medicines ? loadRegimens(records, id, today) : [],
  ]);
  return {
    id,
    name,
    mealsPerDay,
    recentMealsAt: meals
      .filter((meal) => isProperMeal(meal, { weightKg, mealsPerDay }))
      .map(({ at }) => at),
    trialStartDay: trial?.startDay ?? null,
    scoredDays: scores.map(({ day }) => day),
    vaccinations,
    regimens,
  };
}

export async function loadAgenda(
  { records, local }: HouseholdData,
  today: Day,
  timeZone: string,
): Promise<Agenda> {
  const settings = await loadReminderSettings(local);
  const pets = await records.list('pet');
  pets.sort((first, second) => first.name.localeCompare(second.name));
  return {
    settings,
    pets: await Promise.all(
      pets.map((pet) => loadPetAgenda(records, pet, { settings, today, timeZone })),
    ),
  };
}
