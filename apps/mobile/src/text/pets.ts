import { daysBetween, wholeMonthsBetween } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import type { Species } from '@pfs/core/values/species';
import { countOf } from './grammar';

export const SPECIES_NAMES: Record<Species, string> = { dog: 'Dog', cat: 'Cat' };

export function ageText(birthDate: Day, today: Day): string {
  const months = wholeMonthsBetween(birthDate, today);
  if (months >= 24) return countOf(Math.floor(months / 12), 'year');
  if (months >= 4) return countOf(months, 'month');
  return countOf(Math.max(0, Math.floor(daysBetween(birthDate, today) / 7)), 'week');
}
