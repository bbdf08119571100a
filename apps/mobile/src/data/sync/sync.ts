import { deleteCloudCopy } from '@pfs/core/api/sync';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ApiFailure, ApiResult } from '../../ports/api';
import type { Signal } from '../../ports/device';
import type { PhotoFolder } from '../../ports/storage';
import type { Announce, Sync, SyncStatus } from '../household-data';
import type { OwnedPhotos } from '../photos/photos';
import { uploadPhotos } from '../photos/upload-photos';
import type { BackupSetting } from './backup-setting';
import { exchangeRecords } from './exchange';
import { countUnsent, offerEverythingAgain, resendRefused } from './outbox';
import { readProgress, saveLastSynced } from './progress';
import { createScheduler } from './scheduler';
import type { ServerLink } from './server-link';

const STORAGE_FAILURE: ApiFailure = {
  code: 'unavailable',
  message: 'This device couldn’t save what it synced. Free some space.',
};

interface SyncOptions extends ServerLink {
  backup: BackupSetting;
  photos: OwnedPhotos;
  photoFolder: PhotoFolder;
  online: Signal;
  foreground: Signal;
  pro: Signal;
  announce: Announce;
}

interface OwnedSync extends Sync {
  onOutboxChange: () => Promise<void>;
  stop: () => void;
}

export async function startSync(options: SyncOptions): Promise<OwnedSync> {
  const { copy, api, clock, householdId, backup, photos, photoFolder, announce } = options;
  const status = createStore<SyncStatus>()(() => ({
    backupOn: backup.isOn(),
    syncing: false,
    lastSyncedAt: null,
    waiting: 0,
    refused: 0,
    rejected: 0,
    failure: null,
  }));
  const inTurn = pLimit(1);
  let requests = new AbortController();
  let wasJustTurnedOn = false;

  async function refreshStatus(): Promise<void> {
    const [counts, { lastSyncedAt }] = await Promise.all([countUnsent(copy), readProgress(copy)]);
    status.setState({ ...counts, lastSyncedAt, backupOn: backup.isOn() });
  }

  function cancelRequests(): void {
    requests.abort();
    requests = new AbortController();
  }

  /** Backup goes off first, or this device would upload again what the user has just deleted. */
  async function forgetCloudCopy(): Promise<null> {
    await backup.set(false);
    await copy.transaction(offerEverythingAgain);
    await refreshStatus();
    return null;
  }

  async function transfer(signal: AbortSignal): Promise<ApiFailure | null> {
    const result = await exchangeRecords(options, { push: true, signal, announce });
    if (!result.ok) return result;
    if (result.value.status !== 'page') {
      if (!wasJustTurnedOn) return forgetCloudCopy();
      await copy.transaction(offerEverythingAgain);
      return transfer(signal);
    }
    wasJustTurnedOn = false;
    await saveLastSynced(copy, clock.now());
    await photos.retryMissed();
    return result.value.pro ? uploadPhotos(options, photoFolder, signal) : null;
  }

  async function pass(): Promise<boolean> {
    const { signal } = requests;
    let failure: string | null = null;
    try {
      status.setState({ syncing: backup.isOn() });
      await backup.report();
      if (backup.isOn()) failure = (await transfer(signal))?.message ?? null;
      await refreshStatus();
    } catch {
      failure = STORAGE_FAILURE.message;
    }
    status.setState({ syncing: false, failure: signal.aborted ? null : failure });
    return failure === null;
  }

  async function fetchEverything(): Promise<ApiFailure | null> {
    const { signal } = requests;
    const result = await exchangeRecords(options, { push: false, signal, announce });
    return result.ok ? photos.downloadAll() : result;
  }

  async function eraseCloudCopy(): Promise<ApiFailure | null> {
    const failure = await fetchEverything();
    if (failure) return failure;
    const result = await api.call(deleteCloudCopy, { householdId });
    return result.ok ? forgetCloudCopy() : result;
  }

  async function onRequest(task: () => Promise<ApiFailure | null>): Promise<ApiResult<true>> {
    const failure = await inTurn(task).catch(() => STORAGE_FAILURE);
    return failure ? { ...failure, ok: false } : { ok: true, value: true };
  }

  // The server may have been updated since it rejected them.
  await resendRefused(copy, 'rejected');
  await refreshStatus();
  const scheduler = createScheduler({ ...options, pass: () => inTurn(pass) });

  return {
    status,
    run: scheduler.now,
    async setBackup(on) {
      wasJustTurnedOn = on;
      if (!on) cancelRequests();
      await backup.set(on);
      status.setState({ backupOn: on, failure: null });
      scheduler.afterEdit();
    },
    fetchEverything: () => onRequest(fetchEverything),
    deleteCloudCopy: () => onRequest(eraseCloudCopy),
    async onOutboxChange() {
      scheduler.afterEdit();
      await refreshStatus().catch(() => status.setState({ failure: STORAGE_FAILURE.message }));
    },
    stop() {
      scheduler.stop();
      requests.abort();
    },
  };
}
