import {
  GAP_HOURS,
  INTERVAL_COUNT,
  MAX_MEDICINE_NOTE_LENGTH,
  MAX_MEDICINE_TEXT_LENGTH,
  MOST_A_DAY,
  type Medicine,
  type Schedule,
} from '@pfs/core/diary/medicine/records';
import { nextDueOn, type Regimen } from '@pfs/core/diary/medicine/turns';
import type { Food } from '@pfs/core/food/food';
import { isSameValue } from '@pfs/core/sync/cells';
import { DAY_MS, dayOf, timeOf } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { fixedUnit, numberField, optionalNumberField } from '../../fields/number-field';
import { dayField } from '../../fields/when-field';

export const HOURS = fixedUnit('hours');
const COUNT = fixedUnit('');
const USUAL_TIME = '08:00';

function text(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export function optionalText(maxLength: number) {
  return text(maxLength).transform((typed) => typed || null);
}

export const AMOUNT_FIELD = text(MAX_MEDICINE_TEXT_LENGTH).min(
  1,
  'Enter the dose as your vet wrote it',
);

const timeField = z.iso.time({ precision: -1, error: 'Choose a time' });

const scheduleField = z.discriminatedUnion(
  'kind',
  [
    z.object({
      kind: z.literal('daily'),
      times: z
        .array(timeField)
        .superRefine((times, context) => {
          const repeat = times.findIndex((time, index) => times.indexOf(time) < index);
          if (repeat !== -1)
            context.addIssue({
              code: 'custom',
              path: [repeat],
              message: 'Choose a different time',
            });
        })
        .transform((times) => [...times].sort()),
    }),
    z.object({
      kind: z.literal('interval'),
      count: numberField({
        range: INTERVAL_COUNT,
        unit: COUNT,
        whole: true,
        missing: 'Enter how many',
      }),
      unit: z.enum(['day', 'week', 'month'], 'Choose days, weeks or months'),
      firstDueOn: dayField('Choose a date'),
      time: timeField,
    }),
    z.object({
      kind: z.literal('as-needed'),
      gapHours: optionalNumberField({ range: GAP_HOURS, unit: HOURS, whole: true }),
      mostADay: optionalNumberField({ range: MOST_A_DAY, unit: COUNT, whole: true }),
    }),
  ],
  'Choose how often',
);

/** The form keeps what was typed for each kind of schedule, so that a wrong tap loses nothing. */
function scheduleEntryOf(regimen: Regimen | null, today: Day) {
  const blank = {
    kind: '',
    times: [USUAL_TIME],
    count: '',
    unit: '',
    firstDueOn: today,
    time: USUAL_TIME,
    gapHours: '',
    mostADay: '',
  };
  if (!regimen) return blank;
  const { schedule } = regimen.medicine;
  switch (schedule.kind) {
    case 'daily':
      return { ...blank, ...schedule };
    case 'interval':
      return {
        ...blank,
        ...schedule,
        count: String(schedule.count),
        firstDueOn: nextDueOn(regimen, schedule),
      };
    case 'as-needed':
      return {
        ...blank,
        kind: schedule.kind,
        gapHours: String(schedule.gapHours ?? ''),
        mostADay: String(schedule.mostADay ?? ''),
      };
  }
}

export function medicineEntryOf(regimen: Regimen | null, today: Day, deviceZone: string) {
  const medicine = regimen?.medicine;
  return {
    name: medicine?.name ?? '',
    amount: medicine?.amount ?? '',
    schedule: scheduleEntryOf(regimen, today),
    timeZone: medicine?.timeZone ?? deviceZone,
    startDay: medicine?.startDay ?? today,
    end: { isSet: Boolean(medicine?.lastDay), day: medicine?.lastDay ?? '' },
    isStopped: Boolean(medicine?.stoppedAt),
    instructions: medicine?.instructions ?? '',
    flavouring: medicine?.flavouring ?? '',
    label: medicine?.label ?? null,
  };
}
export type MedicineEntry = ReturnType<typeof medicineEntryOf>;

/** Evenly round the clock from `first`, for the owner to adjust. */
export function spreadTimes(first: string, count: number): string[] {
  const start = Date.parse(`1970-01-01T${first || USUAL_TIME}Z`);
  return Array.from({ length: count }, (_time, index) =>
    timeOf(start + (index * DAY_MS) / count, 'UTC'),
  );
}

const entrySchema = z.object({
  name: text(MAX_MEDICINE_TEXT_LENGTH).min(1, 'Enter the medicine’s name'),
  amount: AMOUNT_FIELD,
  schedule: scheduleField,
  timeZone: z.string(),
  startDay: dayField('Choose a date'),
  end: z.discriminatedUnion('isSet', [
    z.object({ isSet: z.literal(false) }),
    z.object({ isSet: z.literal(true), day: dayField('Choose the last day') }),
  ]),
  isStopped: z.boolean(),
  instructions: optionalText(MAX_MEDICINE_NOTE_LENGTH),
  flavouring: optionalText(MAX_MEDICINE_TEXT_LENGTH),
  label: z.custom<Food | null>(),
});

/** `shown` is the entry that the form opened with, for the medicine `saved`. */
export function typedMedicineSchema(
  saved: Medicine | null,
  shown: MedicineEntry,
  now: () => number,
) {
  return entrySchema.transform(({ end, isStopped, ...typed }, context): Omit<Medicine, 'petId'> => {
    const refuse = (message: string, ...path: string[]) =>
      context.addIssue({ code: 'custom', path, message });
    // The form shows the next due date in place of the first, which an untouched schedule must keep.
    const isUntouched = isSameValue(typed.schedule, scheduleField.safeParse(shown.schedule).data);
    const schedule: Schedule = saved && isUntouched ? saved.schedule : typed.schedule;
    const isAsBefore =
      isUntouched && typed.timeZone === shown.timeZone && isStopped === shown.isStopped;
    const lastDay = end.isSet ? end.day : null;

    let { startDay } = typed;
    if (schedule.kind === 'interval' && !isUntouched) {
      const { firstDueOn } = schedule;
      // The date of the last dose, typed here by mistake, would make it overdue at once.
      if (firstDueOn !== shown.schedule.firstDueOn && firstDueOn < dayOf(now(), typed.timeZone))
        refuse('Choose today or later', 'schedule', 'firstDueOn');
      if (lastDay !== null && lastDay < firstDueOn)
        refuse('This is before the next dose', 'end', 'day');
      if (!saved || firstDueOn < startDay) startDay = firstDueOn;
    }
    if (lastDay !== null && lastDay < startDay) refuse('This is before it starts', 'end', 'day');

    return {
      ...typed,
      schedule,
      startDay,
      lastDay,
      scheduledAt: saved && isAsBefore ? saved.scheduledAt : now(),
      stoppedAt: saved && isStopped ? saved.stoppedAt : null,
    };
  });
}
