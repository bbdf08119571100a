import { judgeFood } from '@pfs/core/food/verdict';
import { expect, test } from 'vitest';
import { foodWith } from '../../../../packages/core/test/sample-foods';
import { samplePet } from '../../../../packages/core/test/sample-records';
import { answerTexts, briefAnswer } from './answer';

const LAMB = {
  species: 'dog',
  ingredients: ['Lamb', 'Rice'],
  proteinPct: 26,
  fatPct: 9,
  moisturePct: 10,
  kcalPerKg: 3500,
};
const FAT_LIMIT = { nutrient: 'fat', side: 'ceiling', unit: 'pct-dry', value: 12 };

function judged(product, fields = {}, food = {}) {
  const pet = samplePet({
    species: 'dog',
    sensitivities: ['chicken', 'beef', 'pollen'],
    ...fields,
  });
  return {
    pet,
    verdict: judgeFood({ ...foodWith({ ...LAMB, ...product }), ...food }, pet, '2026-06-01'),
  };
}

test.each([
  ['No chicken or beef listed', judged({})],
  ['No known toxins listed', judged({}, { sensitivities: [] })],
  ['No chicken or beef listed. Calories are not listed', judged({ kcalPerKg: null })],
  [
    'No chicken or beef listed. This list comes from one outside source',
    judged({}, {}, { distrust: ['unconfirmed-source'] }),
  ],
  ['Fat within the limit', judged({}, { sensitivities: [], limits: [FAT_LIMIT] })],
  ['Fat over the limit', judged({ fatPct: 18 }, { limits: [FAT_LIMIT] })],
  ['Lists chicken', judged({ ingredients: ['Chicken', 'Rice'] })],
  ['Made for cats', judged({ species: 'cat' })],
  [
    'May hold a trace of chicken',
    judged({ ingredients: ['Lamb', 'Natural flavor'], kcalPerKg: null }),
  ],
  ['May hide chicken', judged({ ingredients: ['Natural flavor', 'Meat by-products'] })],
  ['May hide chicken', judged({ ingredients: ['Gravy mix (natural flavor, animal fat)'] })],
])('a row says "%s"', (text, petVerdict) => {
  expect(briefAnswer(petVerdict)).toBe(text);
});

test.each([
  ['is cut off', judged({ doubts: ['cut-off'] })],
  ['is empty', judged({ ingredients: [] }, { sensitivities: [] })],
  ['has an unknown word', judged({ ingredients: ['Lamb', 'Capybara'] })],
  ['is contradicted', judged({}, {}, { otherLists: ['Poultry'] })],
  [
    'has a shop’s own barcode',
    judged({}, { sensitivities: [] }, { distrust: ['in-store-barcode'] }),
  ],
  ['is for a pet that a newer app saved', judged({}, { needsUpdate: true })],
])('nothing is called "not listed" when the list %s', (_, petVerdict) => {
  expect(answerTexts(petVerdict).join()).not.toMatch(/No (chicken|known toxins).* listed/);
});

test('in a row, an unconfirmed source doesn’t stand for a possible trace', () => {
  const flavoured = { ingredients: ['Lamb', 'Natural flavor'] };
  expect(briefAnswer(judged(flavoured, {}, { distrust: ['unconfirmed-source'] }))).toBe(
    'May hold a trace of chicken',
  );
});
