import type { Menu } from '@pfs/core/diary/history/menus';
import type { Food } from '@pfs/core/food/food';
import type { Fields, RecordType, Stored } from '@pfs/core/sync/record-types';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiResult } from '../ports/api';
import type { Unsubscribe } from '../ports/device';
import type { Photo } from '../ports/imaging';
import type { Files } from './files/files';
import type { Fetched } from './photos/photos';
import type { EarlierCopies } from './records/earlier-copies';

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
  id?: string;
  /** For scans, any of the pets that it was made for. */
  petId?: string;
  /** A care record's kind, a dose's medicine, `saved` for saved scans, `reaction` for meals with one. */
  kind?: string;
  barcode?: string;
  /** Only records that hold this scan's food. */
  scanId?: string;
  /** A record that has a day and no time counts as that day's midnight in UTC. */
  from?: number;
  /** Exclusive. */
  to?: number;
  oldestFirst?: boolean;
  /** The last record of the page before. */
  after?: { time: number; id: string };
  limit?: number;
}

/** A scan as lists show it. */
export type ScannedFood = Food &
  Pick<Stored<'scan'>, 'id' | 'createdAt' | 'petIds' | 'saved' | 'syncState'>;

/** Records that a newer app wrote, and this one can't read in full. */
export interface NewerRecords {
  count: number;
  hiddenPets: number;
}

export interface RecordReads {
  get: <T extends RecordType>(type: T, id: string) => Promise<Stored<T> | null>;
  list: <T extends RecordType>(type: T, query?: RecordQuery) => Promise<Stored<T>[]>;
  /** A pet's meals grouped by their foods, without reading every one. */
  menus: (query: { petId: string } & Pick<RecordQuery, 'from' | 'to'>) => Promise<Menu[]>;
  foods: (query?: RecordQuery) => Promise<ScannedFood[]>;
  /** Null once the scan is deleted. */
  food: (scanId: string) => Promise<Food | null>;
  /** Copies from a draft or a past meal, as they would be if served now. */
  currentFoods: <Held extends Food>(copies: readonly Held[]) => Promise<Held[]>;
  newer: () => Promise<NewerRecords>;
}

export interface Records extends RecordReads {
  /** The one write path: all the changes and their outbox entries commit together, or none do. */
  write: (changes: Change[]) => Promise<WriteOutcome>;
  /** A delete is held back for a few seconds. False once it has become final. */
  undoDelete: (type: RecordType, id: string) => Promise<boolean>;
  /** Ends the chance to undo, for every delete that still has it. */
  settleDeletes: () => Promise<void>;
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
  /** Removes the photo unless a record or a device-only value still names it. */
  discard: (photoId: string) => Promise<void>;
}

/** A count of unsent changes that reaches this stands for any higher one too. */
export const MAX_COUNTED = 1000;

export interface SyncStatus {
  backupOn: boolean;
  syncing: boolean;
  lastSyncedAt: number | null;
  /** The server's time less this device's, when they last spoke. */
  clockOffsetMs: number;
  /** Records and photos. */
  waiting: number;
  /** For want of Pro. They are sent again when it returns. */
  refused: number;
  /** Unknown to the server, or past its limits. They are sent again when the app next starts. */
  rejected: number;
  failure: string | null;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** For when the user asks. Other syncs start by themselves. */
  run: () => Promise<void>;
  /**
   * Makes the status true as of now: it syncs records or, with backup off, only asks whether the
   * server still has what it had.
   */
  check: () => Promise<ApiResult<SyncStatus>>;
  setBackup: (on: boolean) => Promise<void>;
  /** Gets every record and photo that only the server has, even with backup off. Sends nothing. */
  fetchEverything: () => Promise<ApiResult<Fetched>>;
  /** Fetches everything first, and leaves backup off. */
  deleteCloudCopy: () => Promise<ApiResult<Fetched>>;
}

/** A topic is a record type, a collection's name, or `photo` for the arrival of one. */
export type Announce = (topicNames: string[]) => void;

/** One user's copy of one household, on this device. */
export interface HouseholdData {
  records: Records;
  local: LocalStore;
  photos: Photos;
  sync: Sync;
  earlierCopies: EarlierCopies;
  files: Files;
  /** Reports the record types and collection names that a write or a pull changed. */
  onChange: (listener: (topicNames: ReadonlySet<string>) => void) => Unsubscribe;
  close: () => Promise<void>;
}
