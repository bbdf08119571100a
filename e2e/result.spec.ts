import { blankPlan, newMainFood } from '@pfs/core/diary/feeding/plan';
import { foodOfScan } from '@pfs/core/reading/scan/label';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import { productOf, SAMPLE_PRODUCTS } from '../dev/samples/products';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { savedScan, signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';
import { biscuit, miso, openScanTab, typeLabel, verdictOf } from './support/scans';

const { chickenKibble, chickenPate, duckKibble, meatyPouch } = SAMPLE_PRODUCTS;

test('nutrient limit: a food is over it, within it or can’t be told until the maker’s figure is added', async ({
  page,
  server,
}) => {
  const over = savedScan(productOf(chickenPate));
  const untold = savedScan({ ...productOf(meatyPouch), phosphorusPct: null });
  await signInWith(page, server, [miso(), over, untold]);
  await openPet(page, 'Miso');
  await press(page, /^Edit/);
  await press(page, 'Add a nutrient limit from your vet');
  await page.getByRole('radio', { name: 'Phosphorus' }).click();
  await page.getByRole('radio', { name: 'At most' }).click();
  await page.getByRole('textbox', { name: 'Figure' }).fill('135');
  await page.getByRole('radio', { name: 'mg/100 kcal' }).click();
  await press(page, 'Add limit');
  await press(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeHidden();

  await page.goto(`/scans/${untold.id}`);
  await expect(verdictOf(page, 'Miso')).toHaveAccessibleName(
    /Caution, Phosphorus can’t be checked.*isn’t printed/,
  );
  await press(page, 'Add the maker’s figure for phosphorus');
  await expect(page.getByRole('textbox', { name: 'Phosphorus' })).toBeFocused();
  await page.keyboard.type('0,1');
  await press(page, 'Save corrections');
  await expect(verdictOf(page, 'Miso')).toHaveAccessibleName(
    /Suitable by data, Phosphorus is 122 mg.100 kcal, within the limit of 135/,
  );

  await page.goto(`/compare/${over.id},${untold.id}`);
  const cells = (name: string) => page.getByRole('list', { name }).getByRole('listitem');
  await expect(cells('Verdict for Miso')).toContainText(['Avoid', 'Suitable by data']);
  await expect(cells('from Miso’s vet')).toHaveText(['314 mgat least, over', '122 mgwithin']);
});

test('the answer leads under a Caution for figures, and one tap accepts the estimate', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInWith(page, server, [biscuit('wheat', 'dairy'), miso()]);
  await openScanTab(page);
  await page.getByRole('checkbox', { name: 'Miso' }).click();
  await typeLabel(page, duckKibble.label);
  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(
    'Biscuit, Caution, No wheat or dairy listed, Calories are not listed.',
  );

  await press(page, /^Use about 3\d{3} kcal/);
  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(
    /Suitable by data.*About 2\d\d g a day/,
  );
  await press(page, 'Check for Miso too');
  await expect(verdictOf(page, 'Miso')).toContainText('Made for dogs');
  await page.reload();
  await expect(verdictOf(page, 'Miso')).toBeVisible();

  await press(page, 'Share this result');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Biscuit: Suitable by data\nNo wheat or dairy listed',
  );
});

test('a prescribed food keeps its verdict, and stops warning on the pet’s card', async ({
  page,
  server,
}) => {
  const scan = savedScan(productOf(chickenKibble));
  const pet = biscuit('chicken');
  const mainFood = newMainFood({ ...foodOfScan(scan.id, scan.fields), kcalPerKg: null });
  await signInWith(page, server, [
    pet,
    scan,
    newRecord('plan', { ...blankPlan(pet.id), mainFood }, pet.id),
  ]);
  await expect(petCard(page, 'Biscuit')).toContainText('Avoid');
  await page.goto(`/scans/${scan.id}`);
  await press(page, 'My vet prescribed this for Biscuit');
  await press(page, 'My vet prescribed this');
  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(/Avoid, Lists chicken.*Prescribed/);

  await page.goto('/');
  await expect(petCard(page, 'Biscuit')).toContainText('Prescribed');
  await expect(petCard(page, 'Biscuit')).not.toContainText('Avoid');
});

test('example verdict: a newcomer sees one from sign-in, the empty Scan tab and the paywall', async ({
  page,
}) => {
  async function seeExample() {
    await press(page, 'See an example result');
    await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(
      /Avoid, Lists chicken: “chicken fat”/,
    );
    await expect(verdictOf(page, 'Rex')).toHaveAccessibleName(
      /Suitable by data, No wheat or dairy listed, About \d+ g a day/,
    );
    await press(page, 'Back');
  }

  await page.goto('/');
  await seeExample();
  await signUp(page, { pro: false });
  await openScanTab(page);
  await seeExample();
  await press(page, 'Add a pet');
  await expect(page.getByText('Know what goes in the bowl')).toBeVisible();
  await seeExample();
});
