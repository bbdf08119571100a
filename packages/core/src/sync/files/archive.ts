import CRC32 from 'crc-32';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { z } from 'zod';
import { syncedRecordSchema, type SyncedRecord } from '../synced-record';
import {
  MAX_JSON_BYTES,
  orDamaged,
  UnreadableFile,
  type ExportFile,
  type ExportHead,
} from './export-file';
import { readHead } from './json-export';

const MANIFEST = 'pet-food-scanner.json';
const PHOTO = /^photos\/([\da-f-]{36})\.jpg$/;
const MAX_ENTRY_BYTES = 130_000_000;
const MAX_ENTRIES = 60_000;

const checksumsSchema = z.object({ checksums: z.record(z.string(), z.int()) });
const batchSchema = z.array(syncedRecordSchema);

/** A ZIP file of the records as their cells, the photos, and a manifest with each one's checksum. */
export function startArchive() {
  const chunks: Uint8Array[] = [];
  const checksums: Record<string, number> = {};
  let batchCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    checksums[entry.filename] = CRC32.buf(bytes);
    zip.add(entry);
    entry.push(bytes, true);
  }
  const addJson = (name: string, value: unknown) =>
    add(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value)));

  return {
    addRecords: (records: SyncedRecord[]) => addJson(`records/${++batchCount}.json`, records),
    addPhoto: (photoId: string, jpeg: Uint8Array) =>
      add(new ZipPassThrough(`photos/${photoId}.jpg`), jpeg),
    /** The file, in pieces. */
    finish(head: ExportHead): Uint8Array[] {
      addJson(MANIFEST, { ...head, checksums });
      zip.end();
      return chunks;
    },
  };
}

/** Reads only the table of contents, so that an oversized entry is refused before it is unpacked. */
function entryNames(bytes: Uint8Array): string[] {
  const names: string[] = [];
  let jsonBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      jsonBytes += name.endsWith('.jpg') ? 0 : originalSize;
      if (
        names.push(name) > MAX_ENTRIES ||
        originalSize > MAX_ENTRY_BYTES ||
        jsonBytes > MAX_JSON_BYTES
      )
        throw new UnreadableFile('too-large');
      return false;
    },
  });
  return names;
}

export function openArchive(bytes: Uint8Array): ExportFile {
  // Safari unpacks a download, and packing it again puts everything in a folder.
  const folder = entryNames(bytes)
    .find((name) => `/${name}`.endsWith(`/${MANIFEST}`))
    ?.slice(0, -MANIFEST.length);
  if (folder === undefined) throw new UnreadableFile('foreign');

  function unpack(entry: string, checksum?: number): Uint8Array<ArrayBuffer> {
    const [content] = Object.values(
      unzipSync(bytes, { filter: ({ name }) => name === folder + entry }),
    );
    if (!content || (checksum !== undefined && CRC32.buf(content) !== checksum))
      throw new UnreadableFile('damaged');
    return content;
  }
  const unpackJson = (entry: string, checksum?: number): unknown =>
    JSON.parse(strFromU8(unpack(entry, checksum)));

  const manifest = unpackJson(MANIFEST);
  const file: ExportFile = {
    ...readHead(manifest),
    hasStamps: true,
    batches: [],
    photos: new Map(),
  };
  for (const [entry, checksum] of Object.entries(checksumsSchema.parse(manifest).checksums)) {
    const [, photoId] = PHOTO.exec(entry) ?? [];
    if (photoId) file.photos.set(photoId, () => orDamaged(() => unpack(entry, checksum)));
    else file.batches.push(() => orDamaged(() => batchSchema.parse(unpackJson(entry, checksum))));
  }
  return file;
}
