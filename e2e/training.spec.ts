import { signIn, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet, petCard } from './support/pets';

test.use({ hasTouch: true });

const clicker = (page) => page.getByRole('button', { name: 'Click', exact: true });

async function startSession(page, skill) {
  await page.getByRole('tab', { name: 'Training' }).click();
  await page.getByRole('button', { name: skill }).click();
}

test('acceptance 11: history shows 8 clicks, and is empty after a reinstall', async ({
  page,
  newDevice,
}) => {
  const email = await signUp(page);
  await addPet(page);
  const uploads = [];
  page.on('request', (request) => uploads.push(request.postData()));

  await startSession(page, 'Sit');
  await page.getByRole('button', { name: 'Next step' }).click();
  await expect(page.getByRole('heading', { name: 'Lure the sit' })).toBeVisible();
  await clicker(page).click({ clickCount: 6 });
  await clicker(page).tap();
  await clicker(page).press('Space');
  await page.getByRole('button', { name: 'Add a treat' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Saved on this device.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(page.getByText('8 clicks · 1 treat')).toBeVisible();
  expect(uploads.join()).not.toContain('clicks');

  const reinstalled = await newDevice();
  await signIn(reinstalled, email);
  await expect(petCard(reinstalled, 'Biscuit')).toBeVisible();
  await reinstalled.getByRole('tab', { name: 'Training' }).click();
  await expect(reinstalled.getByText('No sessions yet')).toBeVisible();
});

test('without Pro or a pet, the clicker fires on touch-down and stops by the clock', async ({
  page,
}) => {
  await page.clock.install();
  await signUp(page, { pro: false });
  await startSession(page, 'Recall');

  await clicker(page).hover();
  await page.mouse.down();
  await expect(page.getByText('1 click', { exact: true })).toBeVisible();
  await page.mouse.up();

  await page.clock.fastForward('20:00');
  await expect(page.getByText('Five minutes: time for a break')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Recall, Last practised' })).toBeVisible();
  await expect(page.getByText('1 click · 0 treats · 5 min')).toBeVisible();
});
