import { z } from 'zod';
import { momentSchema } from '../../values/moment';
import { idSchema } from '../../values/schemas';
import { mealSchema, reactionSchema } from '../feeding/meal';

/** What owners watch for from day to day. Every kind of reaction to a meal is among them. */
export const EVERYDAY_SIGNS = [
  'vomiting',
  'diarrhoea',
  'itching',
  'red-skin',
  'sore-ears',
  'wind',
  'refused',
  'thirst',
  'low-energy',
  'coughing',
  'other',
] as const;

/** These can't wait for an appointment, however mild they look. */
export const URGENT_SIGNS = [
  'hard-breathing',
  'swollen-face',
  'swollen-belly',
  'blood',
  'no-urine',
  'seizure',
  'collapse',
] as const;

export const SIGNS = [...URGENT_SIGNS, ...EVERYDAY_SIGNS] as const;
export type Sign = (typeof SIGNS)[number];

/** Driest first. The word is stored, since published scales differ in length and in direction. */
export const STOOLS = ['hard', 'firm', 'moist', 'soft', 'loose', 'mushy', 'watery'] as const;
export type Stool = (typeof STOOLS)[number];

export const SEVERE = 3;

export const symptomSchema = momentSchema.extend({
  petId: idSchema,
  // The form asks for a sign or a stool. Asking here would reject the merge of two members' edits.
  signs: z.array(z.enum(SIGNS)),
  severity: reactionSchema.shape.severity,
  stool: z.enum(STOOLS).nullable(),
  note: mealSchema.shape.note,
  photoId: idSchema.nullable(),
});
export type Symptom = z.infer<typeof symptomSchema>;

/** What was seen, whether it was logged alone or with a meal. */
export type Observation = Pick<Symptom, 'signs' | 'severity' | 'stool'>;

/** From 1, hard, to 7, watery. */
export function stoolScore(stool: Stool): number {
  return STOOLS.indexOf(stool) + 1;
}

/** The urgent first, and the same on every device, in whatever order they were ticked. */
export function sortedSigns(signs: readonly Sign[]): Sign[] {
  return SIGNS.filter((sign) => signs.includes(sign));
}

/** A healthy stool is worth logging during a trial, and mustn't count against the food. */
export function isAllWell({ signs, stool }: Pick<Symptom, 'signs' | 'stool'>): boolean {
  return signs.length === 0 && (stool === 'firm' || stool === 'moist');
}
