import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { scanAfter, typing } from '../../../../../packages/core/test/scan-steps';
import { add, remove } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';

test.each([
  ['went with its author’s account', { isErased: true, recipe: '' }],
  ['was corrected before the upgrade', { isErased: false, recipe: 'as first read' }],
])('each meal keeps its own amount and calories when its scan %s', async (_case, scan) => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  const scanId = await add(data, 'scan', scanAfter(typing('lamb, rice')));
  const food = { ...(await data.records.food(scanId)), recipe: scan.recipe };
  const helpings = [
    { amount: { grams: 50 }, kcalPerKg: 3500 },
    { amount: { grams: 200 }, kcalPerKg: 900 },
  ];
  for (const [at, helping] of helpings.entries())
    await add(data, 'meal', sampleMeal(petId, { at, foods: [{ ...food, ...helping }] }));
  if (scan.isErased) await remove(data, 'scan', scanId);

  const meals = await data.records.list('meal', { oldestFirst: true });
  expect(meals.flatMap(({ foods }) => foods)).toMatchObject(helpings);
});
