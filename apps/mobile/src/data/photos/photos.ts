import { photoPath } from '@pfs/core/api/sync';
import { photoIdBy } from '@pfs/core/values/photo-id';
import type { ApiFailure, ApiResult } from '../../ports/api';
import type { PhotoFolder } from '../../ports/storage';
import type { Announce, Photos } from '../household-data';
import { TRANSFER_TIMEOUT_MS, type ServerLink } from '../sync/server-link';
import { photosOfEveryCopy, photosOfHousehold, withoutDrafts } from './photo-references';

interface PhotosOptions extends ServerLink {
  photoFolder: PhotoFolder;
  userId: string;
  newId: () => string;
  announce: Announce;
}

export interface Fetched {
  /** Named by a record, but neither on this device nor to be had from the server. */
  missingPhotos: number;
}

export interface OwnedPhotos extends Photos {
  isHeld: (photoId: string) => Promise<boolean>;
  /** Keeps a photo under the id that it already has. */
  put: PhotoFolder['write'];
  downloadAll: () => Promise<ApiResult<Fetched>>;
  /** A record reaches other members before its photo does, so a first try may find nothing. */
  retryMissed: () => Promise<void>;
  removeUnused: () => Promise<void>;
}

export function createPhotos(options: PhotosOptions): OwnedPhotos {
  const { copy, api, householdId, photoFolder, userId, newId, announce } = options;
  /** Kept since the app started and not yet named by a record, so an open form may hold them. */
  const fresh = new Set<string>();
  const missed = new Set<string>();
  const downloads = new Map<string, Promise<ApiFailure | null>>();

  async function download(photoId: string): Promise<ApiFailure | null> {
    if (await photoFolder.open(photoId)) return null;
    const path = photoPath(householdId, photoId);
    const result = await api.getBytes(path, { timeoutMs: TRANSFER_TIMEOUT_MS });
    if (!result.ok) {
      missed.add(photoId);
      return result;
    }
    await photoFolder.write(photoId, result.value);
    if (missed.delete(photoId)) announce(['photo']);
    return null;
  }

  function obtain(photoId: string): Promise<ApiFailure | null> {
    const running =
      downloads.get(photoId) ?? download(photoId).finally(() => downloads.delete(photoId));
    downloads.set(photoId, running);
    return running;
  }

  async function obtainAll(photoIds: string[]): Promise<ApiResult<Fetched>> {
    let missingPhotos = 0;
    for (const photoId of new Set(photoIds)) {
      const failure = await obtain(photoId);
      if (failure?.code === 'not-found') missingPhotos += 1;
      else if (failure) return { ...failure, ok: false };
    }
    return { ok: true, value: { missingPhotos } };
  }

  async function removeIfUnused(photoIds: string[]): Promise<void> {
    if (photoIds.length === 0) return;
    // One transaction, or a photo that moves from a draft to a record could be missed in both.
    const unused = await copy.transaction(async (rows) => {
      const named = new Set(await photosOfEveryCopy(rows));
      named.forEach((photoId) => fresh.delete(photoId));
      const unnamed = photoIds.filter((photoId) => !named.has(photoId) && !fresh.has(photoId));
      return withoutDrafts(rows, unnamed);
    });
    for (const photoId of unused) await photoFolder.remove(photoId);
  }

  return {
    async keep(photo) {
      const photoId = photoIdBy(userId, newId());
      fresh.add(photoId);
      await photoFolder.copyIn(photoId, photo);
      return photoId;
    },
    open: (photoId) => obtain(photoId).then(() => photoFolder.open(photoId)),
    bytes: (photoId) => obtain(photoId).then(() => photoFolder.read(photoId)),
    discard(photoId) {
      fresh.delete(photoId);
      return removeIfUnused([photoId]);
    },
    isHeld: async (photoId) => (await photoFolder.open(photoId)) !== null,
    put(photoId, jpeg) {
      fresh.add(photoId);
      return photoFolder.write(photoId, jpeg);
    },
    downloadAll: async () => obtainAll(await photosOfHousehold(copy)),
    async retryMissed() {
      if (missed.size === 0) return;
      const named = await photosOfHousehold(copy);
      await obtainAll(named.filter((photoId) => missed.has(photoId)));
    },
    removeUnused: async () => removeIfUnused(await photoFolder.ids()),
  };
}
