import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { joinWithCode } from './support/account';
import { addMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { createInviteCode, press, refresh } from './support/household';
import { signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';
import { biscuit, pickFromGallery } from './support/scans';

const sign = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const row = (page: Page, name: RegExp) => page.getByRole('button', { name });

test('symptom: logged in four taps without a meal, then shared with its photo and exported', async ({
  page,
  server,
  newDevice,
}) => {
  await signInWith(page, server, [biscuit()]);
  const member = await newDevice();
  await joinWithCode(member, await createInviteCode(page));
  await addMeal(page, 'Biscuit', { food: 'Cheese', amount: '15' });

  await test.step('it takes four taps, offline', async () => {
    await page.context().setOffline(true);
    await press(page, 'Other entry for Biscuit');
    await page.getByRole('tab', { name: 'Symptom' }).click();
    await sign(page, 'Vomiting').click();
    await press(page, 'Save');
    await openPet(page, 'Biscuit');
    await expect(row(page, /^Vomiting/)).toHaveAccessibleName(/by you, Symptom · mild, Waiting/);
    await page.context().setOffline(false);
  });

  await test.step('it lists the new foods, and an urgent sign or note leads to help', async () => {
    await row(page, /^Vomiting/).click();
    await expect(page.getByRole('main')).toContainText(/New foods in the 14 days before.*Cheese/);
    const alarm = page.getByRole('button', { name: 'May be an emergency' });
    await sign(page, 'Swollen face').click();
    await expect(alarm).toBeInViewport();
    await sign(page, 'Swollen face').click();
    await expect(alarm).toBeHidden();
    await page.getByRole('textbox', { name: 'Note' }).fill('He ate some raisins');
    await alarm.click();
    await expect(page.getByRole('dialog')).toContainText('Contact an emergency vet now');
    await press(page, 'Close');
  });

  await test.step('another member sees its signs, stool and photo', async () => {
    await sign(page, 'Diarrhoea').click();
    await page.getByRole('radio', { name: '6 Mushy' }).click();
    await page.getByRole('radio', { name: 'Moderate' }).click();
    const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'pink' } });
    await pickFromGallery(page, await photo.png().toBuffer());
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
    await press(page, 'Save');
    await expect(row(page, /^Vomiting, diarrhoea/)).toBeVisible();
    await press(page, 'Back');
    await refresh(page);

    await refresh(member);
    await expect(petCard(member, 'Biscuit')).toContainText('Cheese');
    await openPet(member, 'Biscuit');
    await row(member, /^Vomiting, diarrhoea, mushy stool \(6 of 7\).*moderate, Photo/).click();
    await expect(member.getByLabel('Photo of the symptom').first()).toBeVisible();
  });

  await test.step('the household is now offered a spreadsheet of symptoms', async () => {
    await page.goto('/export/data');
    const download = page.waitForEvent('download');
    await press(page, /^Symptoms \(CSV\)/);
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '"vomiting, diarrhoea",2,mushy,6,He ate some raisins',
    );
  });
});
