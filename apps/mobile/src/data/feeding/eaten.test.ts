import { namedFood } from '@pfs/core/food/food';
import { foodsLogged } from '@pfs/core/reports/foods-logged';
import { mealsCsv } from '@pfs/core/reports/spreadsheets';
import { HOUR_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet, served } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { RECORD_SAMPLES } from '../../../test/record-samples';
import { openTestData } from '../../../test/test-data';
import { loadAgenda, loadReminderSettings, saveReminderSettings } from '../reminders/agenda';
import { loadOpenTrial, loadTrialTimeline } from '../trial/trials';
import { findRecentMeal, loadFeedingToday, loadMealDays } from './meals';

const DAY = '2027-01-07';
const [breakfast, dinner] = [8, 18].map((hour) => Date.parse(DAY) + hour * HOUR_MS);
const tuna = served(namedFood('Tuna'), { count: 1, size: { unit: 'can', kcal: 90, grams: 80 } });

/** What each part of the app makes of a dinner, after a breakfast of 114 kcal in a trial. */
async function countedAfter(fields) {
  const data = await openTestData();
  const { records } = data;
  const petId = await add(data, 'pet', samplePet());
  const pet = await records.get('pet', petId);
  const first = sampleMeal(petId, { at: breakfast });
  const trial = {
    ...RECORD_SAMPLES.trial.create(petId),
    startDay: '2027-01-01',
    foods: first.foods,
  };
  await add(data, 'trial', trial);
  await add(data, 'meal', first);
  await add(data, 'meal', sampleMeal(petId, { at: dinner, foods: [tuna], ...fields }));
  await saveReminderSettings(data.local, {
    ...(await loadReminderSettings(data.local)),
    meals: true,
  });

  const { intake, lastMeal } = await loadFeedingToday(records, pet, DAY, 'UTC');
  const days = await loadMealDays(records, petId, [DAY, DAY], 'UTC');
  const timeline = await loadTrialTimeline(
    records,
    await loadOpenTrial(records, petId),
    DAY,
    'UTC',
  );
  const csv = mealsCsv(days[0].meals, { petName: String, authorName: String, timeZone: 'UTC' });
  const [columns, , cells] = csv.split('\r\n').map((row) => row.split(','));
  return {
    kcal: intake.kcal,
    isLastFed: lastMeal.at === dinner,
    isJustFed: (await findRecentMeal(records, pet, dinner)) !== null,
    answersReminder: (await loadAgenda(data, DAY, 'UTC')).pets[0].recentMealsAt.includes(dinner),
    menus: (await records.menus({ petId })).length,
    foodsReported: foodsLogged(days).length,
    slips: timeline.slips.length,
    csv: ['grams', 'kcal', 'served', 'served_unit', 'share_eaten']
      .map((column) => cells[columns.indexOf(column)])
      .join(),
  };
}

test('half a meal counts for half, and the pet is fed', async () => {
  expect(await countedAfter({ eatenShare: 0.5 })).toEqual({
    kcal: 159,
    isLastFed: true,
    isJustFed: true,
    answersReminder: true,
    menus: 2,
    foodsReported: 2,
    slips: 1,
    csv: '40,45,1,can,0.5',
  });
});

const REFUSED = { reaction: { kind: 'refused', severity: 1 } };

test('a refused meal counts nowhere', async () => {
  expect(await countedAfter(REFUSED)).toEqual({
    kcal: 114,
    isLastFed: false,
    isJustFed: false,
    answersReminder: false,
    menus: 1,
    foodsReported: 1,
    slips: 0,
    csv: '0,0,1,can,0',
  });
});

test('a 2 g treat is counted and is a slip, but dinner is still due', async () => {
  expect(await countedAfter({ foods: [served(namedFood('Treat'), 2, 4000)] })).toMatchObject({
    kcal: 122,
    slips: 1,
    isJustFed: false,
    answersReminder: false,
  });
});

test('a refusal of the usual food is not among the meals of that food', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  for (const fields of [{ at: 1, ...REFUSED }, { at: 2 }, { at: 3, ...REFUSED }])
    await add(data, 'meal', sampleMeal(petId, fields));
  expect(await data.records.menus({ petId })).toMatchObject([
    { mealCount: 1, first: { at: 2 }, last: { at: 2 } },
  ]);
});
