import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mealAt, scannedFood, typedFood, VENISON } from '../../../test/trial-records';
import { BLANK_PRODUCT } from '../../food/product';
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
  mealAt('2027-01-10', [typedFood('A bit of cheese')]),
];
const span = (mealCount, first, last = first) => ({
  mealCount,
  firstAt: Date.parse(first),
  lastAt: Date.parse(last),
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

  test('grouping meals changes no count or date', () => {
    const foods = fc.subarray([CHICKEN, SALMON, VAGUE, VENISON, typedFood('Egg')], {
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
  const productOf = ({ name, ingredients }, doubts = []) => ({
    ...BLANK_PRODUCT,
    name,
    ingredients,
    doubts,
  });
  const saved = (food, fields = {}) => ({
    id: food.scanId,
    product: productOf(food),
    listing: null,
    ...fields,
  });
  const nothing = { planned: [], inTrial: [], saved: [], menus: [] };

  test('finds the planned and saved foods that list it or may hide it', () => {
    const { foods } = recheck('chicken', 'dog', {
      ...nothing,
      planned: [{ scanId: CHICKEN.scanId, product: productOf(CHICKEN) }],
      inTrial: [typedFood('Boiled chicken')],
      saved: [VAGUE, SALMON, CHICKEN].map((food) => saved(food)),
    });
    expect(foods.map(({ food, uses, match }) => [food.name, uses, match.code])).toEqual([
      ['Chicken kibble', ['planned', 'saved'], 'lists'],
      ['Boiled chicken', ['in-trial'], 'lists'],
      ['Chunks', ['saved'], 'may-hide'],
    ]);
  });

  test('gives the last meal that listed it, and a later one that may have hidden it', () => {
    const lastEaten = (logged) =>
      recheck('chicken', 'dog', { ...nothing, menus: menusOf(logged) }).lastEaten;
    expect(lastEaten(meals)).toMatchObject([
      { at: Date.parse('2027-01-07'), foodName: 'Chicken kibble', match: { code: 'lists' } },
      { at: Date.parse('2027-01-09'), foodName: 'Chunks', match: { code: 'may-hide' } },
    ]);
    expect(lastEaten([...meals, mealAt('2027-02-01', [VAGUE, CHICKEN])])).toMatchObject([
      { foodName: 'Chicken kibble' },
    ]);
  });

  test('checks the catalogue entries that disagree with a saved scan', () => {
    const disputed = saved(VENISON, { listing: { disagreeing: [productOf(CHICKEN)] } });
    expect(recheck('chicken', 'dog', { ...nothing, saved: [disputed] }).foods).toHaveLength(1);
  });

  test('says when only the word itself could be looked for', () => {
    expect(recheck('zorblax', 'dog', nothing).notes).toMatchObject([{ word: 'zorblax' }]);
    expect(recheck('chicken', 'dog', nothing).notes).toEqual([]);
  });

  test('counts foods without a whole list as unchecked, not as clear', () => {
    const cutOff = saved(VENISON, { product: productOf(VENISON, ['cut-off']) });
    const known = { ...nothing, inTrial: [typedFood('Vet diet')], saved: [cutOff, saved(SALMON)] };
    expect(recheck('chicken', 'dog', known)).toMatchObject({ foods: [], uncheckedCount: 2 });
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
      mealAt('2027-03-10', [typedFood('Cheese')]),
      mealAt('2027-03-12', [VENISON, typedFood('cheese')]),
    ];
    expect(newFoods(menusOf(recent), menusOf(earlier))).toEqual([
      { name: 'Cheese', previouslyAt: null, ...span(2, '2027-03-10', '2027-03-12') },
      { name: 'Chicken kibble', previouslyAt: Date.parse('2027-01-01'), ...span(1, '2027-03-08') },
    ]);
  });
});
