import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { sampleMeal, samplePet } from '../../test/sample-records';
import { scoreOn } from '../../test/trial-records';
import { HOUR_MS } from '../values/days';
import { typicalDay } from './foods-logged';
import { lengthOf } from './period';
import { runsOf } from './runs';
import { periodReport, presentReport } from './vet-report';

const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-07' };
const NO_RECORDS = {
  meals: [],
  care: [],
  symptoms: [],
  doses: [],
  medicines: [],
  trials: [],
  challenges: [],
  scores: [],
  menus: [],
};

const food = (name, grams = 100, ingredients = []) => ({
  ...foodWith({ name, ingredients }),
  amount: { grams },
  kcalPerKg: null,
});
const meal = (time, foods, reaction = null) =>
  sampleMeal('pet', { at: new Date(time).getTime(), foods, reaction });
const careRecord = (time, detail) => ({
  petId: 'pet',
  at: Date.parse(time),
  utcOffsetMinutes: null,
  detail,
});
const weighing = (time, weightKg) => careRecord(time, { kind: 'weight', weightKg });

const reportOf = (records, timeZone = 'UTC') =>
  periodReport(JANUARY, { ...NO_RECORDS, ...records }, timeZone);

test('days begin and end in the owner’s time zone', () => {
  const meals = [
    meal('2027-01-01T02:30Z', [food('Lamb')]),
    meal('2027-01-08T02:30Z', [food('Duck')]),
  ];
  const { journal, foods } = reportOf({ meals }, 'America/Los_Angeles');
  expect(journal.map(({ day }) => day)).toEqual(['2027-01-07']);
  expect(foods.map(({ name }) => name)).toEqual(['Duck']);
});

test('a changed recipe is another food, and two helpings are one meal', () => {
  const meals = [
    meal('2027-01-01T08:00Z', [food('Stew', 80, ['lamb']), food('Stew', 20, ['lamb'])]),
    meal('2027-01-02T08:00Z', [food('Stew', 90, ['lamb', 'chicken'])]),
  ];
  expect(reportOf({ meals }).foods).toMatchObject([
    { name: 'Stew', days: new Map([['2027-01-01', [{ grams: 100 }]]]), mealCount: 1 },
    { name: 'Stew (recipe 2)', food: { product: { ingredients: ['lamb', 'chicken'] } } },
  ]);
});

test('the last weighing before the period is kept apart from its own', () => {
  const care = [
    weighing('2026-06-01', 5),
    weighing('2026-12-01', 4.6),
    weighing('2027-01-05', 4.4),
    weighing('2027-01-15', 4.2),
  ];
  expect(reportOf({ care })).toMatchObject({
    weighingBefore: { weightKg: 4.6 },
    weighings: [{ weightKg: 4.4 }],
  });
});

test('a vaccination from before the period is still due', () => {
  const detail = {
    kind: 'vaccination',
    name: 'Rabies',
    givenOn: '2026-01-10',
    dueOn: '2027-01-10',
  };
  const records = { ...NO_RECORDS, care: [careRecord('2026-01-10', detail)] };
  const { nextDoses } = presentReport({ pet: samplePet(), today: '2027-01-20' }, records, 'UTC');
  expect(reportOf(records).careLog).toEqual([]);
  expect(nextDoses).toMatchObject([{ name: 'Rabies', status: 'overdue' }]);
});

test('tells days with nothing from days with records but no meal', () => {
  const meals = [2, 3].map((day) => meal(`2027-01-0${day}T08:00Z`, [food('Lamb')]));
  expect(
    reportOf({ meals, care: [weighing('2027-01-04', 4)], scores: [scoreOn('2027-01-07', 3)] }),
  ).toMatchObject({
    gaps: [
      { firstDay: '2027-01-01', lastDay: '2027-01-01' },
      { firstDay: '2027-01-05', lastDay: '2027-01-06' },
    ],
    daysWithoutMeals: 2,
  });
});

test('a typical day is what was eaten, and a half-logged day doesn’t change it', () => {
  const meals = ['01T08', '01T18', '02T08', '02T18', '03T08'].map((time) => ({
    ...meal(`2027-01-${time}:00Z`, [food('Lamb')]),
    eatenShare: 0.5,
  }));
  expect(reportOf({ meals }).foods.map(typicalDay)).toEqual([[{ grams: 100 }]]);
});

test('every gram and every day of the period is accounted for', () => {
  const serving = fc.tuple(
    fc.nat(7 * 24 - 1),
    fc.constantFrom('Lamb', 'lamb', 'Duck'),
    fc.integer({ min: 1, max: 500 }),
  );
  const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
  fc.assert(
    fc.property(fc.array(serving), (servings) => {
      const meals = servings
        .map(([hour, name, grams]) =>
          meal(Date.parse('2027-01-01') + hour * HOUR_MS, [food(name, grams)]),
        )
        .sort((first, second) => first.at - second.at);
      const { foods, journal, gaps } = reportOf({ meals });
      expect(sum(foods.flatMap(({ days }) => [...days.values()].map(([{ grams }]) => grams)))).toBe(
        sum(servings.map(([, , grams]) => grams)),
      );
      expect(journal.length + sum(gaps.map(lengthOf))).toBe(7);
    }),
  );
});

test('neighbouring and repeated numbers form one run', () => {
  expect(runsOf([1, 2, 2, 3, 7])).toEqual([
    { first: 1, last: 3 },
    { first: 7, last: 7 },
  ]);
});
