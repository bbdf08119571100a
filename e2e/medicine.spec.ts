import { addMonths, instantOf } from '@pfs/core/values/days';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { sampleMedicine } from '../packages/core/test/sample-medicines';
import { samplePet } from '../packages/core/test/sample-records';
import { joinWithCode, setPro } from './support/account';
import { PHONE } from './support/chromium';
import { daysFromToday, reopenAt } from './support/clock';
import { expect, test } from './support/fixtures';
import { createInviteCode, press, refresh } from './support/household';
import { signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('medicine: two members give insulin, are stopped from doubling it, and are told when they have', async ({
  page,
  server,
  newDevice,
}) => {
  const timeZone = PHONE.timezoneId;
  const day = daysFromToday(1);
  const cat = newRecord('pet', samplePet());
  await signInWith(page, server, [
    cat,
    newRecord('medicine', sampleMedicine(cat.id, { timeZone, startDay: day })),
  ]);
  const member = await newDevice();
  await joinWithCode(member, await createInviteCode(page));
  const both = [page, member];
  const [card, membersCard] = both.map((each) => petCard(each, 'Miso'));

  async function give(by: Page, warning: string, answer: string) {
    await press(by, 'Give Insulin to Miso');
    await expect(by.getByRole('dialog')).toContainText(warning);
    await press(by, answer);
  }

  await test.step('the member’s screen is out of date, so Give syncs first', async () => {
    await expect(membersCard).toBeVisible();
    for (const each of both) await reopenAt(each, day, '08:00');
    await refresh(member);
    await expect(membersCard).toContainText('Insulin · 2 unitsDue at 8:00');
    // The server's clock hasn't moved.
    await give(page, 'This phone’s clock is wrong', 'Log this dose');
    await expect(card).toContainText(/Given at 8:0\d by you.*Next dose at 20:00/);
    await refresh(page);
    await give(member, 'Insulin was already given', 'Don’t log it');
    await expect(membersCard).toContainText(/Given at 8:0\d by (?!you)/);
  });

  await test.step('in the evening both are offline, and both give it', async () => {
    for (const each of both) {
      await each.context().setOffline(true);
      await each.clock.setSystemTime(instantOf(day, '20:00', timeZone));
      await each.clock.fastForward(10_000);
      await give(each, 'Someone else may have given it', 'Log this dose');
      await expect(petCard(each, 'Miso')).toContainText('The others can’t see this dose yet');
    }
    for (const each of [page, member, page]) {
      await each.context().setOffline(false);
      await refresh(each);
    }
    for (const each of [card, membersCard])
      await expect(each.getByRole('alert')).toContainText(/Insulin is logged twice.*call your vet/);
  });

  await test.step('a new amount leaves the history as it was, and stopping ends it for both', async () => {
    await press(page, /^Insulin · 2 units/);
    await press(page, 'Edit Insulin');
    await field(page, 'Dose').fill('3 units');
    await press(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Insulin · 3 units' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Insulin · 2 units' })).toHaveText([
      /Logged twice/,
      /Logged twice/,
      /by you$/,
    ]);
    await press(page, 'Stop Insulin');
    await press(page, 'Stop it');
    await press(page, 'Back');
    await refresh(page);
    await refresh(member);
    await expect(membersCard).not.toContainText('Next dose');
  });
});

test('medicine: a monthly chew takes one tap, stays off the card until it is due, and has its flavouring checked', async ({
  page,
  server,
}) => {
  const email = await signInWith(page, server, [
    newRecord('pet', samplePet({ sensitivities: ['beef'] })),
  ]);
  const card = petCard(page, 'Miso');
  await press(page, 'Other entry for Miso');
  await page.getByRole('tab', { name: 'Medicine' }).click();
  await press(page, 'Add medicine');
  await field(page, 'Name').fill('Flea chew');
  await field(page, 'Dose').fill('½ chew');
  await choose(page, 'Less often');
  await field(page, 'Every').fill('1');
  await choose(page, 'Months');
  await field(page, 'Flavouring').fill('BEEF flavour');
  await expect(page.getByText(/Lists beef.*Only your vet should stop/s)).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Flea chew · ½ chew' })).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Give Flea chew to Miso');
  await press(page, 'Undo');
  await expect(card).toContainText('Due today');
  await card.getByRole('button', { name: 'Give Flea chew' }).dblclick();
  await expect(card).toContainText(/Given at .* by you/);
  await expect(card.getByRole('alert')).toBeHidden();

  await reopenAt(page, daysFromToday(10), '09:00');
  await expect(card).toContainText('No meals logged yet');
  await expect(card).not.toContainText('Flea chew');
  await setPro(page, email, false);
  await reopenAt(page, addMonths(daysFromToday(0), 1), '07:00');
  await expect(card).toContainText(/Due today.*can’t be logged without Pro/);
});

test('a due vaccination is marked as given, and a double tap on Delete goes back one screen', async ({
  page,
  server,
}) => {
  const cat = newRecord('pet', samplePet());
  const detail = {
    kind: 'vaccination',
    name: 'FVRCP',
    givenOn: '2024-03-01',
    dueOn: '2025-03-01',
  } as const;
  await signInWith(page, server, [
    cat,
    newRecord('care', { petId: cat.id, at: Date.parse(detail.givenOn), detail }),
  ]);
  await openPet(page, 'Miso', 'Care');
  await press(page, 'Given: FVRCP');
  await page.getByLabel('Date given').fill(daysFromToday(-3));
  await expect(page.getByLabel('Next due', { exact: true })).toHaveValue(
    addMonths(daysFromToday(-3), 12),
  );
  await press(page, 'Save');
  const rows = page.getByRole('button', { name: 'Vaccination · FVRCP' });
  await expect(rows).toHaveCount(2);
  await expect(page.getByText('Overdue', { exact: true })).toBeHidden();

  for (const [left, delay] of [
    [1, 0],
    [0, 120],
  ]) {
    await rows.first().click();
    await page.getByRole('button', { name: 'Delete', exact: true }).dblclick({ delay });
    await expect(rows).toHaveCount(left);
    await expect(page.getByRole('tab', { name: 'Care' })).toBeVisible();
  }
});
