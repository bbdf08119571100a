import type { Api } from '../ports/api';
import type { Clock, Signal } from '../ports/device';
import type { PhotoFolder, Storage, StorageOwner } from '../ports/storage';
import { openHouseholdCopy, type HouseholdCopy } from './database/household-copy';
import { createLocalStore } from './database/local-store';
import { createFiles } from './files/files';
import type { Announce, HouseholdData } from './household-data';
import { createPhotos } from './photos/photos';
import type { OnProgress } from './progress';
import { openEarlierCopies } from './records/earlier-copies';
import { indexNewerRecords } from './records/newer-records';
import { createRecords } from './records/records';
import { EVERY_RECORD_TYPE } from './records/topics';
import { takeOverStore } from './session/take-over-store';
import { loadBackupSetting } from './sync/backup-setting';
import { startSync } from './sync/sync';

/** Waits for a run of changes to end, so that a first sync doesn't sweep after every page. */
const PHOTO_SWEEP_DELAY_MS = 1000;
const TYPES_WITH_PHOTOS = ['pet', 'scan', 'symptom'];

export interface HouseholdDataOptions extends StorageOwner {
  householdId: string;
  storage: Storage;
  /** The account under which this device first kept the user's records, if it may be another. */
  store?: StorageOwner;
  api: Api;
  clock: Clock;
  newId: () => string;
  online: Signal;
  foreground: Signal;
  pro: Signal;
  backupDefault: boolean;
  onWaitingForOtherTab: () => void;
  /** After an update: first converting the records, then indexing them. */
  onUpgrading?: OnProgress;
}

function createChangeFeed(): { announce: Announce; onChange: HouseholdData['onChange'] } {
  const listeners = new Set<(topicNames: ReadonlySet<string>) => void>();
  return {
    announce(topicNames) {
      const names = new Set(topicNames);
      if (names.size > 0) listeners.forEach((listener) => listener(names));
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function assemble(
  options: HouseholdDataOptions & { copy: HouseholdCopy; photoFolder: PhotoFolder },
): Promise<HouseholdData> {
  const { copy } = options;
  // With the disk full they stay as they are, and the app says that some records can't be read.
  await indexNewerRecords(copy, (done) => options.onUpgrading?.((1 + done) / 2)).catch(
    () => undefined,
  );
  const { announce, onChange } = createChangeFeed();
  const local = createLocalStore(copy.query, announce);
  const photos = createPhotos({ ...options, announce });
  const backup = await loadBackupSetting({ ...options, local });
  const sync = await startSync({ ...options, backup, photos, announce });
  const records = createRecords({
    ...options,
    announce,
    onChange,
    onOutboxChange: sync.onOutboxChange,
  });
  function onRecordsBrought(otherTopics: string[] = []): Promise<void> {
    announce([...EVERY_RECORD_TYPE, ...otherTopics]);
    return sync.onOutboxChange();
  }
  const earlierCopies = await openEarlierCopies({
    ...options,
    local,
    sync,
    onChange: onRecordsBrought,
  });
  const files = createFiles({ ...options, local, photos, onChange: onRecordsBrought });

  // Tidying can wait for the next time if the disk is full. Reading and syncing must not.
  await records.settleDeletes().catch(() => undefined);
  const sweepPhotos = () => void photos.removeUnused().catch(() => undefined);

  let sweepTimer = setTimeout(sweepPhotos, PHOTO_SWEEP_DELAY_MS);
  const stopSweeping = onChange((topics) => {
    if (!TYPES_WITH_PHOTOS.some((type) => topics.has(type))) return;
    clearTimeout(sweepTimer);
    sweepTimer = setTimeout(sweepPhotos, PHOTO_SWEEP_DELAY_MS);
  });

  let closing: Promise<void> | undefined;
  return {
    records,
    local,
    photos,
    sync,
    earlierCopies,
    files,
    onChange,
    close() {
      sync.stop();
      records.stop();
      stopSweeping();
      clearTimeout(sweepTimer);
      closing ??= copy.close();
      return closing;
    },
  };
}

/** Rejects if the store can't be read, and leaves it untouched. */
export async function openHouseholdData(options: HouseholdDataOptions): Promise<HouseholdData> {
  const { storage, serverUrl, userId, householdId, onWaitingForOtherTab } = options;
  const { store = { serverUrl, userId } } = options;
  const { database, photoFolder } = await storage.open(store, onWaitingForOtherTab);
  try {
    const copy = await openHouseholdCopy(database, householdId, (done) =>
      options.onUpgrading?.(done / 2),
    );
    await takeOverStore(copy, { firstUserId: store.userId, userId });
    return await assemble({ ...options, copy, photoFolder });
  } catch (error) {
    await database.close();
    throw error;
  }
}
