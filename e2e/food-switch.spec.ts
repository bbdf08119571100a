import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { DOG, mainFood } from '../packages/core/test/sample-plans';
import { daysFromToday, reopenAt } from './support/clock';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';

const button = (page: Page, name: string) => page.getByRole('button', { name });

function dogOnLamb() {
  const dog = newRecord('pet', DOG);
  const plan = { ...blankPlan(dog.id), mainFood: mainFood({ name: 'Lamb', kcalPerKg: 3500 }) };
  const venison = savedScan({
    name: 'Venison',
    ingredients: ['Venison', 'Potato'],
    kcalPerKg: 4000,
  });
  return [dog, newRecord('plan', plan, dog.id), venison];
}

test('food switch: the card and one tap follow the day, and a hold moves the trial that waits for it', async ({
  page,
  server,
}) => {
  await signInWith(page, server, dogOnLamb());
  const card = petCard(page, 'Biscuit');
  await openPet(page, 'Biscuit', 'Plan');
  await button(page, 'Switch food').click();
  await page.getByRole('textbox', { name: 'Food' }).fill('Ven');
  await button(page, 'Start the switch').click();
  await expect(page.getByRole('alert')).toHaveText("Enter the food's kcal/kg");
  await button(page, 'Venison').click();
  await button(page, 'Start the switch').click();
  await expect(page.getByRole('listitem')).toContainText([
    '113 g + 33 g',
    '76 g + 66 g',
    '38 g + 99 g',
    '132 g',
  ]);

  await button(page, 'Start a food trial when it ends').click();
  await expect(page.getByLabel('First day')).toHaveValue(daysFromToday(6));
  await button(page, 'Start trial').click();
  await expect(page.getByRole('heading', { name: 'Starts in 6 days' })).toBeVisible();

  await reopenAt(page, daysFromToday(2), '08:00');
  await button(page, 'Log 76 g + 66 g').click();
  await expect(card).toContainText('530 of 1059 kcal');
  await button(page, 'Switch, day 3 of 7: half old, half new').click();
  await button(page, 'Hold this step').click();
  await button(page, '3 more days').click();
  await expect(button(page, 'End the hold')).toBeVisible();

  await reopenAt(page, daysFromToday(4), '08:00');
  await expect(card).toContainText('Starts in 5 days');
  await expect(button(page, 'Log 76 g + 66 g')).toBeVisible();
  await button(page, 'Switch, held at day 3 of 7').click();
  await button(page, 'End the hold').click();
  await expect(button(page, 'Hold this step')).toBeVisible();

  await reopenAt(page, daysFromToday(9), '08:00');
  await expect(card).toContainText('Day 2 of 56');
  await button(page, 'Log 132 g').click();
  await expect(card).toContainText('Logged 132 g');
  await expect(card).not.toContainText('Switch');
});

test('food switch: starting a trial offers to plan its food, at once or gradually', async ({
  page,
  server,
}) => {
  await signInWith(page, server, dogOnLamb());
  await openPet(page, 'Biscuit');
  await button(page, 'Food trial').click();
  await button(page, 'Start a food trial').click();
  await page.getByRole('checkbox', { name: 'Venison' }).click();
  await button(page, 'Start trial').click();

  await button(page, 'Plan Venison').click();
  await expect(page.getByText('plan still has Lamb')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Switch gradually, then start').click();
  const slipWarning = page.getByText('Each meal with Lamb');
  await expect(slipWarning).toBeAttached();
  await button(page, 'Start the switch').click();
  await expect(page.getByRole('group', { name: 'Food switch' })).toContainText(
    'The food trial starts on',
  );
  await expect(slipWarning).not.toBeAttached();

  await page.goto('/');
  await expect(petCard(page, 'Biscuit')).toContainText('Starts in 6 days');
  await button(page, 'Log 113 g + 33 g').click();
  await expect(petCard(page, 'Biscuit')).toContainText('528 of 1059 kcal');
});

test('food switch: a label with calories only for two sizes of can is asked which', async ({
  page,
  server,
}) => {
  const loaf = savedScan({
    name: 'Duck Loaf',
    kcalPerKg: null,
    servings: [
      { unit: 'can', kcal: 530, grams: 400 },
      { unit: 'can', kcal: 265, grams: 200 },
    ],
  });
  await signInWith(page, server, [...dogOnLamb(), loaf]);
  await openPet(page, 'Biscuit', 'Plan');
  await button(page, 'Switch food').click();
  await button(page, 'Duck Loaf').click();
  await button(page, 'Start the switch').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a size, or enter the kcal/kg');
  await page.getByRole('radio', { name: '200 g can' }).click();
  await button(page, 'Start the switch').click();
  await button(page, 'Back').click();
  await button(page, 'Log 113 g + ½ can').click();
  await expect(petCard(page, 'Biscuit')).toContainText('528 of 1059 kcal');
});
