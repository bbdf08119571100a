import { foodEntryOf } from '@pfs/core/diary/feeding/entries';
import { weightEntry } from '@pfs/core/diary/feeding/typed-amount';
import { foodsToOffer } from '@pfs/core/diary/feeding/usual-meal';
import { namedFood } from '@pfs/core/food/food';
import { HOUR_MS } from '@pfs/core/values/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet, served } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { loadFeedingHabits, loadFeedingToday } from '../../data/feeding/meals';
import { createFormats } from '../../text/formats';
import { logButtonText } from './journal-text';
import { mealFormSchema, mealOf, newMealEntry } from './meal-entry';

const DAY = '2027-01-07';
const formats = createFormats({ locale: 'en-GB', timeZone: 'UTC', unitSystem: 'metric' });

const energyOf = (kcalPerKg) => ({ typed: String(kcalPerKg), unit: 'kcal/kg' });
const typedFood = ({ name, grams, kcalPerKg }) => ({
  ...foodEntryOf(null, weightEntry(String(grams))),
  name,
  energy: energyOf(kcalPerKg),
});

/** A cat with no plan, whose owner logs through the form and the card's button. */
async function owner(data) {
  const pet = await data.records.get('pet', await add(data, 'pet', samplePet()));
  let now = Date.parse(DAY);
  const usual = async () => (await loadFeedingToday(data.records, pet, DAY, 'UTC')).usual;

  async function fillIn(edit) {
    now += HOUR_MS;
    const habits = await loadFeedingHabits(data.records, pet, DAY);
    const entry = newMealEntry(habits, null, now, formats);
    const values = { ...entry, ...edit(entry.foods[0]) };
    const schema = mealFormSchema('metric', 'UTC', () => now, foodsToOffer(habits, [], []));
    const meal = mealOf(schema.parse(values), values, { meal: null, entry });
    await add(data, 'meal', { ...meal, petId: pet.id });
  }

  async function tap() {
    now += HOUR_MS;
    await add(data, 'meal', sampleMeal(pet.id, { at: now, foods: await usual() }));
  }

  return { usual, fillIn, tap, type: (food) => fillIn(() => ({ foods: [typedFood(food)] })) };
}

const REFUSED = { reaction: 'refused' };

/** Each gives what it changes of the usual meal, if anything. */
const STEPS = {
  'one tap': ({ tap }) => tap(),
  'ate half': ({ fillIn }) => fillIn(() => ({ eatenShare: 0.5 })),
  'refused a larger helping': ({ fillIn }) =>
    fillIn((food) => ({ ...REFUSED, foods: [{ ...food, amount: weightEntry('99') }] })),
  'refused another food': ({ fillIn }) =>
    fillIn(() => ({
      ...REFUSED,
      foods: [typedFood({ name: 'Tripe', grams: 80, kcalPerKg: 900 })],
    })),
  'a treat': ({ type }) => type({ name: 'Treat', grams: 2, kcalPerKg: 4000 }),
  'a pinch of the usual food': ({ fillIn }) =>
    fillIn((food) => ({ foods: [{ ...food, amount: weightEntry('2') }] })),
  'a one-off food': ({ type }, serial) =>
    type({ name: `Stolen ${serial}`, grams: 50, kcalPerKg: 3000 }),
  'a one-off topping': ({ fillIn }, serial) =>
    fillIn((food) => ({
      foods: [food, typedFood({ name: `Topping ${serial}`, grams: 9, kcalPerKg: '' })],
    })),
  'calories for this meal only': ({ fillIn }) =>
    fillIn((food) => ({ foods: [{ ...food, energy: energyOf(5555) }] })),
  async 'calories for later meals too'({ fillIn }, serial) {
    const kcalPerKg = 3000 + serial;
    await fillIn((food) => ({
      foods: [{ ...food, energy: energyOf(kcalPerKg), keepsEnergy: true }],
    }));
    return { kcalPerKg };
  },
  async 'another amount'({ fillIn }, serial) {
    const grams = 31 + serial;
    await fillIn((food) => ({ foods: [{ ...food, amount: weightEntry(String(grams)) }] }));
    return { grams };
  },
  async 'a new food, twice running'({ type }, serial) {
    const food = { name: `Kibble ${serial}`, grams: 25, kcalPerKg: 4100 };
    await type(food);
    await type(food);
    return food;
  },
};

test('whatever is logged, the usual meal changes only when the owner changes it', async () => {
  const data = await openTestData();
  const script = fc.array(fc.constantFrom(...Object.keys(STEPS)), { maxLength: 12, size: 'max' });
  await fc.assert(
    fc.asyncProperty(script, async (steps) => {
      const cat = await owner(data);
      const expected = { name: 'Kibble', grams: 30, kcalPerKg: 3800 };
      await cat.type(expected);
      for (const [serial, step] of steps.entries()) {
        const { name, grams, kcalPerKg } = Object.assign(expected, await STEPS[step](cat, serial));
        expect(await cat.usual()).toMatchObject([
          { product: { name }, amount: { grams }, kcalPerKg },
        ]);
      }
    }),
    { numRuns: 40 },
  );
});

test.each([
  [['Kibble'], false, 'Log 100 g', null],
  [['Kibble'], true, 'Log 100 g Kibble', null],
  [['Hydrolysed Protein Adult'], true, 'Log 100 g', 'Next: Hydrolysed Protein Adult'],
  [['A', 'B', 'C'], false, 'Log 3 foods', 'Next: 100 g + 100 g + 100 g'],
])('the button for %j stays on one line', (names, namesFoods, label, caption) => {
  const foods = names.map((name) => served(namedFood(name), 100));
  expect(logButtonText(foods, namesFoods, formats)).toMatchObject({ label, caption });
});
