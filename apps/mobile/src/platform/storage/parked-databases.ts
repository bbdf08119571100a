import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { unlessMissing } from './browser-photo-folder';

/** SQLite in a browser has room for six files, and a database may have a journal. */
const MAX_DATABASES = 3;

const PARKED_FILE = 'records.db';
const STORE_NAME = /^[\da-f]{32}$/;

const connectTo = ({ name }: FileSystemDirectoryHandle) =>
  openDatabaseAsync(`${name}.db`, { useNewConnection: true });

export async function removeDatabase(storeName: string): Promise<void> {
  await deleteDatabaseAsync(`${storeName}.db`);
  await deleteDatabaseAsync(`${storeName}.db-journal`);
}

/** A write that was cut short leaves an empty file. A whole one outranks SQLite's own. */
async function parkedIn(store: FileSystemDirectoryHandle): Promise<File | null> {
  const file = await (await unlessMissing(store.getFileHandle(PARKED_FILE)))?.getFile();
  return file?.size ? file : null;
}

async function park(store: FileSystemDirectoryHandle): Promise<void> {
  if (await parkedIn(store)) return;
  const database = await connectTo(store);
  try {
    // One that never got a table has no bytes, which SQLite refuses to give.
    if (!(await database.getFirstAsync('select 1 from sqlite_schema'))) return;
    const bytes = new Uint8Array(await database.serializeAsync());
    const file = await store.getFileHandle(PARKED_FILE, { create: true });
    await new Blob([bytes]).stream().pipeTo(await file.createWritable());
  } finally {
    await database.closeAsync();
  }
}

async function unpark(store: FileSystemDirectoryHandle, parked: File): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await parked.arrayBuffer()));
  const destDatabase = await connectTo(store);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
  }
  await store.removeEntry(PARKED_FILE);
}

/** In a browser that many accounts use, the others' databases wait as plain files in their folders. */
export async function makeRoomFor(
  store: FileSystemDirectoryHandle,
  root: FileSystemDirectoryHandle,
): Promise<void> {
  const others: FileSystemDirectoryHandle[] = [];
  for await (const name of root.keys()) {
    if (STORE_NAME.test(name) && name !== store.name)
      others.push(await root.getDirectoryHandle(name));
  }
  for (const other of others.length < MAX_DATABASES ? [] : others) {
    // One that can't be parked stays as it is, and need not keep this account out.
    await park(other).then(
      () => removeDatabase(other.name),
      () => undefined,
    );
  }

  const parked = await parkedIn(store);
  if (parked) await removeDatabase(store.name).then(() => unpark(store, parked));
}
