import type { Fields, RecordType, Stored } from '@pfs/core/sync/record-types';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../ports/device';
import type { Photo } from '../ports/imaging';

/** An update carries only the fields that differ between `before`, as the user saw it, and `after`. */
export type Change = {
  [T in RecordType]:
    | { action: 'create'; type: T; id: string; fields: Fields<T> }
    | { action: 'update'; type: T; id: string; before: Fields<T>; after: Partial<Fields<T>> }
    | { action: 'delete'; type: T; id: string };
}[RecordType];

export type WriteOutcome = 'saved' | 'pro-needed' | 'gone' | 'storage-failed';

/** Records in the order of their own time (a meal's, a scan's), newest first by default. */
export interface RecordQuery {
  petId?: string;
  /** A care record's kind, `saved` for saved scans, `reaction` for meals with one. */
  kind?: string;
  from?: number;
  /** Exclusive. */
  to?: number;
  oldestFirst?: boolean;
  limit?: number;
}

export interface Records {
  get: <T extends RecordType>(type: T, id: string) => Promise<Stored<T> | null>;
  list: <T extends RecordType>(type: T, query?: RecordQuery) => Promise<Stored<T>[]>;
  /** The one write path: all the changes and their outbox entries commit together, or none do. */
  write: (changes: Change[]) => Promise<WriteOutcome>;
  /** A delete is held back for a few seconds. False once it has become final. */
  undoDelete: (type: RecordType, id: string) => Promise<boolean>;
}

/** Names a collection that stays on this device: drafts, queued scans, training, preferences. */
export interface LocalCollection<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export interface LocalStore {
  get: <Value>(collection: LocalCollection<Value>, key: string) => Promise<Value | null>;
  /** In the order of their keys. */
  list: <Value>(collection: LocalCollection<Value>) => Promise<Value[]>;
  put: <Value>(collection: LocalCollection<Value>, key: string, value: Value) => Promise<void>;
  remove: (collection: LocalCollection<unknown>, key: string) => Promise<void>;
}

export interface Photos {
  /** Copies the photo to lasting storage. It is uploaded once a synced record names its id. */
  keep: (photo: Photo) => Promise<string>;
  /** Downloads a photo that this device doesn't hold yet. Null if it can't be had now. */
  open: (photoId: string) => Promise<Photo | null>;
  bytes: (photoId: string) => Promise<Uint8Array | null>;
  discard: (photoId: string) => Promise<void>;
}

export interface SyncStatus {
  backupOn: boolean;
  syncing: boolean;
  lastSyncedAt: number | null;
  waiting: number;
  refused: number;
  failure: string | null;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  run: () => Promise<void>;
  setBackup: (on: boolean) => Promise<void>;
}

/** What a live query depends on. */
export type Topic = RecordType | LocalCollection<unknown>;

/** One user's copy of one household, on this device. */
export interface HouseholdData {
  records: Records;
  local: LocalStore;
  photos: Photos;
  sync: Sync;
  /** Reports the record types and collection names that a write or a pull changed. */
  onChange: (listener: (topicNames: ReadonlySet<string>) => void) => Unsubscribe;
  close: () => Promise<void>;
}
