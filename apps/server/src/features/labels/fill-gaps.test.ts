import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { expect, test } from 'vitest';
import { fillGaps } from './fill-gaps';

const suggesting = (fields) => ({ ...BLANK_PRODUCT, ...fields });

test('never replaces what the reader found', () => {
  const reading = { ...BLANK_PRODUCT, ingredients: ['chicken', 'rice'], proteinPct: 26 };
  const suggested = suggesting({ ingredients: ['rice'], proteinPct: 14 });
  expect(fillGaps(reading, suggested, 'chicken, rice. 26% 14%')).toEqual(reading);
});

test('keeps only whole words that the text prints, and doubts the list', () => {
  const suggested = suggesting({ ingredients: ['Lamb meal', 'egg', 'salmon', '...'] });
  expect(fillGaps(BLANK_PRODUCT, suggested, 'LAMB\nMEAL with eggplant')).toMatchObject({
    ingredients: ['Lamb meal'],
    doubts: ['model-only'],
  });
});

test.each([
  ['Rpr. 26,5 %', { proteinPct: 26.5 }, { proteinPct: 26.5 }],
  ['Rpr. 26,5 %', { proteinPct: 5 }, { proteinPct: null }],
  [
    'Fsf. (min) 0,9 %',
    { phosphorusPct: 0.9 },
    { phosphorusPct: 0.9, bounds: { phosphorusPct: 'min' } },
  ],
  ['Rpr. 73 %, Wss. 78 %', { proteinPct: 73, moisturePct: 78 }, { moisturePct: null }],
  ['Dry matter: Rpr. 45 %', { proteinPct: 45 }, { proteinPct: null }],
  ['26 sachets', { proteinPct: 26 }, { proteinPct: null }],
  ['3.650 kcal ME je kg', { kcalPerKg: 3650 }, { kcalPerKg: 3650 }],
  ['380 kcal/cup', { kcalPerKg: 380 }, { kcalPerKg: null }],
  ['380 kcal/cup', { kcalPerKg: 3800 }, { kcalPerKg: null }],
  ['720 kcal per can', { kcalPerKg: 720 }, { kcalPerKg: null }],
])('in "%s", turns the suggestion %j into %j', (text, suggested, expected) => {
  expect(fillGaps(BLANK_PRODUCT, suggesting(suggested), text)).toMatchObject(expected);
});
