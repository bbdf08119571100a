import type { Photo } from './imaging';

export type SqlValue = string | number | null;

/** One connection to a SQLite database. */
export interface Database {
  /** Runs several statements, without parameters. */
  script: (statements: string) => Promise<void>;
  query: <Row>(statement: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** JPEGs by id, in a place that the system doesn't clear. A photo is there whole or not at all. */
export interface PhotoFolder {
  ids: () => Promise<string[]>;
  copyIn: (photoId: string, photo: Photo) => Promise<void>;
  write: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  read: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  open: (photoId: string) => Promise<Photo | null>;
  remove: (photoId: string) => Promise<void>;
}

export interface StorageOwner {
  serverUrl: string;
  userId: string;
}

/** The browser offers no file system at all, as in Safari's and Firefox's private windows. */
export class StorageRefusedError extends Error {}

/** Each account has a database and a photo folder of its own, so none can see or send another's. */
export interface Storage {
  /** In a browser this waits while another tab has the storage, and says so. */
  open: (
    owner: StorageOwner,
    onWaitingForOtherTab: () => void,
  ) => Promise<{ database: Database; photoFolder: PhotoFolder }>;
  /** Waits until the database that is open has been closed. */
  erase: (owner: StorageOwner) => Promise<void>;
}
