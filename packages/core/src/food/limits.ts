import type { Limit } from '../pets/vet-orders';
import { MAIN_NUTRIENTS, type Nutrient } from '../vocabulary/pack/nutrients';
import type { Food } from './food';
import { amountOf, type Figure, type MissingFigure } from './nutrient-amounts';
import { withFigures } from './other-figures';
import type { Product } from './product';

export interface LimitCheck {
  limit: Limit;
  figure: Figure | MissingFigure;
  outcome: 'within' | 'past' | 'cannot-tell';
  /** The figure isn't the one that the label shows. */
  isFromOtherSource?: true;
}

/** A guaranteed minimum can show that a food is over a ceiling, and never that it is under. */
export function againstLimit(figure: Figure | MissingFigure, limit: Limit): LimitCheck {
  if (typeof figure === 'string') return { limit, figure, outcome: 'cannot-tell' };
  const isWithin = (value: number) =>
    limit.side === 'ceiling' ? value <= limit.value : value >= limit.value;
  if (isWithin(figure.low) !== isWithin(figure.high))
    return { limit, figure, outcome: 'cannot-tell' };
  return { limit, figure, outcome: isWithin(figure.low) ? 'within' : 'past' };
}

/** A food is past a limit if any of its sources says so, as it lists whatever any of them lists. */
export function checkLimit(food: Food, limit: Limit): LimitCheck {
  const check = (product: Product) =>
    againstLimit(amountOf({ ...food, product }, limit.nutrient, limit.unit), limit);
  const shown = check(food.product);
  if (shown.outcome === 'past') return shown;
  const other = food.otherFigures
    .map((given) => check(withFigures(food.product, given)))
    .find(({ outcome }) => outcome === 'past');
  return other ? { ...other, isFromOtherSource: true } : shown;
}

/** The figure to ask the maker for, where the label can't tell. */
export function fieldThatWouldTell(
  { limit, figure }: LimitCheck,
  { product }: Food,
): Nutrient | 'kcalPerKg' | null {
  const { nutrient, unit } = limit;
  const basis = unit === 'pct-dry' ? 'moisturePct' : 'kcalPerKg';
  if (nutrient === 'carbohydrate')
    return ([...MAIN_NUTRIENTS, basis] as const).find((field) => product[field] === null) ?? null;
  const isOwnFigure = typeof figure === 'string' ? figure === 'figure' : figure.bound !== null;
  return isOwnFigure ? `${nutrient}Pct` : basis;
}
