import { z } from 'zod';
import { chatSchema, MAX_QUESTION_LENGTH } from '../assistant/chat';
import { MAX_FOODS_PER_MEAL, mealFoodSchema, mealSchema } from '../feeding/meal';
import { productSchema } from '../food/product';
import { petSchema } from '../pets/pet';
import type { Route } from './route';

export const MEALS_IN_CONTEXT = 10;
export const MESSAGES_IN_CONTEXT = 6;
export const ANSWER_DEADLINE_MS = 30_000;

const recentMealSchema = z.object({
  hoursAgo: z.int().min(0),
  foods: z.array(mealFoodSchema.pick({ name: true, grams: true })).max(MAX_FOODS_PER_MEAL),
  reaction: mealSchema.shape.reaction,
});

/** All that a model learns about the pet: no name, id, photo or note. */
const petContextSchema = petSchema
  .pick({ species: true, weightKg: true, sensitivities: true })
  .extend({
    ageMonths: z.int().min(0),
    recentMeals: z.array(recentMealSchema).max(MEALS_IN_CONTEXT),
    scannedFood: productSchema.nullable(),
  });

const enquirySchema = z.object({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** The conversation so far, oldest first, so that a follow-up question makes sense. */
  earlier: z.array(chatSchema.pick({ role: true, text: true })).max(MESSAGES_IN_CONTEXT),
  pet: petContextSchema,
});
export type Enquiry = z.infer<typeof enquirySchema>;

/** Stores nothing. An answer needs Pro, but the emergency reply doesn't. */
export const askAssistant = {
  method: 'POST',
  path: '/api/assistant/questions',
  access: 'member',
  maxBodyBytes: 262_144,
  input: enquirySchema,
  output: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('answer'), text: chatSchema.shape.text }),
    z.object({ kind: z.literal('emergency') }),
  ]),
} satisfies Route;
