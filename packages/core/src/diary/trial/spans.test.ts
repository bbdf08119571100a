import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { challengeWith, mealAt, scoreOn, symptomAt, trialWith } from '../../../test/trial-records';
import { namedFood } from '../../food/food';
import { addDays, DAY_MS, dayOf, HOUR_MS, startOfDay } from '../../values/days';
import { dietOf } from './diet';
import { CHALLENGE_DAYS } from './records';
import { possibleChallengeStarts, spanOfTrial, timeOfScore, trialCovers } from './spans';
import { trialTimeline } from './timeline';

const itching = { kind: 'itching', severity: 2 } as const;
const at = (time) => Date.parse(`2027-${time}Z`);

function timelinesOf({ trials, challenges = [], ...logged }, timeZone = 'UTC') {
  return trials.map((trial) => {
    const diet = dietOf({ ...trial, ...spanOfTrial(trial, trials) }, challenges, timeZone);
    const records = { scores: [], meals: [], symptoms: [], ...logged, ...diet };
    return trialTimeline(records, '2030-01-01', timeZone);
  });
}

describe.each([
  ['with its time', (time) => at(time)],
  ['recorded as only a day', () => null],
])('a start %s', (_name, startedAt) => {
  test('leaves the morning’s reaction and the day’s score with the food that was stopped', () => {
    const [{ challenges, slips }] = timelinesOf({
      trials: [trialWith()],
      challenges: [
        challengeWith('2027-05-03', 'Rice', { startedAt: startedAt('05-03T18:05') }),
        challengeWith('2027-05-01', 'Beef', { stoppedAt: at('05-03T18:00') }),
      ],
      meals: [
        mealAt(at('05-03T08:00'), [namedFood('Beef')], itching),
        mealAt(at('05-03T12:00'), [namedFood('Rice')]),
        mealAt(at('05-03T19:00'), [namedFood('Rice')]),
      ],
      scores: [{ ...scoreOn('2027-05-03', 9), at: startedAt('05-03T20:00') }],
    });
    expect(challenges).toMatchObject([
      { reactions: [{ signs: ['itching'] }], scores: [{ score: 9 }] },
      { reactions: [], scores: [], scoreBefore: 9 },
    ]);
    expect(slips).toMatchObject([{ meal: { at: at('05-03T12:00') } }]);
  });

  test('leaves the morning’s meal in the trial that ended that afternoon', () => {
    const first = trialWith({ endedAt: at('04-01T15:00') });
    const second = trialWith({
      createdAt: at('04-01T15:05'),
      startDay: '2027-04-01',
      startedAt: startedAt('04-01T15:05'),
      foods: [namedFood('Rabbit')],
    });
    const meals = [mealAt(at('04-01T08:00'), first.foods, itching)];
    expect(timelinesOf({ trials: [first, second], meals })).toMatchObject([
      { slips: [], reactions: [{ dayNumber: 32 }] },
      { slips: [], reactions: [] },
    ]);
  });
});

test('a time that a merge left on another day doesn’t hold a trial back', () => {
  const trial = trialWith({ startedAt: at('04-01T15:00') });
  expect(trialCovers(trial, mealAt(at('03-01T08:00'), []), 'UTC')).toBe(true);
});

test('of two trials that members started apart, ending the later does not reveal the earlier', () => {
  const trials = [trialWith({ createdAt: 100 }), trialWith({ createdAt: 200, endedAt: 900 })];
  expect(trials.map((trial) => spanOfTrial(trial, trials).endedAt)).toEqual([200, 900]);
});

test('a trial dated back over another member’s takes those days from it', () => {
  const trials = [
    trialWith({ createdAt: at('03-01T09:00'), startedAt: at('03-01T09:00') }),
    trialWith({
      createdAt: at('03-05T09:00'),
      startDay: '2027-03-03',
      startedAt: at('03-03T00:00'),
    }),
  ];
  const meals = ['03-02T08:00', '03-04T08:00'].map((time) => mealAt(at(time), [namedFood('Ham')]));
  expect(timelinesOf({ trials, meals })).toMatchObject([
    { slips: [{ day: '2027-03-02' }] },
    { slips: [{ day: '2027-03-04' }] },
  ]);
});

test.each([
  [0, '04-26T00:00'],
  [1, '04-30T18:00'],
  [2, '05-24T00:00'],
])('after %i challenges the next can start at %s', (count, time) => {
  const challenges = [
    challengeWith('2027-04-26', 'Beef', { stoppedAt: at('04-30T18:00') }),
    challengeWith('2027-05-10', 'Egg'),
  ].slice(0, count);
  const { earliest } = possibleChallengeStarts(trialWith(), challenges, '2027-06-01', 'UTC');
  expect(earliest).toBe(at(time));
});

/** Does what an owner could do, in order, and notes the trial and the food that were on each time. */
function play(steps, timeZone) {
  const records = { trials: [], challenges: [], meals: [], symptoms: [], scores: [] };
  const stories = [];
  let now = at('03-01T06:00');
  let [trial, story, watch] = [null, null, null];

  for (const [serial, { action, wait, food }] of steps.entries()) {
    now += wait;
    const today = dayOf(now, timeZone);
    const endAfter = (days) => startOfDay(addDays(today, days), timeZone);
    if (watch && now >= watch.endsAt) watch = null;
    const noteReaction = () =>
      [story, watch].forEach((stage) => stage?.reactions.push({ at: now }));

    if (action === 'start or end' && trial) {
      trial.endedAt = now;
      [trial, story, watch] = [null, null, null];
    } else if (action === 'start or end' || (action === 'bring back or stop' && !trial)) {
      const start = { createdAt: now, startDay: today, startedAt: now };
      trial = trialWith({ ...start, lengthDays: 7, foods: [namedFood(food)] });
      story = { food, dietEndsAt: endAfter(7), slips: [], reactions: [], scores: [], watches: [] };
      records.trials.push(trial);
      stories.push(story);
    } else if (action === 'bring back or stop' && watch) {
      watch.endsAt = records.challenges.at(-1).stoppedAt = now;
      watch.lastDay = today;
      watch = null;
    } else if (action === 'bring back or stop' && now >= story.dietEndsAt) {
      const lastDay = addDays(today, CHALLENGE_DAYS - 1);
      watch = { food, endsAt: endAfter(CHALLENGE_DAYS), lastDay, reactions: [], scores: [] };
      records.challenges.push(challengeWith(today, food, { startedAt: now }));
      story.watches.push(watch);
    } else if (action === 'meal') {
      records.meals.push(mealAt(now, [namedFood(food)], itching));
      noteReaction();
      if (story && food !== story.food && food !== watch?.food)
        story.slips.push({ meal: { at: now } });
    } else if (action === 'symptom') {
      records.symptoms.push(symptomAt(now));
      noteReaction();
    } else if (action === 'score' && trial && story.scores.at(-1)?.day !== today) {
      const score = { day: today, score: serial % 11 };
      const given = timeOfScore(trial, today, now, timeZone);
      records.scores.push({ ...scoreOn(today, score.score), at: given });
      story.scores.push(score);
      story.watches.find(({ lastDay }) => lastDay >= today)?.scores.push(score);
    }
  }
  const expected = stories.map(({ slips, reactions, scores, watches }) => ({
    slips,
    reactions,
    scores,
    challenges: watches.map((stage) => ({ reactions: stage.reactions, scores: stage.scores })),
  }));
  return { records, expected };
}

test('every meal, reaction and score is in the stage in which it happened, and in no other', () => {
  const often = ['bring back or stop', 'bring back or stop', 'meal', 'symptom', 'score'];
  const step = fc.record({
    action: fc.constantFrom('start or end', ...often, ...often, ...often),
    wait: fc.constantFrom(1, HOUR_MS, 2 * HOUR_MS, 5 * HOUR_MS, DAY_MS, 7 * DAY_MS),
    food: fc.constantFrom('Beef', 'Rice', 'Rabbit'),
  });
  const zone = fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland');
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), zone, (steps, timeZone) => {
      const { records, expected } = play(steps, timeZone);
      expect(timelinesOf(records, timeZone)).toMatchObject(expected);
    }),
  );
});
