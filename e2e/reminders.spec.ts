import { signUp } from './support/account';
import { daysFromToday, reopenAt } from './support/clock';
import { addMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { addPet } from './support/pets';

test('reminders are opt-in, show what is due, and drop a meal once it is logged', async ({
  page,
}) => {
  const due = page.getByRole('region', { name: 'Due now' }).getByRole('button');
  await signUp(page);
  await addPet(page);
  await press(page, 'Other entry for Biscuit');
  await page.getByText('Vaccination', { exact: true }).click();
  await page.getByRole('textbox', { name: 'Vaccine' }).fill('Rabies');
  await page.getByLabel('Next due').fill(daysFromToday(4));
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Pets' })).toBeVisible();
  await expect(due).toHaveCount(0);

  await press(page, 'Settings');
  await press(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Meal times' }).click();
  await page.getByLabel('Biscuit, meal 1').fill('06:30');
  await page.getByRole('switch', { name: 'Vaccinations' }).click();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await press(page, 'Back');
  await expect(due.last()).toContainText('Rabies');

  await reopenAt(page, daysFromToday(1), '06:45');
  await expect(due).toHaveText([
    'Biscuit’s 6:30 meal isn’t logged',
    'Biscuit’s Rabies is due in 3 days',
  ]);
  await addMeal(page, 'Biscuit', { food: 'Kibble', amount: '100' });
  await expect(due).toHaveText(['Biscuit’s Rabies is due in 3 days']);
});
