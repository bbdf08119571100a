import { photoPath } from '@pfs/core/api/sync';
import type { ApiFailure } from '../../ports/api';
import type { PhotoFolder } from '../../ports/storage';
import { TRANSFER_TIMEOUT_MS, type ServerLink } from '../sync/server-link';
import { finishUpload, readyUploads } from './upload-queue';

/** Sending the same bytes again would change nothing. The photo stays on this device. */
const FINAL_REFUSALS: ApiFailure['code'][] = ['invalid', 'too-large', 'not-found'];

export async function uploadPhotos(
  { copy, api, householdId }: ServerLink,
  photoFolder: PhotoFolder,
  signal: AbortSignal,
): Promise<ApiFailure | null> {
  for (const photoId of await readyUploads(copy)) {
    const bytes = await photoFolder.read(photoId);
    if (signal.aborted) break;
    if (bytes) {
      const options = { signal, timeoutMs: TRANSFER_TIMEOUT_MS };
      const result = await api.putJpeg(photoPath(householdId, photoId), bytes, options);
      if (signal.aborted || (!result.ok && result.code === 'pro-needed')) break;
      if (!result.ok && !FINAL_REFUSALS.includes(result.code)) return result;
    }
    await finishUpload(copy, photoId);
  }
  return null;
}
