import type { LimitCheck } from '@pfs/core/food/limits';
import type { AmountUnit, Figure, MissingFigure } from '@pfs/core/food/nutrient-amounts';
import type { Limit } from '@pfs/core/pets/vet-orders';
import { capitalised } from './grammar';

export const UNIT_NAMES: Record<AmountUnit, string> = {
  'pct-as-fed': '%',
  'pct-dry': '% dry matter',
  'mg-per-100-kcal': 'mg/100 kcal',
  'g-per-100-kcal': 'g/100 kcal',
  'mg-per-1000-kcal': 'mg/1000 kcal',
  'g-per-1000-kcal': 'g/1000 kcal',
  'pct-of-kcal': '% of calories',
};

export const SIDE_NAMES: Record<Limit['side'], string> = { ceiling: 'at most', floor: 'at least' };

const MISSING: Record<MissingFigure, string> = {
  figure: 'it isn’t printed',
  analysis: 'too little of the analysis is printed',
  moisture: 'moisture isn’t printed',
  energy: 'calories aren’t printed',
};

function withUnit(value: number, unit: AmountUnit): string {
  return `${value}${unit.startsWith('pct') ? '' : ' '}${UNIT_NAMES[unit]}`;
}

/** "at least", "about" or both, to go before a figure. Empty for one that is printed as typical. */
export function qualifierOf({ bound, isEstimate }: Figure): string {
  const words = [
    bound === 'min' && 'at least',
    bound === 'max' && 'at most',
    isEstimate && 'about',
  ];
  return words.filter(Boolean).join(' ');
}

export function limitText({ nutrient, side, value, unit }: Limit): string {
  return `${capitalised(nutrient)} ${SIDE_NAMES[side]} ${withUnit(value, unit)}`;
}

/** A figure just past its limit must not be rounded onto it. */
export function roundedBeside(limit: Limit, figure: Figure): Figure {
  const digits = Number(figure.value.toPrecision(3)) === limit.value ? 5 : 3;
  return { ...figure, value: Number(figure.value.toPrecision(digits)) };
}

/** What follows the nutrient's name: its figure against the limit, or why the label can't tell. */
export function limitOutcomeText(check: LimitCheck): string {
  const { limit, figure, outcome } = check;
  const name = limit.side === 'ceiling' ? 'limit' : 'minimum';
  if (typeof figure === 'string') {
    return `can’t be checked against the ${name} of ${withUnit(limit.value, limit.unit)}: ${MISSING[figure]}`;
  }
  const amount =
    `${qualifierOf(figure)} ${withUnit(roundedBeside(limit, figure).value, limit.unit)}`.trim();
  const past = limit.side === 'ceiling' ? 'over' : 'under';
  const relation = {
    within: limit.side === 'ceiling' ? 'within' : 'which meets',
    past,
    'cannot-tell': `so it may be ${past}`,
  }[outcome];
  const source = check.isFromOtherSource ? ' in another source for this food' : '';
  return `is ${amount}${source}, ${relation} the ${name} of ${limit.value}`;
}

export function limitCheckText(check: LimitCheck): string {
  return `${capitalised(check.limit.nutrient)} ${limitOutcomeText(check)}`;
}
