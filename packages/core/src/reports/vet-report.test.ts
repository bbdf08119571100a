import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { sampleMeal, samplePet } from '../../test/sample-records';
import { HOUR_MS } from '../values/days';
import { runsOf } from './runs';
import { vetReport } from './vet-report';

const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-07', today: '2027-01-20' };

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

function reportOf({ meals = [], care = [] }, timeZone = 'UTC') {
  return vetReport(
    { ...JANUARY, pet: samplePet(), plan: null, trials: [] },
    { meals, care },
    timeZone,
  );
}

test('days begin and end in the owner’s time zone', () => {
  const meals = [
    meal('2027-01-01T02:30Z', [food('Lamb')]),
    meal('2027-01-08T02:30Z', [food('Duck')]),
  ];
  const { journal, foods } = reportOf({ meals }, 'America/Los_Angeles');
  expect(journal.map(({ day }) => day)).toEqual(['2027-01-07']);
  expect(foods.map(({ name }) => name)).toEqual(['Duck']);
});

test('a reaction names foods that were new before it, even before the period', () => {
  const meals = [
    meal('2026-12-10T08:00Z', [food('Lamb')]),
    meal('2026-12-28T08:00Z', [food('Cheese')]),
    meal('2027-01-03T08:00Z', [food('Lamb')], { kind: 'itching', severity: 2 }),
    meal('2027-01-04T08:00Z', [food('Duck')]),
  ];
  expect(reportOf({ meals }).latestReactions).toMatchObject([
    { day: '2027-01-03', kind: 'itching', newFoods: [{ name: 'Cheese' }] },
  ]);
});

test('a changed recipe is another food, and two helpings are one meal', () => {
  const meals = [
    meal('2027-01-01T08:00Z', [food('Stew', 80, ['lamb']), food('Stew', 20, ['lamb'])]),
    meal('2027-01-02T08:00Z', [food('Stew', 90, ['lamb', 'chicken'])]),
  ];
  expect(reportOf({ meals }).foods).toMatchObject([
    { total: [{ grams: 100 }], mealCount: 1 },
    { total: [{ grams: 90 }], food: { product: { ingredients: ['lamb', 'chicken'] } } },
  ]);
});

test('the weight trend starts at the last weighing before the period', () => {
  const care = [
    weighing('2026-06-01', 5),
    weighing('2026-12-01', 4.6),
    weighing('2027-01-05', 4.4),
    weighing('2027-01-15', 4.2),
  ];
  expect(reportOf({ care }).weighings.map(({ weightKg }) => weightKg)).toEqual([4.6, 4.4]);
});

test('a vaccination from before the period is still due', () => {
  const detail = {
    kind: 'vaccination',
    name: 'Rabies',
    givenOn: '2026-01-10',
    dueOn: '2027-01-10',
  };
  expect(reportOf({ care: [careRecord('2026-01-10', detail)] })).toMatchObject({
    careLog: [],
    nextDoses: [{ name: 'Rabies', status: 'overdue' }],
  });
});

test('tells days with nothing from days with care but no meal', () => {
  const meals = [1, 2, 6, 7].map((day) => meal(`2027-01-0${day}T08:00Z`, [food('Lamb')]));
  expect(reportOf({ meals, care: [weighing('2027-01-04', 4)] })).toMatchObject({
    daysWithNothing: ['2027-01-03', '2027-01-05'],
    daysWithCareOnly: ['2027-01-04'],
  });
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
      const { foods, journal, daysWithNothing } = reportOf({ meals });
      expect(sum(foods.map(({ total }) => total[0].grams))).toBe(
        sum(servings.map(([, , grams]) => grams)),
      );
      expect(journal.length + daysWithNothing.length).toBe(7);
    }),
  );
});

test('neighbouring and repeated numbers form one run', () => {
  expect(runsOf([1, 2, 2, 3, 7])).toEqual([
    { first: 1, last: 3 },
    { first: 7, last: 7 },
  ]);
});
