import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  dayOf,
  daysBetween,
  instantOf,
  startOfDay,
  timeOf,
  wholeMonthsBetween,
} from './days';

const zones = fc.constantFrom(
  'Pacific/Auckland',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
);
const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) });

test('every instant falls inside its own day', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const day = dayOf(instant, zone);
      expect(startOfDay(day, zone)).toBeLessThanOrEqual(instant);
      expect(startOfDay(addDays(day, 1), zone)).toBeGreaterThan(instant);
    }),
  );
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
      expect(daysBetween('2027-01-07', addDays('2027-01-07', days))).toBe(days);
    }),
  );
});

test('a time that the clocks skip moves forward with them', () => {
  expect(timeOf(instantOf('2027-03-28', '01:30', 'Europe/London'), 'Europe/London')).toBe('02:30');
});

test('a year of age is reached on the birthday and not before', () => {
  expect(wholeMonthsBetween('2026-03-01', '2027-02-28')).toBe(11);
  expect(wholeMonthsBetween('2026-03-01', '2027-03-01')).toBe(12);
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});
