import { z } from 'zod';
import { daySchema, idSchema } from '../values/schemas';
import { speciesSchema, type Species } from '../values/species';
import { limitSchema, prescriptionSchema } from './vet-orders';

export const MAX_PET_NAME_LENGTH = 30;
export const MAX_SENSITIVITY_LENGTH = 40;
export const MAX_SENSITIVITIES = 40;
export const WEIGHT_KG = { min: 0.5, max: 100 };

export const weightKgSchema = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

/** As the vet gave it. The weight that it starts from is read from the weighings. */
const weightGoalSchema = z.object({ weightKg: weightKgSchema, startDay: daySchema });
export type WeightGoal = z.infer<typeof weightGoalSchema>;

export const petSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PET_NAME_LENGTH),
  species: speciesSchema,
  birthDate: daySchema,
  /** The date that a rough age gave. Unlike a flag, no merge can put it on another member's date. */
  roughBirthDate: daySchema.nullable().default(null),
  sex: z.enum(['female', 'male']),
  neutered: z.boolean(),
  breeding: z.enum(['none', 'pregnant', 'nursing']),
  /** As read, the newest weighing. The stored figure counts only while there is none. */
  weightKg: weightKgSchema,
  /** What a puppy is expected to grow to. */
  adultWeightKg: weightKgSchema.nullable().default(null),
  weightGoal: weightGoalSchema.nullable().default(null),
  activity: z.enum(['low', 'normal', 'high']),
  bodyScore: z.int().min(1).max(9),
  // The form caps the count. A cap here would reject the merge of two members' tags.
  sensitivities: z.array(z.string().trim().min(1).max(MAX_SENSITIVITY_LENGTH)),
  limits: z.array(limitSchema).default([]),
  prescriptions: z.array(prescriptionSchema).default([]),
  mealsPerDay: z.int().min(1).max(6),
  photoId: idSchema.nullable(),
});
export type Pet = z.infer<typeof petSchema>;

export function hasRoughAge({ birthDate, roughBirthDate }: Pet): boolean {
  return roughBirthDate === birthDate;
}

const HEAVIEST_USUAL_KG: Record<Species, number> = { dog: 90, cat: 12 };

/** Allowed, but more often a lost decimal mark or pounds typed as kg, so forms ask first. */
export function isUnusualWeight(species: Species, weightKg: number): boolean {
  return weightKg > HEAVIEST_USUAL_KG[species];
}

const MOST_TIMES_A_PUPPY_GROWS = 12;

export function isUnusualAdultWeight(adultWeightKg: number, puppyKg: number): boolean {
  const most = Math.min(HEAVIEST_USUAL_KG.dog, puppyKg * MOST_TIMES_A_PUPPY_GROWS);
  return adultWeightKg < puppyKg || adultWeightKg > most;
}
