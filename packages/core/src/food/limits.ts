import type { Limit } from '../pets/vet-orders';
import { MAIN_NUTRIENTS, type Nutrient } from '../vocabulary/pack/nutrients';
import type { Food } from './food';
import { amountOf, type Figure, type MissingFigure } from './nutrient-amounts';

export interface LimitCheck {
  limit: Limit;
  figure: Figure | MissingFigure;
  outcome: 'within' | 'past' | 'cannot-tell';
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

export function checkLimit(food: Food, limit: Limit): LimitCheck {
  return againstLimit(amountOf(food, limit.nutrient, limit.unit), limit);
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
