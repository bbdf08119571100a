import * as System from 'expo-notifications';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationAccess,
  Notifications,
} from '../../ports/notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that comes due while the app is open is dropped.
System.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function accessOf({
  status,
  canAskAgain,
}: System.NotificationPermissionsStatus): NotificationAccess {
  if (status === System.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'can-ask' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: System.AndroidImportance.DEFAULT,
  });
}

/** Touches only what differs, so that a call cut short can't leave the user with no reminders. */
async function reconcile(wanted: readonly LocalNotification[]): Promise<void> {
  await createChannel();
  const missing = new Map(wanted.map((one) => [`${one.at} ${one.title} ${one.body}`, one]));
  for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
    const stillWanted = missing.delete(identifier);
    if (!stillWanted) await System.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { at, title, body }] of missing) {
    await System.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  }
}

const oneAtATime = pLimit(1);

export const notifications: Notifications = {
  access: async () => accessOf(await System.getPermissionsAsync()),
  requestAccess: async () => {
    // Android shows its prompt only once a channel exists.
    await createChannel();
    return accessOf(await System.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  replaceAll: (wanted) => oneAtATime(() => reconcile(wanted)),
};
