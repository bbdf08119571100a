import { addDays, addMonths, daysBetween, wholeMonthsBetween } from '../values/days';
import type { Day } from '../values/schemas';

export const AGE_UNITS = ['week', 'month', 'year'] as const;

export interface Age {
  count: number;
  unit: (typeof AGE_UNITS)[number];
}

/** In the unit that people use at that age. */
export function ageOn(today: Day, birthDate: Day): Age {
  const months = wholeMonthsBetween(birthDate, today);
  if (months >= 24) return { count: Math.floor(months / 12), unit: 'year' };
  if (months >= 4) return { count: months, unit: 'month' };
  return { count: Math.max(0, Math.floor(daysBetween(birthDate, today) / 7)), unit: 'week' };
}

export function birthDateFor({ count, unit }: Age, today: Day): Day {
  if (unit === 'week') return addDays(today, -Math.round(count * 7));
  const months = unit === 'year' ? Math.round(count * 12) : count;
  return addDays(addMonths(today, -Math.floor(months)), -Math.round((months % 1) * 30));
}
