import { photoIdsOf } from '@pfs/core/reading/scan/queued-scan';
import { startArchive } from '@pfs/core/sync/files/archive';
import { RECORDS_PER_BATCH, type ExportHead } from '@pfs/core/sync/files/export-file';
import { unique } from '@pfs/core/values/lists';
import { photosOfHousehold } from '../photos/photo-references';
import { IS_VISIBLE } from '../records/read-records';
import { recordsInBatches } from '../records/record-rows';
import { QUEUED_SCANS } from '../scans/scan-records';
import type { FileServices } from './file-services';

export async function exportArchive({ copy, local, photos }: FileServices, head: ExportHead) {
  const archive = startArchive();
  const photoIds = (await local.list(QUEUED_SCANS)).flatMap(photoIdsOf);
  await recordsInBatches(copy, { where: IS_VISIBLE, size: RECORDS_PER_BATCH }, (batch) => {
    archive.addRecords(batch.map(({ state, ...record }) => record));
  });

  let missingPhotos = 0;
  for (const photoId of unique([...photoIds, ...(await photosOfHousehold(copy))])) {
    const jpeg = await photos.bytes(photoId);
    if (jpeg) archive.addPhoto(photoId, jpeg);
    else missingPhotos += 1;
  }
  return { content: archive.finish(head), missingPhotos };
}
