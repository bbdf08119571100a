export interface LocalNotification {
  at: number;
  title: string;
  body: string;
}

/** A browser can't notify once its page is closed, so there it is `unavailable`. */
export type NotificationAccess = 'granted' | 'denied' | 'can-ask' | 'unavailable';

export interface Notifications {
  access: () => Promise<NotificationAccess>;
  requestAccess: () => Promise<NotificationAccess>;
  openSettings: (() => Promise<void>) | null;
  /** Makes these the only pending notifications. Of overlapping calls, the last one wins. */
  replaceAll: (wanted: readonly LocalNotification[]) => Promise<void>;
}
