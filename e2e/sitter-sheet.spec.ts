import { randomUUID } from 'node:crypto';
import { blankPlan, newMainFood } from '@pfs/core/diary/feeding/plan';
import { seedAccount } from '@pfs/dev-server/demo/seed-demo';
import { foodWith } from '../packages/core/test/sample-foods';
import { sampleMedicine } from '../packages/core/test/sample-medicines';
import { samplePet } from '../packages/core/test/sample-records';
import { newEmail, setPro, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { downloadWith, pdfPages } from './support/pdf-text';
import { openPet } from './support/pets';

test('sitter sheet: one page of meals, medicines, what never to give and whom to call', async ({
  page,
  server,
}) => {
  const [email, petId] = [newEmail(), randomUUID()];
  const pate = foodWith({
    name: 'Duck pâté',
    ingredients: ['Duck'],
    servings: [{ unit: 'can', grams: 156, kcal: 200 }],
  });
  const mainFood = newMainFood({ ...pate, kcalPerKg: null });
  const insulin = sampleMedicine(petId, {
    startDay: '2024-01-01',
    instructions: 'Only once she has eaten',
  });
  await seedAccount(server.context, email, [
    { type: 'pet', id: petId, fields: samplePet({ sensitivities: ['beef'] }) },
    { type: 'plan', id: petId, fields: { ...blankPlan(petId), kcalTarget: 200, mainFood } },
    { type: 'medicine', id: randomUUID(), fields: insulin },
  ]);
  await signIn(page, email);
  await openPet(page, 'Miso');
  await page.getByRole('tab', { name: 'Plan' }).click();
  await press(page, /^Sheet for the sitter/);

  await test.step('the owner adds a note, a time and the missing vet, which are kept', async () => {
    await page.getByLabel('Note for the sitter').fill('The cans are under the sink.');
    await page.getByLabel('Meal 2').fill('20:00');
    await press(page, 'Add your vet');
    await page.getByLabel('Vet or clinic').fill('Riverside Vets');
    await page.getByLabel('Phone number').fill('020 7946 0123');
    await press(page, 'Save');
    await expect(page.getByText('Riverside Vets: 020 7946 0123')).toBeVisible();
    await page.reload();
  });

  const [sheet, ...overflow] = await pdfPages(await downloadWith(page, 'Download PDF'));
  expect(overflow).toEqual([]);
  for (const words of [
    '8:00 ½ can (78 g) of Duck pâté Medicine: Insulin, 2 units',
    '20:00 ½ can (78 g) of Duck pâté Medicine: Insulin, 2 units',
    'Only once she has eaten',
    'Never give Sensitive to Beef',
    'The cans are under the sink.',
    'Riverside Vets: 020 7946 0123',
  ]) {
    expect(sheet).toContain(words);
  }

  await test.step('it can be sent as a message too', async () => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await press(page, 'Share as text');
    await expect(page.getByText('Copied. Paste it into a message.')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('under the sink');
  });

  await test.step('without Pro it can be read, and sharing opens the paywall', async () => {
    await setPro(page, email, false);
    await page.reload();
    await expect(page.getByRole('main')).toContainText('Only once she has eaten');
    await press(page, 'Share as text');
    await expect(page).toHaveURL(/\/pro\b/);
  });
});
