import {
  MAX_VACCINE_NAME_LENGTH,
  WALK_KM,
  WALK_MINUTES,
  type Care,
  type CareDetail,
  type CareKind,
} from '@pfs/core/diary/care/care';
import { termInYears } from '@pfs/core/diary/care/vaccinations';
import { WEIGHT_KG } from '@pfs/core/pets/pet';
import { addMonths, dayOf, instantOf } from '@pfs/core/values/days';
import { momentAt, type Moment } from '@pfs/core/values/moment';
import { daySchema } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { fixedUnit, numberField, optionalNumberField } from '../../fields/number-field';
import { dayField, whenField, whenOf, type When } from '../../fields/when-field';
import type { Formats } from '../../text/formats';

export const MINUTES = fixedUnit('min');

export interface CareEntry {
  when: When;
  minutes: string;
  distance: string;
  weight: string;
  name: string;
  givenOn: string;
  dueOn: string;
  /** While it is set, the due date follows the date given. */
  dueInYears: number | null;
}

type TypedCare = Omit<Care, 'petId'>;

function detailFields(detail: CareDetail, { typed, units }: Formats): Partial<CareEntry> {
  switch (detail.kind) {
    case 'walk':
      return {
        minutes: typed(detail.minutes, MINUTES),
        distance: typed(detail.distanceKm, units.distance),
      };
    case 'weight':
      return { weight: typed(detail.weightKg, units.bodyWeight) };
    case 'vaccination':
      return {
        name: detail.name,
        givenOn: detail.givenOn,
        dueOn: detail.dueOn ?? '',
        dueInYears: termInYears(detail),
      };
  }
}

export function careEntryOf(
  moment: Moment,
  detail: CareDetail | null,
  formats: Formats,
): CareEntry {
  const when = whenOf(moment, formats.timeZone);
  const blank = {
    when,
    minutes: '',
    distance: '',
    weight: '',
    name: '',
    givenOn: when.day,
    dueOn: '',
    dueInYears: null,
  };
  return { ...blank, ...(detail && detailFields(detail, formats)) };
}

/** Fields show rounded values, which must not replace the stored ones unless they were retyped. */
export function withUntouchedValues(
  typed: CareDetail,
  entry: CareEntry,
  opened: CareDetail | null,
  formats: Formats,
): CareDetail {
  if (opened === null) return typed;
  const shown = detailFields(opened, formats);
  if (opened.kind === 'weight' && entry.weight === shown.weight) return opened;
  if (opened.kind === 'walk' && typed.kind === 'walk' && entry.distance === shown.distance) {
    return { ...typed, distanceKm: opened.distanceKm };
  }
  return typed;
}

function walkSchema({ timeZone, units }: Formats, now: () => number) {
  return z
    .object({
      minutes: numberField({
        range: WALK_MINUTES,
        unit: MINUTES,
        whole: true,
        missing: 'Enter the minutes',
      }),
      distance: optionalNumberField({ range: WALK_KM, unit: units.distance }),
      when: whenField(timeZone, now),
    })
    .transform(({ when, minutes, distance }): TypedCare => ({
      ...when,
      detail: { kind: 'walk', minutes, distanceKm: distance },
    }));
}

function weightSchema({ timeZone, units }: Formats, now: () => number) {
  return z
    .object({
      weight: numberField({
        range: WEIGHT_KG,
        unit: units.bodyWeight,
        missing: 'Enter the weight',
      }),
      when: whenField(timeZone, now),
    })
    .transform(({ when, weight }): TypedCare => ({
      ...when,
      detail: { kind: 'weight', weightKg: weight },
    }));
}

export function shownDueOn({
  givenOn,
  dueOn,
  dueInYears,
}: Pick<CareEntry, 'givenOn' | 'dueOn' | 'dueInYears'>): string {
  if (dueInYears === null) return dueOn;
  return daySchema.safeParse(givenOn).success ? addMonths(givenOn, 12 * dueInYears) : '';
}

function vaccinationSchema({ timeZone }: Formats, now: () => number) {
  const fields = z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Enter the vaccine’s name')
        .max(MAX_VACCINE_NAME_LENGTH, `Use at most ${MAX_VACCINE_NAME_LENGTH} characters`),
      givenOn: dayField('Choose the date it was given').refine(
        (day) => day <= dayOf(now(), timeZone),
        'This is in the future',
      ),
      dueOn: z
        .string()
        .transform((day) => day || null)
        .pipe(dayField('Choose a date').nullable()),
    })
    .refine(({ givenOn, dueOn }) => dueOn === null || dueOn > givenOn, {
      path: ['dueOn'],
      message: 'Must be after the date given',
    })
    .transform((dose): TypedCare => ({
      ...momentAt(Math.min(now(), instantOf(dose.givenOn, '12:00', timeZone)), timeZone),
      detail: { kind: 'vaccination', ...dose },
    }));
  return z.preprocess((entry: CareEntry) => ({ ...entry, dueOn: shownDueOn(entry) }), fields);
}

export const CARE_FORM_SCHEMAS: Record<
  CareKind,
  (formats: Formats, now: () => number) => z.ZodType<TypedCare>
> = {
  walk: walkSchema,
  weight: weightSchema,
  vaccination: vaccinationSchema,
};
