import { describe, expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { samplePet } from '../../test/sample-records';
import { namedFood } from './food';
import { BLANK_PRODUCT } from './product';
import { judgeFood } from './verdict';

const CAT_FOOD = {
  ...BLANK_PRODUCT,
  species: 'cat',
  ingredients: ['Lamb', 'Rice', 'Taurine'],
  proteinPct: 30,
  kcalPerKg: 3600,
};
const CAT = { species: 'cat', sensitivities: ['chicken'], birthDate: '2020-03-01' };

function judge({ product, pet, ...food }) {
  return judgeFood(
    foodWith({ ...CAT_FOOD, ...product }, food),
    samplePet({ ...CAT, ...pet }),
    '2027-01-07',
  );
}

function summary(changes) {
  const { level, reasons } = judge(changes);
  return [level, ...reasons.map(({ code }) => code)].join(' ');
}

describe('what the pack says', () => {
  test.each([
    [{}, 'suitable'],
    [{ species: 'both' }, 'suitable'],
    [{ ingredients: ['Chicken', 'Taurine'] }, 'avoid lists'],
    [{ alsoListed: ['onion extract'] }, 'avoid toxic'],
    [{ species: 'dog', ingredients: ['Lamb'] }, 'avoid wrong-species'],
    [{ ingredients: ['Poultry', 'Taurine'] }, 'caution may-hide'],
    [{ ingredients: ['Lamb', 'Capybara', 'Taurine'] }, 'caution unknown-ingredient'],
    [{ namedElsewhere: ['Chicken'] }, 'caution named-elsewhere'],
    [{ species: null }, 'caution species-unknown'],
    [{ kcalPerKg: null, proteinPct: null }, 'caution no-energy no-protein'],
    [{ ingredients: ['Lamb'] }, 'caution no-taurine'],
    [{ ingredients: ['Lamb'], taurine: true }, 'suitable'],
    [{ ingredients: ['Lamb'], alsoListed: ['Taurin 1000 mg'] }, 'suitable'],
    [{ doubts: ['cut-off'] }, 'caution cut-off'],
    [{ doubts: ['garbled'] }, 'caution garbled'],
    [{ doubts: ['unsupported-language'] }, 'caution unsupported-language'],
    [{ doubts: ['model-only'] }, 'caution model-only'],
    [{ ingredients: [], kcalPerKg: null }, 'unknown no-ingredients'],
    [{ ingredients: ['xqzt'] }, 'unknown no-ingredients'],
    [{ ingredients: [], species: 'dog' }, 'avoid wrong-species no-ingredients'],
    [{ ingredients: ['Chicken'], doubts: ['cut-off'] }, 'avoid lists cut-off no-taurine'],
  ])('%j is "%s" for a cat that is sensitive to chicken', (product, expected) => {
    expect(summary({ product })).toBe(expected);
  });

  test.each([
    [{ species: null, ingredients: ['Poultry', 'Capybara'] }, 'suitable'],
    [{ species: 'dog', ingredients: ['Lamb', 'Garlic'] }, 'caution toxic'],
    [{ species: 'cat' }, 'avoid wrong-species'],
  ])('%j is "%s" for a dog without sensitivities', (product, expected) => {
    expect(summary({ product, pet: { species: 'dog', sensitivities: [] } })).toBe(expected);
  });
});

describe('where the list came from', () => {
  test.each([
    [{ origin: 'food-photo' }, 'caution food-photo'],
    [{ distrust: ['unconfirmed-source'] }, 'caution unconfirmed-source'],
    [{ distrust: ['unconfirmed-source'], pet: { sensitivities: [] } }, 'suitable'],
    [{ distrust: ['in-store-barcode'], pet: { sensitivities: [] } }, 'caution in-store-barcode'],
    [{ distrust: ['needs-update'] }, 'caution needs-update'],
    [{ pet: { needsUpdate: true } }, 'caution needs-update'],
    [{ otherLists: ['Poultry'] }, 'caution may-hide'],
    [{ disputed: ['Poultry'] }, 'suitable'],
    [{ product: { name: 'Chicken Supper' } }, 'caution named-elsewhere'],
    [{ product: { name: 'Chicken-free Supper' } }, 'suitable'],
    [{ product: { name: 'Chicken Coop Lamb', brand: 'Chicken Coop' } }, 'suitable'],
  ])('%j is "%s"', (food, expected) => {
    expect(summary(food)).toBe(expected);
  });

  test.each([
    [{ disputed: ['Chicken'] }, 'lists', 'other-entry'],
    [{ otherLists: ['Onion'] }, 'toxic', 'other-source'],
    [{ otherSpecies: ['dog'] }, 'wrong-species', 'other-source'],
  ])('%j is enough for Avoid', (food, code, from) => {
    expect(judge(food)).toMatchObject({ level: 'avoid', reasons: [{ code, from }], findings: [] });
  });
});

test.each([
  ['Boiled chicken', 'chicken', 'avoid'],
  ['A few grapes', 'chicken', 'avoid'],
  ['Zorblax stew', 'zorblax', 'avoid'],
  ['Iams', 'lamb', 'unknown'],
  ['Chappie', 'fish', 'unknown'],
  ['Blue Buffalo', 'buffalo', 'unknown'],
  ['blue buffalo with lamb', 'lamb', 'avoid'],
  ['Lily’s Kitchen', 'chicken', 'unknown'],
])('the typed name "%s", for a dog that is sensitive to %s, is %s', (name, tag, level) => {
  const dog = samplePet({ species: 'dog', sensitivities: [tag] });
  expect(judgeFood(namedFood(name), dog, '2027-01-07').level).toBe(level);
});

test('a sensitivity has one reason, its gravest, while every ingredient with it is flagged', () => {
  const ingredients = ['Animal fat', 'Hydrolysed chicken', 'Chicken Fat', 'Taurine'];
  const { reasons, findings } = judge({ product: { ingredients, alsoListed: ['poulet'] } });

  expect(reasons).toMatchObject([{ code: 'lists', tag: 'chicken', quote: 'Chicken Fat' }]);
  expect(findings.map(({ position }) => position)).toEqual([0, 1, 2, null]);
});

test('a tag outside the vocabulary is Avoid where it is printed, and Caution elsewhere', () => {
  const pet = { sensitivities: ['zorblax'] };
  expect(summary({ pet })).toBe('caution unknown-tag');
  expect(summary({ pet, product: { alsoListed: ['Zorblax flour'] } })).toBe('avoid lists');
});

test('a tag that is no food changes no verdict', () => {
  const pet = { sensitivities: ['pollen', 'dust mites'] };
  expect(
    summary({
      pet,
      distrust: ['unconfirmed-source'],
      product: { ingredients: ['Lamb', 'Zorblax', 'Taurine'] },
    }),
  ).toBe('suitable');
});

test.each([
  [{ birthDate: '2026-10-22' }, 'caution not-for-growth'],
  [{ birthDate: '2026-01-08' }, 'caution not-for-growth'],
  [{ birthDate: '2026-01-07' }, 'suitable'],
  [{ neutered: false, breeding: 'pregnant' }, 'caution not-for-growth'],
])('a food for adults, for a cat with %j, is "%s"', (pet, expected) => {
  expect(summary({ pet, product: { lifeStage: 'adult' } })).toBe(expected);
});

test('notes leave the level as it is', () => {
  const product = { completeness: 'complementary', ingredients: ['Turkey', 'Taurine'] };
  expect(judge({ product })).toMatchObject({
    level: 'suitable',
    notes: [{ code: 'relative', tag: 'chicken', quote: 'Turkey' }, { code: 'complementary' }],
  });
});

test.each([
  'Capybara liver',
  'Capybara in jelly',
  'Capybara (a source of omega 3)',
  'Lamb and capybara 60%',
  'Meats (lamb, capybara)',
])('known words do not vouch for the unknown food in %j', (ingredient) => {
  const product = { ingredients: [ingredient, 'Rice', 'Taurine'] };
  expect(summary({ product, pet: { sensitivities: ['fish'] } })).toBe('caution unknown-ingredient');
});

test('an unknown word is doubted however far down the list it is', () => {
  const ingredients = [...Array(10).fill('Rice'), 'Taurine', 'Herbs (sage, zorblax)'];
  expect(summary({ product: { ingredients } })).toBe('caution unknown-ingredient');
});
