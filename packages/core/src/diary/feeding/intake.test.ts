import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleMeal } from '../../../test/sample-records';
import { dayOf, timeOf, MINUTE_MS } from '../../values/days';
import { loggedZone, momentAt } from '../../values/moment';
import {
  averageKcal,
  doubleFedIds,
  intakeOf,
  kcalOverTarget,
  totalKcal,
  mealsByDay,
} from './intake';

const food = (grams: number, kcalPerKg: number | null) => ({
  name: 'Food',
  scanId: null,
  ingredients: [],
  amount: { grams },
  kcalPerKg,
});
const meal = (time: string, ...foods: ReturnType<typeof food>[]) =>
  sampleMeal('pet', { at: Date.parse(time), foods });

test('two foods in one bowl are one meal', () => {
  expect(totalKcal([food(85, 850), food(15, 3800)])).toBe(129.25);
});

test('unknown calories are reported, and the rest of that meal still counts', () => {
  const meals = [
    meal('2027-01-07', food(100, 3500), food(10, null)),
    meal('2027-01-07', food(80, null)),
  ];
  expect(intakeOf(meals)).toEqual({ kcal: 350, uncountedMeals: 2 });
});

test.each([
  ['America/Los_Angeles', '2027-01-08T02:30Z', '2027-01-07'],
  ['Pacific/Auckland', '2027-01-07T11:00Z', '2027-01-08'],
])('in %s a meal at %s counts on %s', (timeZone, time, day) => {
  expect(mealsByDay([meal(time, food(100, 3500))], timeZone)).toMatchObject([
    { day, intake: { kcal: 350 } },
  ]);
});

test('a meal stays on the day where it was logged, wherever it is read', () => {
  const instant = fc.integer({ min: Date.parse('2027-03-26'), max: Date.parse('2027-04-06') });
  const zone = fc.constantFrom(
    'Europe/London',
    'Pacific/Auckland',
    'America/Santiago',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(instant, zone, zone, (at, loggedIn, readIn) => {
      const logged = sampleMeal('pet', momentAt(at, loggedIn));
      expect(mealsByDay([logged], readIn)).toMatchObject([{ day: dayOf(at, loggedIn) }]);
      expect(timeOf(at, loggedZone(logged, readIn))).toBe(timeOf(at, loggedIn));
    }),
  );
});

test('the average leaves out today and days that are not fully counted', () => {
  const meals = [
    meal('2027-01-03', food(100, 3000)),
    meal('2027-01-05', food(100, 4000)),
    meal('2027-01-06', food(10, 3500), food(80, null)),
    meal('2027-01-07', food(10, 3500)),
  ];
  expect(averageKcal(mealsByDay(meals, 'UTC'), '2027-01-07')).toEqual({ kcal: 350, days: 2 });
});

test('rounded portions are not called over target', () => {
  expect(kcalOverTarget({ kcal: 1064, uncountedMeals: 0 }, 1061)).toBeNull();
  expect(kcalOverTarget({ kcal: 1100, uncountedMeals: 0 }, 1059)).toBe(41);
});

test('only meals that two members logged within half an hour are flagged', () => {
  const logged = (id: string, minutes: number, authorId: string) => ({
    id,
    at: minutes * MINUTE_MS,
    authorId,
  });
  const meals = [
    logged('second breakfast', 30, 'member'),
    logged('breakfast', 0, 'owner'),
    logged('lunch', 61, 'owner'),
    logged('treat', 65, 'owner'),
  ];
  expect(doubleFedIds(meals)).toEqual(new Set(['breakfast', 'second breakfast']));
});
