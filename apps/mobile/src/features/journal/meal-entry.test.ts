import { foodEntryOf, type MealEntry } from '@pfs/core/diary/feeding/entries';
import { intakeOf } from '@pfs/core/diary/feeding/intake';
import { expect, test } from 'vitest';
import { foodWith } from '../../../../../packages/core/test/sample-foods';
import { mainFood, resolved, twoPouches } from '../../../../../packages/core/test/sample-plans';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { intakeText } from '../../text/feeding';
import { createFormats } from '../../text/formats';
import { mealFormSchema, newMealEntry, savedMealEntry, withUntouchedValues } from './meal-entry';

/** In the hour that London repeats when its clocks go back. */
const NOW = Date.parse('2026-10-25T01:30:42Z');
const formats = createFormats({ locale: 'en-GB', timeZone: 'Europe/London', unitSystem: 'metric' });
const meal = sampleMeal('pet', {
  at: NOW,
  reaction: { kind: 'itching', severity: 2 },
  note: 'Ears',
});
const SAVED = foodWith({ name: 'Duck Pâté', ingredients: ['Duck'], kcalPerKg: 900 });
const opened = savedMealEntry(meal, formats);

function submit(typed: Partial<MealEntry>) {
  const entry = { ...opened, ...typed };
  const { data, error } = mealFormSchema(entry.unitSystem, formats.timeZone, () => NOW, [
    SAVED,
  ]).safeParse(entry);
  return {
    saved: sampleMeal(
      'pet',
      data ? withUntouchedValues(data, entry, { meal, entry: opened }).meal : { foods: [] },
    ),
    faults: error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
  };
}

test('a meal that is opened and saved is unchanged', () => {
  expect(submit({}).saved).toEqual(meal);
});

test('a new meal opens with the planned foods, even when one has no amount yet', () => {
  const plan = resolved({
    mainFood: mainFood({ name: 'Vet diet' }),
    fixedFoods: [twoPouches(850)],
  });
  const habits = { plan, mealsPerDay: 2, lastMeal: meal, recentFoods: meal.foods };
  expect(newMealEntry(habits, null, NOW, formats).foods).toMatchObject([
    { name: 'Vet diet', amount: '' },
    { name: 'Pouch', amount: '85' },
  ]);
});

test('free text is not counted until it is given its calories', () => {
  const leftovers = { ...foodEntryOf(null, '80'), name: ' leftovers ' };
  const kibble = {
    ...leftovers,
    amount: '100',
    energy: { typed: '350', unit: 'kcal/100 g' as const },
  };
  const [uncounted, counted] = [
    submit({ foods: [leftovers] }).saved,
    submit({ foods: [kibble] }).saved,
  ];
  expect(intakeText(intakeOf([counted, uncounted]))).toBe('350 kcal + 1 meal not counted');
  expect(intakeText(intakeOf([uncounted]))).toBe('1 meal not counted');
});

test('the typed name of a saved food logs that food', () => {
  const { saved } = submit({ foods: [{ ...foodEntryOf(null, '80'), name: 'duck pate' }] });
  expect(saved.foods).toEqual([{ ...SAVED, amount: { grams: 80 }, kcalPerKg: 900 }]);
});

test('a meal from abroad opens, and is edited, by that place’s clock', () => {
  const { when } = savedMealEntry({ ...meal, utcOffsetMinutes: -420 }, formats);
  expect(when).toMatchObject({ day: '2026-10-24', time: '18:30' });
  expect(submit({ when: { ...when, time: '17:00' } }).saved).toMatchObject({
    at: Date.parse('2026-10-25T00:00Z'),
    utcOffsetMinutes: -420,
  });
});

test('a draft typed in ounces is still read in ounces', () => {
  const { saved } = submit({ unitSystem: 'us', foods: [{ ...opened.foods[0]!, amount: '3,5' }] });
  expect(saved.foods[0]?.grams).toBeCloseTo(99.22);
});

test('a time rounded up by a few minutes means now', () => {
  expect(submit({ when: { ...opened.when, day: '2026-10-24', time: '18:05' } }).saved.at).toBe(
    Date.parse('2026-10-24T17:05Z'),
  );
  const schema = mealFormSchema('metric', 'UTC', () => NOW);
  expect(schema.parse({ ...opened, when: { ...opened.when, time: '01:35' } }).meal.at).toBe(NOW);
});

test('each fault is reported at its own field', () => {
  const food = {
    ...foodEntryOf(null, '0'),
    energy: { typed: '380 kcal/cup', unit: 'kcal/kg' as const },
  };
  expect(
    submit({ when: { ...opened.when, time: '22:00' }, foods: [food], note: 'x'.repeat(1001) })
      .faults,
  ).toEqual([
    'when.time: This is in the future',
    'foods.0.name: Choose a food, or type its name',
    'foods.0.energy.typed: Cups and cans differ in weight. Use the figure per kg or per 100 g',
    'foods.0.amount: Must be between 1 and 5000 g',
    'note: Use at most 1000 characters',
  ]);
});
