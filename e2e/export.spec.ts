import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { namedFood } from '@pfs/core/food/food';
import { dayOf, DAY_MS } from '@pfs/core/values/days';
import { seedAccount } from '@pfs/dev-server/demo/seed-demo';
import { sampleMeal, samplePet } from '../packages/core/test/sample-records';
import { newEmail, setPro, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { downloadWith, exportedPdfPages, pdfPages } from './support/pdf-text';
import { petCard } from './support/pets';

const NOTE = '=Hühnchen, рвота 🤮';
const daysAgo = (days) => Date.now() - days * DAY_MS;

async function signInWithRecords(page, server, { pro }) {
  const email = newEmail();
  const petId = randomUUID();
  const record = (type, fields) => ({ type, id: randomUUID(), fields });
  const care = (days, detail) => record('care', { petId, at: daysAgo(days), detail });
  const cheese = { ...namedFood('Cheddar'), amount: { grams: 12 }, kcalPerKg: null };
  const reaction = { kind: 'vomiting', severity: 2 };

  await seedAccount(server.context, email, [
    { type: 'pet', id: petId, fields: samplePet({ name: 'Łatka', sensitivities: ['beef'] }) },
    record('pet', samplePet({ name: 'Pixel' })),
    record('meal', sampleMeal(petId, { at: daysAgo(20) })),
    record('meal', sampleMeal(petId, { at: daysAgo(2), foods: [cheese], reaction, note: NOTE })),
    care(40, { kind: 'weight', weightKg: 4 }),
    care(2, { kind: 'weight', weightKg: 4.2 }),
    care(900, { kind: 'vaccination', name: 'Rabies', givenOn: '2023-05-01', dueOn: '2024-05-01' }),
  ]);
  await setPro(page, email, pro);
  await signIn(page, email);
  await expect(petCard(page, 'Łatka')).toBeVisible();
  return email;
}

test('vet report: a summary, then the journal and care log of the chosen days', async ({
  page,
  server,
}) => {
  await signInWithRecords(page, server, { pro: true });
  const [summary, ...details] = await exportedPdfPages(page);

  for (const words of [
    'Łatka',
    'Cat · female, neutered',
    'Sensitivities Beef',
    'Cheddar: 12 g',
    '4.2 kg, up 0.2 kg',
    'Vomiting · moderate New foods in the 14 days before: Cheddar, first logged',
    'Rabies overdue since 1 May 2024',
    'Nothing logged',
    'not veterinary advice',
    'Page 1 of',
  ]) {
    expect(summary).toContain(words);
  }
  for (const words of [
    'Salmon kibble 30 g 114 kcal',
    '=Hühnchen, рвота [U+1F92E]',
    'Weight 4.2 kg',
  ]) {
    expect(details.join()).toContain(words);
  }
  await expect(page.getByText('The PDF’s font lacks 🤮')).toBeVisible();

  const lastDay = page.getByLabel('To', { exact: true });
  await lastDay.fill('2020-01-01');
  await page.getByRole('button', { name: 'Download PDF' }).click();
  await expect(page.getByText('This is after the last day')).toBeVisible();

  await lastDay.fill(dayOf(daysAgo(10), 'UTC'));
  const earlier = (await pdfPages(await downloadWith(page, 'Download PDF'))).join();
  expect(earlier).toContain('Salmon kibble');
  expect(earlier).not.toContain('Cheddar');

  await page.getByRole('radio', { name: 'Pixel' }).click();
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
});

test('a lapsed user exports their records as JSON and CSV', async ({ page, server }) => {
  const email = await signInWithRecords(page, server, { pro: false });
  const textOf = async (name) => readFile(await (await downloadWith(page, name)).path(), 'utf8');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page).toHaveURL(/\/pro\b/);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();

  expect(JSON.parse(await textOf('Everything (JSON)'))).toMatchObject({
    user: { email },
    records: {
      pet: expect.arrayContaining([expect.objectContaining({ name: 'Łatka' })]),
      meal: [{ note: null }, { note: NOTE }],
      care: [{}, {}, {}],
    },
    thisDevice: { trainingSessions: [] },
  });
  expect(await textOf('Meals (CSV)')).toContain(`,Cheddar,12,,vomiting,2,"'${NOTE}",`);
  expect(await textOf('Care (CSV)')).toContain(
    'Łatka,2023-05-01,,vaccination,,,,Rabies,2024-05-01',
  );
});
