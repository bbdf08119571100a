import { readFile } from 'node:fs/promises';
import { emailedCode, joinWithCode, setPro, signIn, signUp } from './support/account';
import { addMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { createInviteCode, openHousehold, press, refresh } from './support/household';
import { addPet, petCard } from './support/pets';

test('what the confirmation said is what happens, or nothing does', async ({ page, newDevice }) => {
  const email = await signUp(page);
  await addPet(page);
  await addMeal(page, 'Biscuit', { food: 'Lamb stew', amount: '150' });
  const member = await newDevice();
  await joinWithCode(member, await createInviteCode(page));
  await expect(petCard(member, 'Biscuit')).toContainText('Lamb stew');

  await press(page, 'Settings');
  await press(page, 'Delete account and data');
  await expect(page.getByText(/Member becomes its owner/)).toBeVisible();
  await expect(page.getByText('People you have shared with lose 1 meal.')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Leave the pets’ meals/, checked: false }).click();
  await expect(page.getByText(/lose 1 meal/)).toBeHidden();
  await press(page, 'Email me a code to confirm');
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(await emailedCode(page, email));

  await openHousehold(member);
  await press(member, 'Leave household');
  await expect(member.getByText(/what they logged goes with it, unless/)).toBeVisible();
  await press(member, 'Leave');
  await press(member, 'Create household');
  await press(member, 'Bring them in');
  await press(member, 'Back');

  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('nothing was done');
  await expect(page.getByText(/Home and its cloud copy will be deleted/)).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account and data were deleted')).toBeVisible();

  await press(member, 'Renew Pro');
  await press(member, /^Subscribe/);
  await refresh(member);
  await expect(petCard(member, 'Biscuit')).toContainText('Lamb stew');
});

test('deleting an account warns of changes that the others haven’t got', async ({
  page,
  newDevice,
}) => {
  await signUp(page);
  await joinWithCode(await newDevice(), await createInviteCode(page));
  const backup = page.getByRole('switch', { name: 'Cloud backup' });
  const warning = page.getByText(/This device hasn’t sent \d changes?/);
  await press(page, 'Settings');
  await backup.click();
  await press(page, 'Back');
  await addPet(page);

  await press(page, 'Settings');
  await press(page, 'Delete account and data');
  await expect(warning).toBeVisible();
  await press(page, 'Back');
  await backup.click();
  await press(page, 'Delete account and data');
  await expect(page.getByText(/Member becomes its owner/)).toBeVisible();
  await expect(warning).toBeHidden();
});

test('a removed member is told why, and can export and erase their copy', async ({
  page,
  newDevice,
}) => {
  await signUp(page);
  await addPet(page);
  const member = await newDevice();
  const email = await joinWithCode(member, await createInviteCode(page));
  await expect(petCard(member, 'Biscuit')).toBeVisible();
  await refresh(page);
  await expect(page.getByText('Member joined.')).toBeVisible();
  await openHousehold(member);
  await member.getByRole('textbox', { name: 'Household name' }).fill('Upstairs');
  await press(member, 'Save names');
  await expect(member.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/settings/household');
  await expect(page.getByRole('textbox', { name: 'Household name' })).toHaveValue('Upstairs');
  await press(page, 'Cancel code');
  await expect(page.getByRole('group', { name: 'Invite code' })).toBeHidden();
  await press(page, 'Remove Member');
  await press(page, 'Remove from household');
  await expect(page.getByText('Member was removed')).toBeVisible();

  await member.reload();
  await expect(member.getByText('The owner of Upstairs removed you')).toBeVisible();
  await press(member, 'Your account and data');
  await press(member, 'Export my data');
  const download = member.waitForEvent('download');
  await press(member, /JSON/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Biscuit');
  await press(member, 'Back');
  await press(member, 'Erase from this device');
  await press(member, 'Erase and sign out');
  await expect(member.getByText('Erased from this device')).toBeVisible();

  await signIn(member, email);
  await press(member, 'Your account and data');
  await expect(member.getByRole('button', { name: /^Delete account/ })).toBeVisible();
  await expect(member.getByText(/copy of Upstairs/)).toBeHidden();
});

test('without Pro or backup, the cloud copy can be fetched and deleted, and sign-out knows', async ({
  page,
  newDevice,
}) => {
  const email = await signUp(page);
  await addPet(page);
  await refresh(page);
  await press(page, 'Settings');
  const reported = page.waitForResponse((reply) => /backupOn/.test(reply.request().postData()));
  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await reported;
  await setPro(page, email, false);
  await press(page, /^Sign out/);
  await expect(page.getByText(/records are backed up/)).toBeVisible();

  const tablet = await newDevice();
  await signIn(tablet, email);
  await press(tablet, 'Fetch cloud copy');
  await expect(petCard(tablet, 'Biscuit')).toBeVisible();
  await press(tablet, 'Settings');
  await press(tablet, /^Delete cloud copy/);
  await press(tablet, 'Delete from the server');
  await expect(tablet.getByText('Cloud copy deleted')).toBeVisible();

  await press(page, 'Erase and sign out');
  await expect(page.getByText(/Erasing loses \d changes? not yet backed up/)).toBeVisible();
});
