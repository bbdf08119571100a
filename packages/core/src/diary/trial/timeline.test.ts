import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  challengeWith,
  mealAt,
  scoreOn,
  symptomAt,
  trialWith,
  VENISON,
} from '../../../test/trial-records';
import { namedFood } from '../../food/food';
import { trialTimeline } from './timeline';

const ZONE = 'America/Los_Angeles';
const itching = { kind: 'itching', severity: 2 } as const;
const records = {
  trial: trialWith(),
  challenges: [
    challengeWith('2027-04-26', 'Beef', { stoppedAt: Date.parse('2027-05-01T02:00Z') }),
    challengeWith('2027-05-10', 'Egg'),
  ],
  scores: [
    scoreOn('2027-02-28', 9),
    scoreOn('2027-03-01', 8),
    scoreOn('2027-04-25', 4, 1),
    scoreOn('2027-04-25', 2, 2),
    scoreOn('2027-04-30', 7),
    scoreOn('2027-05-01', 9),
  ],
  meals: [
    mealAt('2027-03-01T02:00Z', [namedFood('Old food')], itching),
    mealAt('2027-03-13T02:30Z', [VENISON, namedFood('Cheese')]),
    mealAt('2027-04-29T15:00Z', [VENISON, namedFood('Beef')], itching),
  ],
  symptoms: [
    symptomAt('2027-04-30T15:00Z', { signs: ['vomiting'] }),
    symptomAt('2027-05-11T15:00Z', { signs: [], stool: 'firm' }),
  ],
};

test('scores, slips and reactions fall on the trial’s local days', () => {
  expect(trialTimeline(records, '2027-05-12', ZONE)).toMatchObject({
    lastDayNumber: 84,
    scores: [
      { dayNumber: 1, score: 8 },
      { dayNumber: 56, score: 2 },
      { dayNumber: 61, score: 7 },
      { dayNumber: 62, score: 9 },
    ],
    slips: [{ day: '2027-03-12', dayNumber: 12, foodNames: ['Cheese'] }],
    reactions: [
      { dayNumber: 60, source: 'meal', signs: ['itching'], severity: 2 },
      { dayNumber: 61, source: 'symptom', signs: ['vomiting'] },
    ],
  });
});

test('a challenge counts only what happened while it was watched', () => {
  expect(trialTimeline(records, '2027-05-12', ZONE).challenges).toMatchObject([
    {
      status: 'stopped',
      dayNumber: 57,
      lastDayNumber: 61,
      scoreBefore: 2,
      scores: [{ score: 7 }],
      reactions: [{ dayNumber: 60 }, { dayNumber: 61 }],
    },
    {
      status: 'watching',
      lastDay: '2027-05-23',
      scoreBefore: null,
      scores: [],
      reactions: [],
    },
  ]);
});

test('ending the trial stops its challenge and its chart', () => {
  const trial = trialWith({ endedAt: Date.parse('2027-05-12T20:00Z') });
  expect(trialTimeline({ ...records, trial }, '2028-01-01', ZONE)).toMatchObject({
    stage: { kind: 'ended' },
    lastDayNumber: 73,
    challenges: [{ status: 'stopped' }, { status: 'stopped', lastDay: '2027-05-12' }],
  });
});

test('the order in which records arrive changes nothing', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const tied = [...records.scores, scoreOn('2027-03-01', 3)];
  const expected = trialTimeline({ ...records, scores: tied }, '2027-05-12', ZONE);
  fc.assert(
    fc.property(shuffled(tied), shuffled(records.meals), (scores, meals) => {
      expect(trialTimeline({ ...records, scores, meals }, '2027-05-12', ZONE)).toEqual(expected);
    }),
  );
});
