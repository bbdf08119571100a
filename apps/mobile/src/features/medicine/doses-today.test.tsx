import { expect, test } from '@jest/globals';
import { namedFood } from '@pfs/core/food/food';
import { newRecord } from '@pfs/dev-server/demo/timeline';
import { fireEvent, screen } from '@testing-library/react-native';
import { sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { answerDialog } from '../../../test/answer-dialog';
import { PHONE_NOW, renderPhoneApp } from '../../../test/render-phone-app';

const cat = newRecord('pet', samplePet({ sensitivities: ['chicken'] }));
const dueNow = (differences) =>
  newRecord(
    'medicine',
    sampleMedicine(cat.id, { schedule: { kind: 'daily', times: ['12:00'] }, ...differences }),
  );

test('beside Give, the card names a flavouring that the food trial leaves out', async () => {
  const trial = newRecord('trial', {
    petId: cat.id,
    createdAt: 0,
    startDay: '2027-01-01',
    lengthDays: 56,
    foods: [namedFood('Rabbit')],
    endedAt: null,
  });
  const chew = dueNow({ name: 'Flea chew', flavouring: 'Chicken, beef, rabbit' });
  await renderPhoneApp({ records: [cat, trial, chew] });
  expect(await screen.findByText('Ask your vet about chicken and beef in it')).toBeOnTheScreen();
});

test('Give asks first when the meal was refused', async () => {
  const reaction = { kind: 'refused', severity: 1 };
  const meal = newRecord('meal', sampleMeal(cat.id, { at: PHONE_NOW, reaction }));
  await renderPhoneApp({ records: [cat, meal, dueNow()] });
  fireEvent.press(await screen.findByLabelText('Give Insulin to Miso'));
  await answerDialog('Log this dose');
  expect(await screen.findByText('Given at 12:00 by you')).toBeOnTheScreen();
});
