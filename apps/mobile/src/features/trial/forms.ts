import { MAX_TRIAL_FOODS, TRIAL_DAYS, trialSchema } from '@pfs/core/diary/trial/records';
import type { Food } from '@pfs/core/food/food';
import { foodNamed, isAmong } from '@pfs/core/food/same-food';
import { z } from 'zod';
import { fixedUnit, numberField } from '../../fields/number-field';
import { parseStart, typedStartSchema, type StartRules } from './start-field';

const foodFields = { foods: z.array(trialSchema.shape.foods.element), typedFood: z.string() };

export function withTypedFood(foods: Food[], typed: string, saved: readonly Food[]): Food[] {
  if (typed.trim() === '') return foods;
  const food = foodNamed(typed.trim(), saved);
  return isAmong(foods, food) ? foods : [...foods, food];
}

function refuseFoods(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', path: ['typedFood'], message });
  return z.NEVER;
}

/** A name that was typed but not yet added counts as chosen. */
export function trialFormSchema(rules: StartRules, saved: readonly Food[]) {
  return typedStartSchema
    .extend({
      ...foodFields,
      lengthDays: numberField({
        range: TRIAL_DAYS,
        unit: fixedUnit('days'),
        whole: true,
        missing: 'Enter the number of days',
      }),
    })
    .transform(({ typedFood, ...trial }, context) => {
      const foods = withTypedFood(trial.foods, typedFood, saved);
      if (foods.length === 0) return refuseFoods(context, 'Name at least one food');
      if (foods.length > MAX_TRIAL_FOODS) {
        return refuseFoods(context, `A trial can allow at most ${MAX_TRIAL_FOODS} foods`);
      }
      return { ...parseStart(trial, rules, context), lengthDays: trial.lengthDays, foods };
    });
}

export function challengeFormSchema(rules: StartRules, saved: readonly Food[]) {
  return typedStartSchema
    .extend(foodFields)
    .transform(({ foods, typedFood, ...start }, context) => {
      const [food, another] = withTypedFood(foods, typedFood, saved);
      if (!food) return refuseFoods(context, 'Name the food');
      if (another) return refuseFoods(context, 'One food at a time: clear this name, or the tick');
      return { ...parseStart(start, rules, context), food };
    });
}
