import { z } from 'zod';
import { KCAL_PER_KG } from '../../food/energy-units';
import { foodSchema } from '../../food/food';
import { idSchema } from '../../values/schemas';
import { amountSchema, countedSchema, measureSchema, weighedSchema } from './amount';

export const KCAL_TARGET = { min: 10, max: 20_000 };
export const MAX_FIXED_FOODS = 5;

const per = z.enum(['day', 'meal']);

const planFoodSchema = foodSchema.extend({
  /** The owner's own figure, in place of the label's. */
  kcalPerKg: z.number().min(KCAL_PER_KG.min).max(KCAL_PER_KG.max).nullable(),
  /** Whether an estimate from the analysis may stand in while the label gives no calories. */
  acceptsEstimate: z.boolean(),
});
export type PlanFood = z.infer<typeof planFoodSchema>;

const mainFoodSchema = planFoodSchema.extend({
  /** The owner's own amount, kept as it was given. */
  amount: z.union([weighedSchema.extend({ per }), countedSchema.extend({ per })]).nullable(),
  /** What it is served in. Null until the owner has said. */
  measure: measureSchema.nullable().default(null),
});
export type MainFood = z.infer<typeof mainFoodSchema>;

const fixedFoodSchema = planFoodSchema.extend({ perDay: amountSchema });
export type FixedFood = z.infer<typeof fixedFoodSchema>;

/** Only the owner's choices: every figure is derived by `resolvePlan`. */
export const planSchema = z.object({
  petId: idSchema,
  kcalTarget: z.number().min(KCAL_TARGET.min).max(KCAL_TARGET.max).nullable(),
  /** Fills what the fixed foods and treats leave of the target. */
  mainFood: mainFoodSchema.nullable(),
  fixedFoods: z.array(fixedFoodSchema),
  treats: z.boolean(),
});
export type Plan = z.infer<typeof planSchema>;

export function blankPlan(petId: string): Plan {
  return {
    petId,
    kcalTarget: null,
    mainFood: null,
    fixedFoods: [],
    treats: false,
  };
}

/** Carries nothing over from the food before: 140 g of wet food must not become 140 g of kibble. */
export function newMainFood(food: Omit<PlanFood, 'acceptsEstimate'>): MainFood {
  return { ...food, acceptsEstimate: false, amount: null, measure: null };
}

export function foodsOf({ mainFood, fixedFoods }: Plan): PlanFood[] {
  return mainFood ? [mainFood, ...fixedFoods] : fixedFoods;
}
