import { expect, type Page } from '@playwright/test';
import { petCard } from './pets';

interface TypedMeal {
  food: string;
  amount: string;
  kcalPerKg?: string;
  reaction?: string;
  note?: string;
}

/** Types a free-text food over whatever the open meal form offers. */
export async function fillMeal(page: Page, { food, amount, kcalPerKg, reaction, note }: TypedMeal) {
  const change = page.getByRole('button').filter({ hasText: /^Change$/ });
  await page.getByRole('textbox', { name: 'Amount' }).waitFor();
  if (await change.isVisible()) await change.click();
  await page.getByRole('textbox', { name: 'Food' }).fill(food);
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  if (kcalPerKg) await page.getByRole('textbox', { name: 'Calories' }).fill(kcalPerKg);
  if (reaction) await page.getByRole('radio', { name: reaction }).click();
  if (note) await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

/** Starts and ends on the Pets tab. */
export async function addMeal(page: Page, petName: string, meal: TypedMeal) {
  await page.getByRole('button', { name: `Other entry for ${petName}` }).click();
  await fillMeal(page, meal);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(petCard(page, petName)).toContainText(meal.food);
}
