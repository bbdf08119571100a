import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number';

const WEIGHT = { min: 0.5, max: 100 };
const ENERGY = { min: 100, max: 9000 };

test.each([
  ['4,5', WEIGHT, 4.5],
  ['4.5', WEIGHT, 4.5],
  [' 4,5 KG ', WEIGHT, 4.5],
  ['４．５', WEIGHT, 4.5],
  [',5', WEIGHT, 0.5],
  ['4.', WEIGHT, 4],
  ['4,500', WEIGHT, 4.5],
  ['3,650', ENERGY, 3650],
  ['3.650', ENERGY, 3650],
  ['3\u202f650', ENERGY, 3650],
  ['3’650', ENERGY, 3650],
  ['3.650,5', ENERGY, 3650.5],
  ['3,650.5', ENERGY, 3650.5],
])('reads %j', (typed, range, value) => {
  expect(readTypedNumber(typed, range, 'kg')).toEqual({ kind: 'number', value });
});

test.each(['four', '4 5', '4,5,6', '4.5 lb', '1e1', '0x10', 'Infinity', '4-5', 'kg'])(
  'refuses %j rather than guess',
  (typed) => {
    expect(readTypedNumber(typed, WEIGHT, 'kg')).toEqual({ kind: 'not-a-number' });
  },
);

test.each(['0.4', '101', '-4'])('finds %s out of range', (typed) => {
  expect(readTypedNumber(typed, WEIGHT)).toEqual({ kind: 'out-of-range' });
});

test.each([
  '9.5 lbs',
  '9,5 Pounds',
  '9.5lb.',
  '9 lb 8 oz',
  '9lbs, 8oz',
  '9½',
  '9 lb, 8,0 oz',
  '152 oz',
])('reads %j as 9.5 lb', (typed) => {
  expect(readTypedNumber(typed, WEIGHT, 'lb')).toEqual({ kind: 'number', value: 9.5 });
});

test('leaves the choice to the user when the range allows both readings', () => {
  expect(readTypedNumber('1,250', { min: 1, max: 5000 })).toEqual({
    kind: 'ambiguous',
    readings: [1.25, 1250],
  });
});

test('either decimal mark gives the number that was meant', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 10_000 }),
      fc.constantFrom('.', ','),
      (hundredths, mark) => {
        const value = hundredths / 100;
        expect(readTypedNumber(String(value).replace('.', mark), WEIGHT)).toEqual({
          kind: 'number',
          value,
        });
      },
    ),
  );
});

const COUNT = { min: 0.01, max: 100 };

test.each([
  '1 1/2',
  '1½',
  '1 ½',
  '1-1/2',
  '1\u00a01 / 2',
  '1¹⁄₂',
  '١٫٥',
  '\u200f۱ ۱/۲',
  '१.५',
  '๑,๕',
])('reads %j as one and a half', (typed) => {
  expect(readTypedNumber(typed, COUNT)).toEqual({ kind: 'number', value: 1.5 });
});

test.each(['11/2', '1/0', '1/', '1/2/3', '1.5/2', '1,5½', '½½', '2²', '-1/2'])(
  'refuses the fraction %j',
  (typed) => {
    expect(readTypedNumber(typed, COUNT)).toEqual({ kind: 'not-a-number' });
  },
);

test.each(['9.5 lb 4 oz', '9 lb 16 oz', '9 lb -1 oz'])('refuses the weight %j', (typed) => {
  expect(readTypedNumber(typed, WEIGHT, 'lb')).toEqual({ kind: 'not-a-number' });
});

test('a number or a fraction means the same in every script', () => {
  const scripts = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }))
    .filter((script) => /\p{Nd}/u.test(script.format(1)));
  const part = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(
      fc.constantFrom(...scripts),
      fc.nat(99),
      part,
      part,
      (script, whole, above, more) => {
        const [units, top, bottom] = [whole, above, above + more].map((each) =>
          script.format(each),
        );
        expect(readTypedNumber(`${units} ${top}/${bottom}`, COUNT).value).toBe(
          whole + above / (above + more),
        );
        expect(readTypedNumber(script.format(whole + above / 10), COUNT).value).toBeCloseTo(
          whole + above / 10,
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('any text gives a number in range, or a reason', () => {
  const unit = fc.constantFrom(...'0129 /.,-½¾²٣٫', 'lb', 'oz');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const { value = COUNT.min } = readTypedNumber(typed, COUNT, 'lb');
      expect(value >= COUNT.min && value <= COUNT.max).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
