import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

async function download(url: string): Promise<Readable> {
  const response = await fetch(url, { headers: { 'User-Agent': 'PetFoodScanner/1.0' } });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return Readable.from(response.body, { objectMode: false });
}

/** The lines of a file or URL, unzipped if its name ends in `.gz`. */
export async function* exportLines(source: string, folder: string): AsyncGenerator<string> {
  const isUrl = /^https?:\/\//i.test(source);
  const bytes = isUrl
    ? await download(source)
    : (await open(resolve(folder, source))).createReadStream();
  const isZipped = /\.gz$/i.test(isUrl ? new URL(source).pathname : source);
  // A failure anywhere in the pipeline destroys its last stream, which ends the loop with it.
  const input = isZipped ? pipeline(bytes, createGunzip(), () => undefined) : bytes;
  yield* createInterface({ input, crlfDelay: Infinity });
}
