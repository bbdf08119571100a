import { findInFreeText } from '../food/findings';
import type { Product } from '../food/product';
import { judgeFood, type Evidence, type JudgedPet, type Reason } from '../food/verdict';
import type { Day } from '../values/schemas';

/** Judges a food by its scan, or its own copy once that is deleted, or failing a list its name. */
export function reasonsToAvoid(
  copy: Product,
  scan: Evidence | null,
  pet: JudgedPet,
  today: Day,
): Reason[] {
  const evidence = scan ?? { product: copy, origin: 'label-text', listing: null, confirmed: false };
  const { reasons } = judgeFood(evidence, pet, today);
  const isAvoid = ({ level }: Reason) => level === 'avoid';
  if (reasons.some(isAvoid) || evidence.product.ingredients.length > 0)
    return reasons.filter(isAvoid);
  return findInFreeText(copy.name ?? '', pet).filter(isAvoid);
}
