import { addDays, HOUR_MS, instantOf } from '../../values/days';
import type { Day } from '../../values/schemas';
import type { PetAgenda } from './reminders';
import { mealTimesOf, type ReminderSettings } from './settings';

const EARLIEST_MEAL_MS = 3 * HOUR_MS;

/**
 * A meal counts for a time from three hours ahead of it, or from halfway since the time before.
 * A longer reach would let an afternoon treat cancel the reminder for dinner.
 */
export function mealSlotsOn(
  day: Day,
  pet: PetAgenda,
  settings: ReminderSettings,
  timeZone: string,
) {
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
