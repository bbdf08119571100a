import { z } from 'zod';
import { foodSchema } from '../../food/food';
import { productSchema } from '../../food/product';
import { momentSchema } from '../../values/moment';
import { idSchema } from '../../values/schemas';
import { amountSchema, scaled } from './amount';

export const MAX_FOODS_PER_MEAL = 8;
export const MAX_NOTE_LENGTH = 1000;

export const mealFoodSchema = foodSchema.extend({
  /** What was put in the bowl. */
  amount: amountSchema,
  /** As logged. A later correction of the label leaves it alone. */
  kcalPerKg: productSchema.shape.kcalPerKg,
  /** What the food goes back to, if `kcalPerKg` was for this meal only. */
  usualKcalPerKg: productSchema.shape.kcalPerKg.default(null),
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
  /** How much of the bowl was eaten, unless the reaction is that it was refused. */
  eatenShare: z.number().positive().max(1).default(1),
  reaction: reactionSchema.nullable(),
  note: z.string().min(1).max(MAX_NOTE_LENGTH).nullable(),
});
export type Meal = z.infer<typeof mealSchema>;

export function wasRefused({ reaction }: Pick<Meal, 'reaction'>): boolean {
  return reaction?.kind === 'refused';
}

export function shareEaten(meal: Pick<Meal, 'eatenShare' | 'reaction'>): number {
  return wasRefused(meal) ? 0 : meal.eatenShare;
}

/** The foods in the amounts that the pet ate. Only these count, anywhere. */
export function eatenFoods(meal: Pick<Meal, 'foods' | 'eatenShare' | 'reaction'>): MealFood[] {
  const { foods, eatenShare } = meal;
  if (wasRefused(meal)) return [];
  return eatenShare === 1
    ? foods
    : foods.map((food) => ({ ...food, amount: scaled(food.amount, eatenShare) }));
}
