import { blankPlan, newMainFood } from '@pfs/core/diary/feeding/plan';
import { keyOfFood, namedFood } from '@pfs/core/food/food';
import { prescriptionFor } from '@pfs/core/food/prescription';
import { addDays, HOUR_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { foodWith } from '../../../../../../packages/core/test/sample-foods';
import { sampleDose, sampleMedicine } from '../../../../../../packages/core/test/sample-medicines';
import {
  sampleMeal,
  samplePet,
  sampleSymptom,
  served,
} from '../../../../../../packages/core/test/sample-records';
import {
  challengeWith,
  scoreOn,
  trialWith,
} from '../../../../../../packages/core/test/trial-records';
import { reportSections } from '../../../../test/report-text';

const day = (number) => addDays('2026-09-30', number);
const at = (number) => Date.parse(`${day(number)}T08:00Z`);
const mealOf = (food, number, fields = {}) =>
  sampleMeal('', { at: at(number), foods: [served(food, 100)], ...fields });
const weighing = (number, weightKg) => ({ at: at(number), detail: { kind: 'weight', weightKg } });
const planned = (food) => newMainFood({ ...food, kcalPerKg: null });

async function reportOf(history, first = 1, last = 79) {
  const days = { firstDay: day(first), lastDay: day(last), today: day(100) };
  const sections = await reportSections(history, days);
  return sections.map(({ title, text }) => `${title}\n${text}`).join('\n');
}

const APOQUEL = sampleMedicine('', { name: 'Apoquel', amount: '16 mg', startDay: day(1) });
const TRIAL = {
  trial: [trialWith({ startDay: day(1), foods: [namedFood('Venison')] })],
  itchScore: Object.entries({ 1: 8, 56: 1, 70: 1, 74: 9, 79: 7 }).map(([number, score]) =>
    scoreOn(day(Number(number)), score),
  ),
  challenge: [
    challengeWith(day(57), 'Rice', { kept: true }),
    challengeWith(day(71), 'Beef', { stoppedAt: at(75) }),
  ],
  symptom: [2, 73, 74].map((number) => sampleSymptom('', { at: at(number) })),
  dose: [1, 2].map((number) => sampleDose(APOQUEL, at(number))),
};

test('a trial is summed up by stage, with each food and medicine named on its chart', async () => {
  const text = await reportOf(TRIAL);
  for (const words of [
    'start 8 (day 1) · end of diet 1 (day 56) · Rice up to 1 (day 70) · Beef up to 9 (day 74) · back on the diet 7 (day 79).',
    'Diet: Venison; Rice, kept from Nov 26, 2026.',
    'Chart | Rice brought back | Beef brought back | Reaction | Apoquel, 16 mg',
    '8 on day 1; 1 on day 56 | 1 reaction; 0 slips | Apoquel',
    'Beef, stopped on day 5 | Days 71 to 75; Dec 10, 2026 to Dec 14, 2026 | 1 before; 9 on day 74 | 2 reactions; 0 slips | None logged',
  ]) {
    expect(text).toContain(words);
  }
});

test('a trial stops at the period’s end, and what came before the period is labelled', async () => {
  const text = await reportOf(TRIAL, 5, 15);
  expect(text).not.toMatch(/Beef|Rice|Nov|Dec/);
  expect(text).toContain('start 8 (day 1, before this period)');
  expect(text).toContain('Day 15 of 56 on Oct 15, 2026');
  expect(text).toContain('0 reactions (and 1 before this period)');
  expect(text).toContain('Reactions | None logged.');
});

test('a protein first eaten after the period isn’t offered as never logged', async () => {
  const duck = foodWith({ name: 'Stew', ingredients: ['Duck'] });
  expect(await reportOf({ meal: [mealOf(duck, 90)] })).toContain('Duck | 1 meal · Dec 29, 2026');
});

test('a reaction names foods that were new before it, even before the period', async () => {
  const [lamb, cheese] = ['Lamb', 'Cheese'].map(namedFood);
  const history = {
    meal: [mealOf(lamb, -20), mealOf(cheese, -2), mealOf(lamb, 2)],
    symptom: [sampleSymptom('', { at: at(3) })],
  };
  expect(await reportOf(history)).toContain(
    'New foods in the 14 days before: Cheese, first logged Sep 28, 2026 (before this period)\n',
  );
});

test('a rough age gives no birth date', async () => {
  const text = await reportOf({ pet: { birthDate: '2023-01-08', roughBirthDate: '2023-01-08' } });
  expect(text).toContain('about 4 years');
  expect(text).not.toContain('2023');
});

test('each food and the whole day are held against a limit, or it says why they can’t be', async () => {
  const limits = [{ nutrient: 'phosphorus', side: 'ceiling', value: 120, unit: 'mg-per-100-kcal' }];
  const renal = foodWith({
    name: 'Renal',
    ingredients: ['Pork'],
    phosphorusPct: 0.15,
    kcalPerKg: 1100,
  });
  const prescriptions = [prescriptionFor(renal, samplePet({ limits }), day(100))];
  const text = await reportOf({
    pet: { limits, prescriptions },
    plan: [{ ...blankPlan(''), mainFood: planned(renal) }],
    meal: [mealOf(renal, 1), mealOf(namedFood('Ham'), 2)],
  });
  for (const words of [
    '1100 kcal/kg · marked as prescribed',
    'Whole day: Phosphorus is 136 mg/100 kcal, over the limit of 120.',
    'Renal | Phosphorus is 136 mg/100 kcal, over the limit of 120.\nHam (eaten, not in the plan) | Phosphorus can’t be checked',
  ]) {
    expect(text).toContain(words);
  }
});

test('a switch and a weight goal are given as they stand, and a mended slip is marked', async () => {
  const [old, next] = ['Old', 'New'].map((name) => planned(foodWith({ name, kcalPerKg: 3500 })));
  const foodSwitch = { from: old, to: keyOfFood(next), startDay: day(98), lengthDays: 7 };
  const text = await reportOf({
    pet: { weightGoal: { weightKg: 5, startDay: day(1) } },
    plan: [{ ...blankPlan(''), mainFood: next, foodSwitch }],
    care: [weighing(1, 6), weighing(15, 59), weighing(29, 5.82)],
  });
  for (const words of [
    'Switching to New, day 3 of 7: half old, half new. All new from Jan 12, 2027.',
    '0.82 kg to lose. Set on Oct 1, 2026. The loss is within the safe 0.5 to 1% a week.',
    'Dashed: Goal, 5 kg',
    '59 kg · probably mistyped',
  ]) {
    expect(text).toContain(words);
  }
});

test('cans are given with their weight, and only what was eaten counts', async () => {
  const can = served(namedFood('Pâté'), { count: 1, size: { unit: 'can', grams: 156, kcal: 180 } });
  const text = await reportOf({ meal: [mealOf(can, 1, { foods: [can], eatenShare: 0.5 })] });
  expect(text).toContain('1 meal, 1 partly eaten. 90 kcal a day');
  expect(text).toContain('Pâté: ½ can (78 g)');
  expect(text).toMatch(/Pâté \| 1 can \| 90 kcal\n.*Ate half/);
});

test('double doses, and a medicine with no dose logged, are on the first page', async () => {
  const text = await reportOf({
    medicine: [sampleMedicine('', { startDay: day(1) })],
    dose: [sampleDose(APOQUEL, at(1)), sampleDose(APOQUEL, at(1) + HOUR_MS)],
  });
  expect(text).toContain('Apoquel: 2 given · Insulin: none | 1 possible double dose of Apoquel');
});

test('a journal that is read in several steps loses and repeats no meal', async () => {
  const meal = Array.from({ length: 401 }, (_, index) =>
    mealOf(namedFood('Lamb'), 1 + (index % 3)),
  );
  expect(await reportOf({ meal })).toContain('Eaten | 401 meals.');
});
