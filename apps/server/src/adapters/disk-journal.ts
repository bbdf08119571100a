import { access, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Journal } from '../ports/journal';
import { nullIfMissing } from './missing-file';

/**
 * Each entry is the name of an empty file. So servers that share the folder need no lock, no entry
 * is ever half written, and copying an old journal over a newer one loses nothing.
 */
export function diskJournal(folder: string): Journal {
  return {
    list: async () => (await readdir(folder).catch(nullIfMissing)) ?? [],
    async add(entry) {
      // Making the parent too would hide a volume that isn't mounted.
      await access(dirname(folder));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, entry), '', { flush: true });
    },
    remove: (entry) => rm(join(folder, entry), { force: true }),
  };
}
