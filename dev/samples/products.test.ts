import { readBarcode } from '@pfs/core/food/barcode';
import { judgeFood } from '@pfs/core/food/verdict';
import { expect, test } from 'vitest';
import { foodWith } from '../../packages/core/test/sample-foods';
import { samplePet } from '../../packages/core/test/sample-records';
import { productOf, SAMPLE_PRODUCTS } from './products';

test.each([
  ['lambKibble', 'dog', 'suitable'],
  ['chickenKibble', 'dog', 'avoid'],
  ['venisonKibble', 'dog', 'suitable'],
  ['duckKibble', 'dog', 'caution'],
  ['turkeyStew', 'dog', 'suitable'],
  ['chickenPate', 'cat', 'avoid'],
  ['meatyPouch', 'cat', 'caution'],
  ['salmonKibble', 'cat', 'suitable'],
])('%s can be scanned, and for a %s that is sensitive to chicken is %s', (key, species, level) => {
  const sample = SAMPLE_PRODUCTS[key];
  const pet = samplePet({ species, sensitivities: ['chicken'] });

  expect(readBarcode(sample.barcode)).toEqual({ ok: true, barcode: sample.barcode });
  expect(judgeFood(foodWith(productOf(sample)), pet, '2027-01-07').level).toBe(level);
});
