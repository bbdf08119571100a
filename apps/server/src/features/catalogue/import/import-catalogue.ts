import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { productColumns } from '../product-columns';
import { reindex } from '../trait-index';
import { readRecord, type ImportedProduct, type SkipReason } from './read-record';

export interface ImportCounts {
  read: number;
  kept: number;
  /** Of those kept, the ones that were new or differed from what was stored. */
  written: number;
  skipped: Partial<Record<SkipReason, number>>;
}

type Lines = AsyncIterable<string> | Iterable<string>;
type OnProgress = (counts: ImportCounts) => void;

const BATCH_LINES = 1000;

/** Two records can hold one barcode in different forms. The one that was edited last is kept. */
async function saveBatch(db: Db, batch: ImportedProduct[]): Promise<number> {
  if (batch.length === 0) return 0;
  const oldestFirst = batch.toSorted((first, second) =>
    (first.enteredOn ?? '').localeCompare(second.enteredOn ?? ''),
  );
  const rows = new Map(
    oldestFirst.map((row) => [row.barcode, { ...row, ...productColumns(row.product) }]),
  );
  const written = await db
    .insertInto('importedProducts')
    .values([...rows.values()])
    .onConflict((conflict) =>
      conflict
        .column('barcode')
        .doUpdateSet((row) => ({
          product: sql`excluded.product`,
          recipe: row.ref('excluded.recipe'),
          words: row.ref('excluded.words'),
          enteredOn: row.ref('excluded.enteredOn'),
          countries: row.ref('excluded.countries'),
          withdrawn: sql`imported_products.withdrawn
            and excluded.entered_on is not distinct from imported_products.entered_on`,
        }))
        .where(
          sql<boolean>`
            (excluded.entered_on < imported_products.entered_on) is not true
            and (excluded.entered_on, excluded.countries, excluded.product::text) is distinct from (
              imported_products.entered_on, imported_products.countries, imported_products.product::text
            )`,
        ),
    )
    .returning('barcode')
    .execute();
  await reindex(
    db,
    written.map(({ barcode }) => barcode),
  );
  return written.length;
}

async function saveAll(db: Db, lines: Lines, onProgress?: OnProgress): Promise<ImportCounts> {
  const counts: ImportCounts = { read: 0, kept: 0, written: 0, skipped: {} };
  const batch: ImportedProduct[] = [];

  async function flush() {
    counts.kept += batch.length;
    counts.written += await saveBatch(db, batch.splice(0));
    onProgress?.(counts);
  }

  for await (const line of lines) {
    if (line.trim() === '') continue;
    const outcome = readRecord(line.trim());
    if (typeof outcome === 'string') counts.skipped[outcome] = (counts.skipped[outcome] ?? 0) + 1;
    else batch.push(outcome);
    counts.read += 1;
    if (counts.read % BATCH_LINES === 0) await flush();
    await letRequestsIn();
  }
  await flush();
  if (counts.read === (counts.skipped['not a product record'] ?? 0)) {
    throw new Error('it holds no products. Use the export in JSON Lines, .jsonl or .jsonl.gz');
  }
  return counts;
}

/** Holds one batch in memory at a time. All are one transaction, so a failure changes nothing. */
export async function importCatalogue(
  db: Db,
  lines: Lines,
  onProgress?: OnProgress,
): Promise<ImportCounts> {
  const counts = await db.transaction().execute(async (transaction) => {
    // Two imports at once could each wait for the other's rows.
    await sql`select pg_advisory_xact_lock(hashtext('catalogue import'))`.execute(transaction);
    return saveAll(transaction, lines, onProgress);
  });
  await sql`analyze imported_products, catalogue_index, catalogue_shelves`.execute(db);
  return counts;
}
