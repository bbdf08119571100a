export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'not-a-number' }
  | { kind: 'out-of-range' }
  | { kind: 'ambiguous'; readings: [number, number] };

export interface Range {
  min: number;
  max: number;
}

const MAX_LENGTH = 40;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FIGURE_AND_UNIT = /^([^a-z%]*)(.*?)\.?$/;
const POUNDS_AND_OUNCES = /^(\d+) ?lbs?[., ]*(\d+) ?oz\.?$/;
const OUNCES_PER_POUND = 16;

const UNIT_SPELLINGS: Partial<Record<string, string[]>> = {
  kg: ['kgs', 'kilo', 'kilos', 'kilograms'],
  g: ['gr', 'gram', 'grams'],
  lb: ['lbs', 'pound', 'pounds'],
  oz: ['ounce', 'ounces'],
  mi: ['mile', 'miles'],
  min: ['mins', 'minute', 'minutes'],
  years: ['y', 'yrs', 'year'],
};

function readingsOf(text: string): number[] {
  const readings = PLAIN.test(text) ? [Number(text.replace(',', '.'))] : [];
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  if (whole) readings.push(Number(`${whole.replace(/\D/g, '')}.${fraction}`));
  return readings;
}

function readingsIn(text: string, unit: string): number[] {
  const [, pounds, ounces] = (unit === 'lb' && POUNDS_AND_OUNCES.exec(text)) || [];
  if (pounds) return [Number(pounds) + Number(ounces) / OUNCES_PER_POUND];

  const [, figure = '', typedUnit = ''] = FIGURE_AND_UNIT.exec(text) ?? [];
  const spellings = ['', unit, ...(UNIT_SPELLINGS[unit] ?? [])];
  return spellings.includes(typedUnit) ? readingsOf(figure.trim()) : [];
}

/**
 * Reads a number as people type it, with the field's own `unit` allowed after it.
 * "3,500" is 3.5 or 3500: the field's range decides, and if it allows both, the user must.
 */
export function readTypedNumber(typed: string, { min, max }: Range, unit = ''): TypedNumber {
  if (typed.length > MAX_LENGTH) return { kind: 'not-a-number' };
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return { kind: 'empty' };

  const readings = readingsIn(text, unit.toLowerCase());
  if (readings.length === 0) return { kind: 'not-a-number' };

  const [value, other] = readings.filter((reading) => reading >= min && reading <= max);
  if (value === undefined) return { kind: 'out-of-range' };
  if (other !== undefined) return { kind: 'ambiguous', readings: [value, other] };
  return { kind: 'number', value };
}
