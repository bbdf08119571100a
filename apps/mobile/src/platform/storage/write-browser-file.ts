import pLimit from 'p-limit';
import type { FileToWrite } from './write-file-worker';

/** A worker locks the file that it writes. */
const inTurn = pLimit(1);

async function writeInWorker(file: FileToWrite): Promise<void> {
  const worker = new Worker(new URL('./write-file-worker', window.location.href));
  const isWritten = await new Promise((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve(false);
    worker.postMessage(file);
  });
  worker.terminate();
  if (!isWritten) throw new Error(`${file.name} could not be written`);
}

/** Safari before 26 lets only a worker write a file. */
export async function writeBrowserFile(
  directory: FileSystemDirectoryHandle,
  name: string,
  bytes: FileToWrite['bytes'],
): Promise<void> {
  if (!('createWritable' in FileSystemFileHandle.prototype)) {
    return inTurn(() => writeInWorker({ folder: directory.name, name, bytes }));
  }
  const handle = await directory.getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
}
