import type { ApiFailure } from '../../ports/api';
import type { Signal } from '../../ports/device';
import type { PhotoFolder } from '../../ports/storage';
import { createScheduler } from '../sync/scheduler';
import { STORAGE_FAILURE, type ServerLink } from '../sync/server-link';
import type { OwnedPhotos } from './photos';
import { uploadPhotos } from './upload-photos';

export interface PhotoTransferOptions extends ServerLink {
  photos: OwnedPhotos;
  photoFolder: PhotoFolder;
  online: Signal;
  foreground: Signal;
  pro: Signal;
}

interface PhotoTransfers {
  /** For when the records have synced. */
  resume: (server: { pro: boolean }) => void;
  /** Drops the transfer under way, which stays queued, and starts no other until `resume`. */
  pause: () => void;
  /** Resolves when the transfers that the last `resume` began have ended. */
  settled: () => Promise<void>;
  stop: () => void;
}

/** Photos travel beside the records, so that a meal never waits for one on a slow connection. */
export function startPhotoTransfers(
  options: PhotoTransferOptions,
  onPassEnd: (failure: ApiFailure | null) => Promise<void>,
): PhotoTransfers {
  let requests = new AbortController();
  let server: { pro: boolean } | null = null;
  let latest = Promise.resolve();

  async function transfer(signal: AbortSignal): Promise<ApiFailure | null> {
    await options.photos.retryMissed();
    return server?.pro ? uploadPhotos(options, options.photoFolder, signal) : null;
  }

  async function pass(): Promise<boolean> {
    if (!server) return true;
    const { signal } = requests;
    const failure = await transfer(signal).catch(() => STORAGE_FAILURE);
    if (!signal.aborted) await onPassEnd(failure);
    return failure === null;
  }

  function pause(): void {
    server = null;
    requests.abort();
    requests = new AbortController();
  }

  const scheduler = createScheduler({ ...options, pass });
  return {
    resume(answer) {
      server = answer;
      latest = scheduler.now();
    },
    pause,
    settled: () => latest,
    stop() {
      scheduler.stop();
      pause();
    },
  };
}
