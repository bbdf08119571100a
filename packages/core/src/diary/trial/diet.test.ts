import { describe, expect, test } from 'vitest';
import {
  challengeWith,
  mealAt,
  scannedFood,
  trialWith,
  typedFood,
  VENISON,
} from '../../../test/trial-records';
import { dietOf, foodsOutsideDiet, stageOf } from './diet';
import { isSameFood } from './same-food';

test.each([
  ['a corrected scan', VENISON, { ...VENISON, name: 'Renamed', ingredients: ['Deer'] }, true],
  ['a second scan of the pack', VENISON, scannedFood('Other', ['VENISON', 'potatoes.']), true],
  ['its name, typed', VENISON, typedFood(' venison  KIBBLE'), true],
  ['a name typed two ways', typedFood('Vet’s Pâté z/d'), typedFood('vets pate ZD'), true],
  ['another recipe of that name', VENISON, scannedFood(VENISON.name, ['Chicken'], 'other'), false],
  [
    'a list with one more item',
    VENISON,
    scannedFood('Other', [...VENISON.ingredients, 'Egg']),
    false,
  ],
  ['lists a letter apart', scannedFood('One', ['Beet']), scannedFood('Two', ['Beef']), false],
  ['a longer name', VENISON, typedFood('Venison kibble and cheese'), false],
  [
    'two unread photos',
    scannedFood('Unnamed food', [], 'a'),
    scannedFood('Unnamed food', [], 'b'),
    false,
  ],
  ['names without letters', typedFood('🧀'), typedFood('🥕'), false],
])('same food, %s', (_case, first, second, same) => {
  expect([isSameFood(first, second), isSameFood(second, first)]).toEqual([same, same]);
});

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
    foodsOutsideDiet(diet, mealAt(time, [VENISON, typedFood('beef')]), timeZone).length > 0;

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
