import { expect, test } from 'vitest';
import { DOG } from '../../../test/sample-plans';
import { BLANK_PRODUCT, type Product } from '../../food/product';
import { newScan } from '../../reading/scan/scan';
import { reasonsToAvoid, reasonsToSuspect } from './reasons-to-avoid';

const pet = { ...DOG, sensitivities: ['chicken'] };

test.each<[string, Partial<Product>, Partial<Product> | null, string[]]>([
  [
    'a scan corrected since the copy was made',
    { ingredients: ['Lamb'] },
    { ingredients: ['Lamb', 'Chicken fat'] },
    ['lists'],
  ],
  ['a copy whose scan is deleted', { ingredients: ['Chicken'] }, null, ['lists']],
  ['a cat’s food', { ingredients: ['Lamb'], species: 'cat' }, null, ['wrong-species']],
  ['free text that names a sensitivity', { name: 'Roast chicken scraps' }, null, ['lists']],
  ['free text that names a toxin', { name: 'a few raisins' }, null, ['toxic']],
  ['other free text', { name: 'Leftovers' }, null, []],
])('reasons to avoid %s', (_name, copy, scanned, codes) => {
  const scan =
    scanned && newScan({ createdAt: 0, petIds: [], product: { ...BLANK_PRODUCT, ...scanned } });
  const reasons = reasonsToAvoid({ ...BLANK_PRODUCT, ...copy }, scan, pet, '2027-01-07');
  expect(reasons.map(({ code }) => code)).toEqual(codes);
});

test('a vague term is suspect only for a pet whose sensitivity it may hide', () => {
  const product = { ...BLANK_PRODUCT, ingredients: ['Meat and animal derivatives', 'Rice'] };
  expect(reasonsToSuspect(product, pet, '2027-01-07')).toMatchObject([
    { code: 'may-hide', quote: 'Meat and animal derivatives' },
  ]);
  expect(reasonsToSuspect(product, DOG, '2027-01-07')).toEqual([]);
});
