import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { DAY_MS } from '@pfs/core/values/days';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { DOG, mainFood } from '../packages/core/test/sample-plans';
import { signUp } from './support/account';
import { daysFromToday, reopenAt } from './support/clock';
import { expect, test } from './support/fixtures';
import { signInWith } from './support/household-seed';
import { fillPetForm, openPet, petCard } from './support/pets';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

function dogOf(weightKg: number) {
  const dog = newRecord('pet', { ...DOG, weightKg });
  const food = { ...mainFood({ kcalPerKg: 3500 }), amount: { per: 'meal', grams: 180 } };
  return [
    dog,
    newRecord('plan', { ...blankPlan(dog.id), kcalTarget: 1250, mainFood: food }, dog.id),
    newRecord('care', {
      petId: dog.id,
      at: Date.now() - 3 * DAY_MS,
      detail: { kind: 'weight', weightKg },
    }),
  ];
}

async function logWeight(page: Page, kg: string) {
  await button(page, 'Other entry').click();
  await page.getByRole('tab', { name: 'Weight' }).click();
  await field(page, 'Weight').fill(kg);
  await button(page, 'Save').click();
  await expect(petCard(page, 'Biscuit')).toContainText(`${kg} kg`);
}

test('weight goal: it sets the calories and the portion, and the chart holds each weight against the safe band', async ({
  page,
  server,
}) => {
  await signInWith(page, server, dogOf(25));
  await openPet(page, 'Biscuit', 'Plan');
  await button(page, 'Weight goal').click();
  await field(page, 'Goal weight').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByText('2 kg is far from the 25 kg')).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Goal weight').fill('20');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(button(page, 'Daily target, 662 kcal')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Portions' })).toContainText('95 g per meal');

  await reopenAt(page, daysFromToday(28), '09:00');
  await logWeight(page, '23.5');
  await expect(button(page, 'Log 95 g')).toBeVisible();
  await openPet(page, 'Biscuit', 'Care');
  await expect(page.getByText('Goal, 20 kg')).toBeVisible();
  await expect(page.getByText('Safe band, 1 to 2% a week')).toBeVisible();
  await expect(page.getByText('3.5 kg to lose. The loss is within the safe band.')).toBeVisible();

  await reopenAt(page, daysFromToday(110), '09:00');
  await logWeight(page, '20.1');
  await openPet(page, 'Biscuit', 'Plan');
  await expect(page.getByText('Biscuit is at the goal weight')).toBeVisible();
  await expect(button(page, 'Daily target, 1059 kcal')).toBeVisible();
});

test('the pet form queries a leap in weight, and mending it is no weight loss', async ({
  page,
  server,
}) => {
  await signInWith(page, server, dogOf(22));
  await openPet(page, 'Biscuit', 'Care');
  for (const [kg, answer] of [
    ['48', 'Yes, save it'],
    ['22', 'Yes, save it'],
    ['2.2', 'Yes, save it'],
    ['22', 'Yes, and delete the 2.2 kg'],
  ]) {
    await button(page, 'Edit Biscuit').click();
    await field(page, 'Weight').fill(kg);
    await button(page, 'Save').click();
    await expect(page.getByText(`Is ${kg} kg right?`)).toBeVisible();
    await button(page, answer).click();
  }
  await expect(button(page, 'Weight · ')).toContainText(['22 kg', '22 kg', '48 kg', '22 kg']);
  await expect(page.getByText('22 kg, the same as on')).toBeVisible();
  await expect(page.getByText('Ask a vet about this weight loss')).toBeHidden();
});

test('a puppy of a rough age is fed by its expected adult weight', async ({ page }) => {
  await signUp(page);
  await button(page, 'Add pet').click();
  await fillPetForm(page, { weight: '5' });
  await field(page, 'Or about').fill('10');
  await page.getByRole('radio', { name: 'Weeks' }).click();
  await field(page, 'Expected adult weight').fill('25');
  await button(page, 'Save').click();
  await openPet(page, 'Biscuit', 'Plan');
  await expect(page.getByText('Dog · about 10 weeks · 5 kg')).toBeVisible();
  await expect(button(page, 'Daily target, 759 kcal')).toBeVisible();
});
