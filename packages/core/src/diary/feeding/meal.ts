import { z } from 'zod';
import { foodSchema } from '../../food/food';
import { productSchema } from '../../food/product';
import { momentSchema } from '../../values/moment';
import { idSchema } from '../../values/schemas';

export const MEAL_GRAMS = { min: 1, max: 5000 };
export const MAX_FOODS_PER_MEAL = 8;
export const MAX_NOTE_LENGTH = 1000;

export const mealFoodSchema = foodSchema.extend({
  grams: z.number().min(MEAL_GRAMS.min).max(MEAL_GRAMS.max),
  /** As logged. A later correction of the label leaves it alone. */
  kcalPerKg: productSchema.shape.kcalPerKg,
});
export type MealFood = z.infer<typeof mealFoodSchema>;

export const reactionSchema = z.object({
  kind: z.enum(['vomiting', 'diarrhoea', 'itching', 'refused', 'other']),
  severity: z.literal([1, 2, 3]),
});
export type Reaction = z.infer<typeof reactionSchema>;

export const mealSchema = momentSchema.extend({
  petId: idSchema,
  // The form limits the count. A limit here would reject the merge of two members' edits.
  foods: z.array(mealFoodSchema),
  reaction: reactionSchema.nullable(),
  note: z.string().min(1).max(MAX_NOTE_LENGTH).nullable(),
});
export type Meal = z.infer<typeof mealSchema>;
