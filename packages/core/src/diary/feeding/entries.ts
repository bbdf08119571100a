import { z } from 'zod';
import { ENERGY_UNITS } from '../../food/energy-units';
import { foodSchema, type Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { momentSchema } from '../../values/moment';
import { instantSchema } from '../../values/schemas';
import { unitSystemSchema } from '../../values/units';
import { mealSchema, reactionSchema, type MealFood } from './meal';
import { amountEntrySchema, weightEntry } from './typed-amount';

/** A food as a form holds it: chosen from a list, or else known only by its typed name. */
const foodEntrySchema = z.object({
  chosen: foodSchema.nullable(),
  name: z.string(),
  energy: z.object({ typed: z.string(), unit: z.enum(ENERGY_UNITS) }),
  /** The typed calories are for later meals too. */
  keepsEnergy: z.boolean().default(false),
  amount: amountEntrySchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** A meal as it was typed, which may be unfinished or invalid. Drafts keep it in this form. */
export const mealEntrySchema = z.object({
  when: z.object({
    day: z.string(),
    time: z.string(),
    openedAt: instantSchema,
    utcOffsetMinutes: momentSchema.shape.utcOffsetMinutes,
  }),
  /** What the amounts were typed in, since the setting may change before a draft is resumed. */
  unitSystem: unitSystemSchema,
  foods: z.array(foodEntrySchema),
  eatenShare: mealSchema.shape.eatenShare,
  reaction: reactionSchema.shape.kind.nullable(),
  severity: reactionSchema.shape.severity,
  note: z.string(),
});
export type MealEntry = z.infer<typeof mealEntrySchema>;

export function foodEntryOf(chosen: Food | null, amount = weightEntry()): FoodEntry {
  const name = chosen ? foodName(chosen.product) : '';
  return { chosen, name, energy: { typed: '', unit: 'kcal/kg' }, keepsEnergy: false, amount };
}

/** A form starts from the calories that the food was last given, in a plan or a meal. */
export function withKnownEnergy({ kcalPerKg, ...food }: Food & Pick<MealFood, 'kcalPerKg'>): Food {
  return { ...food, product: { ...food.product, kcalPerKg } };
}
