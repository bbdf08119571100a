import type { Amount } from '@pfs/core/diary/feeding/amount';
import type { DayAmount } from '@pfs/core/diary/feeding/day-amount';
import type { Basis, ComparedRow } from '@pfs/core/food/compare';
import type { Figure, MissingFigure } from '@pfs/core/food/nutrient-amounts';
import { amountText, sizedAmountText } from './amounts';
import type { Formats } from './formats';
import { NOT_LISTED } from './scans';

export const BASIS_NAMES: Record<Basis, string> = {
  'as-fed': 'As fed',
  'dry-matter': 'Dry matter',
  'per-100-kcal': 'Per 100 kcal',
};

/** What the unit is per is said once, above its figures. */
const SHORT_UNITS: Record<ComparedRow['unit'], string> = {
  'kcal-per-kg': ' kcal/kg',
  'pct-as-fed': '%',
  'pct-dry': '%',
  'pct-of-kcal': '%',
  'mg-per-100-kcal': ' mg',
  'mg-per-1000-kcal': ' mg',
  'g-per-100-kcal': ' g',
  'g-per-1000-kcal': ' g',
};

export const GAP_NAMES: Record<MissingFigure, string> = {
  figure: NOT_LISTED,
  analysis: 'Too few figures',
  moisture: 'Moisture not listed',
  energy: 'Calories not listed',
};

export function figureText({ value }: Figure, unit: ComparedRow['unit'], formats: Formats): string {
  return formats.number(value, 4) + SHORT_UNITS[unit];
}

/** The amount, then the same in up to two other measures. Of several sizes, each is named. */
export function dayAmountTexts({ amount, others }: DayAmount, formats: Formats): [string, string] {
  const hasSeveralSizes = [amount, ...others].filter((each) => 'size' in each).length > 1;
  const textOf = (each: Amount) => (hasSeveralSizes ? sizedAmountText : amountText)(each, formats);
  return [textOf(amount), others.slice(0, 2).map(textOf).join(' or ')];
}

export function dayAmountText(day: DayAmount, formats: Formats): string {
  const [amount, others] = dayAmountTexts(day, formats);
  const text = others ? `${amount} a day (${others})` : `${amount} a day`;
  return day.isTreat ? `Up to ${text}, as a treat` : `About ${text}`;
}
