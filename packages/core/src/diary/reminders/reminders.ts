import { addDays, daysBetween, HOUR_MS, instantOf } from '../../values/days';
import type { Day } from '../../values/schemas';
import { mealTimesOf, type ReminderSettings } from './settings';

export const VACCINATION_NOTICE_DAYS = 7;
const VACCINATION_TIME = '09:00';
const EARLIEST_MEAL_MS = 3 * HOUR_MS;

/** What the records say about one pet. */
export interface PetAgenda {
  id: string;
  name: string;
  mealsPerDay: number;
  recentMealsAt: readonly number[];
  /** The first day of a trial that hasn't ended. */
  trialStartDay: Day | null;
  scoredDays: readonly Day[];
  vaccinations: readonly { name: string; dueOn: Day }[];
}

export interface Agenda {
  settings: ReminderSettings;
  pets: readonly PetAgenda[];
}

export type Reminder = { at: number; pet: PetAgenda } & (
  { kind: 'meal' | 'itch-score' } | { kind: 'vaccination'; vaccine: string; daysLeft: number }
);

/**
 * A meal counts for a time from three hours ahead of it, or from halfway since the time before.
 * A longer reach would let an afternoon treat cancel the reminder for dinner.
 */
function mealSlotsOn(day: Day, pet: PetAgenda, settings: ReminderSettings, timeZone: string) {
  const times = mealTimesOf(pet, settings);
  const instantsOn = (daysAhead: number) =>
    times.map((time) => instantOf(addDays(day, daysAhead), time, timeZone));
  const own = [...new Set(instantsOn(0))];
  const around = [...instantsOn(-1), ...own, ...instantsOn(1)];

  function opensAt(at: number): number {
    const previous = Math.max(...around.filter((other) => other < at));
    return at - Math.min(EARLIEST_MEAL_MS, (at - previous) / 2);
  }

  return own.map((at) => {
    const from = opensAt(at);
    const until = opensAt(Math.min(...around.filter((other) => other > at)));
    return { at, until, fed: pet.recentMealsAt.some((meal) => meal >= from && meal < until) };
  });
}

export function itchScoreRemindersOn(day: Day, agenda: Agenda, timeZone: string): Reminder[] {
  const { settings, pets } = agenda;
  if (!settings.itchScore) return [];
  return pets
    .filter(({ trialStartDay }) => trialStartDay !== null && trialStartDay <= day)
    .filter(({ scoredDays }) => !scoredDays.includes(day))
    .map((pet) => ({
      kind: 'itch-score',
      at: instantOf(day, settings.itchScoreTime, timeZone),
      pet,
    }));
}

/** Meal times that no logged meal has answered. Each stays due `until` the next one's turn. */
export function mealRemindersOn(
  day: Day,
  { settings, pets }: Agenda,
  timeZone: string,
): (Reminder & { until: number })[] {
  if (!settings.meals) return [];
  return pets.flatMap((pet) =>
    mealSlotsOn(day, pet, settings, timeZone)
      .filter(({ fed }) => !fed)
      .map(({ at, until }) => ({ kind: 'meal', at, until, pet })),
  );
}

export function vaccinationReminders(
  daysFor: (dueOn: Day) => Day[],
  { settings, pets }: Agenda,
  timeZone: string,
): Reminder[] {
  if (!settings.vaccinations) return [];
  return pets.flatMap((pet) =>
    pet.vaccinations.flatMap(({ name, dueOn }) =>
      daysFor(dueOn).map((day) => ({
        kind: 'vaccination',
        at: instantOf(day, VACCINATION_TIME, timeZone),
        pet,
        vaccine: name,
        daysLeft: daysBetween(day, dueOn),
      })),
    ),
  );
}
