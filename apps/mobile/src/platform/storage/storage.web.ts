import { StorageRefusedError } from '../../ports/storage';
import { browserPhotoFolder, unlessMissing } from './browser-photo-folder';
import { oneAtATime } from './one-at-a-time';
import { makeRoomFor, removeDatabase } from './parked-databases';
import { openSqlite, storeNameOf } from './sqlite';

const LOCK_NAME = 'pet-food-scanner-storage';

let tabLock: Promise<void> | undefined;

/** SQLite's worker keeps every database file open until its tab closes, and so the lock is too. */
function claimForThisTab(onWaiting?: () => void): Promise<void> {
  tabLock ??= new Promise((onClaimed, onFailure) => {
    const holdForever = () => new Promise<void>(() => onClaimed());
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdForever();
        onWaiting?.();
        return navigator.locks.request(LOCK_NAME, holdForever);
      })
      .catch(onFailure);
  });
  return tabLock;
}

async function openFileSystem(): Promise<FileSystemDirectoryHandle> {
  try {
    return await navigator.storage.getDirectory();
  } catch (cause) {
    throw new StorageRefusedError('The browser refused its file system', { cause });
  }
}

export const storage = oneAtATime({
  async open(owner, onWaitingForOtherTab) {
    const root = await openFileSystem();
    await claimForThisTab(onWaitingForOtherTab);
    // Not awaited: Firefox asks the user, who may never answer.
    void navigator.storage.persist();
    const name = await storeNameOf(owner);
    const photos = await root.getDirectoryHandle(name, { create: true });
    await makeRoomFor(photos, root);
    const database = await openSqlite(`${name}.db`);
    // A browser's cost is in the number of file calls more than in their size.
    await database.script('pragma page_size = 32768');
    return { database, photoFolder: browserPhotoFolder(photos) };
  },
  async erase(owner) {
    await claimForThisTab();
    const name = await storeNameOf(owner);
    const root = await navigator.storage.getDirectory();
    await removeDatabase(name);
    await unlessMissing(root.removeEntry(name, { recursive: true }));
  },
});
