import { newRecord } from '@pfs/dev-server/demo/timeline';
import { productOf, SAMPLE_PRODUCTS } from '../dev/samples/products';
import { DOG } from '../packages/core/test/sample-plans';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { savedScan, signInWith } from './support/household-seed';
import { biscuit, openScanTab, verdictOf } from './support/scans';

const { chickenKibble, lambKibble, venisonKibble } = SAMPLE_PRODUCTS;

const rows = (within) => within.getByRole('button', { name: /^Sample Kitchen / });
const row = (page, { name }) => page.getByRole('button', { name });
const toggle = (page, name) => page.getByRole('checkbox', { name }).click();
const othersFor = (page, name) => page.getByRole('group', { name: `Others for ${name}` });

test('foods that fit: search gives verdicts, and filters by sensitivity, species and age', async ({
  page,
  server,
}) => {
  const birthDate = new Date(Date.now() - 100 * 86_400_000).toISOString().slice(0, 10);
  const puppy = newRecord('pet', { ...DOG, name: 'Pepper', birthDate });
  await signInWith(page, server, [biscuit('chicken'), puppy]);
  await openScanTab(page);
  await page.getByRole('tab', { name: 'Label' }).click();
  await press(page, 'Search');
  const box = page.getByRole('searchbox');

  for (const query of ['lamb and rice', 'lamb r', lambKibble.barcode]) {
    await box.fill('no such brand');
    await expect(page.getByText('Not in the catalogue yet')).toBeVisible();
    await box.fill(query);
    await expect(row(page, lambKibble)).toHaveAccessibleName(/Biscuit: .*No chicken listed/);
  }

  await box.fill('sample kitchen');
  await expect(row(page, chickenKibble)).toHaveAccessibleName(/Biscuit: Avoid, Lists chicken/);
  await expect(rows(page)).toHaveCount(5);
  await toggle(page, 'Cat foods too');
  await expect(rows(page)).toHaveCount(8);
  await toggle(page, 'Fits Biscuit');
  await expect(rows(page)).toHaveText(Array(3).fill(/Lamb|Venison|Pork/));
  await toggle(page, 'Fits Pepper');
  await expect(rows(page)).toHaveText([/Pork/]);

  await toggle(page, 'Fits Biscuit');
  await box.fill(chickenKibble.barcode);
  await expect(page.getByText('No match is known to fit Biscuit')).toBeVisible();
  await press(page, 'Show all matches');
  await row(page, chickenKibble).click();
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await expect(rows(othersFor(page, 'Biscuit'))).toHaveText(Array(3).fill(/Lamb|Venison|Pork/));

  await press(page, 'Report a wrong entry');
  await page.getByRole('radio', { name: 'Figures' }).click();
  await page.getByRole('textbox', { name: 'What the pack says' }).fill('Protein is 28%');
  await press(page, 'Send report');
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  expect(
    await server.context.db.selectFrom('catalogueReports').selectAll().execute(),
  ).toMatchObject([{ barcode: chickenKibble.barcode, wrong: 'figures', note: 'Protein is 28%' }]);
});

test('foods that fit: an Avoid offers the household’s own first, and with backup off asks before sending', async ({
  page,
  context,
  server,
}) => {
  const [avoided, own] = [chickenKibble, venisonKibble].map((food) => savedScan(productOf(food)));
  await signInWith(page, server, [biscuit('chicken', 'pork'), avoided, own]);
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await expect(page.getByRole('switch', { name: 'Cloud backup' })).not.toBeChecked();
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url()));

  await page.goto(`/scans/${avoided.id}`);
  const others = othersFor(page, 'Biscuit');
  await expect(others).toContainText('check the pack');
  await context.setOffline(true);
  await expect(others).toContainText('need a connection');
  await expect(rows(others)).toHaveText([/Venison & PotatoSaved · No chicken or pork listed/]);
  expect(sent.filter((url) => url.includes('chicken'))).toEqual([]);

  await context.setOffline(false);
  await press(page, 'Look in the catalogue');
  await expect(rows(others)).toHaveText([/Venison/, /Lamb & RiceCatalogue/]);
  await row(page, lambKibble).click();
  await expect(verdictOf(page, 'Biscuit')).toContainText('No chicken or pork listed');
  await press(page, 'Back');
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
});
