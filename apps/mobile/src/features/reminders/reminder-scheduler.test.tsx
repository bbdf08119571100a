import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { answerDialog } from '../../../test/answer-dialog';
import { renderPhoneApp } from '../../../test/render-phone-app';

const BREAKFAST = Date.parse('2027-01-08T08:00Z');
const DINNER = Date.parse('2027-01-08T18:00Z');

async function press(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

test('a phone asks at opt-in, drops the reminder of a logged meal, and clears all on sign-out', async () => {
  let pending = [];
  const requestAccess = jest.fn(async () => 'granted');
  const notifications = {
    requestAccess,
    access: async () => (requestAccess.mock.calls.length > 0 ? 'granted' : 'can-ask'),
    replaceAll: async (wanted) => void (pending = wanted),
  };
  const petId = randomUUID();
  await renderPhoneApp({
    path: 'settings/reminders',
    device: { notifications, clock: { now: () => BREAKFAST - 600_000, timeZone: () => 'UTC' } },
    records: [
      { type: 'pet', id: petId, fields: samplePet() },
      { type: 'meal', id: randomUUID(), fields: sampleMeal(petId) },
    ],
  });
  await screen.findByLabelText('Meal times');
  expect(requestAccess).not.toHaveBeenCalled();

  await press('Meal times');
  await waitFor(() =>
    expect(pending[0]).toMatchObject({ at: BREAKFAST, title: 'Meal time for Miso' }),
  );

  await press('Back');
  await press(/^Log 30 g/);
  await waitFor(() => expect(pending[0].at).toBe(DINNER));

  await press('Settings');
  await press(/^Sign out/);
  await answerDialog('Keep and sign out');
  await waitFor(() => expect(pending).toEqual([]));
});

test('a medicine is reminded with no opting in, and Give drops that dose’s reminder', async () => {
  let pending = [];
  const notifications = {
    access: async () => 'granted',
    replaceAll: async (wanted) => void (pending = wanted),
  };
  const petId = randomUUID();
  await renderPhoneApp({
    path: '',
    device: { notifications, clock: { now: () => BREAKFAST - 600_000, timeZone: () => 'UTC' } },
    records: [
      { type: 'pet', id: petId, fields: samplePet() },
      { type: 'medicine', id: randomUUID(), fields: sampleMedicine(petId) },
    ],
  });
  await waitFor(() =>
    expect(pending[0]).toEqual({
      at: BREAKFAST,
      title: 'Medicine for Miso',
      body: 'Miso’s Insulin is due. Open the app first, in case it has been given.',
    }),
  );

  await press('Give Insulin to Miso');
  await waitFor(() => expect(pending[0].at).toBe(Date.parse('2027-01-08T20:00Z')));
});
