import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../values/days';
import { ageOn, birthDateFor } from './age';

test('a rough age reads back as it was typed, on any day', () => {
  const ages = (unit, min, max) =>
    fc.record({ count: fc.integer({ min, max }), unit: fc.constant(unit) });
  const anyAge = fc.oneof(ages('week', 1, 16), ages('month', 4, 23), ages('year', 2, 35));
  fc.assert(
    fc.property(anyAge, fc.nat(1500), (age, days) => {
      const today = addDays('2027-01-01', days);
      expect(ageOn(today, birthDateFor(age, today))).toEqual(age);
    }),
  );
});

test('an age may have a fraction', () => {
  expect(birthDateFor({ count: 1.5, unit: 'year' }, '2027-07-20')).toBe('2026-01-20');
  expect(birthDateFor({ count: 2.5, unit: 'month' }, '2027-07-20')).toBe('2027-05-05');
});
