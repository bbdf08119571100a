import { findInFreeText } from '../../food/findings';
import type { Product } from '../../food/product';
import { judgeFood, type Evidence, type JudgedPet, type Reason } from '../../food/verdict';
import type { Day } from '../../values/schemas';

function asEvidence(product: Product): Evidence {
  return { product, origin: 'label-text', listing: null, confirmed: false };
}

/** The vague terms on a label that may hide something this pet must avoid. */
export function reasonsToSuspect(product: Product, pet: JudgedPet, today: Day): Reason[] {
  const { reasons } = judgeFood(asEvidence(product), pet, today);
  return reasons.filter(({ code }) => code === 'may-hide');
}

/** Judges a food by its scan, or its own copy once that is deleted, or failing a list its name. */
export function reasonsToAvoid(
  copy: Product,
  scan: Evidence | null,
  pet: JudgedPet,
  today: Day,
): Reason[] {
  const evidence = scan ?? asEvidence(copy);
  const { reasons } = judgeFood(evidence, pet, today);
  const isAvoid = ({ level }: Reason) => level === 'avoid';
  if (reasons.some(isAvoid) || evidence.product.ingredients.length > 0)
    return reasons.filter(isAvoid);
  return findInFreeText(copy.name ?? '', pet).filter(isAvoid);
}
