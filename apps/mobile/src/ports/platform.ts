import type { AuthBrowser, Billing } from './accounts';
import type {
  AppUpdate,
  Clock,
  DeviceNotes,
  Haptics,
  Lifecycle,
  SessionVault,
  Signal,
} from './device';
import type { Documents } from './documents';
import type { BarcodeReader, Camera, Gallery, Ocr } from './imaging';
import type { Notifications } from './notifications';
import type { Storage } from './storage';
import type { TrainingAids } from './training-aids';

/** Everything that the app needs from outside itself. An entry point hands it to `createApp`. */
export interface Platform {
  serverUrl: string;
  /** Of links that open this build on a phone. */
  linkScheme: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  locale: string;
  clock: Clock;
  newId: () => string;
  online: Signal;
  foreground: Signal;
  haptics: Haptics;
  lifecycle: Lifecycle;
  /** Null where a store or a plain reload updates the app. */
  appUpdate: AppUpdate | null;
  sessionVault: SessionVault;
  deviceNotes: DeviceNotes;
  storage: Storage;
  billing: Billing;
  authBrowser: AuthBrowser;
  camera: Camera;
  gallery: Gallery;
  barcodeReader: BarcodeReader;
  ocr: Ocr;
  documents: Documents;
  trainingAids: TrainingAids;
  notifications: Notifications;
}
