import { KCAL_PER_GRAM, type LimitUnit } from '../pets/vet-orders';
import type { Nutrient } from '../vocabulary/pack/nutrients';
import type { Food } from './food';
import { compositionOf, estimateKcalPerKg } from './food-energy';

type WithoutPct<Field> = Field extends `${infer Name}Pct` ? Name : never;
export type Measured = WithoutPct<Nutrient> | 'carbohydrate';
export type AmountUnit = LimitUnit | 'pct-as-fed';

/** A figure, and the least and most that the label leaves possible. */
export interface Figure {
  value: number;
  low: number;
  high: number;
  bound: 'min' | 'max' | null;
  isEstimate: boolean;
}

/** What the label would have to print. Carbohydrate needs the whole analysis. */
export type MissingFigure = 'figure' | 'analysis' | 'moisture' | 'energy';

export type Analysed = Pick<Food, 'product' | 'isEnergyEstimated'>;

/** Measured foods differ from their guaranteed figures by about this much, in points as fed. */
const CARBOHYDRATE_ERROR_PCT = 3;
const ASSUMED_MOISTURE_ERROR_PCT = 4;
const ESTIMATED_ENERGY_ERROR = 0.1;

const SCALES: Record<AmountUnit, number> = {
  'pct-as-fed': 100,
  'pct-dry': 100,
  'mg-per-100-kcal': 100_000,
  'g-per-100-kcal': 100,
  'mg-per-1000-kcal': 1_000_000,
  'g-per-1000-kcal': 1000,
  'pct-of-kcal': 100,
};

function printed(value: number, bound: Figure['bound'] = null): Figure {
  return {
    value,
    low: bound === 'max' ? 0 : value,
    high: bound === 'min' ? Infinity : value,
    bound,
    isEstimate: false,
  };
}

function estimated(value: number, error: number): Figure {
  return {
    value,
    low: Math.max(0, value - error),
    high: value + error,
    bound: null,
    isEstimate: true,
  };
}

function gramsPer100g({ product }: Analysed, nutrient: Measured): Figure | MissingFigure {
  if (nutrient === 'carbohydrate') {
    const composition = compositionOf(product);
    return composition ? estimated(composition.carbohydrate, CARBOHYDRATE_ERROR_PCT) : 'analysis';
  }
  const pct = product[`${nutrient}Pct`];
  return pct === null ? 'figure' : printed(pct, product.bounds[`${nutrient}Pct`]);
}

/** What 100 g of the food holds of whatever the unit divides by: grams, dry grams or kcal. */
function basisPer100g(
  { product, isEnergyEstimated }: Analysed,
  unit: AmountUnit,
): Figure | MissingFigure {
  if (unit === 'pct-as-fed') return printed(100);
  if (unit === 'pct-dry') {
    const moisturePct = product.moisturePct ?? compositionOf(product)?.moisture ?? 100;
    if (moisturePct === 100) return 'moisture';
    return product.moisturePct === null
      ? estimated(100 - moisturePct, ASSUMED_MOISTURE_ERROR_PCT)
      : printed(100 - moisturePct);
  }
  const kcalPerKg = product.kcalPerKg ?? estimateKcalPerKg(product);
  if (kcalPerKg === null) return 'energy';
  const kcal = kcalPerKg / 10;
  return isEnergyEstimated || product.kcalPerKg === null
    ? estimated(kcal, kcal * ESTIMATED_ENERGY_ERROR)
    : printed(kcal);
}

function total(parts: [Figure | MissingFigure, grams: number][]): Figure | MissingFigure {
  const sum = printed(0);
  for (const [figure, grams] of parts) {
    if (typeof figure === 'string') return figure;
    for (const end of ['value', 'low', 'high'] as const) sum[end] += figure[end] * grams;
    // A least added to a most is neither.
    sum.isEstimate ||=
      figure.isEstimate ||
      (sum.bound !== null && figure.bound !== null && sum.bound !== figure.bound);
    sum.bound ??= figure.bound;
  }
  return sum;
}

/** A nutrient in several foods eaten together, such as a day's. */
export function amountInMix(
  mix: readonly (Analysed & { grams: number })[],
  nutrient: Measured,
  unit: AmountUnit,
): Figure | MissingFigure {
  const amount = total(mix.map((food) => [gramsPer100g(food, nutrient), food.grams]));
  if (typeof amount === 'string') return amount;
  const basis = total(mix.map((food) => [basisPer100g(food, unit), food.grams]));
  if (typeof basis === 'string') return basis;

  const scale = SCALES[unit] * (unit === 'pct-of-kcal' ? (KCAL_PER_GRAM[nutrient] ?? 0) : 1);
  // Rounding drops the float error that could put an equal figure past its limit.
  const ratio = (part: number, whole: number) => Number(((part / whole) * scale).toPrecision(10));
  return {
    value: ratio(amount.value, basis.value),
    low: ratio(amount.low, basis.high),
    high: ratio(amount.high, basis.low),
    bound: amount.bound,
    isEstimate: amount.isEstimate || basis.isEstimate,
  };
}

export function amountOf(
  food: Analysed,
  nutrient: Measured,
  unit: AmountUnit,
): Figure | MissingFigure {
  return amountInMix([{ ...food, grams: 1 }], nutrient, unit);
}

/** In kcal for each kg of the food, or of its dry matter. */
export function energyOf(food: Analysed, per: 'pct-as-fed' | 'pct-dry'): Figure | MissingFigure {
  const { kcalPerKg } = food.product;
  if (kcalPerKg === null) return 'figure';
  const basis = basisPer100g(food, per);
  if (typeof basis === 'string') return basis;
  const kcal = (kcalPerKg * 100) / basis.value;
  return food.isEnergyEstimated || basis.isEstimate
    ? estimated(kcal, kcal * ESTIMATED_ENERGY_ERROR)
    : printed(kcal);
}
