import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { addPet, addSensitivity, openPet, petCard } from './support/pets';
import { saveScan, verdictOf } from './support/scans';

const { chickenKibble, meatyPouch, venisonKibble } = SAMPLE_PRODUCTS;

test('new sensitivity: saved foods, the plan and the journal are re-checked at once', async ({
  page,
}) => {
  await signUp(page);
  await addPet(page);
  for (const food of [chickenKibble, meatyPouch, venisonKibble]) await saveScan(page, food);
  await page.getByRole('tab', { name: 'Pets' }).click();
  await openPet(page, 'Biscuit', 'Plan');
  await press(page, 'Choose food');
  await page.getByRole('dialog').getByRole('button', { name: chickenKibble.name }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await press(page, 'Back');
  await press(page, /^Log \d+ g/);
  await expect(petCard(page, 'Biscuit')).toContainText('Logged');

  await openPet(page, 'Biscuit');
  await press(page, 'Edit Biscuit');
  await addSensitivity(page, 'chicken');
  await press(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'plan has Sample Kitchen Chicken & Barley, which lists chicken',
  );
  const listed = page.getByRole('button', { name: chickenKibble.name });
  await expect(listed).toContainText(/Lists chicken.*In the plan · Saved/is);
  await expect(page.getByRole('button', { name: meatyPouch.name })).toContainText(
    /may hide chicken/i,
  );
  await expect(page.getByRole('button', { name: venisonKibble.name })).toBeHidden();
  await expect(page.getByText(/^Last eaten on \d/)).toBeVisible();

  await listed.click();
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await press(page, 'Back');
  await press(page, 'Done');
  await press(page, 'Foods eaten');
  await expect(page.getByRole('main')).toContainText(
    /Proteins.*Chicken1 meal.*Grains.*Wheat1 meal.*never logged.*venison/,
  );
});
