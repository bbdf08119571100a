import type { Food } from '../../food/food';
import type { ListedProduct } from '../../food/listing';
import { addCatalogueEntry } from './add-source';
import { foodOfScan } from './label';
import { newScan } from './scan';

/** The food that a scan of this barcode would give, so that a row's verdict is that of its result. */
export function foodOfListed({ barcode, ...entry }: ListedProduct & { barcode: string }): Food {
  const scan = addCatalogueEntry(newScan({ createdAt: 0, petIds: [], barcode }), entry, 0);
  return { ...foodOfScan('', scan), scanId: null };
}
