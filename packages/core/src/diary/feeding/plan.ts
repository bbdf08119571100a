import { z } from 'zod';
import { KCAL_PER_KG } from '../../food/energy-units';
import { foodSchema, namedFood } from '../../food/food';
import { daySchema, idSchema } from '../../values/schemas';
import { amountSchema, countedSchema, measureSchema, weighedSchema } from './amount';

export const KCAL_TARGET = { min: 10, max: 20_000 };
export const MAX_FIXED_FOODS = 5;
export const SWITCH_DAYS = { min: 7, max: 14 };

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

/** The main food is the new one from the start, so nothing has to be written when a switch ends. */
export const foodSwitchSchema = z.object({
  from: mainFoodSchema,
  /** The new food's key. If another member chooses a third food, the old one isn't mixed into it. */
  to: z.string().max(80),
  startDay: daySchema,
  lengthDays: z.int().min(SWITCH_DAYS.min).max(SWITCH_DAYS.max),
});
export type FoodSwitch = z.infer<typeof foodSwitchSchema>;

const needSchema = z.enum(['pregnant', 'nursing', 'growing', 'slimming', 'usual']);
export type Need = z.infer<typeof needSchema>;

/** Only the owner's choices: every figure is derived by `resolvePlan`. */
export const planSchema = z.object({
  petId: idSchema,
  kcalTarget: z.number().min(KCAL_TARGET.min).max(KCAL_TARGET.max).nullable(),
  /** The pet's state when that target was typed. Null where it isn't known. */
  targetSetFor: needSchema.nullable().default(null),
  /** Fills what the fixed foods and treats leave of the target. */
  mainFood: mainFoodSchema.nullable(),
  foodSwitch: foodSwitchSchema.nullable().default(null),
  /** Days on which the switch repeats the day before. Two members' holds of one day are one hold. */
  heldDays: z.array(daySchema).default([]),
  fixedFoods: z.array(fixedFoodSchema),
  treats: z.boolean(),
});
export type Plan = z.infer<typeof planSchema>;

export function blankPlan(petId: string): Plan {
  return {
    petId,
    kcalTarget: null,
    targetSetFor: null,
    mainFood: null,
    foodSwitch: null,
    heldDays: [],
    fixedFoods: [],
    treats: false,
  };
}

/** Carries nothing over from the food before: 140 g of wet food must not become 140 g of kibble. */
export function newMainFood(food: Omit<PlanFood, 'acceptsEstimate'>): MainFood {
  return { ...food, acceptsEstimate: false, amount: null, measure: null };
}

/** Lets an owner give calories or an amount without naming the food first. */
export const UNNAMED_FOOD = newMainFood({ ...namedFood('Usual food'), kcalPerKg: null });

/** The edit that makes a food the main one at once, ending any switch. */
export function feedingOnly(mainFood: MainFood | null): Partial<Plan> {
  return { mainFood, foodSwitch: null, heldDays: [] };
}
