import { AxeBuilder } from '@axe-core/playwright';
import { generateHistory } from '@pfs/dev-server/demo/history';
import { seedAccount } from '@pfs/dev-server/demo/seed-demo';
import { createHousehold, newEmail, signIn } from './support/account';
import { PHONE } from './support/chromium';
import { expect, test } from './support/fixtures';
import { screenVisits } from './support/screen-visits';

async function visitFirstRun(page, check) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  await check(page, 'sign-in');
  await signIn(page, newEmail());
  await check(page, 'household');
  await createHousehold(page);
  await page.getByRole('button', { name: 'Add pet' }).waitFor();
  await check(page, 'no pets');
  await page.getByRole('button', { name: 'Add pet' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
  await check(page, 'paywall');
}

async function visitHousehold(page, server, check) {
  const email = newEmail();
  const records = generateHistory({
    pets: 2,
    days: 21,
    now: Date.now(),
    timeZone: PHONE.timezoneId,
  });
  await seedAccount(server.context, email, records);
  await signIn(page, email);
  await page.getByText('kcal today').first().waitFor();

  for (const { path, shows } of screenVisits(records)) {
    // As the browser's Forward button does, which is far quicker than a page load.
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/${path}`);
    const main = page.getByRole('main');
    await expect(main.getByText(shows).or(main.getByLabel(shows)).first(), path).toBeVisible();
    await check(page, path);
  }
}

async function expectNoViolations(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function expectNothingOffScreen(page, name) {
  const offScreen = await page.getByRole('main').evaluate((main) =>
    [...main.querySelectorAll('[dir], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
  expect.soft(offScreen, name).toEqual([]);
}

async function withLargeText(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  return page;
}

test('accessibility: axe finds no violation on any screen, light or dark', async ({
  page,
  newDevice,
  server,
}) => {
  test.slow();
  await visitFirstRun(await newDevice(), expectNoViolations);
  await visitHousehold(page, server, expectNoViolations);
});

test('accessibility: every screen fits 320 px with 200% text', async ({
  page,
  newDevice,
  server,
}) => {
  await visitFirstRun(await withLargeText(await newDevice()), expectNothingOffScreen);
  await visitHousehold(await withLargeText(page), server, expectNothingOffScreen);
  await page.goto('/export/data');
  await expect(page.getByText('Meals (CSV)')).toHaveCSS('font-size', '34px');
});
