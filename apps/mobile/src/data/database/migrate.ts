import type { Database } from '../../ports/storage';
import type { OnProgress } from '../progress';
import { inTransaction, type Query } from './connection';

export type Migration = string | ((query: Query, onProgress?: OnProgress) => Promise<void>);

/** Throws, and changes nothing, if the database can't be read or a newer app wrote it. */
export async function migrate(
  database: Database,
  migrations: Migration[],
  onProgress?: OnProgress,
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('pragma user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error('These records were saved by a newer version of the app. Update it.');
  }
  if (version === migrations.length) return;

  await inTransaction(database, async () => {
    for (const migration of migrations.slice(version)) {
      await (typeof migration === 'string'
        ? database.script(migration)
        : migration(database.query, onProgress));
    }
    await database.script(`pragma user_version = ${migrations.length}`);
  });
}
