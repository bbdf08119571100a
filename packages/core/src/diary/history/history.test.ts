import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mealAt, scannedFood, VENISON } from '../../../test/trial-records';
import { namedFood } from '../../food/food';
import { eatenSources } from './eaten-sources';
import { menusOf } from './menus';
import { flareWindowStart, newFoods } from './new-foods';
import { recheck } from './recheck';

const CHICKEN = scannedFood('Chicken kibble', ['Chicken meal', 'Brown rice', 'Chicken fat']);
const SALMON = scannedFood('Lachsmenü', ['Lachs', 'Reis']);
const VAGUE = scannedFood('Chunks', ['Meat and animal derivatives', 'Minerals']);
const meals = [
  mealAt('2027-01-01', [CHICKEN]),
  mealAt('2027-01-05', [CHICKEN, SALMON]),
  mealAt('2027-01-07', [CHICKEN]),
  mealAt('2027-01-09', [VAGUE]),
  mealAt('2027-01-10', [namedFood('A bit of cheese')]),
];
const on = (day) => ({ at: Date.parse(day), utcOffsetMinutes: null });
const span = (mealCount, first, last = first) => ({
  mealCount,
  first: on(first),
  last: on(last),
});

describe('what a pet has eaten', () => {
  const eaten = eatenSources(menusOf(meals), 'dog');

  test('counts a meal once for each source, with first and last dates', () => {
    expect(eaten.proteins[0]).toEqual({ name: 'chicken', ...span(3, '2027-01-01', '2027-01-07') });
    expect(eaten.grains).toEqual([{ name: 'rice', ...span(3, '2027-01-01', '2027-01-07') }]);
    expect(eaten).toMatchObject({
      total: span(5, '2027-01-01', '2027-01-10'),
      unknownMealCount: 1,
      vagueMealCount: 1,
    });
  });

  test('never calls a protein unlogged that a member of its group or a typed name gave', () => {
    const names = eaten.neverLogged.map(({ name }) => name);
    expect(names.filter((name) => ['chicken', 'fish', 'dairy', 'beef'].includes(name))).toEqual([
      'beef',
    ]);
  });

  test('says which unlogged proteins a vague term may have hidden', () => {
    expect(eaten.neverLogged).toContainEqual({ name: 'beef', mayHideCount: 1 });
    expect(eaten.neverLogged).toContainEqual({ name: 'soy', mayHideCount: 0 });
  });

  test('takes no protein from a brand', () => {
    const brands = ['Iams', 'Chappie', 'Blue Buffalo'].map((name) => mealAt(0, [namedFood(name)]));
    expect(eatenSources(menusOf(brands), 'dog')).toMatchObject({
      proteins: [],
      unknownMealCount: 3,
    });
  });

  test('grouping meals changes no count or date', () => {
    const foods = fc.subarray([CHICKEN, SALMON, VAGUE, VENISON, namedFood('Egg')], {
      minLength: 1,
    });
    const meal = fc.tuple(fc.nat(), foods).map((fields) => mealAt(...fields));
    fc.assert(
      fc.property(fc.array(meal), (logged) => {
        const ungrouped = logged.flatMap((one) => menusOf([one]));
        expect(eatenSources(menusOf(logged), 'dog')).toEqual(eatenSources(ungrouped, 'dog'));
      }),
    );
  });
});

describe('a new sensitivity', () => {
  const nothing = { medicines: [], planned: [], inTrial: [], saved: [], menus: [] };

  test('finds the planned and saved foods that list it or may hide it', () => {
    const { foods } = recheck('chicken', 'dog', {
      ...nothing,
      planned: [CHICKEN],
      inTrial: [namedFood('Boiled chicken')],
      saved: [VAGUE, SALMON, CHICKEN],
    });
    expect(foods.map(({ food, uses, match }) => [food.product.name, uses, match.code])).toEqual([
      ['Chicken kibble', ['planned', 'saved'], 'lists'],
      ['Boiled chicken', ['inTrial'], 'lists'],
      ['Chunks', ['saved'], 'may-hide'],
    ]);
  });

  test('gives the last meal that listed it, and a later one that may have hidden it', () => {
    const lastEaten = (logged) =>
      recheck('chicken', 'dog', { ...nothing, menus: menusOf(logged) }).lastEaten;
    expect(lastEaten(meals)).toMatchObject([
      { moment: on('2027-01-07'), food: CHICKEN, match: { code: 'lists' } },
      { moment: on('2027-01-09'), food: VAGUE, match: { code: 'may-hide' } },
    ]);
    expect(lastEaten([...meals, mealAt('2027-02-01', [VAGUE, CHICKEN])])).toMatchObject([
      { food: CHICKEN },
    ]);
  });

  test('checks the catalogue entries that disagree with a saved scan', () => {
    const disputed = { ...VENISON, disputed: ['Chicken meal'] };
    expect(recheck('chicken', 'dog', { ...nothing, saved: [disputed] }).foods).toHaveLength(1);
  });

  test('counts foods and meals without a whole list as unchecked, not as clear', () => {
    const cutOff = { ...VENISON, product: { ...VENISON.product, doubts: ['cut-off'] } };
    const known = {
      ...nothing,
      inTrial: [namedFood('Vet diet')],
      saved: [cutOff, SALMON],
      menus: menusOf(meals),
    };
    expect(recheck('soy', 'dog', known)).toMatchObject({
      foods: [],
      uncheckedCount: 2,
      lastEaten: [],
      uncheckedMealCount: 1,
    });
    expect(recheck('zorblax', 'dog', known)).toMatchObject({
      uncheckedCount: 3,
      uncheckedMealCount: 5,
    });
  });

  test('says the same of a food whether it is saved or eaten', () => {
    const bites = scannedFood('Cheese Bites', ['Cereals', 'Derivatives of vegetable origin']);
    const { foods, lastEaten } = recheck('dairy', 'dog', {
      ...nothing,
      saved: [bites],
      menus: menusOf([mealAt('2027-01-01', [bites])]),
    });
    expect([...foods, ...lastEaten].map(({ match }) => match.code)).toEqual([
      'named-elsewhere',
      'named-elsewhere',
    ]);
  });
});

describe('foods that were new before a reaction', () => {
  test('start at local midnight 14 days earlier, across a clock change', () => {
    const start = flareWindowStart(Date.parse('2027-03-21T02:00Z'), 'America/Los_Angeles');
    expect(start).toBe(Date.parse('2027-03-06T08:00Z'));
  });

  test('are those never logged before, or back after four weeks', () => {
    const earlier = [mealAt('2027-01-01', [CHICKEN, VENISON]), mealAt('2027-03-01', [VENISON])];
    const recent = [
      mealAt('2027-03-08', [{ ...VENISON, scanId: 'the next bag' }, CHICKEN]),
      mealAt('2027-03-10', [namedFood('Cheese')]),
      mealAt('2027-03-12', [VENISON, namedFood('cheese')]),
    ];
    expect(newFoods(menusOf(recent), menusOf(earlier))).toEqual([
      { name: 'Cheese', previously: null, ...span(2, '2027-03-10', '2027-03-12') },
      { name: 'Chicken kibble', previously: on('2027-01-01'), ...span(1, '2027-03-08') },
    ]);
  });
});

test('a new sensitivity is also looked for in the pet’s medicines', () => {
  const medicines = [
    { name: 'Flea chew', flavouring: 'beef', label: null },
    { name: 'Tablet', flavouring: null, label: null },
  ];
  const known = { planned: [], inTrial: [], saved: [], menus: [], medicines };
  expect(recheck('beef', 'dog', known).medicines).toMatchObject([
    { name: 'Flea chew', match: { code: 'lists' } },
  ]);
});
