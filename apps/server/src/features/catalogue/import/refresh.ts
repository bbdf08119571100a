import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import type { Context } from '../../../http/context';
import { exportLines } from './export-lines';
import { importCatalogue } from './import-catalogue';

export interface CatalogueSource {
  /** The export's URL, or the path of a file. */
  address: string;
  contact: string;
}

const RETRY_MS = HOUR_MS;
/** Shorter than `RETRY_MS`, so that a slow run has ended before another server starts one. */
const DEADLINE_MS = 50 * MINUTE_MS;

/** Imports the export if a day has passed since the last import, or an hour since a failed one. */
export async function refreshCatalogue(
  { db, clock, log }: Context,
  { address, contact }: CatalogueSource,
  stopped: AbortSignal,
): Promise<void> {
  const startedAt = clock.now();
  const { numUpdatedRows } = await db
    .updateTable('catalogueRefresh')
    .set({ dueAt: startedAt + RETRY_MS })
    .where('dueAt', '<=', startedAt)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  const signal = AbortSignal.any([stopped, AbortSignal.timeout(DEADLINE_MS)]);
  const { read, kept, written } = await importCatalogue(
    db,
    exportLines(address, { contact, signal }),
  );
  await db
    .updateTable('catalogueRefresh')
    .set({ dueAt: startedAt + DAY_MS })
    .execute();
  log.info({ read, kept, written }, 'catalogue refreshed');
}
