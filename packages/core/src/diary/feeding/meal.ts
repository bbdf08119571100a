import { z } from 'zod';
import { ingredientListSchema, MAX_PRODUCT_NAME_LENGTH, productSchema } from '../../food/product';
import { idSchema, instantSchema } from '../../values/schemas';

export const MEAL_GRAMS = { min: 1, max: 5000 };
export const MAX_FOODS_PER_MEAL = 8;
export const MAX_NOTE_LENGTH = 1000;

/** A copy made when the meal was logged, so that changing or deleting a scan leaves history alone. */
export const mealFoodSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PRODUCT_NAME_LENGTH),
  scanId: idSchema.nullable(),
  grams: z.number().min(MEAL_GRAMS.min).max(MEAL_GRAMS.max),
  kcalPerKg: productSchema.shape.kcalPerKg,
  /** Everything that the label listed, additives included. Empty when unknown. */
  ingredients: z.array(ingredientListSchema.element).max(1000),
});
export type MealFood = z.infer<typeof mealFoodSchema>;

export const reactionSchema = z.object({
  kind: z.enum(['vomiting', 'diarrhoea', 'itching', 'refused', 'other']),
  severity: z.literal([1, 2, 3]),
});
export type Reaction = z.infer<typeof reactionSchema>;

export const mealSchema = z.object({
  petId: idSchema,
  at: instantSchema,
  foods: z.array(mealFoodSchema).min(1).max(MAX_FOODS_PER_MEAL),
  reaction: reactionSchema.nullable(),
  note: z.string().min(1).max(MAX_NOTE_LENGTH).nullable(),
});
export type Meal = z.infer<typeof mealSchema>;
