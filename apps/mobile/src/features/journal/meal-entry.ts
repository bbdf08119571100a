import {
  chosenFoodOf,
  foodEntryOf,
  type ChosenFood,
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
  copyOfFood,
  startingFoods,
  suggestServing,
  type FeedingHabits,
} from '@pfs/core/diary/feeding/usual-meal';
import { UNITS, type UnitSystem } from '@pfs/core/values/units';
import { z } from 'zod';
import { amountField, enteredFood, foodFields } from '../../fields/food-field';
import { whenField, whenOf } from '../../fields/when-field';
import type { Formats } from '../../text/formats';

function servedEntry(food: ChosenFood, grams: number | null, formats: Formats): FoodEntry {
  return foodEntryOf(food, formats.typed(grams, formats.units.food));
}

function blankEntry(at: number, foods: FoodEntry[], { timeZone, unitSystem }: Formats): MealEntry {
  return { when: whenOf(at, timeZone), unitSystem, foods, reaction: null, severity: 1, note: '' };
}

export function newMealEntry(
  habits: FeedingHabits,
  scanned: ChosenFood | null,
  now: number,
  formats: Formats,
): MealEntry {
  if (scanned) {
    const { food, grams } = suggestServing(scanned, habits, { alone: true });
    return blankEntry(now, [servedEntry(food, grams, formats)], formats);
  }
  const usual = startingFoods(habits).map((food) =>
    servedEntry(chosenFoodOf(food), food.grams, formats),
  );
  const planned = habits.plan.portions.map(({ scanId, product, kcalPerKg, gramsPerMeal }) =>
    servedEntry({ scanId, product: { ...product, kcalPerKg } }, gramsPerMeal, formats),
  );
  const foods = usual.length > 0 ? usual : planned;
  return blankEntry(now, foods.length > 0 ? foods : [foodEntryOf(null)], formats);
}

/** Free text opens as it was typed, so that its name can be put right. */
function savedFoodEntry(food: MealFood, formats: Formats): FoodEntry {
  const entry = servedEntry(chosenFoodOf(food), food.grams, formats);
  if (food.scanId !== null || food.ingredients.length > 0) return entry;
  const typed = food.kcalPerKg === null ? '' : formats.number(food.kcalPerKg);
  return { ...entry, chosen: null, energy: { ...entry.energy, typed } };
}

export function savedMealEntry({ at, foods, reaction, note }: Meal, formats: Formats): MealEntry {
  return {
    ...blankEntry(
      at,
      foods.map((food) => savedFoodEntry(food, formats)),
      formats,
    ),
    ...(reaction && { reaction: reaction.kind, severity: reaction.severity }),
    note: note ?? '',
  };
}

export function mealFormSchema(unitSystem: UnitSystem, timeZone: string, now: () => number) {
  return z
    .object({
      when: whenField(timeZone, now),
      foods: z.array(foodFields.extend({ amount: amountField(UNITS[unitSystem].food) })),
      reaction: reactionSchema.shape.kind.nullable(),
      severity: reactionSchema.shape.severity,
      note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`),
    })
    .transform(({ when, foods, reaction, severity, note }) => {
      const entered = foods.map((food) => ({ ...enteredFood(food), grams: food.amount }));
      const meal: Omit<Meal, 'petId'> = {
        at: when,
        foods: entered.map(({ product, scanId, kcalPerKg, grams }) => ({
          ...copyOfFood(product, scanId, kcalPerKg ?? product.kcalPerKg),
          grams,
        })),
        reaction: reaction && { kind: reaction, severity },
        note: note || null,
      };
      return { meal, entered };
    });
}

export type TypedMeal = z.output<ReturnType<typeof mealFormSchema>>;
