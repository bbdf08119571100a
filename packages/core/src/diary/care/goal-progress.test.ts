import { expect, test } from 'vitest';
import { DOG } from '../../../test/sample-plans';
import type { Pet } from '../../pets/pet';
import { DAY_MS } from '../../values/days';
import { goalProgress, safeRangeAt } from './goal-progress';

const START = Date.parse('2027-01-01');

function progressOf(kgByDay: [number, number][], pet: Partial<Pet> = {}) {
  const weighings = kgByDay.map(([day, weightKg]) => ({
    at: START + day * DAY_MS,
    utcOffsetMinutes: 0,
    weightKg,
  }));
  const weightGoal = { weightKg: 20, startDay: '2027-01-01' };
  const { weightKg } = weighings.at(-1);
  return goalProgress({ ...DOG, weightKg, weightGoal, ...pet }, weighings, '2027-06-01', 'UTC');
}

test('the band falls by 1 to 2% a week from the first day’s weight, and stops at the goal', () => {
  const { band } = progressOf([
    [-90, 22],
    [0, 25],
    [7, 24.7],
  ]);
  expect(safeRangeAt(band, START + 7 * DAY_MS)).toEqual({ min: 24.5, max: 24.75 });
  expect(safeRangeAt(band, START + 365 * DAY_MS)).toEqual({ min: 20, max: 20 });
});

test.each([
  ['dog', 7, 25, null],
  ['dog', 28, 24.8, 'slow'],
  ['dog', 28, 23.5, 'safe'],
  ['dog', 28, 22, 'fast'],
  ['cat', 28, 23.5, 'fast'],
  ['dog', 200, 20.1, null],
])(
  'a %s of 25 kg that on day %i weighs %d kg is losing at the pace: %s',
  (species, day, kg, pace) => {
    expect(
      progressOf(
        [
          [0, 25],
          [day, kg],
        ],
        { species },
      ).pace,
    ).toBe(pace);
  },
);

test('the months between the last weighing and the goal don’t count as dieting', () => {
  expect(
    progressOf([
      [-180, 25],
      [28, 23.5],
    ]).pace,
  ).toBe('safe');
});

test('a goal above the first weight has no band, and a puppy’s goal waits', () => {
  expect(progressOf([[0, 17]])).toMatchObject({ goal: { aim: 'gain', toGoKg: 3 }, band: null });
  expect(progressOf([[0, 25]], { birthDate: '2026-10-01' })).toBeNull();
});
