import {
  gramsOf,
  handy,
  measuredIn,
  onlySize,
  type Amount,
  type Helping,
  type Size,
} from '@pfs/core/diary/feeding/amount';
import type { Product } from '@pfs/core/food/product';
import { asFraction } from '@pfs/core/values/fractions';
import type { Formats } from './formats';

export const SIZE_PLURALS: Record<Size['unit'], string> = {
  cup: 'cups',
  can: 'cans',
  pouch: 'pouches',
  tray: 'trays',
  piece: 'pieces',
  serving: 'servings',
};

/** "1½", or "0.3" where no everyday fraction fits. */
export function countText(count: number, formats: Formats): string {
  return asFraction(count) ?? formats.number(count, 2);
}

/** A label's 13 oz is stored as 369 g, which must not come back as 13.02 oz. */
export function packWeightText(grams: number, { units: { food }, number }: Formats): string {
  return `${number(Number((grams / food.storedPerUnit).toPrecision(3)), 2)} ${food.symbol}`;
}

/** What tells a size from another of its kind: its weight, or else its calories. */
function sizeMark({ grams, kcal }: Size, formats: Formats): string | null {
  if (grams !== null) return packWeightText(grams, formats);
  return kcal === null ? null : `${formats.number(kcal, 1)} kcal`;
}

/** "5.5 oz can". */
export function sizeName(size: Size, formats: Formats): string {
  return [sizeMark(size, formats), size.unit].filter(Boolean).join(' ');
}

export function sizeWord({ unit }: Size, count: number): string {
  const isSingular = count.toFixed(2) === '1.00' || (count < 1 && asFraction(count) !== null);
  return isSingular ? unit : SIZE_PLURALS[unit];
}

/** "151 g", "½ cup" or "2 cans". A nameless serving says less than its weight does. */
export function amountText(amount: Amount, formats: Formats): string {
  if (!('size' in amount)) return formats.food(amount.grams);
  const { unit, grams } = amount.size;
  if (unit === 'serving' && grams !== null) return formats.food(amount.count * grams);
  return `${countText(amount.count, formats)} ${sizeWord(amount.size, amount.count)}`;
}

export function amountsText(foods: readonly { amount: Amount }[], formats: Formats): string {
  return foods.map(({ amount }) => amountText(amount, formats)).join(' + ');
}

/** "2 cans of 5.5 oz", where there is more than one can. */
export function sizedAmountText(amount: Amount, formats: Formats): string {
  const mark = 'size' in amount && sizeMark(amount.size, formats);
  return mark ? `${amountText(amount, formats)} of ${mark}` : amountText(amount, formats);
}

/** "2 cans (312 g)", for a reader who hasn't seen the can. */
export function weighedAmountText(helping: Helping, formats: Formats): string {
  const text = amountText(helping.amount, formats);
  const grams = gramsOf(helping);
  const weight = grams === null ? text : formats.food(grams);
  return weight === text ? text : `${text} (${weight})`;
}

/** A total that has an amount for each measure, as "120 g + 2 cans (312 g)". */
export function totalText(total: readonly Amount[], formats: Formats): string {
  return total.map((amount) => weighedAmountText({ amount, kcalPerKg: null }, formats)).join(' + ');
}

const LEAST_BY_EYE = 1 / 8;

/** A count as a weight, or a weight in the label's one size. Null if unknown, or too small to serve. */
export function otherMeasureText(
  helping: Helping & { product: Product },
  formats: Formats,
): string | null {
  const measure = 'size' in helping.amount ? 'weight' : onlySize(helping.product);
  const other = measure && measuredIn(measure, helping);
  if (!other) return null;
  const amount = handy(other);
  const isTooSmall = 'size' in amount && amount.count < LEAST_BY_EYE;
  return isTooSmall ? null : `about ${amountText(amount, formats)}`;
}
