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

test.each(['9.5 lbs', '9,5 Pounds', '9.5lb.', '9 lb 8 oz', '9lbs, 8oz'])(
  'reads %j as 9.5 lb',
  (typed) => {
    expect(readTypedNumber(typed, WEIGHT, 'lb')).toEqual({ kind: 'number', value: 9.5 });
  },
);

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
