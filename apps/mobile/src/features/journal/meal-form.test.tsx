import { expect, test } from '@jest/globals';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import { fireEvent, screen } from '@testing-library/react-native';
import { DOG } from '../../../../../packages/core/test/sample-plans';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { answerDialog } from '../../../test/answer-dialog';
import { PHONE_NOW, renderPhoneApp } from '../../../test/render-phone-app';

const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

async function typeFood(name) {
  fireEvent.changeText(await screen.findByLabelText('Food'), name);
  await screen.findByDisplayValue(name);
}

test('typing that moves to a pet with a draft leaves that draft within reach', async () => {
  const [cat, dog] = [newRecord('pet', samplePet()), newRecord('pet', DOG)];
  let now = PHONE_NOW;
  const clock = { now: () => now, timeZone: () => 'UTC' };
  await renderPhoneApp({ path: `log?petId=${dog.id}`, records: [cat, dog], device: { clock } });
  await typeFood('Lamb stew');
  await press('Back');

  await press('Other entry for Miso');
  await typeFood('Sausage');
  now += 1000;
  await press('Change pet');
  await answerDialog('Biscuit');
  await screen.findByText('Log for Biscuit');
  await screen.findByDisplayValue('Sausage');
  await press('Back');

  await press(/^Biscuit, Dog/);
  for (const food of ['Lamb stew', 'Sausage']) {
    await press(new RegExp(food));
    expect(await screen.findByLabelText('Food')).toHaveDisplayValue(food);
    await press('Back');
  }
});

test('a vet’s limit is raised once there is a food to check, and not on an empty form', async () => {
  const limits = [{ nutrient: 'phosphorus', side: 'ceiling', value: 135, unit: 'mg-per-100-kcal' }];
  await renderPhoneApp({ path: 'log', records: [newRecord('pet', samplePet({ limits }))] });
  await screen.findByLabelText('Food');
  expect(screen.queryByText(/^Caution/)).toBeNull();

  await typeFood('Tuna');
  expect(await screen.findByText('Caution for Miso: Tuna')).toBeOnTheScreen();
});
