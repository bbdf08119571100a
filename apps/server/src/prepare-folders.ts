import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { withMigratedDatabase } from './db/migrate';
import { householdsWithPhotos } from './features/media/sweep';

const FOLDERS = ['MEDIA_DIR', 'JOURNAL_DIR'] as const;

export async function prepareFolders(
  settings: Record<'DATABASE_URL' | (typeof FOLDERS)[number], string>,
): Promise<void> {
  if (!existsSync(settings.MEDIA_DIR)) {
    const householdIds = await withMigratedDatabase(settings.DATABASE_URL, householdsWithPhotos);
    if (householdIds.length > 0) {
      throw new Error(
        `The database has photos, but MEDIA_DIR (${settings.MEDIA_DIR}) does not exist. Mount or ` +
          'restore it. If it is lost, make an empty folder there, and devices will send what they have.',
      );
    }
  }

  for (const name of FOLDERS) {
    try {
      await mkdir(settings[name], { recursive: true });
      await access(settings[name], constants.W_OK);
    } catch (cause) {
      throw new Error(`${name} must be a folder that the server can write to.`, { cause });
    }
  }
}
