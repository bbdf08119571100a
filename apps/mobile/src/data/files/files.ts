import type { ExportHead } from '@pfs/core/sync/files/export-file';
import type { OnProgress } from '../progress';
import { exportArchive } from './export-archive';
import type { FileServices } from './file-services';
import { previewImport } from './import-file';

/** Moves a household out to one file, and in from one. */
export function createFiles(services: FileServices) {
  return {
    exportArchive: (head: ExportHead) => exportArchive(services, head),
    previewImport: (bytes: Uint8Array, memberIds: string[], onProgress: OnProgress) =>
      previewImport(services, bytes, memberIds, onProgress),
  };
}

export type Files = ReturnType<typeof createFiles>;
