import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  createHousehold,
  emailedCode,
  joinWithCode,
  setPro,
  signIn,
  signUp,
} from './support/account';
import { addMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { createInviteCode, openHousehold, press, refresh } from './support/household';
import { addPet, addSensitivity, openPet, petCard } from './support/pets';

async function shareBiscuit(owner: Page, member: Page) {
  const ownerEmail = await signUp(owner);
  await addPet(owner);
  await joinWithCode(member, (await createInviteCode(owner)).toLowerCase());
  await expect(petCard(member, 'Biscuit')).toBeVisible();
  return ownerEmail;
}

async function editBiscuit(page: Page, change: () => Promise<void>) {
  await openPet(page, 'Biscuit');
  await press(page, /^Edit/);
  await change();
  await press(page, 'Save');
  const journal = page.getByRole('tab', { name: 'Journal' });
  const afterNewSensitivity = page.getByRole('button', { name: 'Done' });
  await journal.or(afterNewSensitivity).waitFor();
  if (await afterNewSensitivity.isVisible()) await afterNewSensitivity.click();
  await journal.waitFor();
  await press(page, 'Back');
}

async function choosePortrait(page: Page) {
  const create = { width: 300, height: 300, channels: 3, background: 'sienna' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, /photo/i);
  await (await chooser).setFiles({ name: 'dog.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
}

/** Every byte in the site's private file system, where the database and photos are. */
function storedBytes(page: Page) {
  return page.evaluate(async () => {
    async function read(handle): Promise<string> {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
    }
    return read(await navigator.storage.getDirectory());
  });
}

test('acceptance 10: a meal appears for another member after a refresh, and a refused one on renewal', async ({
  page,
  newDevice,
}) => {
  const member = await newDevice();
  const ownerEmail = await shareBiscuit(page, member);

  await addMeal(page, 'Biscuit', { food: 'Lamb stew', amount: '150' });
  await refresh(page);
  await refresh(member);
  await expect(petCard(member, 'Biscuit')).toContainText(/by Owner.*Lamb stew/);

  await setPro(page, ownerEmail, false);
  await addPet(member, { name: 'Pepper' });
  await expect(
    member.getByRole('status').getByText('Changes not saved — Pro needed'),
  ).toBeVisible();
  await setPro(page, ownerEmail, true);
  await refresh(member);
  await refresh(page);
  await expect(petCard(page, 'Pepper')).toBeVisible();
});

test('offline edits merge: a sensitivity and a later weight both survive', async ({
  page,
  newDevice,
}) => {
  const member = await newDevice();
  await shareBiscuit(page, member);
  const devices = [page, member];

  for (const device of devices) await device.context().setOffline(true);
  await editBiscuit(page, () => addSensitivity(page, 'chicken'));
  await editBiscuit(member, () => member.getByRole('textbox', { name: 'Weight' }).fill('21'));
  await expect(page.getByText(/^1 change waiting · Last synced/)).toBeVisible();

  for (const device of devices) {
    await device.context().setOffline(false);
    await expect(device.getByText(/changes? waiting/)).toBeHidden();
  }
  await refresh(page);
  for (const device of devices) {
    await expect(petCard(device, 'Biscuit')).toContainText('21 kg');
    await openPet(device, 'Biscuit');
    await expect(device.getByText(/chicken/i).filter({ visible: true })).toBeVisible();
  }
});

test('backup off: no record reaches the server, and signing out keeps them', async ({ page }) => {
  const email = await signUp(page);
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'Cloud backup', checked: true }).click();
  await press(page, /^Household/);
  await expect(page.getByText(/sharing is disabled/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create invite code' })).toBeHidden();

  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await page.goto('/');
  await addPet(page);
  await editBiscuit(page, () => choosePortrait(page));
  await openPet(page, 'Biscuit', 'Care');
  await expect(page.getByRole('button', { name: /20 kg.*you$/ })).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, /^Sign out/);
  await expect(page.getByText(/Erasing loses \d changes not yet backed up/)).toBeVisible();
  await press(page, 'Keep and sign out');
  await signIn(page, email);

  await expect(petCard(page, 'Biscuit').locator('img')).toBeAttached();
  expect(requests.join('\n')).not.toMatch(/api\/sync|api\/media|Biscuit/);
});

test('a member brings their pet to a household, and takes a copy when removed', async ({
  page,
  newDevice,
}) => {
  await signUp(page);
  const code = await createInviteCode(page);
  const member = await newDevice();
  await signUp(member);
  await addPet(member, { name: 'Pepper' });

  await openHousehold(member);
  await member.getByRole('textbox', { name: 'Your name' }).fill('Lodger');
  await press(member, 'Save names');
  await press(member, 'Join another household');
  await member.getByRole('textbox', { name: 'Their invite code' }).fill(code);
  await member.getByRole('radio', { name: 'With my pets' }).click();
  await press(member, 'Join household');
  await expect(member.getByText(/its cloud copy will be deleted/)).toBeVisible();
  const carried = member.waitForResponse((reply) => /Pepper/.test(reply.request().postData()));
  await press(member, 'Leave and join');
  await carried;
  await refresh(page);
  await expect(petCard(page, 'Pepper')).toBeVisible();

  await openHousehold(page);
  await press(page, 'Remove Lodger');
  await press(page, 'Remove from household');
  await expect(page.getByRole('heading', { name: 'Members · 1 of 6' })).toBeVisible();
  await member.goto('/');
  await createHousehold(member);
  await expect(member.getByText('Add your first dog or cat')).toBeVisible();
  await press(member, 'Bring them in');
  await expect(petCard(member, 'Pepper')).toBeVisible();
});

test('account deletion clears the device, and leaves the other member only the pet', async ({
  page,
  newDevice,
}) => {
  const member = await newDevice();
  const email = await shareBiscuit(page, member);
  await editBiscuit(page, () => choosePortrait(page));
  await addMeal(page, 'Biscuit', { food: 'Lamb stew', amount: '150' });
  await refresh(page);
  await refresh(member);
  await expect(petCard(member, 'Biscuit').locator('img')).toBeAttached();
  expect(await storedBytes(page)).toContain('Lamb stew');

  await press(page, 'Settings');
  await press(page, 'Delete account and data');
  await expect(page.getByText(/Member becomes its owner/)).toBeVisible();
  await press(page, 'Email me a code to confirm');
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(await emailedCode(page, email));
  await press(page, 'Delete my account');

  await expect(page.getByText('Your account and data were deleted')).toBeVisible();
  expect(await storedBytes(page)).not.toMatch(/Biscuit|Lamb stew|JFIF/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
  await refresh(member);
  await expect(member.getByText(/You’re now its owner.*1 record that they had/)).toBeVisible();
  await expect(petCard(member, 'Biscuit')).toContainText('20 kg');
  await expect(petCard(member, 'Biscuit')).not.toContainText('Lamb stew');
  await expect(petCard(member, 'Biscuit').locator('img')).toHaveCount(0);
});
