import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { PhotoFolder, StorageOwner } from '../../ports/storage';
import { removeUsersFiles } from './cached-files';
import { oneAtATime } from './one-at-a-time';
import { openSqlite, storeNameOf } from './sqlite';

const EXTENSION = '.jpg';

/** The database, its journal and the photos share a folder, so that one delete takes them all. */
async function pathOf(owner: StorageOwner): Promise<string> {
  return `${String(defaultDatabaseDirectory)}/${await storeNameOf(owner)}`;
}

function directoryAt(path: string): Directory {
  return new Directory(`file://${path}`);
}

function photoFolderIn(directory: Directory): PhotoFolder {
  const fileOf = (photoId: string) => new File(directory, photoId + EXTENSION);
  const find = (photoId: string) => {
    const file = fileOf(photoId);
    return Promise.resolve(file.exists ? file : null);
  };

  async function write(photoId: string, bytes: Uint8Array): Promise<void> {
    const partial = new File(directory, `${photoId}.partial`);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(fileOf(photoId), { overwrite: true });
  }

  return {
    ids() {
      const names = directory.list().map(({ name }) => name);
      const photos = names.filter((name) => name.endsWith(EXTENSION));
      return Promise.resolve(photos.map((name) => name.slice(0, -EXTENSION.length)));
    },
    write,
    copyIn: async (photoId, { uri }) => write(photoId, await new File(uri).bytes()),
    read: async (photoId) => (await find(photoId))?.bytes() ?? null,
    async open(photoId) {
      const file = await find(photoId);
      return file && { uri: file.uri };
    },
    remove: async (photoId) => (await find(photoId))?.delete(),
  };
}

export const storage = oneAtATime({
  async open(owner) {
    const path = await pathOf(owner);
    const photos = directoryAt(`${path}/photos`);
    photos.create({ intermediates: true, idempotent: true });
    return { database: await openSqlite('records.db', path), photoFolder: photoFolderIn(photos) };
  },
  async erase(owner) {
    const directory = directoryAt(await pathOf(owner));
    if (directory.exists) directory.delete();
    removeUsersFiles();
  },
});
