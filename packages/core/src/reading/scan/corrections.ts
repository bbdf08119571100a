import type { Listing } from '../../food/listing';
import { productSchema, type Product } from '../../food/product';
import { hasIngredients, type Scan } from './scan';

/** A confirmation was of the earlier fields, so a correction needs a new one. */
export function correctScan(scan: Scan, changes: Partial<Product>): Scan {
  const changed = productSchema.keyof().options.filter((field) => field in changes);
  if (changed.length === 0) return scan;
  const isFirstList = changed.includes('ingredients') && !hasIngredients(scan);
  return {
    ...scan,
    origin: isFirstList ? 'label-text' : scan.origin,
    product: { ...scan.product, ...changes },
    corrected: [...new Set([...scan.corrected, ...changed])],
    confirmed: false,
  };
}

/** A copy keeps its first source, which is owed its credit, and learns which entries disagree. */
export function confirmScan(scan: Scan, ownEntry: Listing): Scan {
  const listing = { ...(scan.listing ?? ownEntry), disagreeing: ownEntry.disagreeing };
  return { ...scan, listing, confirmed: true };
}

/** The household has read, corrected or confirmed this food, so it outranks the catalogue. */
export function isOwnKnowledge({ origin, corrected, confirmed, product }: Scan): boolean {
  const fromLabel = origin === 'label-photo' || origin === 'label-text';
  return product.ingredients.length > 0 && (fromLabel || confirmed || corrected.length > 0);
}
