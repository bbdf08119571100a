import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { productColumns } from '../product-columns';
import { readRecord, type ImportedProduct, type SkipReason } from './read-record';

export interface ImportCounts {
  read: number;
  kept: number;
  /** Of those kept, the ones that were new or differed from what was stored. */
  written: number;
  skipped: Partial<Record<SkipReason, number>>;
}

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
  const { numInsertedOrUpdatedRows } = await db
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
        }))
        .where(
          sql<boolean>`
            (excluded.entered_on < imported_products.entered_on) is not true
            and (excluded.entered_on, excluded.product::text)
              is distinct from (imported_products.entered_on, imported_products.product::text)`,
        ),
    )
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Holds one batch at a time, and commits each, so a run that is cut short can simply be repeated. */
export async function importCatalogue(
  db: Db,
  lines: AsyncIterable<string> | Iterable<string>,
  onProgress?: (counts: ImportCounts) => void,
): Promise<ImportCounts> {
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
  }
  await flush();
  await sql`analyze imported_products`.execute(db);
  return counts;
}
