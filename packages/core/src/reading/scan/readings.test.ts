import { expect, test } from 'vitest';
import { samplePet } from '../../../test/sample-records';
import { BLANK_PRODUCT } from '../../food/product';
import { judgeFood } from '../../food/verdict';
import { correctScan } from './corrections';
import { addPhotoTexts, addServerReading, addTypedLabel } from './readings';
import { newScan, type Scan } from './scan';

const blank = newScan({ createdAt: 0, petIds: [] });
const LIST = 'Ingredients: lamb, rice, peas, salt.';
const ANALYSIS = 'Guaranteed Analysis: Crude Protein 25%, Crude Fat 14%, Moisture 10%.';
const fromCatalogue: Scan = {
  ...blank,
  origin: 'catalogue',
  product: { ...BLANK_PRODUCT, name: 'Supper', ingredients: ['chicken', 'oats'], kcalPerKg: 3500 },
  listing: {
    source: 'other-household',
    enteredOn: '2026-05-01',
    agreeingSources: 1,
    disagreeing: [],
  },
};

function levelForChickenAllergy(scan: Scan) {
  return judgeFood(scan, samplePet({ sensitivities: ['chicken'] }), '2027-01-07').level;
}

test('a second photo adds the analysis to the first one’s list', () => {
  const scan = addPhotoTexts(addPhotoTexts(blank, [LIST]), [ANALYSIS]);
  expect(scan.product).toMatchObject({
    ingredients: ['lamb', 'rice', 'peas', 'salt'],
    proteinPct: 25,
  });
});

test('a corrected figure outlasts a later photo and the server', () => {
  const corrected = correctScan(addPhotoTexts(blank, [LIST]), { proteinPct: 26, fatPct: null });
  const scan = addServerReading(addPhotoTexts(corrected, [ANALYSIS]), {
    ...BLANK_PRODUCT,
    fatPct: 14,
  });
  expect(scan.product).toMatchObject({ proteinPct: 26, fatPct: null, moisturePct: 10 });
});

test('a corrected list does not hide what only a later photo shows', () => {
  const corrected = correctScan(addPhotoTexts(blank, ['Ingredients: lamb, rice, peas,']), {
    ingredients: ['lamb', 'brown rice'],
  });
  const scan = addPhotoTexts(corrected, ['rice, peas, chicken fat, beet pulp, salt.']);
  expect(scan.product.ingredients).toEqual(['lamb', 'brown rice']);
  expect(levelForChickenAllergy(scan)).toBe('avoid');
});

test('the pack’s list replaces the catalogue’s, and keeps the name', () => {
  expect(addPhotoTexts(fromCatalogue, [LIST])).toMatchObject({
    origin: 'label-photo',
    listing: null,
    product: { name: 'Supper', ingredients: ['lamb', 'rice', 'peas', 'salt'] },
  });
});

test('a photo without a list leaves the catalogue’s list and its source', () => {
  expect(addPhotoTexts(fromCatalogue, [ANALYSIS])).toMatchObject({
    origin: 'catalogue',
    listing: fromCatalogue.listing,
    product: { ingredients: ['chicken', 'oats'], proteinPct: 25 },
  });
});

test('a cut-off photo does not lift the catalogue’s Avoid', () => {
  expect(
    levelForChickenAllergy(
      addPhotoTexts(fromCatalogue, ['Ingredients: oats, barley, peas (dried,']),
    ),
  ).toBe('avoid');
});

test('a cut-off typed list is checked beside the catalogue’s', () => {
  const copy = { ...fromCatalogue, product: { ...BLANK_PRODUCT, ingredients: ['lamb', 'oats'] } };
  const scan = addTypedLabel(copy, 'Ingredients: lamb, chicken fat,');
  expect(scan.product.ingredients).toEqual(['lamb', 'oats']);
  expect(levelForChickenAllergy(scan)).toBe('avoid');
});

test('the server fills gaps, and cannot lift an Avoid', () => {
  const onDevice = addTypedLabel(blank, 'Ingredients: chicken, rice. Crude Protein 25%');
  const scan = addServerReading(onDevice, {
    ...BLANK_PRODUCT,
    ingredients: ['rice'],
    proteinPct: 30,
    fatPct: 14,
  });
  expect(scan.product).toMatchObject({ proteinPct: 25, fatPct: 14 });
  expect(levelForChickenAllergy(scan)).toBe('avoid');
});

test('a list that only the server has comes with its doubts', () => {
  const scan = addServerReading(blank, {
    ...BLANK_PRODUCT,
    ingredients: ['rice'],
    doubts: ['model-only'],
  });
  expect(scan.product).toMatchObject({ ingredients: ['rice'], doubts: ['model-only'] });
});
