import { forFood, ownSize, retyped, weightEntry } from '@pfs/core/diary/feeding/typed-amount';
import { handyCount } from '@pfs/core/values/fractions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, sizeName } from '../text/amounts';
import { createFormats } from '../text/formats';
import { amountEntryOf, amountField, sizeEntries } from './amount-field';

const formatsOf = (locale, unitSystem) => createFormats({ locale, unitSystem, timeZone: 'UTC' });
const [german, american] = [formatsOf('de-DE', 'metric'), formatsOf('en-US', 'us')];
const CUP = { unit: 'cup', kcal: 380, grams: null };
const CANS = [369, 156].map((grams) => ({ unit: 'can', kcal: null, grams }));
const TRAY = { ...ownSize('tray'), kcal: 72.5, grams: 85 };
const SIZES = sizeEntries([CUP, ...CANS, TRAY], german, german.units.food);

function read(entry, formats = german) {
  const { data, error } = amountField(formats.units.food).safeParse(entry);
  return data ?? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join();
}
const typing = (text, entry = weightEntry()) => read(retyped(entry, text, SIZES));

test.each([
  ['1/4 cup', { count: 0.25, size: CUP }],
  ['1 1/2 Cups', { count: 1.5, size: CUP }],
  ['½ a cup', { count: 0.5, size: CUP }],
  ['3/4 of a cup.', { count: 0.75, size: CUP }],
  ['٢ pouches', { count: 2, size: ownSize('pouch') }],
  ['1 tray', { count: 1, size: TRAY }],
  ['85G', { grams: 85 }],
  ['3 oz', { grams: expect.closeTo(85.05) }],
  ['1 can', 'typed: This food comes in more than one size. Choose yours below'],
  ['1 bowl', 'typed: Enter a number, in g'],
  ['cup', 'typed: Enter the amount'],
  ['1/4', 'typed: Must be between 1 and 5000 g'],
  ['101 cups', 'typed: Must be between 0.01 and 100'],
])('%j typed in place of grams', (text, amount) => {
  expect(typing(text)).toEqual(amount);
});

test('"can" is the can already chosen, and a typed weight replaces it', () => {
  const entry = amountEntryOf({ count: 1, size: CANS[1] }, german);
  expect(typing('2 tins', entry)).toEqual({ count: 2, size: CANS[1] });
  expect(typing('85 g', entry)).toEqual({ grams: 85 });
});

test('cups that were typed before the food was chosen become its cups', () => {
  const choosing = (text) =>
    read(forFood(retyped(weightEntry(), text, []), weightEntry('151'), SIZES));
  expect(choosing('½ cup')).toEqual({ count: 0.5, size: CUP });
  expect(choosing('1 can')).toMatch(/more than one size/);
  expect(choosing('')).toEqual({ grams: 151 });
});

test('the owner’s own size takes its figures from its fields, each with its own error', () => {
  const entry = { typed: '2', measure: ownSize('pouch'), weightOfOne: '3', kcalInOne: '72,5' };
  expect(read(entry, american).size).toMatchObject({ grams: expect.closeTo(85.05), kcal: 72.5 });
  expect(read({ ...entry, kcalInOne: 'lots' })).toBe('kcalInOne: Enter a number, in kcal');
});

test('whatever count is shown can be typed back', () => {
  const count = fc.integer({ min: 1, max: 2000 }).map((hundredths) => hundredths / 100);
  const shown = fc.oneof(count, count.map(handyCount));
  fc.assert(
    fc.property(shown, fc.constantFrom(german, american), (count, formats) => {
      const amount = { count, size: CUP };
      const same = { count: expect.closeTo(count, 9), size: CUP };
      expect(typing(amountText(amount, formats))).toEqual(same);
      expect(read(amountEntryOf(amount, formats), formats)).toEqual(same);
    }),
  );
});

test.each([
  [1, '1 can'],
  [0.5, '½ can'],
  [8 / 3, '2⅔ cans'],
  [0.3, '0,3 cans'],
])('%f cans read %j', (count, text) => {
  expect(amountText({ count, size: CANS[0] }, german)).toBe(text);
});

test('a can is named by the ounces on its label', () => {
  expect(CANS.map((size) => sizeName(size, american))).toEqual(['13 oz can', '5.5 oz can']);
});
