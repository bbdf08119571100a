import { isDeepStrictEqual } from 'node:util';
import type { Product } from '@pfs/core/food/product';
import type { Day } from '@pfs/core/values/schemas';
import type { Db } from '../../db/database';
import { productColumns } from './product-columns';
import { reindex } from './trait-index';

interface NewEntry {
  barcode: string;
  product: Product;
  enteredOn: Day;
  userId: string | null;
  householdId: string | null;
}

/**
 * A household's last word on the species stands for all its entries. That is stored, since the
 * link between them goes when the household does.
 */
async function afterChange(db: Db, barcode: string, householdId: string | null): Promise<void> {
  const own = await db
    .selectFrom('catalogueEntries')
    .select(['id', 'product'])
    .where('barcode', '=', barcode)
    .where('householdId', '=', householdId)
    .where('withdrawn', '=', false)
    .orderBy('id', 'desc')
    .execute();
  const species = own.find(({ product }) => product.species)?.product.species ?? null;
  const ids = own.map(({ id }) => id);
  if (ids.length > 0) {
    await db.updateTable('catalogueEntries').set({ species }).where('id', 'in', ids).execute();
  }
  await reindex(db, [barcode]);
}

/** Adds nothing if it repeats the household's last entry, so a resend is harmless. */
export async function addEntry(db: Db, { product, ...entry }: NewEntry): Promise<void> {
  const last = await db
    .selectFrom('catalogueEntries')
    .select('product')
    .where('barcode', '=', entry.barcode)
    .where('householdId', 'is not distinct from', entry.householdId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (isDeepStrictEqual(last?.product, product)) return;

  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('catalogueEntries')
      .values({ ...entry, ...productColumns(product), species: product.species })
      .execute();
    await afterChange(transaction, entry.barcode, entry.householdId);
  });
}

export function listEntries(db: Db, barcode: string) {
  return db
    .selectFrom('catalogueEntries')
    .select(['id', 'enteredOn', 'withdrawn', 'product'])
    .where('barcode', '=', barcode)
    .orderBy('id')
    .execute();
}

/** False if there is no such entry. */
export function withdrawEntry(db: Db, entryId: number): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const entry = await transaction
      .updateTable('catalogueEntries')
      .set({ withdrawn: true })
      .where('id', '=', entryId)
      .returning(['barcode', 'householdId'])
      .executeTakeFirst();
    if (entry) await afterChange(transaction, entry.barcode, entry.householdId);
    return entry !== undefined;
  });
}

/** Holds until the record is next edited at its source. False if there is no such product. */
export function withdrawImport(db: Db, barcode: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('importedProducts')
      .set({ withdrawn: true })
      .where('barcode', '=', barcode)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await reindex(transaction, [barcode]);
    return numUpdatedRows > 0;
  });
}
