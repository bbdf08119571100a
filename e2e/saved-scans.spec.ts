import { productOf, SAMPLE_PRODUCTS, type SampleProduct } from '../dev/samples/products';
import { setPro } from './support/account';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { miso, openScanTab } from './support/scans';

const { chickenPate, meatyPouch, salmonKibble, lambKibble } = SAMPLE_PRODUCTS;
const saved = (...foods: SampleProduct[]) => foods.map((food) => savedScan(productOf(food)));

test('acceptance 05: three of four saved scans are compared, as fed and as dry matter', async ({
  page,
  server,
}) => {
  const compared = [chickenPate, meatyPouch, salmonKibble];
  await signInWith(page, server, [miso('chicken'), ...saved(...compared)]);
  await openScanTab(page);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Pet food' }).fill('kitchen LAM');
  await page.getByRole('checkbox', { name: 'Dog foods too' }).click();
  await page.getByRole('button', { name: lambKibble.name }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Saved, open saved scans' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(4);

  await page.getByRole('searchbox').fill('GRAVY');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('button', { name: 'Compare' })).toBeDisabled();
  for (const { name } of compared) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name: lambKibble.name })).toBeDisabled();
  await expect(page.getByText('Three is the most')).toBeVisible();
  await page.getByRole('button', { name: 'Compare 3' }).click();

  const cells = (name: string) => page.getByRole('list', { name }).getByRole('listitem');
  await expect(
    page.getByRole('group', { name: 'Compared foods' }).getByRole('button'),
  ).toContainText(compared.map(({ name }) => name));
  await expect(cells('Verdict for Miso').first()).toHaveText('AvoidLists chicken');
  await expect(cells('Flagged ingredients')).toContainText([
    'Chicken liver',
    'animal derivatives',
    'None listed',
  ]);
  await expect(cells('Protein')).toHaveText(['10%at least', '8.5%', '34%at least, highest']);
  await page.getByRole('radio', { name: 'Dry matter' }).click();
  await expect(cells('Protein')).toHaveText(['45.5%at least', '47.2%highest', '37.4%at least']);
});

test('acceptance 07: without Pro, two saved scans compare in five taps and can be deleted', async ({
  page,
  server,
}) => {
  const email = await signInWith(page, server, [miso(), ...saved(chickenPate, salmonKibble)]);
  await setPro(page, email, false);
  await page.goto('/');

  await openScanTab(page);
  await expect(page.getByRole('heading', { name: 'New scans need Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Saved scans' }).click();
  await page.getByRole('checkbox', { name: chickenPate.name }).click();
  await page.getByRole('checkbox', { name: salmonKibble.name }).click();
  await page.getByRole('button', { name: 'Compare 2' }).click();
  await expect(page.getByRole('list', { name: 'Calories' }).getByRole('listitem')).toHaveText([
    '1050',
    '3800highest',
  ]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Delete .*Chicken Dinner/ }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Compare' })).toBeDisabled();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Type barcode' }).click();
  await expect(page).toHaveURL(/\/pro$/);
});
