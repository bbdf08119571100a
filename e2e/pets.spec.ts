import { renderBarcode } from '../dev/samples/pictures';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet, addSensitivity, fillPetForm, openPet, petCard } from './support/pets';

test('acceptance 01: a new user sees the empty state, and a purchase leads on to the form', async ({
  page,
}) => {
  await signUp(page, { pro: false });
  await expect(page.getByText('Add your first dog or cat')).toBeVisible();

  await page.getByRole('button', { name: 'Add pet' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('heading', { name: 'Add pet' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Add your first dog or cat')).toBeVisible();
});

test('a pet keeps its photo and profile across a reload, and can be deleted', async ({ page }) => {
  await signUp(page);
  await page.getByRole('button', { name: 'Add pet' }).click();
  await fillPetForm(page, { name: 'Miso', species: 'Cat', weight: '4,5' });
  await page.getByRole('textbox', { name: 'Or about' }).fill('3');
  await addSensitivity(page, 'Chiken');
  await page.getByRole('textbox', { name: 'Another sensitivity' }).fill('Duck');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (
    await choosing
  ).setFiles({
    name: 'pet.png',
    mimeType: 'image/png',
    buffer: await renderBarcode('4006381333931'),
  });
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  await openPet(page, 'Miso');
  await page.reload();
  await expect(page.getByText('Cat · about 3 years · 4.5 kg')).toBeVisible();
  await expect(page.getByText('Sensitive to chiken and duck')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(petCard(page, 'Miso').locator('img')).toHaveAttribute('src', /^blob:/);
  await expect(petCard(page, 'Miso')).toContainText('Cat · 4.5 kg · No chiken or duck');

  await openPet(page, 'Miso');
  await page.getByRole('button', { name: 'Edit Miso' }).click();
  await expect(page.getByRole('textbox', { name: 'Or about' })).toHaveValue('3');
  await page.getByRole('button', { name: 'Delete Miso' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Add your first dog or cat')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(petCard(page, 'Miso')).toBeVisible();
});

test('the pet form names bad input and loses nothing typed', async ({ page }) => {
  const save = page.getByRole('button', { name: 'Save' });
  const name = page.getByRole('textbox', { name: 'Name' });
  const weight = page.getByRole('textbox', { name: 'Weight' });
  await signUp(page);
  await page.getByRole('button', { name: 'Add pet' }).click();
  await save.click();
  await expect(page.getByText('Enter a birth date, or an age')).toBeVisible();
  await expect(name).toBeFocused();

  await fillPetForm(page, { name: 'Miso', species: 'Cat', weight: '450' });
  await expect(page.getByText('Must be between 0.5 and 100 kg')).toBeVisible();
  await weight.fill('45');
  await save.click();
  await expect(page.getByText('Is 45 kg right?')).toBeVisible();
  await page.getByRole('button', { name: 'Change it' }).click();

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(name).toHaveValue('Miso');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Add your first dog or cat')).toBeVisible();
});

test('pounds stay as typed, also through a save in kilograms', async ({ newDevice }) => {
  const page = await newDevice({ locale: 'en-US' });
  async function chooseUnits(name) {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('radio', { name }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await signUp(page);
  await addPet(page, { name: 'Miso', species: 'Cat', weight: '9.31' });

  await chooseUnits('kg, g, km');
  await expect(petCard(page, 'Miso')).toContainText('4.22 kg');
  await openPet(page, 'Miso');
  await page.getByRole('button', { name: 'Edit Miso' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit Miso' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseUnits('lb, oz, miles');
  await expect(petCard(page, 'Miso')).toContainText('9.31 lb');
});
