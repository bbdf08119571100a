import { z } from 'zod';
import { servingSchema, type Product } from '../../food/product';
import { handyCount } from '../../values/fractions';
import { uniqueBy } from '../../values/lists';

export const MEAL_GRAMS = { min: 1, max: 5000 };
export const COUNT = { min: 0.01, max: 100 };

/** A cup, can, pouch, tray or piece, with whatever is known of one. */
export const sizeSchema = servingSchema.extend({
  unit: z.enum([...servingSchema.shape.unit.options, 'serving']),
  /** The owner gave its figures, so a correction of the label leaves them alone. */
  isOwn: z.literal(true).optional(),
});
export type Size = z.infer<typeof sizeSchema>;

export const measureSchema = z.union([z.literal('weight'), sizeSchema]);
export type Measure = z.infer<typeof measureSchema>;

export const weighedSchema = z.object({
  grams: z.number().min(MEAL_GRAMS.min).max(MEAL_GRAMS.max),
});
export const countedSchema = z.object({
  count: z.number().min(COUNT.min).max(COUNT.max),
  size: sizeSchema,
});

/** How much of a food, as the owner measured it. Its weight and calories are derived. */
export const amountSchema = z.union([weighedSchema, countedSchema]);
export type Amount = z.infer<typeof amountSchema>;

/** An amount of a food whose calories per kg may be known. */
export interface Helping {
  amount: Amount;
  kcalPerKg: number | null;
}

export function measureOf(amount: Amount): Measure {
  return 'size' in amount ? amount.size : 'weight';
}

/** A weight is measured in grams. */
export function amountOf(quantity: number, measure: Measure): Amount {
  return measure === 'weight' ? { grams: quantity } : { count: quantity, size: measure };
}

export function quantityOf(amount: Amount): number {
  return 'size' in amount ? amount.count : amount.grams;
}

export function scaled(amount: Amount, factor: number): Amount {
  return amountOf(quantityOf(amount) * factor, measureOf(amount));
}

function isSameMeasure(first: Measure, second: Measure): boolean {
  if (first === 'weight' || second === 'weight') return first === second;
  const { unit, grams, kcal } = first;
  return unit === second.unit && grams === second.grams && (grams !== null || kcal === second.kcal);
}

/** A running total, which has one amount for each measure. */
export function addedTo(total: readonly Amount[], amount: Amount): Amount[] {
  const measure = measureOf(amount);
  const like = total.find((other) => isSameMeasure(measureOf(other), measure));
  if (!like) return [...total, amount];
  const sum = amountOf(quantityOf(like) + quantityOf(amount), measure);
  return total.map((other) => (other === like ? sum : other));
}

/** A count is rounded to what can be served by eye. A weight is rounded only when it is shown. */
export function handy(amount: Amount): Amount {
  return 'size' in amount ? amountOf(handyCount(amount.count), amount.size) : amount;
}

export function gramsOf({ amount, kcalPerKg }: Helping): number | null {
  if (!('size' in amount)) return amount.grams;
  const { grams, kcal } = amount.size;
  if (grams !== null) return amount.count * grams;
  return kcal === null || kcalPerKg === null ? null : ((amount.count * kcal) / kcalPerKg) * 1000;
}

/** A can's own calories come before those that its weight would give. */
export function kcalOf({ amount, kcalPerKg }: Helping): number | null {
  if ('size' in amount && amount.size.kcal !== null) return amount.count * amount.size.kcal;
  const grams = gramsOf({ amount, kcalPerKg });
  return grams === null || kcalPerKg === null ? null : (grams * kcalPerKg) / 1000;
}

/** The amount that holds `kcal`, not rounded. Null if the measure's calories are unknown. */
export function amountWith(
  kcal: number,
  measure: Measure,
  kcalPerKg: number | null,
): Amount | null {
  const kcalInOne = kcalOf({ amount: amountOf(1, measure), kcalPerKg });
  return kcalInOne === null ? null : amountOf(kcal / kcalInOne, measure);
}

/** The same helping in another measure, not rounded. Null if too little is known to tell. */
export function measuredIn(measure: Measure, helping: Helping): Amount | null {
  const one = { ...helping, amount: amountOf(1, measure) };
  for (const figureOf of [gramsOf, kcalOf]) {
    const [whole, each] = [figureOf(helping), figureOf(one)];
    if (whole !== null && each !== null) return amountOf(whole / each, measure);
  }
  return null;
}

/** A size that was copied from a label follows corrections to that label's calories. */
export function currentMeasure(measure: Measure, { servings }: Product): Measure {
  if (measure === 'weight' || measure.isOwn) return measure;
  const [same, rival] = servings.filter(
    ({ unit, grams }) => unit === measure.unit && grams === measure.grams,
  );
  return same && !rival ? same : measure;
}

/** The owner's kcal/kg overrules the label's calories for a can, which keeps only its weight. */
export function atOwnEnergy(measure: Measure, { kcalPerKg }: Product): Measure {
  if (measure === 'weight' || measure.isOwn) return measure;
  const grams = gramsOf({ amount: amountOf(1, measure), kcalPerKg });
  return grams === null ? measure : { ...measure, kcal: null, grams };
}

/** The label's sizes, and those of the owner's own among the amounts that the food was served in. */
export function knownSizes({ servings }: Product, served: readonly Amount[]): Size[] {
  const own = served.flatMap((amount) =>
    'size' in amount && amount.size.isOwn ? amount.size : [],
  );
  return [...servings, ...uniqueBy(own, ({ unit }) => unit)];
}

/** Null if the label has several, since only the owner knows which they buy. */
export function onlySize({ servings: [size, other] }: Product): Size | null {
  return size && !other ? size : null;
}

/** Until the owner says: by the pack if there is one size, and otherwise by weight, which beats a cup. */
export function usualMeasure(product: Product): Measure {
  const size = onlySize(product);
  return size && (size.unit !== 'cup' || product.kcalPerKg === null) ? size : 'weight';
}
