import { strFromU8 } from 'fflate';
import { openArchive } from './archive';
import { MAX_JSON_BYTES, orDamaged, UnreadableFile, type ExportFile } from './export-file';
import { openJsonExport } from './json-export';

/** Opens the archive or the JSON export of this release or an earlier one. Throws `UnreadableFile`. */
export function openExport(bytes: Uint8Array): ExportFile {
  if (strFromU8(bytes.subarray(0, 2)) === 'PK') return orDamaged(() => openArchive(bytes));
  if (bytes.length > MAX_JSON_BYTES) throw new UnreadableFile('too-large');

  const text = strFromU8(bytes);
  if (!['"exportedAt"', '"household"'].every((key) => text.includes(key)))
    throw new UnreadableFile('foreign');
  return orDamaged(() => openJsonExport(text));
}
