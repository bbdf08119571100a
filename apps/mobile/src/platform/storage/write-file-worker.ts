export interface FileToWrite {
  /** In the root of the origin's file system. */
  folder: string;
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** What a worker has of a file, which the types for pages leave out. */
interface WorkersFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: () => Promise<{
    write: (bytes: Uint8Array, place: { at: number }) => number;
    truncate: (size: number) => void;
    flush: () => void;
    close: () => void;
  }>;
}

/** Whether all of it was written. If not, the file is left empty. */
async function write({ folder, name, bytes }: FileToWrite): Promise<boolean> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
  const handle = (await directory.getFileHandle(name, { create: true })) as WorkersFileHandle;
  const file = await handle.createSyncAccessHandle();
  let isWhole = false;
  try {
    isWhole = file.write(bytes, { at: 0 }) === bytes.length;
    file.flush();
    return isWhole;
  } finally {
    file.truncate(isWhole ? bytes.length : 0);
    file.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<FileToWrite>) => {
  self.postMessage(await write(data).catch(() => false));
};
