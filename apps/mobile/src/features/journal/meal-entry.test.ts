import { randomUUID } from 'node:crypto';
import { foodEntryOf, mealEntrySchema, type MealEntry } from '@pfs/core/diary/feeding/entries';
import { intakeOf } from '@pfs/core/diary/feeding/intake';
import { weightEntry } from '@pfs/core/diary/feeding/typed-amount';
import { namedFood } from '@pfs/core/food/food';
import { changedValues } from '@pfs/core/sync/record-fields';
import { describe, expect, test } from 'vitest';
import { foodWith } from '../../../../../packages/core/test/sample-foods';
import { mainFood, resolved, twoPouches } from '../../../../../packages/core/test/sample-plans';
import { sampleMeal, served } from '../../../../../packages/core/test/sample-records';
import { intakeText } from '../../text/feeding';
import { createFormats } from '../../text/formats';
import { mealFormSchema, newMealEntry, savedMealEntry, mealOf, editsOf } from './meal-entry';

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
    saved: sampleMeal('pet', data ? mealOf(data, entry, { meal, entry: opened }) : { foods: [] }),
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
  const habits = { plan, mealsPerDay: 2, habit: meal.foods, recentFoods: meal.foods };
  expect(newMealEntry(habits, null, NOW, formats).foods).toMatchObject([
    { name: 'Vet diet', amount: { typed: '' } },
    { name: 'Pouch', amount: { typed: '1', measure: { unit: 'pouch' } } },
  ]);
});

test('free text is not counted until it is given its calories', () => {
  const leftovers = { ...foodEntryOf(null, weightEntry('80')), name: ' leftovers ' };
  const kibble = {
    ...leftovers,
    amount: weightEntry('100'),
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
  const { saved } = submit({
    foods: [{ ...foodEntryOf(null, weightEntry('80')), name: 'duck pate' }],
  });
  expect(saved.foods).toEqual([served(SAVED, 80, 900)]);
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
  const { saved } = submit({
    unitSystem: 'us',
    foods: [{ ...opened.foods[0]!, amount: weightEntry('3,5') }],
  });
  expect(saved.foods[0]?.amount.grams).toBeCloseTo(99.22);
});

test('a time rounded up by a few minutes means now', () => {
  expect(submit({ when: { ...opened.when, day: '2026-10-24', time: '18:05' } }).saved.at).toBe(
    Date.parse('2026-10-24T17:05Z'),
  );
  const schema = mealFormSchema('metric', 'UTC', () => NOW);
  expect(schema.parse({ ...opened, when: { ...opened.when, time: '01:35' } }).when.at).toBe(NOW);
});

test('each fault is reported at its own field', () => {
  const food = {
    ...foodEntryOf(null, weightEntry('0')),
    energy: { typed: '380 kcal/cup', unit: 'kcal/kg' as const },
  };
  expect(
    submit({ when: { ...opened.when, time: '22:00' }, foods: [food], note: 'x'.repeat(1001) })
      .faults,
  ).toEqual([
    'when.time: This is in the future',
    'foods.0.name: Choose a food, or type its name',
    'foods.0.energy.typed: Use the figure per kg or per 100 g here, or give the amount in cups or cans',
    'foods.0.amount.typed: Must be between 1 and 5000 g',
    'note: Use at most 1000 characters',
  ]);
});

describe('a meal that was logged in ounces', () => {
  const pouch = { unit: 'pouch', kcal: null, grams: 85.0486, isOwn: true };
  const foods = [
    served(SAVED, 99.223, 900),
    served(namedFood('Tuna'), { count: 1 / 6, size: pouch }, 812.5),
  ];
  const stored = sampleMeal(randomUUID(), { at: NOW, foods });
  const entry = savedMealEntry(stored, formats);

  function cellsChangedBy(edits) {
    const values = mealEntrySchema.parse(JSON.parse(JSON.stringify({ ...entry, ...edits })));
    const typed = mealFormSchema('metric', formats.timeZone, () => NOW).parse(values);
    const changed = changedValues('meal', stored, mealOf(typed, values, { meal: stored, entry }));
    return Object.keys(changed).map((cell) => cell.split(':').at(-1));
  }

  test('gains a reaction and nothing else, even by way of a draft', () => {
    expect(cellsChangedBy({ reaction: 'itching' })).toEqual(['reaction']);
  });

  test('keeps its amounts when calories are typed', () => {
    const [first, second] = entry.foods;
    const energy = { typed: '950', unit: 'kcal/kg' };
    expect(cellsChangedBy({ foods: [{ ...first, energy }, second] })).toEqual([
      'kcalPerKg',
      'usualKcalPerKg',
    ]);
  });
});

test('only what was typed is carried to another pet, and amounts keep their units', () => {
  const foods = [foodEntryOf(null, weightEntry('3'))];
  expect(editsOf({ ...opened, note: 'Paws' }, opened)).toEqual({ note: 'Paws' });
  expect(editsOf({ ...opened, foods }, opened)).toEqual({ foods, unitSystem: 'metric' });
});
