import {
  amountOf,
  atOwnEnergy,
  measureOf,
  quantityOf,
  type Amount,
} from '@pfs/core/diary/feeding/amount';
import {
  foodEntryOf,
  mealEntrySchema,
  withKnownEnergy,
  type FoodEntry,
  type MealEntry,
} from '@pfs/core/diary/feeding/entries';
import { type Meal, type MealFood } from '@pfs/core/diary/feeding/meal';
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
import { amountEntryOf, amountField } from '../../fields/amount-field';
import { enteredFood, foodFields } from '../../fields/food-field';
import { noteField } from '../../fields/note-field';
import { whenField, whenOf } from '../../fields/when-field';
import type { Formats } from '../../text/formats';

function servedEntry(food: Food, amount: Amount | null, formats: Formats): FoodEntry {
  return foodEntryOf(food, amountEntryOf(amount, formats));
}

/** Parsed as a draft is, so that the two can be compared. */
function blankEntry(
  moment: Moment,
  foods: FoodEntry[],
  { timeZone, unitSystem }: Formats,
): MealEntry {
  return mealEntrySchema.parse({
    when: whenOf(moment, timeZone),
    unitSystem,
    foods,
    reaction: null,
    severity: 1,
    note: '',
  });
}

export function newMealEntry(
  habits: FeedingHabits,
  scanned: Food | null,
  now: number,
  formats: Formats,
): MealEntry {
  const moment = momentAt(now, formats.timeZone);
  if (scanned) {
    const { food, amount } = suggestServing(scanned, habits, { alone: true });
    return blankEntry(moment, [servedEntry(food, amount, formats)], formats);
  }
  const usual = startingFoods(habits).map((food) =>
    servedEntry(withKnownEnergy(food), food.amount, formats),
  );
  const planned = habits.plan.portions.map((portion) =>
    servedEntry(withKnownEnergy(portion), portion.perMeal, formats),
  );
  const foods = usual.length > 0 ? usual : planned;
  return blankEntry(moment, foods.length > 0 ? foods : [foodEntryOf(null)], formats);
}

/** Free text opens as it was typed, so that its name can be put right. */
function savedFoodEntry(food: MealFood, formats: Formats): FoodEntry {
  const { origin, amount, kcalPerKg, usualKcalPerKg } = food;
  const usual = withKnownEnergy({ ...food, kcalPerKg: usualKcalPerKg ?? kcalPerKg });
  const entry = servedEntry(usual, amount, formats);
  const energy = { ...entry.energy, typed: kcalPerKg === null ? '' : formats.number(kcalPerKg) };
  if (origin !== 'name') return usualKcalPerKg === null ? entry : { ...entry, energy };
  return { ...entry, chosen: null, energy, keepsEnergy: usualKcalPerKg === null };
}

export function savedMealEntry(
  { foods, eatenShare, reaction, note, ...moment }: Meal,
  formats: Formats,
): MealEntry {
  return {
    ...blankEntry(
      moment,
      foods.map((food) => savedFoodEntry(food, formats)),
      formats,
    ),
    eatenShare,
    ...(reaction && { reaction: reaction.kind, severity: reaction.severity }),
    note: note ?? '',
  };
}

/** The fields that were changed, to be laid over another pet's entry or a newer state of the meal. */
export function editsOf(entry: MealEntry, opened: MealEntry): Partial<MealEntry> {
  const { unitSystem, foods, ...others } = entry;
  const changed = Object.entries(others).filter(
    ([field, value]) => !isSameValue(value, opened[field as keyof MealEntry]),
  );
  return {
    ...Object.fromEntries(changed),
    ...(!isSameValue(foods, opened.foods) && { unitSystem, foods }),
  };
}

export function mealFormSchema(
  unitSystem: UnitSystem,
  timeZone: string,
  now: () => number,
  known: readonly Food[] = [],
) {
  const foodField = foodFields
    .extend({ keepsEnergy: z.boolean(), amount: amountField(UNITS[unitSystem].food) })
    .transform(({ keepsEnergy, amount, ...food }) => ({
      ...enteredFood(food, known),
      keepsEnergy,
      amount,
    }));
  return mealEntrySchema.pick({ eatenShare: true, reaction: true, severity: true }).extend({
    when: whenField(timeZone, now),
    foods: z.array(foodField),
    note: noteField,
  });
}

/** Each food's `kcalPerKg` is what the owner typed, if anything. */
export type TypedMeal = z.output<ReturnType<typeof mealFormSchema>>;

function mealFoodOf({ keepsEnergy, ...food }: TypedMeal['foods'][number]): MealFood {
  const { amount, product, kcalPerKg: typed } = food;
  if (typed === null || typed === product.kcalPerKg)
    return { ...food, kcalPerKg: product.kcalPerKg, usualKcalPerKg: null };
  return {
    ...food,
    amount: amountOf(quantityOf(amount), atOwnEnergy(measureOf(amount), product)),
    usualKcalPerKg: keepsEnergy ? null : product.kcalPerKg,
  };
}

/** Fields show rounded figures, which must not replace the stored ones unless they were retyped. */
export function mealOf(
  { when, foods, eatenShare, reaction, severity, note }: TypedMeal,
  values: MealEntry,
  opened: { meal: Meal | null; entry: MealEntry },
): Omit<Meal, 'petId'> {
  const storedWhere = (isShown: (shown: FoodEntry) => boolean) =>
    opened.meal?.foods[opened.entry.foods.findIndex(isShown)];

  function foodAt(typed: TypedMeal['foods'][number], index: number): MealFood {
    const entry = values.foods[index];
    const sameAmount = storedWhere(({ chosen, amount }) =>
      isSameValue([chosen, amount], [entry?.chosen, entry?.amount]),
    );
    return (
      storedWhere((shown) => isSameValue(shown, entry)) ??
      mealFoodOf({ ...typed, amount: sameAmount?.amount ?? typed.amount })
    );
  }

  return {
    ...when,
    foods: foods.map(foodAt),
    eatenShare,
    reaction: reaction && { kind: reaction, severity },
    note,
  };
}
