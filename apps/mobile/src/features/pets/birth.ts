import { ageOn, birthDateFor, type Age } from '@pfs/core/pets/age';
import { hasRoughAge, type Pet } from '@pfs/core/pets/pet';
import { addMonths } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { fixedUnit, numberField } from '../../fields/number-field';

const MAX_AGE_YEARS = 35;
const OLDEST: Record<Age['unit'], number> = { week: 104, month: 120, year: MAX_AGE_YEARS };
const MISSING = 'Enter a birth date, or an age';

/** As typed. The age counts only while there is no date. */
export interface Birth {
  date: string;
  age: string;
  unit: Age['unit'];
  /** The stored date behind an age that hasn't been retyped, or each save would move it. */
  keptDate: Day | null;
}

export function birthOf(pet: Pet | null, today: Day): Birth {
  if (!pet || !hasRoughAge(pet))
    return { date: pet?.birthDate ?? '', age: '', unit: 'year', keptDate: null };
  const { count, unit } = ageOn(today, pet.birthDate);
  return { date: '', age: String(count), unit, keptDate: pet.birthDate };
}

export function birthField(today: Day) {
  const dateField = z.iso
    .date(MISSING)
    .refine((day) => day <= today, 'The birth date can’t be in the future')
    .refine(
      (day) => day >= addMonths(today, -12 * MAX_AGE_YEARS),
      `That is over ${MAX_AGE_YEARS} years ago. Check the year`,
    );
  const ageField = (unit: Age['unit']) =>
    numberField({
      range: { min: 0.1, max: OLDEST[unit] },
      unit: fixedUnit(`${unit}s`, 1),
      missing: MISSING,
    }).transform((count) => birthDateFor({ count, unit }, today));

  return z.custom<Birth>().transform(({ date, age, unit, keptDate }, context) => {
    const isRough = date === '' && age !== '';
    if (isRough && keptDate) return { birthDate: keptDate, roughBirthDate: keptDate };
    const { data, error } = isRough ? ageField(unit).safeParse(age) : dateField.safeParse(date);
    if (!error) return { birthDate: data, roughBirthDate: isRough ? data : null };
    for (const { message } of error.issues)
      context.addIssue({ code: 'custom', path: [isRough ? 'age' : 'date'], message });
    return z.NEVER;
  });
}
