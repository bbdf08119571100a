import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DOG } from '../../../test/sample-plans';
import { samplePet } from '../../../test/sample-records';
import { DAY_MS } from '../../values/days';
import { weightDoubt, withoutSlips } from './weight-slips';
import { weightTrend } from './weight-trend';

const on = (day: number, weightKg: number) => ({ at: day * DAY_MS, weightKg });
const warns = (...readings) => Boolean(weightTrend(withoutSlips(readings))?.fallingFastSince);
const [CAT, PUPPY] = [samplePet(), { ...DOG, birthDate: '2026-10-01' }];

test.each([
  ['a lost decimal mark', DOG, on(0, 22), on(0, 2.2), 'leap'],
  ['pounds typed as kg, a year on', DOG, on(0, 22), on(365, 48), 'leap'],
  ['a wrong digit', DOG, on(0, 22), on(7, 27), 'leap'],
  ['the same gain over half a year', DOG, on(0, 22), on(180, 27), null],
  ['another scale', DOG, on(0, 20), on(0, 22), null],
  ['a puppy’s fortnight', PUPPY, on(0, 5), on(14, 7), null],
  ['a puppy’s weight of a fortnight before', PUPPY, on(14, 7), on(0, 5), null],
  ['a puppy that shrinks', PUPPY, on(0, 7), on(14, 5), 'leap'],
  ['a new cat of 45 kg', CAT, null, on(0, 45), 'heavy'],
  ['a cat known to be very large', CAT, on(0, 12.5), on(7, 12.6), null],
])('the doubt about %s', (_name, pet, neighbour, typed, doubt) => {
  expect(weightDoubt(typed, neighbour, pet, '2027-01-07')).toBe(doubt);
});

test('any slip that is mended the same day raises no warning', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 100, noNaN: true }), fc.nat(400), (slip, day) => {
      expect(warns(on(0, 22), on(day + 0.1, slip), on(day + 0.2, 22))).toBe(false);
      expect(warns(on(day + 0.1, slip), on(day + 0.2, 22), on(day + 7, 22))).toBe(false);
    }),
  );
});

test.each([2.2, 48])('%d kg between two weights of 22 kg is left out, days later too', (slip) => {
  expect(withoutSlips([on(0, 22), on(30, slip), on(34, 22)])).toEqual([on(0, 22), on(34, 22)]);
});

test('a real loss still warns: after a slow gain, round a slip, and when weighed thrice a day', () => {
  expect(warns(on(0, 22), on(180, 26), on(187, 22))).toBe(true);
  expect(warns(on(0, 22), on(7, 48), on(7.1, 21))).toBe(true);
  expect(warns(...Array.from({ length: 15 }, (_, turn) => on(turn / 3, 22 - turn / 10)))).toBe(
    true,
  );
});
