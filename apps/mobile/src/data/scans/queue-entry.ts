import { addPhoto, addTypedLabel, NO_PRINT } from '@pfs/core/reading/scan/add-source';
import { photoIdsOf, type QueuedScan, type ScanMode } from '@pfs/core/reading/scan/queued-scan';
import { MAX_PHOTOS_PER_SCAN } from '@pfs/core/reading/scan/scan';
import type { Photo } from '../../ports/imaging';
import type { ScanServices } from './step';

/** A barcode is in its canonical form. */
export type ScanInput =
  { barcode: string } | { text: string } | { photos: Photo[]; mode: ScanMode };

interface SoFar extends Pick<QueuedScan, 'id' | 'scan' | 'unreadPhotoIds'> {
  /** Photos that couldn't be read. The input takes their place. */
  failedPhotoIds: string[];
}

/** A photo that looks like another food was read well enough, and waits for the owner's answer. */
export function photosLeftBy(queued: QueuedScan | null): Omit<SoFar, 'id' | 'scan'> {
  const photoIds = queued?.unreadPhotoIds ?? [];
  return queued?.failure && queued.failure.code !== 'another-food'
    ? { unreadPhotoIds: [], failedPhotoIds: photoIds }
    : { unreadPhotoIds: photoIds, failedPhotoIds: [] };
}

/** Photos are copied to lasting storage first, so that an entry never names one that is gone. */
export async function createEntry(
  { data: { photos }, clock, newId }: ScanServices,
  { failedPhotoIds, ...soFar }: SoFar,
  input: ScanInput,
): Promise<QueuedScan | 'too-many-photos'> {
  const started = { ...soFar, status: 'processing' as const, failure: null, isOneFood: false };
  if ('barcode' in input) {
    const scan = { ...soFar.scan, barcode: input.barcode };
    return { ...started, mode: 'barcode', step: 'look-up', scan };
  }
  if ('text' in input) {
    // Photos that couldn't be read are kept, to check the typing against.
    const withPhotos = failedPhotoIds.reduce(
      (scan, photoId) =>
        addPhoto(scan, { photoId, print: NO_PRINT, showsFood: false }, clock.now()),
      soFar.scan,
    );
    const scan = addTypedLabel(withPhotos, input.text, { id: newId(), at: clock.now() });
    const step = soFar.unreadPhotoIds.length > 0 ? 'read-photos' : 'parse-label';
    return { ...started, mode: 'label', step, scan };
  }

  if (photoIdsOf(soFar).length + input.photos.length > MAX_PHOTOS_PER_SCAN)
    return 'too-many-photos';
  const keptIds = await Promise.all(input.photos.map((photo) => photos.keep(photo)));
  const unreadPhotoIds = [...soFar.unreadPhotoIds, ...keptIds];
  return { ...started, mode: input.mode, step: 'read-photos', unreadPhotoIds };
}
