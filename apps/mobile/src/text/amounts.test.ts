import { namedFood } from '@pfs/core/food/food';
import { expect, test } from 'vitest';
import { otherMeasureText } from './amounts';
import { createFormats } from './formats';

const formats = createFormats({ locale: 'en-GB', timeZone: 'UTC', unitSystem: 'metric' });
const servings = [{ unit: 'cup', kcal: 380, grams: 100 }];
const product = { ...namedFood('Kibble').product, servings };

test.each([
  [51, 'about ½ cup'],
  [148, 'about 1½ cups'],
  [7, null],
])('%d g is also given as %j', (grams, text) => {
  expect(otherMeasureText({ product, amount: { grams }, kcalPerKg: 3800 }, formats)).toBe(text);
});
