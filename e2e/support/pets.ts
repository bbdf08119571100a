import { expect, type Page } from '@playwright/test';

const USUAL_PET = {
  name: 'Biscuit',
  species: 'Dog',
  weight: '20',
  birthDate: '2020-03-01',
  sensitivities: [] as string[],
};

export function petCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function addSensitivity(page: Page, tag: string) {
  const field = page.getByRole('textbox', { name: 'Another sensitivity' });
  await field.fill(tag);
  await field.press('Enter');
}

/** Unless told otherwise: a neutered adult dog of 20 kg. */
export async function fillPetForm(page: Page, differences: Partial<typeof USUAL_PET> = {}) {
  const pet = { ...USUAL_PET, ...differences };
  await page.getByRole('textbox', { name: 'Name' }).fill(pet.name);
  await page.getByLabel('Birth date').fill(pet.birthDate);
  await page.getByRole('textbox', { name: 'Weight' }).fill(pet.weight);
  for (const name of [pet.species, 'Male', 'Neutered'])
    await page.getByRole('radio', { name, exact: true }).click();
  for (const tag of pet.sensitivities) await addSensitivity(page, tag);
  return pet;
}

/** Starts and ends on the Pets tab. */
export async function addPet(page: Page, differences: Partial<typeof USUAL_PET> = {}) {
  await page.getByRole('button', { name: 'Add pet' }).click();
  const { name } = await fillPetForm(page, differences);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(petCard(page, name)).toBeVisible();
}

export async function openPet(page: Page, name: string, segment?: string) {
  await petCard(page, name).getByRole('button').first().click();
  if (segment) await page.getByRole('tab', { name: segment }).click();
}
