import type { Product } from './product';

/** What a verdict, a portion or a comparison depends on, the most telling first. */
const NEEDED_FIELDS = [
  'ingredients',
  'kcalPerKg',
  'proteinPct',
  'fatPct',
  'fibrePct',
  'moisturePct',
  'name',
] as const;

export type NeededField = (typeof NEEDED_FIELDS)[number];

export function missingFields(product: Product): NeededField[] {
  return NEEDED_FIELDS.filter((field) =>
    field === 'ingredients' ? product.ingredients.length === 0 : product[field] === null,
  );
}
