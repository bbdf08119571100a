import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Locator, Page } from '@playwright/test';
import { DOG, mainFood } from '../packages/core/test/sample-plans';
import { sampleMeal, samplePet } from '../packages/core/test/sample-records';
import { setPro } from './support/account';
import { fillMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** Nothing but these taps may be needed for the job. */
async function tapOnly(...controls: Locator[]) {
  for (const control of controls) await control.click();
}

function dogWithPlan() {
  const dog = newRecord('pet', DOG);
  const plan = {
    ...blankPlan(dog.id),
    mainFood: mainFood({ name: 'Lamb & Rice', kcalPerKg: 3500 }),
  };
  return [dog, newRecord('plan', plan, dog.id)];
}

test('one-tap meal: offline it logs once, undoes in one tap, and asks before a second', async ({
  page,
  server,
}) => {
  await signInWith(page, server, dogWithPlan());
  await page.context().setOffline(true);
  const card = petCard(page, 'Biscuit');
  const log = button(page, 'Log 151 g for Biscuit');

  await tapOnly(log);
  await expect(card).toContainText('Logged 151 g');
  await expect(card).toContainText('529 of 1059 kcal today');
  await tapOnly(button(page, 'Undo'));
  await expect(card).toContainText('No meals logged yet');

  await log.dblclick();
  await log.click();
  await expect(page.getByRole('dialog')).toContainText('Biscuit has just been fed');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(card).toContainText('529 of 1059 kcal today');

  await test.step('a reaction in four taps', async () => {
    await tapOnly(
      button(page, 'Biscuit, Dog'),
      button(page, 'Lamb & Rice'),
      page.getByRole('radio', { name: 'Itching' }),
      button(page, 'Save'),
    );
    await expect(
      button(page, /by you · 151 g · 529 kcal, Itching · mild, Waiting to sync/),
    ).toBeVisible();
    await button(page, 'Back').click();
    await expect(card).toContainText(/Fed \d+:\d\d by you/);
  });

  await test.step('a different amount in three taps', async () => {
    await tapOnly(button(page, 'Other entry'), field(page, 'Amount'));
    await field(page, 'Amount').fill('200');
    await tapOnly(button(page, 'Save'));
    await expect(card).toContainText('170 kcal over target');
  });
});

test('a scan is logged in three taps among two pets, repeating why it is Avoid', async ({
  page,
  server,
}) => {
  const pets = [
    newRecord('pet', { ...DOG, sensitivities: ['chicken'] }),
    newRecord('pet', samplePet()),
  ];
  const scan = savedScan({
    name: 'Farm Dinner',
    ingredients: ['Chicken', 'Rice'],
    kcalPerKg: 3700,
  });
  await signInWith(page, server, [...pets, scan]);
  await page.goto(`/scans/${scan.id}`);

  await tapOnly(button(page, 'Log as meal'), button(page, 'Biscuit, Dog'));
  await expect(page.getByRole('alert')).toContainText(/Avoid for Biscuit.*chicken/is);
  await expect(field(page, 'Amount')).toHaveValue('143');
  await tapOnly(button(page, 'Save'));
  await expect(page.getByText('Meal saved')).toBeVisible();
});

test('a draft is kept on leaving and while typing, then saves as one meal', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await signInWith(page, server, dogWithPlan());
  await openPet(page, 'Biscuit');
  await button(page, 'Add meal').click();
  await field(page, 'Amount').fill('15');
  await tapOnly(button(page, 'Back'), button(page, 'Resume draft'), button(page, 'Discard draft'));
  await expect(field(page, 'Amount')).toHaveValue('151');

  await fillMeal(page, { food: 'Leftovers', amount: '80' });
  await button(page, 'Back').click();

  await button(page, 'Resume draft, Leftovers').click();
  await field(page, 'Food').fill('Leftover rice');
  await page.clock.fastForward(5000);
  await expect(page.getByText('Leftover rice ·')).toBeAttached();
  await page.reload();
  await expect(field(page, 'Food')).toHaveValue('Leftover rice');
  await expect(field(page, 'Amount')).toHaveValue('80');

  await button(page, 'Save').evaluate((save: HTMLElement) => [1, 2, 3].forEach(() => save.click()));
  await expect(petCard(page, 'Biscuit')).toContainText('1 meal not counted');
  await openPet(page, 'Biscuit');
  await expect(button(page, 'Leftover rice')).toHaveAccessibleName(/80 g · not counted/);

  await tapOnly(button(page, 'Leftover rice'), button(page, /^Delete$/));
  await expect(page.getByText('No meals yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Leftover rice')).toBeVisible();
});

test('acceptance 06: without Pro, Add meal opens the paywall and a meal can still be deleted', async ({
  page,
  server,
}) => {
  const cat = newRecord('pet', samplePet());
  const email = await signInWith(page, server, [
    cat,
    newRecord('meal', sampleMeal(cat.id, { at: Date.parse('2025-05-01') })),
  ]);
  await setPro(page, email, false);
  await page.reload();
  await expect(button(page, 'Other entry').locator('svg')).toBeVisible();

  await openPet(page, 'Miso');
  await button(page, 'Add meal').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Salmon kibble').click();
  await expect(field(page, 'Amount')).not.toBeEditable();
  await button(page, 'Delete').click();
  await expect(page.getByText('No meals yet')).toBeVisible();
});

test('care: the usual walk and a weight take three taps each, and a due vaccination shows on the card', async ({
  page,
  server,
}) => {
  const dog = newRecord('pet', DOG);
  const lastWeek = { petId: dog.id, at: Date.now() - 7 * 24 * 3_600_000 };
  await signInWith(page, server, [
    dog,
    newRecord('care', { ...lastWeek, detail: { kind: 'walk', minutes: 40, distanceKm: 3.2 } }),
    newRecord('care', { ...lastWeek, detail: { kind: 'weight', weightKg: 20 } }),
  ]);
  const card = petCard(page, 'Biscuit');
  const [other, save] = [button(page, 'Other entry'), button(page, 'Save')];
  const tab = (name: string) => page.getByRole('tab', { name });

  await tapOnly(other, tab('Walk'), save);
  await tapOnly(other, tab('Weight'));
  await expect(field(page, 'Weight')).toBeFocused();
  await field(page, 'Weight').fill('19,2');
  await tapOnly(save);
  await expect(card).toContainText('19.2 kg');

  await test.step('an unlikely weight is queried, and typing is not dropped without a question', async () => {
    await tapOnly(other, tab('Weight'));
    await field(page, 'Weight').fill('44');
    await save.click();
    await expect(page.getByRole('dialog')).toContainText('Is 44 kg right?');
    await tapOnly(button(page, 'Change it'), tab('Vaccination'), button(page, 'Discard'));
  });

  await button(page, 'Rabies').click();
  await page.getByLabel('Date given').fill('2024-03-01');
  await tapOnly(button(page, '1 year'), save);
  await expect(card).toContainText('Rabies overdue since 1 Mar 2025');

  await openPet(page, 'Biscuit', 'Care');
  await expect(button(page, 'Walk · 40 min · 3.2 km')).toHaveCount(2);
  await expect(page.getByText('Ask a vet about this weight loss')).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });

  await tapOnly(button(page, 'Weight · 19.2 kg'), button(page, /^Delete$/), tab('Plan'));
  await expect(button(page, 'Daily target, 1059 kcal')).toBeVisible();
});
