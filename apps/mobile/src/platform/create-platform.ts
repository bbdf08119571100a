import { APP_LINK_SCHEME } from '@pfs/core/api/auth';
import { randomUUID } from 'expo-crypto';
import type { Platform } from '../ports/platform';
import { createAuthBrowser } from './accounts/auth-browser';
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

export function createPlatform(linkScheme = APP_LINK_SCHEME): Platform {
  return {
    serverUrl: serverUrl(),
    linkScheme,
    fetch: (url, request) => fetch(url, request),
    locale: deviceLocale(),
    clock: { now: () => Date.now(), timeZone: deviceTimeZone },
    newId: randomUUID,
    online: watchConnection(),
    foreground,
    haptics,
    lifecycle,
    appUpdate: null,
    sessionVault,
    deviceNotes,
    storage,
    billing,
    authBrowser: createAuthBrowser(linkScheme),
    camera,
    gallery,
    barcodeReader,
    ocr,
    documents,
    trainingAids,
    notifications,
  };
}
