import { expect, test } from 'vitest';
import { DAY_MS } from '../../values/days';
import { weightTrend } from './weight-trend';

const trendOf = (kgByDay: Record<number, number>) =>
  weightTrend(
    Object.entries(kgByDay).map(([day, weightKg]) => ({ at: Number(day) * DAY_MS, weightKg })),
  );

test('a trend needs two weights', () => {
  expect(trendOf({ 0: 20 })).toBeNull();
  expect(trendOf({ 0: 20, 10: 22, 30: 21 })?.changeKg).toBe(1);
});

test.each<[string, Record<number, number>, number | null]>([
  ['exactly 2% in a week', { 0: 20, 7: 19.6 }, null],
  ['2.5% in a week', { 0: 20, 7: 19.5 }, 20],
  ['5% in four weeks', { 0: 20, 28: 19 }, null],
  ['10% in four weeks', { 0: 20, 28: 18 }, 20],
  ['1% overnight', { 0: 20, 1: 19.8 }, null],
  ['4% in two days, after a steady year', { 0: 5, 363: 5.01, 365: 4.8 }, 5.01],
  ['a little every day', { 0: 5, 2: 4.96, 4: 4.92, 6: 4.88, 8: 4.84 }, 5],
  ['a fall that has stopped', { 0: 20, 7: 19, 21: 19 }, null],
  ['a gain', { 0: 20, 7: 22 }, null],
])('the weight from which %s is a fast loss', (_name, kgByDay, fromKg) => {
  expect(trendOf(kgByDay)?.fallingFastSince?.weightKg ?? null).toBe(fromKg);
});
