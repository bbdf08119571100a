import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitWithin } from './photo-sizes';
import { isBlank } from './picture';

test('only a picture of one colour is blank', () => {
  const pictureOf = (values) => ({ data: new Uint8ClampedArray(values), width: 2, height: 1 });
  expect(isBlank(pictureOf([0, 0, 0, 255, 0, 0, 0, 255]))).toBe(true);
  expect(isBlank(pictureOf([0, 0, 0, 255, 0, 1, 0, 255]))).toBe(false);
});

test('a photo is shrunk to its long side, and never enlarged or made empty', () => {
  expect(fitWithin({ width: 3024, height: 4032 }, 2560)).toEqual({ width: 1920, height: 2560 });
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitWithin({ width, height }, 800);
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(800, Math.max(width, height)));
      expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
    }),
  );
});
