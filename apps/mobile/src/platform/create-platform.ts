import { randomUUID } from 'expo-crypto';
import type { Platform } from '../ports/platform';
import { authBrowser } from './accounts/auth-browser';
import { billing } from './accounts/billing';
import { deviceNotes } from './device/device-notes';
import { haptics } from './device/haptics';
import { lifecycle } from './device/lifecycle';
import { deviceLocale, deviceTimeZone } from './device/region';
import { serverUrl } from './device/server-url';
import { sessionVault } from './device/session-vault';
import { foreground, watchConnection } from './device/signals';
import { documents } from './documents/documents';
import { barcodeReader } from './imaging/barcode-reader';
import { camera } from './imaging/camera';
import { gallery } from './imaging/gallery';
import { ocr } from './imaging/ocr';
import { notifications } from './notifications/notifications';
import { storage } from './storage/storage';
import { trainingAids } from './training/training-aids';

export function createPlatform(): Platform {
  return {
    serverUrl: serverUrl(),
    fetch: (url, request) => fetch(url, request),
    locale: deviceLocale(),
    clock: { now: () => Date.now(), timeZone: deviceTimeZone },
    newId: randomUUID,
    online: watchConnection(),
    foreground,
    haptics,
    lifecycle,
    sessionVault,
    deviceNotes,
    storage,
    billing,
    authBrowser,
    camera,
    gallery,
    barcodeReader,
    ocr,
    documents,
    trainingAids,
    notifications,
  };
}
