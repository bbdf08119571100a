import { z } from 'zod';
import { ENERGY_UNITS } from '../../food/energy-units';
import { foodName } from '../../food/food-name';
import { BLANK_PRODUCT, productSchema } from '../../food/product';
import { idSchema, instantSchema } from '../../values/schemas';
import { unitSystemSchema } from '../../values/units';
import { mealFoodSchema, reactionSchema, type MealFood } from './meal';

const chosenFoodSchema = z.object({
  scanId: idSchema.nullable(),
  product: productSchema.extend({ ingredients: mealFoodSchema.shape.ingredients }),
});
export type ChosenFood = z.infer<typeof chosenFoodSchema>;

/** A food as a form holds it: chosen from a list, or else known only by its typed name. */
const foodEntrySchema = z.object({
  chosen: chosenFoodSchema.nullable(),
  name: z.string(),
  energy: z.object({ typed: z.string(), unit: z.enum(ENERGY_UNITS) }),
  amount: z.string(),
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** A meal as it was typed, which may be unfinished or invalid. Drafts keep it in this form. */
export const mealEntrySchema = z.object({
  when: z.object({ day: z.string(), time: z.string(), openedAt: instantSchema }),
  /** What the amounts were typed in, since the setting may change before a draft is resumed. */
  unitSystem: unitSystemSchema,
  foods: z.array(foodEntrySchema),
  reaction: reactionSchema.shape.kind.nullable(),
  severity: reactionSchema.shape.severity,
  note: z.string(),
});
export type MealEntry = z.infer<typeof mealEntrySchema>;

export function foodEntryOf(chosen: ChosenFood | null, amount = ''): FoodEntry {
  const name = chosen ? foodName(chosen.product) : '';
  return { chosen, name, energy: { typed: '', unit: 'kcal/kg' }, amount };
}

export function typedFood(name: string): ChosenFood {
  return { scanId: null, product: { ...BLANK_PRODUCT, name } };
}

export function chosenFoodOf({
  name,
  scanId,
  kcalPerKg,
  ingredients,
}: Omit<MealFood, 'grams'>): ChosenFood {
  return { scanId, product: { ...BLANK_PRODUCT, name, kcalPerKg, ingredients } };
}
