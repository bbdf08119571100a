import { averageKcal, type MealDay } from '@pfs/core/diary/feeding/intake';
import type { Meal, MealFood } from '@pfs/core/diary/feeding/meal';
import { loggedDay, type Moment } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import { amountsText } from '../../text/amounts';
import { foodNamesText, intakeText, kcalText, uncountedText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { countOf } from '../../text/grammar';

/** The time alone if it is today. */
export function momentText(when: Moment | number, today: Day, formats: Formats): string {
  const moment = typeof when === 'number' ? { at: when, utcOffsetMinutes: null } : when;
  const day = loggedDay(moment, formats.timeZone);
  if (day === today) return formats.loggedTime(moment);
  return `${formats.relativeDay(day, today).replace('Yesterday', 'yesterday')} at ${formats.loggedTime(moment)}`;
}

export function weekSummary(days: MealDay<Meal>[], kcalTarget: number | null, today: Day): string {
  const againstTarget = kcalTarget === null ? '' : `, against a target of ${kcalText(kcalTarget)}`;
  const uncounted = days.reduce((total, { intake }) => total + intake.uncountedMeals, 0);
  const average = averageKcal(days, today);
  if (average) {
    const leftOut = uncounted > 0 ? ` (${uncountedText(uncounted)})` : '';
    return `Averaged ${kcalText(average.kcal)} over ${countOf(average.days, 'past day')}${againstTarget}${leftOut}.`;
  }
  const soFar = days.find(({ day }) => day === today);
  return soFar
    ? `Today so far: ${intakeText(soFar.intake)}${againstTarget}.`
    : `This week: ${uncountedText(uncounted)}.`;
}

/** What fits on one line beside "Other…" on a small phone. */
const LONGEST_LOG_LABEL = 22;

/** The one-tap button says as much as fits. What it has no room for goes in a `caption` under it. */
export function logButtonText(foods: MealFood[], namesFoods: boolean, formats: Formats) {
  const [amounts, names] = [amountsText(foods, formats), foodNamesText(foods)];
  const spoken = namesFoods ? `Log ${amounts} ${names}` : `Log ${amounts}`;
  if (spoken.length <= LONGEST_LOG_LABEL) return { label: spoken, spoken, caption: null };
  const label = `Log ${amounts}`;
  if (label.length <= LONGEST_LOG_LABEL) return { label, spoken, caption: `Next: ${names}` };
  const caption = namesFoods ? `Next: ${amounts} · ${names}` : `Next: ${amounts}`;
  return { label: `Log ${countOf(foods.length, 'food')}`, spoken, caption };
}
