export type Unsubscribe = () => void;

export interface Clock {
  now: () => number;
  timeZone: () => string;
}

/** A yes or no that changes over time. */
export interface Signal {
  get: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

/** Holds the session between runs. It is empty after a reinstall. */
export interface SessionVault {
  load: () => Promise<{ token: string; cache: string } | null>;
  save: (session: { token: string; cache: string }) => Promise<void>;
  clear: () => Promise<void>;
}

/** Small values that belong to the device, and outlast a sign-out. Both throw if storage does. */
export interface DeviceNotes {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
}

export interface Haptics {
  tap: () => void;
  success: () => void;
}

export interface Lifecycle {
  onUncaughtError: (listener: (error: unknown) => void) => Unsubscribe;
  /** Makes a browser ask before it closes or reloads the page. A phone can't. */
  warnBeforeClosing: (() => Unsubscribe) | null;
}

/** A browser keeps running the version that it stored until every tab of it is closed. */
export interface AppUpdate {
  ready: Signal;
  /** Starts the app again in its new version. */
  install: () => void;
}
