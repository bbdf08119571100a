import * as System from 'expo-notifications';
import { expect, test, vi } from 'vitest';
import { notifications } from './notifications';

const pending = vi.hoisted(() => new Map());

vi.mock('react-native', () => ({ Linking: {}, Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
  scheduleNotificationAsync: vi.fn(async (request) => pending.set(request.identifier, request)),
}));

const replaceWith = (...times) =>
  notifications.replaceAll(times.map((at) => ({ at, title: 'Meal time', body: '' })));
const pendingTimes = () => [...pending.values()].map(({ trigger }) => trigger.date);

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'can-ask'],
  ['denied', true, 'can-ask'],
  ['denied', false, 'denied'],
])('the status %s with canAskAgain %s is %s', async (status, canAskAgain, access) => {
  System.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await notifications.access()).toBe(access);
});

test('overlapping replacements end with the last, and leave unchanged notifications alone', async () => {
  await Promise.all([replaceWith(1, 2), replaceWith(2, 3)]);
  expect(pendingTimes()).toEqual([2, 3]);
  expect(System.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
});

test('a failed replacement is reported and does not block the next', async () => {
  System.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await expect(replaceWith(4)).rejects.toThrow('Refused');
  await replaceWith(5);
  expect(pendingTimes()).toEqual([5]);
});
