import { z } from 'zod';
import { foodSchema } from '../../food/food';
import { daySchema, idSchema, instantSchema } from '../../values/schemas';

export const DEFAULT_TRIAL_DAYS = 56;
export const TRIAL_DAYS = { min: 7, max: 365 };
export const CHALLENGE_DAYS = 14;
export const MAX_ITCH_SCORE = 10;
export const MAX_TRIAL_FOODS = 10;

const startSchema = z.object({
  startDay: daySchema,
  /** When on that day. Null where only the day was recorded. */
  startedAt: instantSchema.nullable().default(null),
});
export type Start = z.infer<typeof startSchema>;

export const trialSchema = startSchema.extend({
  petId: idSchema,
  createdAt: instantSchema,
  lengthDays: z.int().min(TRIAL_DAYS.min).max(TRIAL_DAYS.max),
  foods: z.array(foodSchema),
  /** The diet holds past `lengthDays`, while foods are brought back, until the owner ends it. */
  endedAt: instantSchema.nullable(),
});
export type Trial = z.infer<typeof trialSchema>;

/** Two members can each score one day while offline. The later score counts. */
export const itchScoreSchema = z.object({
  petId: idSchema,
  day: daySchema,
  /** The score describes its day up to this time. Null where only the day was recorded. */
  at: instantSchema.nullable().default(null),
  score: z.int().min(0).max(MAX_ITCH_SCORE),
});
export type ItchScore = z.infer<typeof itchScoreSchema>;

/** One food brought back and watched. It belongs to the trial that covers its first day. */
export const challengeSchema = startSchema.extend({
  petId: idSchema,
  food: foodSchema,
  stoppedAt: instantSchema.nullable(),
  /** The food stays in the diet after its watch. */
  kept: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;
