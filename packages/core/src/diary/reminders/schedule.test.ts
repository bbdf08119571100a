import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../test/sample-medicines';
import { addDays, dayOf, timeOf } from '../../values/days';
import { MAX_PENDING_NOTIFICATIONS } from './kinds';
import { dueReminders, scheduleAlerts } from './schedule';
import { mealTimesOf, DEFAULT_REMINDERS } from './settings';

function petWith(fields = {}) {
  const records = { recentMealsAt: [], trialStartDay: null, scoredDays: [], vaccinations: [] };
  return { id: 'biscuit', name: 'Biscuit', mealsPerDay: 2, regimens: [], ...records, ...fields };
}

const agendaOf = (settings, ...pets) => ({ settings: { ...DEFAULT_REMINDERS, ...settings }, pets });
const iso = ({ at }) => `${new Date(at).toISOString().slice(0, 16)}Z`;
const timesOf = (agenda, now, timeZone = 'UTC') =>
  scheduleAlerts(agenda, Date.parse(now), timeZone).map(iso);
const RABIES = { name: 'Rabies', dueOn: '2027-11-10' };

test('nothing is scheduled or due until the owner opts in', () => {
  const agenda = agendaOf({}, petWith({ trialStartDay: '2027-01-01', vaccinations: [RABIES] }));
  expect(timesOf(agenda, '2027-11-05T21:00Z')).toEqual([]);
  expect(dueReminders(agenda, Date.parse('2027-11-05T21:00Z'), 'UTC')).toEqual([]);
});

describe('meal times', () => {
  test.each([
    ['America/New_York', '08:00', '2027-03-13T05:00Z', ['2027-03-13T13:00Z', '2027-03-14T12:00Z']],
    ['Europe/London', '08:00', '2027-10-30T00:00Z', ['2027-10-30T07:00Z', '2027-10-31T08:00Z']],
    ['Pacific/Auckland', '08:00', '2027-04-02T12:00Z', ['2027-04-02T19:00Z', '2027-04-03T20:00Z']],
    [
      'Australia/Lord_Howe',
      '08:00',
      '2027-04-02T13:00Z',
      ['2027-04-02T21:00Z', '2027-04-03T21:30Z'],
    ],
    ['Asia/Kathmandu', '08:00', '2027-01-01T00:00Z', ['2027-01-01T02:15Z', '2027-01-02T02:15Z']],
    ['America/New_York', '02:30', '2027-03-14T05:00Z', ['2027-03-14T07:30Z', '2027-03-15T06:30Z']],
  ])('in %s follow the wall clock at %s', (timeZone, time, now, expected) => {
    const agenda = agendaOf(
      { meals: true, mealTimesByPet: { biscuit: [time] } },
      petWith({ mealsPerDay: 1 }),
    );
    expect(timesOf(agenda, now, timeZone).slice(0, 2)).toEqual(expected);
  });

  test('ring once in an hour that the clocks repeat', () => {
    const agenda = agendaOf(
      { meals: true, mealTimesByPet: { biscuit: ['01:30'] } },
      petWith({ mealsPerDay: 1 }),
    );
    const times = timesOf(agenda, '2027-11-07T04:00Z', 'America/New_York');
    expect(times.filter((time) => time.startsWith('2027-11-07'))).toHaveLength(1);
  });

  test.each([
    ['an early breakfast', '2027-01-07T06:30Z', '2027-01-07T18:00Z'],
    ['a dinner after midnight', '2027-01-07T00:30Z', '2027-01-07T08:00Z'],
    ['an afternoon treat', '2027-01-07T14:30Z', '2027-01-07T18:00Z'],
    ['an early dinner', '2027-01-07T17:10Z', '2027-01-08T08:00Z'],
  ])('after %s at %s, come next at %s', (_case, fedAt, next) => {
    const agenda = agendaOf({ meals: true }, petWith({ recentMealsAt: [Date.parse(fedAt)] }));
    expect(timesOf(agenda, fedAt)[0]).toBe(next);
  });

  test('share one notification among the pets that are still unfed', () => {
    const now = Date.parse('2027-01-07T07:30Z');
    const pets = [
      petWith(),
      petWith({ name: 'Miso' }),
      petWith({ name: 'Fed', recentMealsAt: [now] }),
    ];
    const [first] = scheduleAlerts(agendaOf({ meals: true }, ...pets), now, 'UTC');
    expect(first.reminders.map(({ pet }) => pet.name)).toEqual(['Biscuit', 'Miso']);
  });

  test('go back to the usual ones when the number of meals changes', () => {
    const { settings } = agendaOf({ mealTimesByPet: { biscuit: ['06:00', '16:00'] } });
    expect(mealTimesOf(petWith(), settings)).toEqual(['06:00', '16:00']);
    expect(mealTimesOf(petWith({ mealsPerDay: 3 }), settings)).toEqual(['08:00', '13:00', '18:00']);
  });
});

test.each([
  [{ trialStartDay: '2027-01-01' }, '2027-01-07T20:00Z'],
  [{ trialStartDay: '2027-01-01', scoredDays: ['2027-01-07'] }, '2027-01-08T20:00Z'],
  [{ trialStartDay: '2027-02-01' }, '2027-02-01T20:00Z'],
  [{ trialStartDay: null }, undefined],
])('with %j the next itch score is asked for at %s', (trial, next) => {
  expect(timesOf(agendaOf({ itchScore: true }, petWith(trial)), '2027-01-07T10:00Z')[0]).toBe(next);
});

test('a vaccination rings a week before and on the day, at nine in the morning', () => {
  const agenda = agendaOf({ vaccinations: true }, petWith({ vaccinations: [RABIES] }));
  expect(timesOf(agenda, '2027-01-07T10:00Z', 'America/Los_Angeles')).toEqual([
    '2027-11-03T16:00Z',
    '2027-11-10T17:00Z',
  ]);
});

test.each([
  ['2027-11-02T07:59Z', []],
  ['2027-11-02T08:00Z', ['meal']],
  ['2027-11-02T15:00Z', []],
  ['2027-11-02T20:00Z', ['meal', 'itch-score']],
  ['2027-11-03T00:30Z', ['meal', 'vaccination']],
  ['2027-12-01T06:00Z', ['vaccination']],
])('due at %s: %j', (now, kinds) => {
  const pet = petWith({ trialStartDay: '2027-11-01', vaccinations: [RABIES] });
  const agenda = agendaOf({ meals: true, itchScore: true, vaccinations: true }, pet);
  expect(dueReminders(agenda, Date.parse(now), 'UTC').map(({ kind }) => kind)).toEqual(kinds);
});

test('any household fits the limit, keeps its vaccinations, and is told when the rest run out', () => {
  const zones = fc.constantFrom(
    'America/Santiago',
    'Europe/Berlin',
    'Pacific/Chatham',
    'Pacific/Honolulu',
  );
  const nows = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const households = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(zones, nows, households, (timeZone, now, mealCounts) => {
      const today = dayOf(now, timeZone);
      const pets = mealCounts.map((mealsPerDay, index) =>
        petWith({
          mealsPerDay,
          vaccinations: [{ name: 'Rabies', dueOn: addDays(today, 300 + 20 * index) }],
        }),
      );
      const agenda = agendaOf({ meals: true, vaccinations: true }, ...pets);
      const alerts = scheduleAlerts(agenda, now, timeZone);
      const daily = alerts.filter(({ kind }) => kind !== 'vaccination');
      const tomorrow = daily.filter(({ at }) => dayOf(at, timeZone) === addDays(today, 1));

      expect(alerts).toHaveLength(MAX_PENDING_NOTIFICATIONS);
      expect(alerts[0].at).toBeGreaterThan(now);
      expect(alerts.length - daily.length).toBe(2 * pets.length);
      expect(daily.findIndex(({ kind }) => kind === 'paused')).toBe(daily.length - 1);
      expect(tomorrow.map(({ at }) => timeOf(at, timeZone))).toEqual(
        [...new Set(pets.flatMap((pet) => mealTimesOf(pet, agenda.settings)))].sort(),
      );
    }),
    { numRuns: 30 },
  );
});

describe('medicines', () => {
  const insulin = sampleMedicine('biscuit', { timeZone: 'Europe/London' });
  const monthly = { kind: 'interval', count: 1, unit: 'month', time: '09:00' } as const;
  const chew = sampleMedicine('biscuit', { schedule: { ...monthly, firstDueOn: '2027-03-31' } });
  const taking = (medicine, ...doses) => petWith({ regimens: [{ medicine, doses }] });

  test('ring by the pet’s clock wherever the member is, and not for a dose that is logged', () => {
    const early = sampleDose(insulin, Date.parse('2027-01-07T07:30Z'), {
      dueAt: Date.parse('2027-01-07T08:00Z'),
    });
    expect(
      timesOf(agendaOf({}, taking(insulin, early)), '2027-01-07T07:31Z', 'Asia/Tokyo').slice(0, 2),
    ).toEqual(['2027-01-07T20:00Z', '2027-01-08T08:00Z']);
  });

  test.each([
    [{ lastDay: '2027-01-07' }, {}, ['2027-01-07T20:00Z']],
    [
      { startDay: '2027-12-01', lastDay: '2027-12-01' },
      {},
      ['2027-12-01T08:00Z', '2027-12-01T20:00Z'],
    ],
    [{ stoppedAt: 1 }, {}, []],
    [{}, { medicines: false }, []],
  ])('with %j and %j ring at %j', (course, settings, times) => {
    expect(
      timesOf(agendaOf(settings, taking({ ...insulin, ...course })), '2027-01-07T10:00Z'),
    ).toEqual(times);
  });

  test.each([
    ['2027-01-07T10:00Z', ['2027-03-31T09:00Z', '2027-04-01T09:00Z']],
    ['2027-04-10T10:00Z', ['2027-04-11T09:00Z']],
  ])('at %s, a monthly one is set to ring at %j', (now, times) => {
    expect(timesOf(agendaOf({}, taking(chew)), now)).toEqual(times);
  });

  test('keep their places among any number of meals', () => {
    const pets = [
      taking(insulin),
      taking(chew),
      petWith({ mealsPerDay: 6 }),
      petWith({ mealsPerDay: 4 }),
    ];
    const alerts = scheduleAlerts(
      agendaOf({ meals: true }, ...pets),
      Date.parse('2027-01-07'),
      'UTC',
    );
    const count = (wanted) => alerts.filter(({ kind }) => kind === wanted).length;
    expect(['dose', 'treatment', 'meal', 'paused'].map(count)).toEqual([28, 2, 33, 1]);
  });
});
