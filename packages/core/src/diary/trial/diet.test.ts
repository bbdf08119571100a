import { describe, expect, test } from 'vitest';
import { challengeWith, mealAt, trialWith, VENISON } from '../../../test/trial-records';
import { namedFood } from '../../food/food';
import { dietOf, foodsOutsideDiet, stageOf } from './diet';

test.each([
  ['2027-02-28', { kind: 'upcoming', daysToGo: 1 }],
  ['2027-03-01', { kind: 'elimination', dayNumber: 1, lengthDays: 56 }],
  ['2027-04-25', { kind: 'elimination', dayNumber: 56, lengthDays: 56 }],
  ['2027-04-26', { kind: 'between-challenges' }],
  ['2027-05-01', { kind: 'challenge', dayNumber: 1, foodName: 'Beef' }],
  ['2027-05-14', { kind: 'challenge', dayNumber: 14, foodName: 'Beef' }],
  ['2027-05-15', { kind: 'between-challenges' }],
])('the stage on %s', (today, stage) => {
  const diet = { trial: trialWith(), challenges: [challengeWith('2027-05-01', 'Beef')] };
  expect(stageOf(diet, today)).toEqual(stage);
});

describe('a meal of beef', () => {
  const isSlip = (diet, time, timeZone = 'UTC') =>
    foodsOutsideDiet(diet, mealAt(time, [VENISON, namedFood('beef')]), timeZone).length > 0;

  test.each([
    ['2027-03-01T07:59Z', 'America/Los_Angeles', false],
    ['2027-03-01T08:00Z', 'America/Los_Angeles', true],
    ['2027-02-28T10:59Z', 'Pacific/Auckland', false],
    ['2027-02-28T11:00Z', 'Pacific/Auckland', true],
    ['2027-06-01T11:59Z', 'UTC', true],
    ['2027-06-01T12:00Z', 'UTC', false],
  ])('at %s in %s is a slip: %s', (time, timeZone, slip) => {
    const trial = trialWith({ endedAt: Date.parse('2027-06-01T12:00Z') });
    expect(isSlip({ trial, challenges: [] }, time, timeZone)).toBe(slip);
  });

  const stoppedAt = Date.parse('2027-05-05T12:00Z');
  test.each([
    ['2027-04-30T23:59Z', {}, true],
    ['2027-05-01T00:00Z', {}, false],
    ['2027-05-14T23:59Z', {}, false],
    ['2027-05-15T00:00Z', {}, true],
    ['2027-05-15T00:00Z', { kept: true }, false],
    ['2027-05-05T08:00Z', { stoppedAt }, false],
    ['2027-05-05T18:00Z', { stoppedAt }, true],
    ['2027-05-20T08:00Z', { stoppedAt, kept: true }, true],
  ])('at %s, brought back on 1 May with %j, is a slip: %s', (time, fields, slip) => {
    const challenges = [challengeWith('2027-05-01', 'Beef', fields)];
    expect(isSlip({ trial: trialWith(), challenges }, time)).toBe(slip);
  });

  test('is a slip again in a later trial, though an earlier one kept it', () => {
    const kept = challengeWith('2027-05-01', 'Beef', { kept: true });
    const later = dietOf(trialWith({ startDay: '2027-09-01' }), [kept], 'UTC');
    expect(isSlip(later, '2027-09-02T08:00Z')).toBe(true);
  });
});
