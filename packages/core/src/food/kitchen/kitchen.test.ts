import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COMMON_TAGS } from '../../vocabulary/sensitivity-tags';
import { splitNames } from '../../vocabulary/terms/term';
import { TOXINS } from '../../vocabulary/terms/toxins';
import { findInIngredients } from '../findings';
import { answerFor } from './answer';
import { KITCHEN_LEVELS, namesOf } from './kitchen-food';
import { searchKitchen } from './search';
import { KITCHEN_FOODS } from './table';

const SPECIES = ['dog', 'cat'] as const;

const found = (query: string, pets?: string[]) =>
  searchKitchen(query, pets).foods.map(({ name }) => name);

function answer(query: string, ...sensitivities: string[]) {
  const [food] = searchKitchen(query).foods;
  if (!food) throw new Error(`No ${query} in the table`);
  return answerFor(food, { species: 'dog', sensitivities });
}

describe('the table', () => {
  test('allows nothing that a label would be flagged for', () => {
    const flagged = SPECIES.flatMap((species) =>
      KITCHEN_FOODS.filter((food) => (food[species] ?? food).level !== 'never').flatMap((food) =>
        findInIngredients(splitNames(food.holds ?? food.name), { species, sensitivities: [] }),
      ),
    );
    expect(flagged).toEqual([]);
  });

  test('says never, or nothing, to each name of the vocabulary’s toxins', () => {
    const toxins = Object.values(TOXINS).filter(({ toxic }) => toxic);
    const allowed = toxins
      .flatMap(({ en }) => splitNames(en))
      .filter((name) => (searchKitchen(name).foods[0]?.level ?? 'never') !== 'never');
    expect(allowed).toEqual([]);
  });

  test('finds each food by each of its names, without a guess', () => {
    for (const food of KITCHEN_FOODS) {
      for (const name of namesOf(food)) {
        const search = searchKitchen(`Can my dog eat ${name.toUpperCase()}?`);
        expect(search, name).toMatchObject({ guessed: [], unknown: [], species: ['dog'] });
        expect(
          search.foods.map((each) => each.name),
          name,
        ).toContain(food.name);
      }
    }
  });
});

describe('a search', () => {
  test.each([
    ['grape', ['Grapes']],
    ['  Grapes ', ['Grapes']],
    ['can my dog eat chese', ['Cheese']],
    ['garpes', ['Grapes']],
    ['brocolli', ['Broccoli']],
    ['tomatoes', ['Tomato']],
    ['a cherry', ['Cherries']],
    ['strawb', ['Strawberries']],
    ['penut buter', ['Peanut butter']],
    ['sweet potatoes', ['Sweet potato']],
    ['beer', ['Alcohol']],
    ['green beans and potato', ['Potato', 'Green beans']],
    ['lamb chop', ['Lamb']],
    ['red peppers', ['Bell pepper']],
    ['hot dogs', ['Sausage and deli meat']],
    ['cooked chicken bones', ['Cooked bones']],
    ['cheese and onion crisps', ['Onion', 'Cheese', 'Crisps and chips']],
    ['sugar-free yogurt', ['Xylitol', 'Yoghurt']],
    ['mushrooms', ['Wild mushrooms', 'Shop mushrooms']],
    ['can my cat eat', []],
    ['Whiskas', []],
  ])('for "%s" finds %j', (query, names) => expect(found(query)).toEqual(names));

  test.each([
    'black walnuts',
    'mixed nuts',
    'raw kidney beans',
    'is salmon ok raw',
    'potatoes that went green',
    'tomato leaves',
    'chicken baby food',
    'instant noodles',
    'bacon grease',
    'carrot cake',
  ])('doesn’t pass "%s" for its harmless form', (query) =>
    expect(answer(query).level).toBe('never'),
  );

  test('says which words it guessed at, and which it lacks', () => {
    expect(searchKitchen('chiken tikka')).toMatchObject({
      guessed: ['chiken'],
      unknown: ['tikka'],
    });
    expect(searchKitchen('grapefruit')).toMatchObject({ foods: [], unknown: ['grapefruit'] });
  });

  test('tells a pet from the food that it is named after, but hides no poison', () => {
    expect(found('can Biscuit eat carrots', ['Biscuit'])).toEqual(['Carrot']);
    expect(found('biscuit', ['Biscuit'])).toEqual(['Cake and biscuits']);
    expect(searchKitchen('is rice ok for Miso', ['Miso']).unknown).toEqual([]);
    expect(found('can I give cocoa', ['Cocoa'])).toEqual(['Chocolate']);
  });

  test('puts a forbidden food first, whatever it is served with', () => {
    const anyName = fc.constantFrom(...KITCHEN_FOODS.flatMap(namesOf));
    const forbidden = fc.constantFrom('chocolate', 'raisin', 'onion', 'garlic', 'xylitol', 'rum');
    fc.assert(
      fc.property(anyName, forbidden, (other, poison) => {
        expect(answer(`${other} ${poison}`).level).toBe('never');
        expect(answer(`${poison} ${other}`).level).toBe('never');
      }),
    );
  });
});

describe('an answer', () => {
  test('is the table’s for a pet without sensitivities', () => {
    const levels = ['grapes', 'cheese', 'carrot'].map((query) => answer(query).level);
    expect(levels).toEqual(['never', 'care', 'little']);
  });

  test.each([
    ['cheese', 'dairy'],
    ['ice cream', 'cow’s milk'],
    ['bacon', 'pork'],
    ['sardines', 'Fish'],
    ['pasta', 'gluten'],
    ['popcorn', 'grains'],
    ['cod', 'cod'],
    ['bread', 'bread'],
  ])('is never to %s for a pet sensitive to %s, with no way to serve it', (query, tag) => {
    const concerns = [{ code: 'holds', tag }];
    expect(answer(query, tag)).toEqual({ level: 'never', advice: null, concerns });
  });

  test.each([
    ['sausage', 'beef', 'may-hold'],
    ['pasta', 'egg', 'may-hold'],
    ['fish', 'cod', 'may-hold'],
    ['carrot', 'zorbium', 'unchecked'],
  ])('is at best "with care" to %s for a pet sensitive to %s', (query, tag, code) => {
    expect(answer(query, tag)).toMatchObject({ level: 'care', concerns: [{ code, tag }] });
  });

  test('takes no look-alike for a sensitivity', () => {
    expect(answer('peanut butter', 'dairy', 'peas').concerns).toEqual([]);
    expect(answer('pineapple', 'apple').level).toBe('little');
  });

  test('is never milder for one more sensitivity', () => {
    const tags = fc.subarray(COMMON_TAGS.dog, { minLength: 1 });
    const anyFood = fc.constantFrom(...KITCHEN_FOODS);
    fc.assert(
      fc.property(anyFood, fc.constantFrom(...SPECIES), tags, (food, species, all) => {
        const mildness = (sensitivities: string[]) =>
          KITCHEN_LEVELS.indexOf(answerFor(food, { species, sensitivities }).level);
        expect(mildness(all)).toBeLessThanOrEqual(mildness(all.slice(1)));
      }),
    );
  });
});

test.each([
  [{ isOnTrial: true }, { code: 'trial' }],
  [{ limits: [{ nutrient: 'fat' }, { nutrient: 'fat' }] }, { code: 'limit', tag: 'fat' }],
])('even a carrot needs care with %j', (orders, concern) => {
  const [carrot] = searchKitchen('carrot').foods;
  expect(answerFor(carrot, { species: 'dog', sensitivities: [], ...orders })).toMatchObject({
    level: 'care',
    concerns: [concern],
  });
});
