import { alsoChecking } from '../../food/current-food';
import type { Food } from '../../food/food';
import type { ListedProduct } from '../../food/listing';
import { hasIngredients } from '../../food/product';
import { addCatalogueEntry } from './add-source';
import { foodOfScan } from './label';
import { newScan } from './scan';

/**
 * The food that a scan of this barcode would give, so that a row's verdict is that of its result.
 * If the household has `scanned` the barcode, that is its own label, with the entry checked too.
 */
export function foodOfListed(
  { barcode, ...entry }: ListedProduct & { barcode: string },
  scanned: readonly Food[] = [],
): Food {
  const scan = addCatalogueEntry(newScan({ createdAt: 0, petIds: [], barcode }), entry, 0);
  const listed = { ...foodOfScan('', scan), scanId: null };
  const versions = [...scanned.filter((food) => food.barcode === barcode), listed];
  const shown = versions.find(hasIngredients) ?? listed;
  return alsoChecking(
    shown,
    versions.filter((food) => food !== shown),
  );
}
