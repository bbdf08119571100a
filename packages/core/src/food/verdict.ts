import type { Pet, Species } from '../pets/pet';
import type { Scan } from '../scans/scan';
import type { Day } from '../values/schemas';
import { findInIngredients, type Finding } from './findings';
import type { Product } from './product';

export type VerdictLevel = 'avoid' | 'unknown' | 'caution' | 'suitable';
export type Evidence = Pick<Scan, 'product' | 'origin' | 'listing' | 'confirmed'>;
export type JudgedPet = Pick<Pet, 'species' | 'sensitivities' | 'birthDate'>;

export type Reason =
  | Finding
  | { code: 'wrong-species'; level: 'avoid'; madeFor: Species }
  | { code: 'no-ingredients'; level: 'unknown' }
  | { code: Product['doubts'][number] | 'no-energy' | 'no-protein'; level: 'caution' };

export type Note = { code: 'complementary' | 'adult-food-for-young' };

export interface Verdict {
  level: VerdictLevel;
  /** The gravest first, one for each sensitivity or toxin. */
  reasons: Reason[];
  /** Every flagged ingredient, for marking the list. */
  findings: Finding[];
  /** Worth knowing, but no part of the level. */
  notes: Note[];
}

const PRECEDENCE = ['avoid', 'unknown', 'caution'] as const;

export function judgeFood({ product }: Evidence, pet: JudgedPet, _today: Day): Verdict {
  const findings = findInIngredients(product.ingredients, pet);
  const reasons: Reason[] = [...findings];
  if (product.ingredients.length === 0) reasons.push({ code: 'no-ingredients', level: 'unknown' });
  if (product.kcalPerKg === null) reasons.push({ code: 'no-energy', level: 'caution' });
  if (product.proteinPct === null) reasons.push({ code: 'no-protein', level: 'caution' });
  const level = PRECEDENCE.find((grade) => reasons.some((reason) => reason.level === grade));
  return { level: level ?? 'suitable', reasons, findings, notes: [] };
}
