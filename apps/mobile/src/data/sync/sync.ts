import { deleteCloudCopy, syncRecords } from '@pfs/core/api/sync';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ApiFailure, ApiResult } from '../../ports/api';
import type { Announce, Sync, SyncStatus } from '../household-data';
import { startPhotoTransfers, type PhotoTransferOptions } from '../photos/photo-transfers';
import type { Fetched } from '../photos/photos';
import type { BackupSetting } from './backup-setting';
import { exchangeRecords } from './exchange';
import { countUnsent, offerEverythingAgain, resendRefused } from './outbox';
import { readProgress, saveLastSynced } from './progress';
import { createScheduler } from './scheduler';
import { STORAGE_FAILURE } from './server-link';

interface SyncOptions extends PhotoTransferOptions {
  backup: BackupSetting;
  announce: Announce;
}

interface OwnedSync extends Sync {
  onOutboxChange: () => Promise<void>;
  stop: () => void;
}

export async function startSync(options: SyncOptions): Promise<OwnedSync> {
  const { copy, api, clock, householdId, backup, photos, announce } = options;
  const status = createStore<SyncStatus>()(() => ({
    backupOn: backup.isOn(),
    syncing: false,
    lastSyncedAt: null,
    clockOffsetMs: 0,
    waiting: 0,
    refused: 0,
    rejected: 0,
    failure: null,
  }));
  const inTurn = pLimit(1);
  let requests = new AbortController();
  let wasJustTurnedOn = false;
  const failures: Record<'records' | 'photos', ApiFailure | null> = { records: null, photos: null };

  async function refreshStatus(): Promise<void> {
    const [counts, { lastSyncedAt, clockOffsetMs }] = await Promise.all([
      countUnsent(copy),
      readProgress(copy),
    ]);
    status.setState({ ...counts, lastSyncedAt, clockOffsetMs, backupOn: backup.isOn() });
  }

  function showFailures(changes: Partial<typeof failures>): void {
    Object.assign(failures, changes);
    status.setState({ failure: (failures.records ?? failures.photos)?.message ?? null });
  }

  /** The server may have forgotten the photo under way, and that backup was turned on. */
  async function onRestore(): Promise<void> {
    photoTransfers.pause();
    await backup.set(backup.isOn());
  }

  function cancelRequests(): void {
    photoTransfers.pause();
    requests.abort();
    requests = new AbortController();
  }

  /** Backup goes off first, or this device would upload again what the user has just deleted. */
  async function forgetCloudCopy(): Promise<null> {
    photoTransfers.pause();
    await backup.set(false);
    await copy.transaction(offerEverythingAgain);
    await refreshStatus();
    return null;
  }

  async function transfer(signal: AbortSignal): Promise<ApiFailure | null> {
    const result = await exchangeRecords(options, { push: true, signal, announce, onRestore });
    if (!result.ok) return result;
    if (result.value.status !== 'page') {
      if (!wasJustTurnedOn) return forgetCloudCopy();
      await copy.transaction(offerEverythingAgain);
      return transfer(signal);
    }
    wasJustTurnedOn = false;
    await saveLastSynced(copy, clock.now());
    if (!signal.aborted) photoTransfers.resume(result.value);
    return null;
  }

  async function pass(): Promise<boolean> {
    const { signal } = requests;
    let failure: ApiFailure | null = null;
    try {
      status.setState({ syncing: backup.isOn() });
      await backup.report();
      if (backup.isOn()) failure = await transfer(signal);
      await refreshStatus();
    } catch {
      failure = STORAGE_FAILURE;
    }
    showFailures({ records: signal.aborted ? null : failure });
    status.setState({ syncing: false });
    return failure === null;
  }

  async function askAfterCloudCopy(): Promise<ApiFailure | null> {
    const { cursor } = await readProgress(copy);
    if (!cursor) return null;
    const reply = await api.call(syncRecords, {
      format: RECORD_FORMAT,
      householdId,
      cursor,
      edits: [],
    });
    if (!reply.ok) return reply;
    if (reply.value.status !== 'page') await copy.transaction(offerEverythingAgain);
    return null;
  }

  async function check(): Promise<ApiResult<SyncStatus>> {
    const failure = await (backup.isOn() ? transfer(requests.signal) : askAfterCloudCopy());
    await refreshStatus();
    return failure ? { ...failure, ok: false } : { ok: true, value: status.getState() };
  }

  async function fetchEverything(): Promise<ApiResult<Fetched>> {
    const { signal } = requests;
    const result = await exchangeRecords(options, { push: false, signal, announce, onRestore });
    if (!result.ok) return result;
    // Another device may have backed up again since the copy was deleted.
    if (result.value.status === 'erased') return forgetCloudCopy().then(fetchEverything);
    await saveLastSynced(copy, clock.now());
    await refreshStatus();
    return photos.downloadAll();
  }

  async function eraseCloudCopy(): Promise<ApiResult<Fetched>> {
    const fetched = await fetchEverything();
    if (!fetched.ok) return fetched;
    const result = await api.call(deleteCloudCopy, { householdId });
    if (!result.ok) return result;
    await forgetCloudCopy();
    return fetched;
  }

  function onRequest<Value>(task: () => Promise<ApiResult<Value>>): Promise<ApiResult<Value>> {
    return inTurn(task).catch(() => ({ ...STORAGE_FAILURE, ok: false }));
  }

  // The server may have been updated since it rejected them.
  await resendRefused(copy, 'rejected');
  await refreshStatus();
  const scheduler = createScheduler({ ...options, pass: () => inTurn(pass) });
  const photoTransfers = startPhotoTransfers(options, (failure) =>
    refreshStatus().then(
      () => showFailures({ photos: failure }),
      () => showFailures({ photos: STORAGE_FAILURE }),
    ),
  );

  return {
    status,
    run: () => scheduler.now().then(photoTransfers.settled),
    async setBackup(on) {
      wasJustTurnedOn = on;
      if (!on) cancelRequests();
      await backup.set(on);
      showFailures({ records: null, photos: null });
      status.setState({ backupOn: on });
      scheduler.afterEdit();
    },
    check: () => onRequest(check),
    fetchEverything: () => onRequest(fetchEverything),
    deleteCloudCopy: () => onRequest(eraseCloudCopy),
    async onOutboxChange() {
      scheduler.afterEdit();
      await refreshStatus().catch(() => status.setState({ failure: STORAGE_FAILURE.message }));
    },
    stop() {
      scheduler.stop();
      photoTransfers.stop();
      requests.abort();
    },
  };
}
