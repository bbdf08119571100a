import type { Product } from '@pfs/core/food/product';
import type { Day } from '@pfs/core/values/schemas';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../db/database';
import { productColumns } from './product-columns';

interface NewEntry {
  barcode: string;
  product: Product;
  enteredOn: Day;
  userId: string | null;
  householdId: string | null;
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

  await db
    .insertInto('catalogueEntries')
    .values({ ...entry, ...productColumns(product), species: product.species })
    .execute();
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
export async function withdrawEntry(db: Db, entryId: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('catalogueEntries')
    .set({ withdrawn: true })
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
