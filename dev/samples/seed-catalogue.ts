import type { Db } from '@pfs/server/db/database';
import { addEntry } from '@pfs/server/features/catalogue/entries';
import { productOf, SAMPLE_PRODUCTS } from './products';

/** Enters the samples as if another household had confirmed them. Running it again adds nothing. */
export async function seedCatalogue(db: Db): Promise<void> {
  for (const sample of Object.values(SAMPLE_PRODUCTS).filter(({ inCatalogue }) => inCatalogue)) {
    await addEntry(db, {
      barcode: sample.barcode,
      product: productOf(sample),
      enteredOn: '2026-11-02',
      userId: null,
      householdId: null,
    });
  }
}
