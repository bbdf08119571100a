import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApi } from '../src/data/api-client';
import { openHouseholdData } from '../src/data/open-household-data';
import { createApp } from '../src/shell/create-app';
// The app loads this later, when compiling it would use up a test's time to wait.
import '../src/shell/signed-in-app';
import { memoryStorage } from './memory-storage';
import { memoryNotes, memoryVault, sampleProfile } from './sample-session';
import { testSignal } from './test-signal';

export const PHONE_NOW = Date.parse('2027-01-07T12:00Z');

const nothing = () => undefined;

/** A phone with real SQLite and no network. */
function offlinePhone() {
  return {
    serverUrl: 'http://localhost',
    linkScheme: 'petfoodscanner',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    locale: 'en-GB',
    clock: { now: () => PHONE_NOW, timeZone: () => 'UTC' },
    newId: randomUUID,
    online: testSignal(false),
    foreground: testSignal(true),
    storage: memoryStorage(),
    sessionVault: memoryVault(),
    deviceNotes: memoryNotes(),
    haptics: { tap: nothing, success: nothing },
    lifecycle: { onUncaughtError: () => nothing, warnBeforeClosing: null },
    billing: { getOffer: async () => ({ status: 'available', pricePerMonth: '£2.99' }) },
    authBrowser: { resume: async () => null, takeEmailedLink: () => null },
    camera: { requestAccess: async () => 'granted', openSettings: null, Viewfinder: () => null },
    ocr: { prepare: async () => true },
    documents: { delivery: 'share' },
    trainingAids: {
      loadClick: () => ({ loaded: Promise.resolve(true), play: nothing, release: nothing }),
      keepAwake: () => nothing,
    },
    notifications: { access: async () => 'can-ask', replaceAll: async () => undefined },
  };
}

async function store(platform, { user, household }, records) {
  const data = await openHouseholdData({
    ...platform,
    api: createApi({ ...platform, token: () => null }),
    pro: testSignal(true),
    userId: user.id,
    householdId: household.id,
    backupDefault: false,
  });
  await data.records.write(records.map((record) => ({ action: 'create', ...record })));
  await data.close();
}

/** Starts the whole app at `path`, as a link would. With a null profile, nobody is signed in. */
export async function renderPhoneApp({
  path = '',
  records = [],
  profile = sampleProfile(),
  device = {},
} = {}) {
  const platform = { ...offlinePhone(), ...device };
  if (profile)
    await platform.sessionVault.save({
      token: 'token',
      cache: JSON.stringify({ profile, fetchedAt: platform.clock.now() }),
    });
  if (records.length > 0) await store(platform, profile, records);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`petfoodscanner://${path}`);

  const App = createApp(platform);
  await renderAsync(<App />);
}
