import { namedFood } from '@pfs/core/food/food';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { DOG } from '../packages/core/test/sample-plans';
import { sampleMeal, samplePet } from '../packages/core/test/sample-records';
import { fillMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';

test.use({ locale: 'en-US' });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const save = (page: Page) =>
  button(page, /^Save$/)
    .last()
    .click();

test('cans and cups: the plan asks which can, one tap logs it, and only what is eaten counts', async ({
  page,
  server,
}) => {
  const pate = savedScan({
    name: 'Turkey Pâté',
    kcalPerKg: 800,
    servings: [
      { unit: 'can', kcal: 295, grams: 369 },
      { unit: 'can', kcal: 124, grams: 156 },
    ],
  });
  await signInWith(page, server, [newRecord('pet', samplePet()), pate]);
  const card = petCard(page, 'Miso');

  await openPet(page, 'Miso', 'Plan');
  await button(page, 'Turkey Pâté').click();
  await expect(page.getByText('Which size do you serve?')).toBeVisible();
  await radio(page, '5.5 oz can').click();
  await expect(page.getByRole('group', { name: 'Portions' })).toContainText('1 can per meal');

  await test.step('a pouch of 85 oz is queried', async () => {
    await button(page, 'Add food').click();
    await field(page, 'Food').fill('Tuna');
    await field(page, 'Amount a day').fill('2 pouches');
    await field(page, 'One pouch weighs').fill('85');
    await field(page, 'One pouch has').fill('70');
    await save(page);
    await expect(page.getByText('85 oz is a lot for one pouch')).toBeVisible();
    await button(page, 'Change it').click();
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();
  });

  await button(page, 'Log 1 can for Miso').click();
  await expect(card).toContainText('124 of 246 kcal today');

  await test.step('a quarter of a cup of another food, half eaten', async () => {
    await button(page, 'Other entry').click();
    await fillMeal(page, { food: 'Kibble', amount: '1/4 cup' });
    await field(page, 'One cup has').fill('400');
    await radio(page, 'Ate half').click();
    await save(page);
    await expect(card).toContainText('174 of 246 kcal today');
    await expect(button(page, 'Log 1 can Turkey Pâté')).toBeVisible();
  });

  await test.step('one and a half cans from the keypad and a chip, refused', async () => {
    await button(page, 'Other entry').click();
    await field(page, 'Amount').clear();
    await field(page, 'Amount').fill('1');
    await button(page, '1/2').click();
    await radio(page, 'Refused').click();
    await save(page);
    await expect(card).toContainText(/174 of 246.*fed .* by you.*ate half.*refused/i);
    await openPet(page, 'Miso');
    await expect(button(page, /1½ cans · not eaten, Refused/)).toBeVisible();
    await expect(button(page, /¼ cup · Ate half · 50 kcal/)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('pounds and ounces', async () => {
    await button(page, 'Other entry').click();
    await page.getByRole('tab', { name: 'Weight' }).click();
    await field(page, 'Weight').fill('9');
    await field(page, 'And ounces').fill('8');
    await save(page);
    await expect(card).toContainText('9.5 lb');
  });
});

test('typing follows a change of pet, and an edit of a saved meal outlives the app', async ({
  page,
  server,
}) => {
  const [cat, dog] = [newRecord('pet', samplePet()), newRecord('pet', DOG)];
  await page.clock.install();
  await signInWith(page, server, [
    cat,
    dog,
    newRecord('trial', {
      petId: cat.id,
      createdAt: 0,
      startDay: '2025-01-01',
      lengthDays: 56,
      foods: [namedFood('Rabbit')],
      endedAt: null,
    }),
    newRecord('meal', sampleMeal(cat.id, { at: Date.now() })),
  ]);

  await button(page, 'Other entry for Miso').click();
  await fillMeal(page, { food: 'Stolen sausage', amount: '2' });
  await page.clock.fastForward(5000);
  await button(page, 'Change pet').click();
  await button(page, /^Biscuit$/).click();
  await expect(page.getByRole('heading', { name: 'Log for Biscuit' })).toBeVisible();
  await save(page);
  await expect(petCard(page, 'Biscuit')).toContainText('Log 2 oz');

  await openPet(page, 'Miso');
  await button(page, /^Salmon kibble/).waitFor();
  await expect(button(page, 'Resume')).toBeHidden();
  await button(page, /^Salmon kibble/).click();
  await radio(page, 'Itching').click();
  await field(page, 'Note').fill('Scratched her');
  await page.clock.fastForward(5000);
  await expect(page.getByText('Resume edit')).toBeAttached();
  page.on('dialog', (warning) => void warning.accept());
  await page.reload();
  await expect(field(page, 'Note')).toHaveValue('Scratched her');
  await expect(radio(page, 'Itching')).toBeChecked();

  await test.step('the meal was a slip already, so nothing is asked', async () => {
    await save(page);
    await expect(page.getByText('Meal saved')).toBeVisible();
  });
});
