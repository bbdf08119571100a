import type { Food } from '../../food/food';
import { foodKind } from '../../food/food-kind';
import { lacksOnlyFigures, type Verdict } from '../../food/verdict';
import { TREAT_SHARE } from './portions';

export interface DayAmount {
  grams: number;
  /** A food that can't be the whole diet gets only the treats' share, as a most. */
  isTreat: boolean;
}

/** How much of this food alone meets a pet's target. Null for one that may not suit it. */
export function dayAmountOf(
  { product }: Food,
  verdict: Verdict,
  kcalTarget: number | null,
): DayAmount | null {
  const suits = verdict.level === 'suitable' || lacksOnlyFigures(verdict);
  if (!suits || kcalTarget === null || product.kcalPerKg === null) return null;
  const isTreat = foodKind(product) === 'treat';
  const kcal = isTreat ? kcalTarget * TREAT_SHARE : kcalTarget;
  return { grams: (kcal / product.kcalPerKg) * 1000, isTreat };
}
