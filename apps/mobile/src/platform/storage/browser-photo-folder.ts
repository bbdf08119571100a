import type { PhotoFolder } from '../../ports/storage';
import { writeBrowserFile } from './write-browser-file';

export async function unlessMissing<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

export function browserPhotoFolder(directory: FileSystemDirectoryHandle): PhotoFolder {
  const addresses = new Map<string, string>();

  async function find(photoId: string): Promise<File | null> {
    const handle = await unlessMissing(directory.getFileHandle(photoId));
    const file = await handle?.getFile();
    // A write that was cut short leaves an empty file.
    return file?.size ? file : null;
  }

  const write: PhotoFolder['write'] = (photoId, bytes) =>
    writeBrowserFile(directory, photoId, bytes);

  return {
    async ids() {
      const ids: string[] = [];
      for await (const name of directory.keys()) ids.push(name);
      // Chromium writes through a neighbour named `<id>.crswap`.
      return ids.filter((name) => !name.includes('.'));
    },
    write,
    copyIn: async (photoId, { uri }) =>
      write(photoId, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    async read(photoId) {
      const file = await find(photoId);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    async open(photoId) {
      const file = await find(photoId);
      if (!file) return null;
      const uri =
        addresses.get(photoId) ?? URL.createObjectURL(file.slice(0, file.size, 'image/jpeg'));
      addresses.set(photoId, uri);
      return { uri };
    },
    async remove(photoId) {
      const uri = addresses.get(photoId);
      if (uri) URL.revokeObjectURL(uri);
      addresses.delete(photoId);
      await unlessMissing(directory.removeEntry(photoId));
    },
  };
}
