import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet } from './support/pets';
import { openScanTab, typeBarcode } from './support/scans';

const QUESTIONS = '**/api/assistant/questions';
const EMERGENCY_REPLY = 'Contact an emergency vet now';

const input = (page) => page.getByRole('textbox', { name: 'Your question' });
const chat = (page) => page.getByRole('log', { name: 'Chat' });

async function ask(page, question) {
  await input(page).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

function recordQuestions(page) {
  const sent = [];
  page.on('request', (request) => {
    if (request.url().includes('/api/assistant/')) sent.push(request.postDataJSON());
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

  await ask(page, 'How much should a kitten eat?');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(input(page)).toHaveValue('How much should a kitten eat?');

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

  await ask(page, question);
  await expect(page.getByRole('dialog')).toContainText('species, age, weight, sensitivities');
  await page.getByRole('button', { name: 'Don’t allow' }).click();
  await expect(input(page)).toHaveValue(question);

  await page.route(QUESTIONS, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(sent).toEqual([]);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(chat(page).getByRole('alert')).toContainText('No answer yet');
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

  await page.getByRole('button', { name: 'Delete this chat' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(chat(page)).toContainText('Ask about feeding Biscuit');
});
