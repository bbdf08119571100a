import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet } from './support/pets';

const lookUp = (page, food) => page.getByLabel('Kitchen food').fill(food);
const answer = (page, food, pets) =>
  page
    .getByRole('group', { name: food, exact: true })
    .getByRole('group', { name: pets, exact: true });

async function openKitchen(page) {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByLabel('Kitchen food')).toBeVisible();
}

test('kitchen food: answers for each pet and its sensitivities', async ({ page }) => {
  await signUp(page);
  await addPet(page, { sensitivities: ['dairy'] });
  await addPet(page, { name: 'Miso', species: 'Cat', weight: '4' });
  await openKitchen(page);

  await lookUp(page, 'can my dog eat chese');
  await expect(answer(page, 'Cheese', 'Biscuit')).toHaveText(/Never\s*Sensitive to dairy\.$/);
  await expect(answer(page, 'Cheese', 'Miso')).toContainText(/With care\s*A small cube/);

  await lookUp(page, 'Can Biscuit eat carrots?');
  await expect(answer(page, 'Carrot', 'Biscuit')).toContainText('A little');
  await expect(page.getByText('Cake and biscuits')).toBeHidden();

  await lookUp(page, 'chicken tikka');
  await expect(page.getByText('Not in the table: “tikka”')).toBeVisible();
  await expect(answer(page, 'Chicken', 'Biscuit and Miso')).toContainText('With care');
});

test('kitchen food: works without Pro, a pet or a network', async ({ page, context }) => {
  await signUp(page, { pro: false });
  await openKitchen(page);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Grapes' }).click();
  await expect(answer(page, 'Grapes', 'Dogs')).toContainText('Never');
  await expect(answer(page, 'Grapes', 'Cats')).toContainText('Never');

  await lookUp(page, 'durian');
  await expect(page.getByText('Not in the table: “durian”')).toBeVisible();
  await page.getByRole('button', { name: 'Already eaten?' }).click();
  await expect(page.getByRole('dialog')).toContainText(/emergency vet/);
});
