import { setPro, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet, fillPetForm, openPet, petCard } from './support/pets';

test('acceptance 01: a new user sees the empty state and its add button', async ({ page }) => {
  await signUp(page, { pro: false });
  await expect(page.getByText('Add your first dog or cat')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add pet' })).toBeVisible();
});
