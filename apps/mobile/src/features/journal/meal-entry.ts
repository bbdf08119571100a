import {
  withKnownEnergy,
  foodEntryOf,
  type FoodEntry,
  type MealEntry,
} from '@pfs/core/diary/feeding/entries';
import {
  MAX_NOTE_LENGTH,
  reactionSchema,
  type Meal,
  type MealFood,
} from '@pfs/core/diary/feeding/meal';
import {
  startingFoods,
  suggestServing,
  type FeedingHabits,
} from '@pfs/core/diary/feeding/usual-meal';
import type { Food } from '@pfs/core/food/food';
import { isSameValue } from '@pfs/core/sync/cells';
import { momentAt, type Moment } from '@pfs/core/values/moment';
import { UNITS, type UnitSystem } from '@pfs/core/values/units';
import { z } from 'zod';
import { amountField, enteredFood, foodFields } from '../../fields/food-field';
import { whenField, whenOf } from '../../fields/when-field';
import type { Formats } from '../../text/formats';

function servedEntry(food: Food, grams: number | null, formats: Formats): FoodEntry {
  return foodEntryOf(food, formats.typed(grams, formats.units.food));
}

function blankEntry(
  moment: Moment,
  foods: FoodEntry[],
  { timeZone, unitSystem }: Formats,
): MealEntry {
  return {
    when: whenOf(moment, timeZone),
    unitSystem,
    foods,
    reaction: null,
    severity: 1,
    note: '',
  };
}

export function newMealEntry(
  habits: FeedingHabits,
  scanned: Food | null,
  now: number,
  formats: Formats,
): MealEntry {
  const moment = momentAt(now, formats.timeZone);
  if (scanned) {
    const { food, grams } = suggestServing(scanned, habits, { alone: true });
    return blankEntry(moment, [servedEntry(food, grams, formats)], formats);
  }
  const usual = startingFoods(habits).map((food) =>
    servedEntry(withKnownEnergy(food), food.grams, formats),
  );
  const planned = habits.plan.portions.map((portion) =>
    servedEntry(withKnownEnergy(portion), portion.gramsPerMeal, formats),
  );
  const foods = usual.length > 0 ? usual : planned;
  return blankEntry(moment, foods.length > 0 ? foods : [foodEntryOf(null)], formats);
}

/** Free text opens as it was typed, so that its name can be put right. */
function savedFoodEntry(food: MealFood, formats: Formats): FoodEntry {
  const entry = servedEntry(withKnownEnergy(food), food.grams, formats);
  if (food.origin !== 'name') return entry;
  const typed = food.kcalPerKg === null ? '' : formats.number(food.kcalPerKg);
  return { ...entry, chosen: null, energy: { ...entry.energy, typed } };
}

export function savedMealEntry(
  { foods, reaction, note, ...moment }: Meal,
  formats: Formats,
): MealEntry {
  return {
    ...blankEntry(
      moment,
      foods.map((food) => savedFoodEntry(food, formats)),
      formats,
    ),
    ...(reaction && { reaction: reaction.kind, severity: reaction.severity }),
    note: note ?? '',
  };
}

export function mealFormSchema(
  unitSystem: UnitSystem,
  timeZone: string,
  now: () => number,
  known: readonly Food[] = [],
) {
  return z
    .object({
      when: whenField(timeZone, now),
      foods: z.array(foodFields.extend({ amount: amountField(UNITS[unitSystem].food) })),
      reaction: reactionSchema.shape.kind.nullable(),
      severity: reactionSchema.shape.severity,
      note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`),
    })
    .transform(({ when, foods, reaction, severity, note }) => {
      const entered = foods.map((food) => ({ ...enteredFood(food, known), grams: food.amount }));
      const meal: Omit<Meal, 'petId'> = {
        ...when,
        foods: entered.map((food) => ({
          ...food,
          kcalPerKg: food.kcalPerKg ?? food.product.kcalPerKg,
        })),
        reaction: reaction && { kind: reaction, severity },
        note: note || null,
      };
      return { meal, entered };
    });
}

export type TypedMeal = z.output<ReturnType<typeof mealFormSchema>>;

/** Fields show rounded amounts, which must not replace the stored ones unless they were retyped. */
export function withUntouchedValues(
  typed: TypedMeal,
  values: MealEntry,
  opened: { meal: Meal; entry: MealEntry } | null,
): TypedMeal {
  const foods = typed.meal.foods.map((food, index) => {
    const place = opened?.entry.foods.findIndex((shown) => isSameValue(shown, values.foods[index]));
    return opened?.meal.foods[place ?? -1] ?? food;
  });
  return { ...typed, meal: { ...typed.meal, foods } };
}
