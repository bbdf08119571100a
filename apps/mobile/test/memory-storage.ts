import initSqlJs from 'sql.js';
import type { Database, PhotoFolder, Storage, StorageOwner } from '../src/ports/storage';

const sqlite = initSqlJs();

interface Disk {
  file: Uint8Array | null;
  photos: Map<string, Uint8Array<ArrayBuffer>>;
}

export function photoOf(bytes: Uint8Array) {
  return { uri: `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}` };
}

function photoFolderOn({ photos }: Disk): PhotoFolder {
  return {
    ids: async () => [...photos.keys()],
    write: async (id, bytes) => void photos.set(id, bytes),
    async copyIn(id, { uri }) {
      const [, base64] = uri.split(';base64,');
      photos.set(id, new Uint8Array(base64 ? Buffer.from(base64, 'base64') : Buffer.from(uri)));
    },
    read: async (id) => photos.get(id) ?? null,
    async open(id) {
      const bytes = photos.get(id);
      return bytes ? photoOf(bytes) : null;
    },
    remove: async (id) => void photos.delete(id),
  };
}

/** Real SQLite, whose files last as long as this object. `beforeStatement` may watch, or throw. */
export function memoryStorage() {
  const disks = new Map<string, Disk>();
  const nameOf = ({ serverUrl, userId }: StorageOwner) => `${serverUrl} ${userId}`;

  async function databaseOn(disk: Disk): Promise<Database> {
    const database = new (await sqlite).Database(disk.file);
    return {
      async script(statements) {
        storage.beforeStatement(statements, []);
        database.exec(statements);
      },
      async query(text, parameters) {
        storage.beforeStatement(text, parameters);
        const statement = database.prepare(text, parameters);
        try {
          const rows = [];
          while (statement.step()) rows.push(statement.getAsObject());
          return rows as never[];
        } finally {
          statement.free();
        }
      },
      async close() {
        disk.file = database.export();
        database.close();
      },
    };
  }

  const port: Storage = {
    async open(owner) {
      const disk = disks.get(nameOf(owner)) ?? { file: null, photos: new Map() };
      disks.set(nameOf(owner), disk);
      return { database: await databaseOn(disk), photoFolder: photoFolderOn(disk) };
    },
    erase: async (owner) => void disks.delete(nameOf(owner)),
  };
  const storage = { ...port, disks, beforeStatement(_text: string, _parameters: unknown[]) {} };
  return storage;
}
