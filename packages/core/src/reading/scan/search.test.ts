import { expect, test } from 'vitest';
import { BLANK_PRODUCT } from '../../food/product';
import { scanMatcher } from './search';

const scan = {
  barcode: '0042100005264',
  product: {
    ...BLANK_PRODUCT,
    brand: 'Miller’s',
    name: 'Pâté Royale',
    ingredients: ['Duck liver', 'peas'],
  },
};

test.each([
  '',
  '  ',
  'PATE',
  'roy millers',
  "miller's",
  'duck',
  '004210',
  '0 42100 00526 4',
  '04252614',
])('“%s” finds the scan', (search) => {
  expect(scanMatcher(search)(scan)).toBe(true);
});

test.each(['ate', 'duck rice', '12345670'])('“%s” does not', (search) => {
  expect(scanMatcher(search)(scan)).toBe(false);
});
