import { IANAZone } from 'luxon';
import { z } from 'zod';
import { foodSchema } from '../../food/food';
import { momentSchema } from '../../values/moment';
import { daySchema, idSchema, instantSchema, timeSchema } from '../../values/schemas';
import { remember } from '../../vocabulary/words/remember';

export const MAX_MEDICINE_TEXT_LENGTH = 80;
export const MAX_MEDICINE_NOTE_LENGTH = 500;
export const MAX_TIMES_A_DAY = 6;
export const INTERVAL_COUNT = { min: 1, max: 365 };
export const GAP_HOURS = { min: 1, max: 168 };
export const MOST_A_DAY = { min: 1, max: 12 };

const textSchema = z.string().trim().min(1).max(MAX_MEDICINE_TEXT_LENGTH);
const noteSchema = z.string().trim().min(1).max(MAX_MEDICINE_NOTE_LENGTH).nullable();

const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily'), times: z.array(timeSchema).min(1).max(MAX_TIMES_A_DAY) }),
  z.object({
    kind: z.literal('interval'),
    count: z.int().min(INTERVAL_COUNT.min).max(INTERVAL_COUNT.max),
    unit: z.enum(['day', 'week', 'month']),
    /** Later doses are counted from the one before. */
    firstDueOn: daySchema,
    time: timeSchema,
  }),
  z.object({
    kind: z.literal('as-needed'),
    gapHours: z.int().min(GAP_HOURS.min).max(GAP_HOURS.max).nullable(),
    mostADay: z.int().min(MOST_A_DAY.min).max(MOST_A_DAY.max).nullable(),
  }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleOf<Kind extends Schedule['kind']> = Extract<Schedule, { kind: Kind }>;

// Each check builds a date formatter, which takes longer than reading the whole record.
const isTimeZone = remember((name) => IANAZone.isValidZone(name));

/** What the owner was told to give, as it stands now. */
export const medicineSchema = z.object({
  petId: idSchema,
  name: textSchema,
  /** As the vet wrote it. It stays text, so that nothing can convert or round it. */
  amount: textSchema,
  schedule: scheduleSchema,
  /** The schedule's clock: a dose is due at one instant for every member, wherever they are. */
  timeZone: z.string().max(64).refine(isTimeZone),
  /** When the schedule was set or resumed. Nothing is asked for from before then. */
  scheduledAt: instantSchema,
  startDay: daySchema,
  lastDay: daySchema.nullable(),
  stoppedAt: instantSchema.nullable(),
  instructions: noteSchema,
  flavouring: textSchema.nullable(),
  label: foodSchema.nullable(),
});
export type Medicine = z.infer<typeof medicineSchema>;

/** It has its own copy of what was prescribed, so no later change rewrites it. */
export const doseSchema = momentSchema.extend({
  petId: idSchema,
  medicineId: idSchema,
  name: textSchema,
  amount: textSchema,
  schedule: scheduleSchema,
  /** The scheduled time that it answers, however early or late it was. */
  dueAt: instantSchema.nullable(),
  outcome: z.enum(['given', 'skipped']),
  note: noteSchema,
});
export type Dose = z.infer<typeof doseSchema>;

export function wasGiven({ outcome }: Dose): boolean {
  return outcome === 'given';
}
