import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../ports/media-store';
import { nullIfMissing } from './missing-file';

/** Several servers may share the folder: each writes beside it and then renames. */
export function diskMediaStore(folder: string): MediaStore {
  const incoming = join(folder, 'incoming');
  const check = () => access(`${folder}/.`, constants.W_OK);

  /** A file is missing only from a folder that is there. Otherwise the store is away. */
  async function nullIfLost(error: NodeJS.ErrnoException): Promise<null> {
    await check();
    return nullIfMissing(error);
  }

  return {
    check,

    async write(key, bytes) {
      const target = join(folder, key);
      const partial = join(incoming, `${encodeURIComponent(key)}.${randomUUID()}`);
      await check();
      await mkdir(incoming, { recursive: true });
      await mkdir(dirname(target), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, target);
      } finally {
        await rm(partial, { force: true });
      }
    },

    read: (key) => readFile(join(folder, key)).catch(nullIfLost),

    async list(prefix) {
      const names = await readdir(join(folder, prefix)).catch(nullIfLost);
      return (names ?? []).map((name) => `${prefix}/${name}`);
    },

    async remove(key) {
      await rm(join(folder, key), { force: true });
      const partials = (await readdir(incoming).catch(nullIfLost)) ?? [];
      const leftByCrashes = partials.filter((name) => name.startsWith(encodeURIComponent(key)));
      for (const name of leftByCrashes) await rm(join(incoming, name), { force: true });
    },
  };
}
