import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { openHouseholdData, type HouseholdDataOptions } from '../src/data/open-household-data';
import type { Api } from '../src/ports/api';
import { memoryStorage } from './memory-storage';
import { testSignal } from './test-signal';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
const TEST_HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000002';

const unreachable = async () => ({ ok: false, code: 'unreachable', message: 'Offline.' }) as const;
const offlineApi: Api = { call: unreachable, putJpeg: unreachable, getBytes: unreachable };

/**
 * The real data layer on real SQLite: offline, with Pro, and closed when the test ends. To restart
 * the app, close it and open another on the same `storage`.
 */
export async function openTestData(overrides: Partial<HouseholdDataOptions> = {}) {
  const opening = openHouseholdData({
    storage: memoryStorage(),
    api: offlineApi,
    clock: { now: () => Date.now(), timeZone: () => 'UTC' },
    newId: randomUUID,
    online: testSignal(false),
    foreground: testSignal(true),
    pro: testSignal(true),
    serverUrl: 'http://localhost',
    userId: TEST_USER_ID,
    householdId: TEST_HOUSEHOLD_ID,
    backupDefault: true,
    onWaitingForOtherTab() {},
    ...overrides,
  });
  onTestFinished(() => opening.then((data) => data.close()).catch(() => undefined));
  return opening;
}
