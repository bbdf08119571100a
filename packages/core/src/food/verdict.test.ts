import { describe, expect, test } from 'vitest';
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
const LISTING = { source: 'other-household', enteredOn: null, agreeingSources: 1, disagreeing: [] };

function judge({ product, pet, ...evidence }) {
  return judgeFood(
    {
      origin: 'label-text',
      listing: null,
      confirmed: false,
      ...evidence,
      product: { ...CAT_FOOD, ...product },
    },
    { ...CAT, ...pet },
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
    [{ listing: LISTING }, 'caution unconfirmed-source'],
    [{ listing: { ...LISTING, source: 'open-pet-food-facts' } }, 'caution unconfirmed-source'],
    [{ listing: LISTING, confirmed: true }, 'suitable'],
    [{ listing: LISTING, pet: { sensitivities: [] } }, 'suitable'],
    [{ listing: { ...LISTING, agreeingSources: 2 } }, 'suitable'],
    [{ listing: { ...LISTING, source: 'own-household' } }, 'suitable'],
    [{ product: { namedElsewhere: ['Chicken'] }, confirmed: true }, 'caution named-elsewhere'],
  ])('%j is "%s"', (evidence, expected) => {
    expect(summary(evidence)).toBe(expected);
  });

  test.each([
    [{ ingredients: ['Chicken'] }, 'lists'],
    [{ alsoListed: ['Onion'] }, 'toxic'],
    [{ species: 'dog' }, 'wrong-species'],
  ])('a disagreeing entry with %j is enough for Avoid', (entry, code) => {
    const listing = {
      ...LISTING,
      source: 'own-household',
      disagreeing: [{ ...CAT_FOOD, ...entry }],
    };
    expect(judge({ listing })).toMatchObject({
      level: 'avoid',
      reasons: [{ code, inOtherEntry: true }],
      findings: [],
    });
  });
});

test('a sensitivity has one reason, its gravest, while every ingredient with it is flagged', () => {
  const ingredients = ['Animal fat', 'Hydrolysed chicken', 'Chicken Fat', 'Taurine'];
  const { reasons, findings } = judge({ product: { ingredients, alsoListed: ['poulet'] } });

  expect(reasons).toMatchObject([{ code: 'lists', tag: 'chicken', quote: 'Chicken Fat' }]);
  expect(findings.map(({ position }) => position)).toEqual([0, 1, 2, null]);
});

describe('a tag outside the vocabulary', () => {
  const pet = { sensitivities: ['teff'] };

  test('is matched as a word, with a note that says so', () => {
    expect(judge({ pet })).toMatchObject({
      level: 'suitable',
      notes: [{ code: 'word-only', word: 'teff' }],
    });
    expect(summary({ pet, product: { alsoListed: ['Teff flour'] } })).toBe('avoid lists');
  });

  test('gives Caution on a label that is not in English', () => {
    expect(summary({ pet, product: { ingredients: ['Lamm', 'Reis', 'Taurin'] } })).toBe(
      'caution untranslated-tag',
    );
  });
});

test('notes leave the level as it is', () => {
  const product = { completeness: 'complementary', lifeStage: 'adult' };
  expect(judge({ product, pet: { birthDate: '2026-01-08' } })).toMatchObject({
    level: 'suitable',
    notes: [{ code: 'adult-food-for-young' }, { code: 'complementary' }],
  });
  expect(judge({ product, pet: { birthDate: '2026-01-07' } }).notes).toEqual([
    { code: 'complementary' },
  ]);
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

test.each([
  ['Capybara', 'caution unknown-ingredient'],
  ['Wellbeing blend (sage, mint)', 'suitable'],
])('far down the list, %j gives "%s"', (ingredient, expected) => {
  const ingredients = [...Array(10).fill('Rice'), 'Taurine', ingredient];
  expect(summary({ product: { ingredients } })).toBe(expected);
});
