import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readRecord } from './read-record';

const RECORD = { code: '050000463916', ingredients_text: 'Lamb, rice, carrots, salt.' };
const read = (fields) => readRecord(JSON.stringify({ ...RECORD, ...fields }));

test('reads the name, brand, species, list and date', () => {
  const record = {
    product_name: '',
    product_name_fr: ' Croquettes\n&quot;agneau&quot;\u0000',
    brands: 'Meunier, Groupe Meunier',
    categories_tags: ['en:dog-and-cat-food', 'en:cat-food'],
    ingredients_text: 'Agneau (26,5 %), _blé_, sel.',
    ingredients_text_with_allergens: '<span>poulet</span>',
    last_modified_t: 1_600_000_000,
  };
  expect(read(record)).toMatchObject({
    barcode: '0050000463916',
    enteredOn: '2020-09-13',
    product: {
      name: 'Croquettes "agneau"',
      brand: 'Meunier',
      species: 'cat',
      ingredients: ['Agneau (26,5 %)', 'blé', 'sel'],
      alsoListed: [],
    },
  });
});

test('the parent category of dog and cat food names no species', () => {
  expect(read({ categories_tags: ['en:dog-and-cat-food'] }).product.species).toBeNull();
});

test('without a category, the name can give the species', () => {
  expect(read({ product_name: 'Terrine pour chats' }).product.species).toBe('cat');
});

test('a list in another language is kept to be checked too', () => {
  expect(read({ ingredients_text_de: 'Lamm, Huhn, Reis.' }).product.alsoListed).toContain('Huhn');
});

const inputSet = (per, nutrients, source = 'packaging') => ({
  per,
  preparation: 'as_sold',
  source,
  nutrients,
});
const crude = { 'crude-protein': { value: 26, unit: '%' }, 'crude-fat': { value: 14, unit: '%' } };
const dry = { proteins_value: 26, proteins_unit: 'g', proteins_100g: 2.6, fat: '14' };

test.each([
  [
    'per 100 g',
    {
      nutriments: { ...dry, 'energy-kcal_value': 360, 'energy-kcal': 1506, 'energy-kcal_100g': 36 },
    },
    3600,
  ],
  ['in kJ', { nutriments: { ...dry, 'energy-kj': 1550 } }, 3705],
  ['in kJ entered as kcal', { nutriments: { ...dry, 'energy-kcal': 1550 } }, null],
  ['out by ten', { nutriments: { ...dry, 'energy-kcal': 36 } }, null],
  [
    'per serving',
    {
      nutrition_data_per: 'serving',
      nutriments: { 'crude-protein': 26, 'crude-fat': 14, 'energy-kcal': 360 },
    },
    null,
  ],
  [
    'in a set per kg',
    { nutrition: { input_sets: [inputSet('1kg', { ...crude, 'energy-kcal': { value: 3600 } })] } },
    3600,
  ],
  [
    'in a set per 100 g',
    {
      nutrition: {
        input_sets: [
          inputSet('100g', {}, 'estimate'),
          inputSet('100g', { ...crude, 'energy-kcal': { value: 360 } }),
        ],
      },
    },
    3600,
  ],
  [
    'absent, with grams per kg',
    {
      nutrition: {
        input_sets: [
          inputSet('1kg', { proteins: { value: 260, unit: 'g' }, fat: { value: 140, unit: 'g' } }),
        ],
      },
    },
    null,
  ],
])('energy %s', (_case, fields, kcalPerKg) => {
  expect(read(fields).product).toMatchObject({ proteinPct: 26, fatPct: 14, kcalPerKg });
});

const grams = (amounts) =>
  Object.fromEntries(Object.entries(amounts).map(([key, value]) => [key, { value, unit: 'g' }]));
const A_TENTH = inputSet('100g', grams({ proteins: 3.2, fat: 1.4, phosphorus: 0.1 }));

test.each([
  [[A_TENTH], [null, null, null]],
  [
    [A_TENTH, inputSet('1kg', grams({ proteins: 320, fat: 140, phosphorus: 10 }))],
    [32, 14, 1],
  ],
  [
    [A_TENTH, inputSet('serving', grams({ 'crude-protein': 32 }))],
    [32, null, null],
  ],
  [
    [
      inputSet('100g'),
      inputSet('1kg', crude),
      inputSet('100g', grams({ proteins: 26, phosphorus: 1 })),
    ],
    [26, 14, 1],
  ],
  [[inputSet('100g', grams({ proteins: 26, phosphorus: 0.0009 }))], [26, null, null]],
  [[inputSet('100g', grams({ proteins: 73, fat: 5, water: 78 }))], [null, 5, null]],
])('merges the sets that can be believed, case %#', (input_sets, figures) => {
  const { proteinPct, fatPct, phosphorusPct } = read({ nutrition: { input_sets } }).product;
  expect([proteinPct, fatPct, phosphorusPct]).toEqual(figures);
});

test('keeps a figure’s bound', () => {
  const nutriments = {
    proteins: 26,
    calcium_value: 1200,
    calcium_unit: 'mg',
    calcium_modifier: '≥',
  };
  expect(read({ nutriments }).product).toMatchObject({
    calciumPct: 1.2,
    bounds: { calciumPct: 'min' },
  });
});

test.each([0.1, 240])('%d% protein is left out, and so is the energy beside it', (proteins) => {
  const { product } = read({ nutriments: { proteins, fat: 14, 'energy-kcal': 360 } });
  expect(product).toMatchObject({ proteinPct: null, fatPct: null, kcalPerKg: null });
});

test.each([
  [{ code: 7 }, 'not a product record'],
  [{ code: '050000463917' }, 'no valid barcode'],
  [{ ingredients_text: ' ' }, 'no ingredient list'],
  [{ ingredients_text: 'qwrtz' }, 'no ingredient recognised'],
  [{ ingredients_text: 'qwrtz xkcdq lamb vbnmm' }, 'no ingredient recognised'],
  [{ ingredients_text: 'lamb, '.repeat(4000) }, 'ingredient list too long'],
  [{ categories_tags: ['en:bird-food'] }, 'not for dogs or cats'],
])('skips a record for the right reason, case %#', (fields, reason) => {
  expect(read(fields)).toBe(reason);
});

test('a wrong value in any other field never loses the list', () => {
  const keys = fc.constantFrom(
    'brands',
    'product_name',
    'categories_tags',
    'last_modified_t',
    'nutriments',
    'nutrition',
    'nutrition_data_per',
  );
  fc.assert(
    fc.property(fc.dictionary(keys, fc.jsonValue()), (fields) => {
      expect(read(fields).product.ingredients).toEqual(['Lamb', 'rice', 'carrots', 'salt']);
    }),
  );
});

test.each([
  ['Wild Duck Adult', 'adult'],
  ['Pâté pour chaton', 'growth'],
  ['Wild Duck', null],
])('the name “%s” gives the life stage %s', (name, lifeStage) => {
  expect(read({ product_name: name })).toMatchObject({ product: { lifeStage } });
});
