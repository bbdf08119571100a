import type { Product } from './product';

export const COMPARED_SCANS = { min: 2, max: 3 };

const NUTRIENTS = ['kcalPerKg', 'proteinPct', 'fatPct', 'fibrePct', 'moisturePct'] as const;
type Nutrient = (typeof NUTRIENTS)[number];

export type Basis = 'as-fed' | 'dry-matter';

export type Amount = number | 'not-listed' | 'needs-moisture';

export interface ComparedRow {
  nutrient: Nutrient;
  /** One for each food, in the order given. */
  amounts: Amount[];
  /** Null unless two known amounts differ: a gap in a label is no difference between foods. */
  highest: number | null;
}

export function hasDryMatter({ moisturePct }: Product): boolean {
  return moisturePct !== null && moisturePct < 100;
}

/** Rounded as shown, so that two equal figures on the screen never count as different. */
function amountOf(product: Product, nutrient: Nutrient, basis: Basis): Amount {
  const asFed = product[nutrient];
  if (asFed === null) return 'not-listed';

  const decimals = nutrient === 'kcalPerKg' ? 0 : 1;
  if (basis === 'as-fed' || nutrient === 'moisturePct') return Number(asFed.toFixed(decimals));
  if (product.moisturePct === null || !hasDryMatter(product)) return 'needs-moisture';
  return Number(((asFed * 100) / (100 - product.moisturePct)).toFixed(decimals));
}

export function compareFoods(products: readonly Product[], basis: Basis): ComparedRow[] {
  return NUTRIENTS.map((nutrient) => {
    const amounts = products.map((product) => amountOf(product, nutrient, basis));
    const known = amounts.filter((amount) => typeof amount === 'number');
    return { nutrient, amounts, highest: new Set(known).size > 1 ? Math.max(...known) : null };
  });
}
