import type { Food } from '../../food/food';
import { foodKind } from '../../food/food-kind';
import { lacksOnlyFigures, type Verdict } from '../../food/verdict';
import { unique } from '../../values/lists';
import { amountOf, amountWith, handy, usualMeasure, type Amount, type Measure } from './amount';
import { TREAT_SHARE } from './portions';

export interface DayAmount {
  amount: Amount;
  /** The same by weight, and in each other size on the label. */
  others: Amount[];
  /** A food that can't be the whole diet gets only the treats' share, as a most. */
  isTreat: boolean;
}

/** A most is never rounded up to the next whole treat. */
function rounded(amount: Amount, isTreat: boolean): Amount {
  const isWholeTreats = isTreat && 'size' in amount && amount.count >= 1;
  return isWholeTreats ? amountOf(Math.floor(amount.count), amount.size) : handy(amount);
}

/** How much of this food alone meets a pet's target. Null for one that may not suit it. */
export function dayAmountOf(
  { product }: Food,
  verdict: Verdict,
  kcalTarget: number | null,
): DayAmount | null {
  const suits = verdict.level === 'suitable' || lacksOnlyFigures(verdict);
  if (!suits || kcalTarget === null) return null;
  const isTreat = foodKind(product) === 'treat';
  const kcal = isTreat ? kcalTarget * TREAT_SHARE : kcalTarget;
  const [amount, ...others] = unique<Measure>([
    usualMeasure(product),
    'weight',
    ...product.servings,
  ])
    .flatMap((measure) => amountWith(kcal, measure, product.kcalPerKg) ?? [])
    .map((exact) => rounded(exact, isTreat));
  return amount ? { amount, others, isTreat } : null;
}
