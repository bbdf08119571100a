import { z } from 'zod';
import { idSchema, instantSchema } from '../values/schemas';

export const SESSION_LIMIT_SECONDS = 300;

export const skillSchema = z.enum(['sit', 'down', 'stay', 'recall', 'touch']);
export type Skill = z.infer<typeof skillSchema>;

export const trainingSessionSchema = z.object({
  id: idSchema,
  /** Training needs no Pro, and so no pet. */
  petId: idSchema.nullable(),
  skill: skillSchema,
  /** The first click. */
  startedAt: instantSchema,
  seconds: z.int().min(0).max(SESSION_LIMIT_SECONDS),
  clicks: z.int().min(1),
  treats: z.int().min(0),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;
