import type { Page } from '@playwright/test';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { joinWithCode, signUp } from './support/account';
import { daysFromToday, reopenAt } from './support/clock';
import { addMeal, fillMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { createInviteCode, press, refresh } from './support/household';
import { downloadWith, pdfPages } from './support/pdf-text';
import { addPet, openPet, petCard } from './support/pets';
import { openScanTab, saveScan, typeBarcode, verdictOf } from './support/scans';

const { chickenKibble, venisonKibble } = SAMPLE_PRODUCTS;

const openOnTrialDay = (page: Page, day: number) => reopenAt(page, daysFromToday(day), '12:00');
const card = (page: Page) => petCard(page, 'Biscuit');

async function scoreItch(page: Page, score: number) {
  await press(page, 'Score itch for Biscuit');
  await page.getByRole('radio', { name: String(score), exact: true }).click();
  await expect(card(page)).toContainText(`Itch ${score} today`);
}

test('food trial: eight weeks, a member’s slip, a challenge and the PDF', async ({
  page,
  newDevice,
}) => {
  await signUp(page);
  await addPet(page);
  await saveScan(page, venisonKibble);
  await page.getByRole('tab', { name: 'Pets' }).click();
  const inviteCode = await createInviteCode(page);

  await test.step('the owner sets it up to start tomorrow', async () => {
    await expect(card(page)).not.toContainText('trial');
    await openPet(page, 'Biscuit');
    await press(page, 'Food trial');
    await press(page, 'Start a food trial');
    await press(page, 'Start trial');
    await expect(page.getByRole('alert')).toHaveText('Name at least one food');
    await page.getByRole('checkbox', { name: venisonKibble.name }).click();
    await page.getByRole('textbox', { name: 'Allowed food' }).fill('Carrot');
    await page.getByLabel('First day').fill(daysFromToday(1));
    await press(page, 'Start trial');
    await expect(page.getByRole('main')).toContainText('Venison & Potato and Carrot');
  });

  await test.step('an itch score takes two taps', async () => {
    await openOnTrialDay(page, 1);
    await expect(card(page)).toContainText('Day 1 of 56');
    await scoreItch(page, 8);
    await refresh(page);
  });

  await test.step('a second member is told by a scan, and before logging a slip', async () => {
    const member = await newDevice();
    await joinWithCode(member, inviteCode);
    await openOnTrialDay(member, 12);
    await expect(card(member)).toContainText('Day 12 of 56');

    await press(member, 'Other entry for Biscuit');
    await fillMeal(member, { food: 'Cheese', amount: '20' });
    await press(member, 'Save');
    await expect(member.getByRole('dialog', { name: 'Not in the trial' })).toContainText('Cheese');
    await press(member, 'Log as a slip');
    await expect(card(member)).toContainText('Cheese');
    await refresh(member);

    await openScanTab(member);
    await typeBarcode(member, chickenKibble.barcode);
    await expect(verdictOf(member, 'Biscuit')).toContainText('Not in the trial');
    await member.close();
  });

  await test.step('after eight weeks a food comes back, and is no slip', async () => {
    await openOnTrialDay(page, 57);
    await scoreItch(page, 2);
    await press(page, /^Food trial/);
    await press(page, 'Bring a food back');
    await page.getByRole('textbox', { name: 'Food' }).fill('Beef');
    await press(page, 'Start watching');
    await expect(page.getByRole('heading', { name: 'Beef: day 1 of 14' })).toBeVisible();

    await openOnTrialDay(page, 61);
    await addMeal(page, 'Biscuit', { food: 'Beef', amount: '50', reaction: 'Itching' });
    await scoreItch(page, 7);
    await press(page, /^Food trial, Beef: day 5 of 14/);
    await press(page, 'Stop this food');
    await press(page, 'End trial');
    await page.getByRole('dialog').getByRole('button', { name: 'End trial' }).click();
    await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
  });

  await test.step('the app and the PDF tell the same story', async () => {
    const facts = [
      'Itch out of 10: start 8 (day 1)',
      'Beef up to 7 (day 61)',
      '1 slip, 1 reaction',
      'stopped on day 5',
      'Cheese',
    ];
    for (const fact of facts) await expect(page.getByRole('main')).toContainText(fact);
    await expect(page.getByRole('button', { name: /^Cheese, Day 12 .* by Member/ })).toBeVisible();
    await expect(page.getByRole('main').locator('canvas')).toBeVisible();

    const trialAddress = page.url();
    await openOnTrialDay(page, 100);
    await expect(card(page)).not.toContainText('trial');
    await page.goto(trialAddress);
    await press(page, 'Export PDF for the vet');
    const report = (await pdfPages(await downloadWith(page, 'Download PDF'))).join(' ');
    for (const fact of facts) expect(report).toContain(fact);
  });
});
