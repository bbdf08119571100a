import type { Notifications } from '../../ports/notifications';

export const notifications: Notifications = {
  access: () => Promise.resolve('unavailable'),
  requestAccess: () => Promise.resolve('unavailable'),
  openSettings: null,
  replaceAll: () => Promise.resolve(),
};
