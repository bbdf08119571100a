import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { DOG } from '../packages/core/test/sample-plans';
import { samplePet } from '../packages/core/test/sample-records';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { addPet, openPet, petCard } from './support/pets';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const portions = (page: Page) => page.getByRole('group', { name: 'Portions' });

async function fillSheet(page: Page, fields: Record<string, string>) {
  const sheet = page.getByRole('dialog');
  for (const [name, text] of Object.entries(fields))
    await sheet.getByRole('textbox', { name }).fill(text);
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
}

test('acceptance 02: a neutered 20 kg dog needs 1059 kcal, and an edited target survives a new weight', async ({
  page,
}) => {
  await signUp(page);
  await addPet(page);
  await openPet(page, 'Biscuit', 'Plan');
  await button(page, 'How this was estimated').click();
  await expect(page.getByText('662 × 1.6 = 1059 kcal')).toBeVisible();

  await button(page, 'Daily target, 1059 kcal').click();
  await fillSheet(page, { 'Calories a day': '900' });
  await button(page, 'Edit Biscuit').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('25');
  await button(page, 'Save').click();
  await button(page, 'Yes, save it').click();
  await expect(button(page, 'Daily target, 900 kcal, edited')).toBeVisible();
  await expect(page.getByText('Estimate: 1252 kcal')).toBeVisible();

  await button(page, 'Recalculate daily target').click();
  await expect(button(page, 'Daily target, 1252 kcal')).not.toContainText('edited');
});

test('acceptance 03: 3500 kcal/kg gives 303 g a day and 151 g a meal, and another food starts afresh', async ({
  page,
  server,
}) => {
  const topper = savedScan({
    name: 'Chicken Topper',
    ingredients: ['Chicken'],
    completeness: 'complementary',
    proteinPct: 10.5,
    fatPct: 6.5,
    fibrePct: 0.7,
    ashPct: 2.3,
    moisturePct: 76,
  });
  await signInWith(page, server, [
    newRecord('pet', { ...DOG, sensitivities: ['chicken'] }),
    topper,
  ]);
  await page.context().setOffline(true);
  await openPet(page, 'Biscuit', 'Plan');
  await expect(page.getByRole('heading', { name: "Enter the food's kcal/kg" })).toBeVisible();

  await page.getByRole('textbox', { name: 'Calories' }).fill('380');
  await button(page, 'Save').click();
  await expect(page.getByText('Is it the figure per cup')).toBeVisible();
  await button(page, 'Yes, save it').click();
  await button(page, 'Calories, 380 kcal/kg').click();
  await fillSheet(page, { Calories: '3,500' });
  await expect(portions(page)).toContainText('151 g per meal');
  await expect(portions(page)).toContainText('2 meals · 303 g a day');

  await button(page, 'Grams per meal').click();
  await fillSheet(page, { Amount: '140' });
  await expect(button(page, 'Grams per day, 280 g, edited')).toBeVisible();

  await button(page, 'Food, Usual food').click();
  await fillSheet(page, { Food: 'Farm kibble' });
  await expect(button(page, 'Calories, 3500 kcal/kg')).toBeVisible();
  await expect(button(page, 'Grams per day, 280 g, edited')).toBeVisible();

  await button(page, 'Food, Farm kibble').click();
  await page.getByRole('textbox', { name: 'Food' }).fill('Chick');
  await button(page, 'Chicken Topper').click();
  await button(page, 'Save').click();
  await button(page, 'Another food').click();
  await button(page, 'Use the estimate').click();
  await expect(portions(page)).toContainText('477 g per meal');
  await expect(button(page, 'Calories, 1111 kcal/kg, estimated')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/Avoid for Biscuit.*chicken/is);
  await expect(page.getByText('Not a complete food')).toBeVisible();
  await button(page, 'Back').click();
  await expect(petCard(page, 'Biscuit')).toContainText('Avoid for Biscuit: Chicken Topper');
});

test('mixed plan: two pouches leave 24 g of kibble, and one tap logs both as one meal', async ({
  page,
  server,
}) => {
  const kibble = savedScan({
    name: 'Salmon Kibble',
    kcalPerKg: 3800,
    servings: [{ unit: 'cup', kcal: 420, grams: null }],
  });
  await signInWith(page, server, [newRecord('pet', samplePet()), kibble]);
  await openPet(page, 'Miso', 'Plan');
  await button(page, 'Daily target').click();
  await fillSheet(page, { 'Calories a day': '234' });
  await button(page, 'Salmon Kibble').click();

  await button(page, 'Add food').click();
  await page.getByRole('textbox', { name: 'Food' }).fill('Tuna pouch');
  await page.getByRole('radio', { name: 'kcal/100 g' }).click();
  await button(page, 'Cans, cups').click();
  await page.getByRole('radio', { name: 'Pouches' }).click();
  await fillSheet(page, { 'Amount a day': '2', 'One pouch weighs': '85', Calories: '85' });
  await expect(button(page, 'Grams per day, 24 g, about 0.21 cups')).toBeVisible();

  await page.getByRole('switch', { name: 'Treat allowance' }).click();
  await expect(portions(page)).toContainText('17 g a day');

  await button(page, 'Back').click();
  await button(page, 'Log 9 g + 1 pouch for Miso').click();
  await expect(petCard(page, 'Miso')).toContainText('106 of 234 kcal today');
  await openPet(page, 'Miso');
  await expect(button(page, 'Salmon Kibble + Tuna pouch')).toHaveCount(1);
});

test('a pregnancy’s target is queried once the pregnancy is over', async ({ page, server }) => {
  const cat = newRecord('pet', samplePet({ neutered: false, breeding: 'pregnant' }));
  await signInWith(page, server, [
    cat,
    newRecord('plan', { ...blankPlan(cat.id), kcalTarget: 450 }, cat.id),
  ]);
  await openPet(page, 'Miso');
  await button(page, 'Edit Miso').click();
  await page.getByRole('radio', { name: 'Neither' }).click();
  await button(page, 'Save').click();
  await button(page, 'Edit Miso').waitFor();
  await button(page, 'Back').click();

  const card = petCard(page, 'Miso');
  await expect(card).toContainText('450 kcal a day was set while Miso was pregnant');
  await button(page, 'Use 288 kcal').click();
  await expect(card).toContainText('0 of 288 kcal');
  await expect(card).not.toContainText('pregnant');
});
