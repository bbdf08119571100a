import { productSchema, type Product } from '../food/product';
import type { Scan } from './scan';

/** A confirmation was of the earlier fields, so a correction needs a new one. */
export function correctScan(scan: Scan, changes: Partial<Product>): Scan {
  const changed = productSchema.keyof().options.filter((field) => field in changes);
  if (changed.length === 0) return scan;
  return {
    ...scan,
    product: { ...scan.product, ...changes },
    corrected: [...new Set([...scan.corrected, ...changed])],
    confirmed: false,
  };
}

/** The household has read, corrected or confirmed this food, so it outranks the catalogue. */
export function isOwnKnowledge({ origin, corrected, confirmed, product }: Scan): boolean {
  const fromLabel = origin === 'label-photo' || origin === 'label-text';
  return product.ingredients.length > 0 && (fromLabel || confirmed || corrected.length > 0);
}
