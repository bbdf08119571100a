import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toShown, toStored, UNITS, unitSystemOf } from './units';

test('9.3 lb is stored as 4.2184 kg', () => {
  expect(toStored(9.3, UNITS.us.bodyWeight)).toBeCloseTo(4.2184, 4);
});

test('a typed amount is shown unchanged after it is stored', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.constantFrom(...Object.values(UNITS.us)),
      (hundredths, unit) => {
        expect(toShown(toStored(hundredths / 100, unit), unit)).toBe(hundredths / 100);
      },
    ),
  );
});

test.each([
  ['en-US', 'us'],
  ['es-US', 'us'],
  ['en-GB', 'metric'],
  ['de', 'metric'],
])('%s starts with %s units', (locale, system) => {
  expect(unitSystemOf(locale)).toBe(system);
});
