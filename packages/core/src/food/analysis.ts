import {
  forEachNutrient,
  MAIN_NUTRIENTS,
  NUTRIENT_FIELDS,
  NUTRIENTS,
  type Nutrient,
} from '../vocabulary/pack/nutrients';
import type { Product } from './product';

/** Percentages as fed. A null is a figure that isn't known. */
export type Figures = Record<Nutrient, number | null>;

export type Analysis = Figures & Pick<Product, 'bounds'>;

export type Bound = NonNullable<Product['bounds'][Nutrient]>;

export interface Figure {
  percent: number;
  /** Null for a typical value. */
  bound: Bound | null;
}

/** `nutrients` are the figures of which at least one must be wrong. */
export type Impossibility = { nutrients: Nutrient[] } & (
  | { code: 'more-than-any-food'; mostPct: number }
  | { code: 'parts-over-whole'; totalPct: number }
  | { code: 'more-than-its-whole'; whole: Nutrient }
);

/** Guaranteed minima and maxima can add up to a little over 100. */
const MOST_TOTAL_PCT = 108;
/** In a food that is nearly all water, the little that is left varies more. */
const MARGIN_WHEN_WET = 1.2;

function totalOf(figures: Figures, nutrients: Nutrient[]): number {
  return nutrients.reduce((total, nutrient) => total + (figures[nutrient] ?? 0), 0);
}

/** Why no food could have these figures, or null if one could. */
export function whyImpossible(figures: Figures): Impossibility | null {
  const known = NUTRIENT_FIELDS.filter((nutrient) => figures[nutrient] !== null);
  const tooHigh = known.find((nutrient) => (figures[nutrient] ?? 0) > NUTRIENTS[nutrient].mostPct);
  if (tooHigh) {
    const { mostPct } = NUTRIENTS[tooHigh];
    return { code: 'more-than-any-food', nutrients: [tooHigh], mostPct };
  }

  const main = known.filter((nutrient) => MAIN_NUTRIENTS.includes(nutrient));
  const totalPct = Number(totalOf(figures, main).toFixed(2));
  if (totalPct > MOST_TOTAL_PCT) return { code: 'parts-over-whole', nutrients: main, totalPct };

  for (const whole of main) {
    const nutrients = known.filter(
      (part) => NUTRIENTS[part].partOf === whole && (figures[part] ?? 0) > (figures[whole] ?? 0),
    );
    if (nutrients.length > 0) return { code: 'more-than-its-whole', nutrients, whole };
  }
  return null;
}

function isUnusual(figures: Figures, nutrient: Nutrient): boolean {
  const dryShare = 1 - (figures.moisturePct ?? 0) / 100;
  const mostUsualPct = NUTRIENTS[nutrient].mostUsualPct * dryShare * MARGIN_WHEN_WET;
  return nutrient !== 'moisturePct' && (figures[nutrient] ?? 0) > mostUsualPct;
}

/**
 * Of figures that can't all be right, drops those too large for the dry matter, or else all.
 * Those `vouchedFor` go only if they contradict each other.
 */
export function withoutImpossible<Known extends Figures>(
  figures: Known,
  vouchedFor: readonly string[] = [],
): Known {
  const why = whyImpossible(figures);
  if (!why) return figures;
  const unvouched = [why.nutrients, 'whole' in why ? [why.whole] : []]
    .map((nutrients) => nutrients.filter((nutrient) => !vouchedFor.includes(nutrient)))
    .find((nutrients) => nutrients.length > 0);
  const suspects = unvouched ?? why.nutrients;
  const unusual = suspects.filter((nutrient) => isUnusual(figures, nutrient));
  const dropped = (unusual.length > 0 ? unusual : suspects).map((key) => [key, null] as const);
  return withoutImpossible({ ...figures, ...Object.fromEntries(dropped) }, vouchedFor);
}

/** A product's figures and their bounds, without those that are impossible. */
export function analysisOf(figureOf: (nutrient: Nutrient) => Figure | undefined): Analysis {
  const figures = withoutImpossible(
    forEachNutrient((nutrient) => figureOf(nutrient)?.percent ?? null),
  );
  const bounds = NUTRIENT_FIELDS.flatMap((nutrient) => {
    const bound = figures[nutrient] !== null && figureOf(nutrient)?.bound;
    return bound ? [[nutrient, bound] as const] : [];
  });
  return { ...figures, bounds: Object.fromEntries(bounds) };
}
