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
const FRACTION = /^(?:(\d+)[ +-]+)?(\d+) ?\/ ?(\d+)$/;
const POUNDS_AND_OUNCES = /^(?:(\d*) ?(?:lb|pound)s?[., ]*)?([^a-z]+)(?:oz|ounces?)\.?$/;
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

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow one another. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let place = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - place - 1))) place += 1;
  return String(place % 10);
}

function plainSpelling(typed: string): string {
  // Normalised as it stands, "1½" would become "11/2".
  const parted = typed.replace(/(\p{Nd})(\p{No})/gu, '$1 $2');
  return parted
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/\p{Cf}/gu, '')
    .replace(/[⁄∕]/g, '/')
    .replace(/[٫。]/g, '.')
    .replaceAll('،', ',')
    .replaceAll('٬', ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function readingsOf(text: string): number[] {
  const [, units = 0, above, below] = FRACTION.exec(text) ?? [];
  // "11/2" is more likely 1½ with its space lost than 5½, so it is refused.
  if (Number(above) < Number(below)) return [Number(units) + Number(above) / Number(below)];

  const readings = PLAIN.test(text) ? [Number(text.replace(',', '.'))] : [];
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  if (whole) readings.push(Number(`${whole.replace(/\D/g, '')}.${fraction}`));
  return readings;
}

function readingsIn(text: string, unit: string): number[] {
  const [, pounds, ounces] = (unit === 'lb' && POUNDS_AND_OUNCES.exec(text)) || [];
  if (ounces) {
    return readingsOf(ounces.trim())
      .filter((reading) => reading >= 0 && (reading < OUNCES_PER_POUND || !pounds))
      .map((reading) => Number(pounds ?? 0) + reading / OUNCES_PER_POUND);
  }

  const [, figure = '', typedUnit = ''] = FIGURE_AND_UNIT.exec(text) ?? [];
  const spellings = ['', unit, ...(UNIT_SPELLINGS[unit] ?? [])];
  return spellings.includes(typedUnit) ? readingsOf(figure.trim()) : [];
}

/**
 * Reads a number as people type it, in any script, with the field's own `unit` allowed after it.
 * "3,500" is 3.5 or 3500: the field's range decides, and if it allows both, the user must.
 */
export function readTypedNumber(typed: string, { min, max }: Range, unit = ''): TypedNumber {
  if (typed.length > MAX_LENGTH) return { kind: 'not-a-number' };
  const text = plainSpelling(typed);
  if (text === '') return { kind: 'empty' };

  const readings = readingsIn(text, unit.toLowerCase());
  if (readings.length === 0) return { kind: 'not-a-number' };

  const [value, other] = readings.filter((reading) => reading >= min && reading <= max);
  if (value === undefined) return { kind: 'out-of-range' };
  if (other !== undefined) return { kind: 'ambiguous', readings: [value, other] };
  return { kind: 'number', value };
}
