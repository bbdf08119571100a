import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

interface Options {
  /** Where a relative path starts. */
  folder?: string | undefined;
  /** An email address. The source's terms ask for one in every request. */
  contact?: string | undefined;
  signal?: AbortSignal;
}

async function download(url: string, { contact, signal }: Options): Promise<Readable> {
  const headers = { 'User-Agent': `PetFoodScanner/1.0${contact ? ` (${contact})` : ''}` };
  const response = await fetch(url, { headers, signal: signal ?? null });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return Readable.from(response.body, { objectMode: false });
}

/** The lines of a file or URL, unzipped if its name ends in `.gz`. */
export async function* exportLines(source: string, options: Options): AsyncGenerator<string> {
  const isUrl = /^https?:\/\//i.test(source);
  const bytes = isUrl
    ? await download(source, options)
    : (await open(resolve(options.folder ?? '.', source))).createReadStream({
        signal: options.signal,
      });
  const isZipped = /\.gz$/i.test(isUrl ? new URL(source).pathname : source);
  // A failure anywhere in the pipeline destroys its last stream, which ends the loop with it.
  const input = isZipped ? pipeline(bytes, createGunzip(), () => undefined) : bytes;
  yield* createInterface({ input, crlfDelay: Infinity });
}
