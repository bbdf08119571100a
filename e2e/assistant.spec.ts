import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { setPro, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet } from './support/pets';
import { openScanTab, typeBarcode } from './support/scans';

const QUESTIONS = '**/api/assistant/questions';
const EMERGENCY_REPLY = 'Contact an emergency vet now';

const input = (page) => page.getByRole('textbox', { name: 'Your question' });
const chat = (page) => page.getByRole('log', { name: 'Chat' });

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function ask(page, question) {
  await input(page).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

function recordQuestions(page) {
  const sent = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/assistant/questions')) sent.push(request.postDataJSON());
  });
  return sent;
}

test('acceptance 12: an emergency gets the fixed reply, without Pro or a network', async ({
  page,
  context,
}) => {
  const sent = recordQuestions(page);
  await signUp(page, { pro: false });
  await page.getByRole('tab', { name: 'Assistant' }).click();

  await ask(page, 'my cat ate a lily and is vomiting');
  await expect(chat(page).getByRole('alert')).toContainText(EMERGENCY_REPLY);
  await expect(page.getByRole('button', { name: 'Call 01202 509000' })).toBeInViewport();

  await button(page, 'Dismiss').click();
  await expect(chat(page)).not.toContainText(EMERGENCY_REPLY);

  await context.setOffline(true);
  await expect(input(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Emergency?' }).click();
  await expect(page.getByRole('dialog')).toContainText(EMERGENCY_REPLY);
  expect(sent).toEqual([]);
});

test('a question waits for consent, survives a failure, and gets the app’s own facts', async ({
  page,
}) => {
  const sent = recordQuestions(page);
  const question = 'Can he have cheese or raisins with this?';
  await signUp(page);
  await addPet(page, { sensitivities: ['dairy'] });
  await openScanTab(page);
  await typeBarcode(page, SAMPLE_PRODUCTS.lambKibble.barcode);
  await page.getByRole('button', { name: 'Ask the assistant' }).click();
  await expect(page.getByText(/^About .*Lamb/)).toBeVisible();

  await ask(page, question);
  await expect(page.getByRole('dialog')).toContainText('species, age, weight, sensitivities');
  await page.getByRole('button', { name: 'Don’t allow' }).click();

  await page.route(QUESTIONS, (route) => route.abort(), { times: 1 });
  await button(page, 'Ask now').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(sent).toEqual([]);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(chat(page).getByRole('alert')).toContainText('Can’t reach the server');
  await button(page, 'Edit question').click();
  await expect(input(page)).toHaveValue(question);

  await input(page).press('Enter');
  await expect(chat(page)).toContainText('This is a sample answer');
  await expect(input(page)).toHaveValue('');
  expect(sent[1].pet).toMatchObject({
    species: 'dog',
    weightKg: 20,
    sensitivities: ['dairy'],
    scannedFood: { kcalPerKg: 3500 },
  });
  expect(JSON.stringify(sent)).not.toContain('Biscuit');

  await page.reload();
  await expect(chat(page)).toContainText('This answer can be wrong and is not vet advice.');
  await expect(chat(page)).toContainText('Toxic to dogs: grapes');
  await expect(chat(page)).toContainText('“cheese” matches Biscuit’s sensitivity to dairy.');

  await button(page, 'Report this answer').click();
  const report = page.waitForRequest('**/api/assistant/reports');
  await button(page, 'It is wrong').click();
  expect((await report).postDataJSON()).toMatchObject({ reason: 'wrong', question });
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();

  await page.getByRole('button', { name: 'Delete this chat' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(chat(page)).toContainText('Ask about feeding Biscuit');
});

async function expectWayToVet(page) {
  await expect(button(page, 'Get emergency help')).toBeInViewport();
  await button(page, 'Get emergency help').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('button').first()).toHaveAccessibleName('Call Hill Street Vets');
  await button(sheet, 'Close').click();
}

test('no dead end: a question without an answer always shows the way to a vet', async ({
  page,
}) => {
  const email = await signUp(page, { pro: false });
  await openTab(page, 'Assistant');

  await test.step('the vet is saved with no pet and no Pro', async () => {
    await button(page, 'Emergency?').click();
    await button(page, 'Save your vet’s number').click();
    await page.getByRole('textbox', { name: 'Vet or clinic' }).fill('Hill Street Vets');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('020 7946 0018');
    await button(page, 'Save').click();
  });

  await test.step('paywall', async () => {
    await ask(page, 'How much should a kitten eat?');
    await expect(button(page, 'Restore purchase')).toBeVisible();
    await expectWayToVet(page);
    await button(page, 'Back').click();
    await expect(chat(page)).toContainText('Answers need Pro.');
    await expectWayToVet(page);
  });

  await test.step('no pet', async () => {
    await setPro(page, email, true);
    await button(page, 'See Pro').click();
    await expect(chat(page)).toContainText('Add a pet first');
    await expect(button(page, 'Add a pet')).toBeVisible();
    await expectWayToVet(page);
    await openTab(page, 'Pets');
    await addPet(page);
    await openTab(page, 'Assistant');
  });

  await test.step('failure and limit', async () => {
    await page.route(QUESTIONS, (route) => route.abort(), { times: 1 });
    await button(page, 'Ask now').click();
    await button(page, 'Allow').click();
    await expect(chat(page)).toContainText('Can’t reach the server');
    await expectWayToVet(page);

    const json = { code: 'rate-limited', message: 'You have asked a lot of questions.' };
    await page.route(QUESTIONS, (route) => route.fulfill({ status: 429, json }), { times: 1 });
    await button(page, 'Try again').click();
    await expect(chat(page)).toContainText(json.message);
    await expectWayToVet(page);
  });

  await test.step('assistant off', async () => {
    await page.route('**/api/auth/session', async (route) => {
      const session = await (await route.fetch()).json();
      session.profile.services.assistant = false;
      await route.fulfill({ json: session });
    });
    await page.reload();
    await expect(chat(page)).toContainText('The assistant is unavailable');
    await expectWayToVet(page);
    await page.unrouteAll({ behavior: 'wait' });
  });

  await test.step('an alarm on a small phone with large text, and asking anyway', async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    await expect(page.getByText('About Biscuit')).toBeVisible();
    await ask(page, 'he ate some chocolate');

    await expect(button(page, 'Emergency?')).toHaveText('Emergency?');
    await expect(chat(page).getByText(EMERGENCY_REPLY)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Call Hill Street Vets')).toBeInViewport({ ratio: 0.5 });
    await button(page, 'Not an emergency: ask anyway').click();
    await expect(chat(page)).toContainText('This is a sample answer');
    await expect(chat(page)).not.toContainText(EMERGENCY_REPLY);
  });
});

test('assistant keeps its pet, scan and draft, across tabs and a restart', async ({ page }) => {
  const sent = recordQuestions(page);
  const pet = (name) => page.getByRole('radio', { name });
  const answers = chat(page).getByText('This is a sample answer');
  await signUp(page);
  await addPet(page);
  await addPet(page, { name: 'Miso', species: 'Cat', weight: '4' });
  await openScanTab(page);
  await typeBarcode(page, SAMPLE_PRODUCTS.salmonKibble.barcode);
  await button(page, 'Ask the assistant').click();
  await expect(pet('Miso')).toBeChecked();

  await input(page).fill('Is this too rich?');
  await pet('Biscuit').click();
  await expect(input(page)).toHaveValue('');
  await expect(button(page, 'Stop asking about this scan')).toBeHidden();
  await pet('Miso').click();
  await openTab(page, 'Training');
  await openTab(page, 'Assistant');
  await page.reload();
  await expect(input(page)).toHaveValue('Is this too rich?');

  await test.step('a second question waits its turn, and a failure joins nothing', async () => {
    const held = new Promise((hold) => void page.route(QUESTIONS, hold, { times: 1 }));
    await button(page, 'Send').click();
    await button(page, 'Allow').click();
    await ask(page, 'How much a day?');
    await expect(chat(page).getByText('Writing an answer…')).toHaveCount(2);
    await (await held).abort();
    await expect(answers).toHaveCount(1);
    await expect(input(page)).toHaveValue('');
    const aboutMiso = { species: 'cat', scannedFood: { species: 'cat' } };
    expect(sent).toMatchObject([
      { question: 'Is this too rich?', pet: aboutMiso },
      { question: 'How much a day?', pet: aboutMiso },
    ]);
  });

  await page.reload();
  await expect(chat(page)).toContainText('Can’t reach the server');
  await pet('Biscuit').click();
  await expect(chat(page)).toContainText('Ask about feeding Biscuit');

  await ask(page, 'Is miso’s bowl too big?');
  await expect(page.getByRole('dialog')).toContainText('Which pet is this about?');
  await button(page, 'Miso').click();
  await expect(pet('Miso')).toBeChecked();
  await expect(answers).toHaveCount(2);
  expect(sent[2].pet).toMatchObject({ species: 'cat', scannedFood: null });
});
