import { NUTRIENTS } from '../../vocabulary/pack/nutrients';
import type { PrintedFigure } from './nutrient-figures';
import type { Value } from './nutrient-values';
import { textBefore } from './patterns';
import { columnsOf, headAt, isAsFed, type Column, type TableHead } from './table-heads';

/** A figure as a percentage of the food as it is fed. */
export type Share = PrintedFigure & { percent: number; hasDecimals: boolean };

interface Cell {
  value: Value;
  column: Column;
}

/** What a table's main figures show of how it is written. */
interface Style {
  isWeighed: boolean;
  /** "Protein 55, moisture 890" can't be percentages. */
  goesOver100: boolean;
}

const PER_100_G_OR_KG = /(?:kg|100g)r?$/;
const GRAMS_IN: Partial<Record<string, number>> = { g: 1, mg: 0.001, kg: 1000, '100g': 100 };
const WEIGHT_PER_AMOUNT = /^(m?g)(?:r|rams?)?(?:.*?(kg|100g)r?|(.*))$/;
/** Less than this is the dose of an additive, such as potassium iodide. */
const LEAST_PART_PCT = 0.003;
const VALUE_ON_ITS_OWN_LINE = /(?:\d ?(?:%|g|kcal|kj)\)?|^)\n+[\d.,]+ ?[%g]\n[^\d\n]*$/;

/** For a row that has more or fewer cells than its head has columns. */
function placeLooseCells({ nutrient, values }: PrintedFigure, columns: Column[]): Cell[] {
  const [first, second] = values.filter((value) => value.isAsFed);
  // Dry matter holds no moisture, so that cell is left empty.
  const [column = {}] = nutrient === 'moisturePct' ? columns.filter(isAsFed) : columns;
  if (!first || (first.unit === 'g' && second?.unit === 'g')) return [];
  if (isAsFed(column) || (column.shareOf === 'calories' && column.unit && first.unit === '%')) {
    const spelledOut = second && PER_100_G_OR_KG.test(second.unit) ? [second] : [];
    return [first, ...spelledOut].map((value) => ({ value, column }));
  }
  if (columns.length > 1 || column.shareOf !== 'dry matter' || second?.unit !== '%') return [];
  // Only one of two columns has a head. A share of the food is the smaller.
  const isSmaller = Number(numberOf(first.digits, 1)) < Number(numberOf(second.digits, 1));
  return [{ value: isSmaller ? first : second, column: {} }];
}

/** The values of a row that are for the food as fed. */
function cellsAsFed(figure: PrintedFigure, head: TableHead | undefined): Cell[] {
  const { values } = figure;
  const columns = columnsOf(head, values.length);
  if (columns.length < 2 || values.length < columns.length) return placeLooseCells(figure, columns);
  return values.flatMap((value, index) => {
    const column = columns[index];
    return column && isAsFed(column) ? [{ value, column }] : [];
  });
}

/** Grams are a percentage only per 100 g or per kg, and not per pouch or per 1000 kcal. */
function percentPerUnit({ value, column }: Cell, { isWeighed, goesOver100 }: Style): number | null {
  const unit = value.unit || (column.unit ?? (goesOver100 || column.basis?.serving ? 'g' : '%'));
  if (unit === '%') return 1;
  const [, weight = '', amount = '', other] =
    WEIGHT_PER_AMOUNT.exec(unit === 'ppm' ? 'mg/kg' : unit) ?? [];
  const unheaded = isWeighed && !goesOver100 ? 100 : null;
  const perGrams = GRAMS_IN[amount] ?? (column.basis ? column.basis.grams : unheaded);
  const grams = GRAMS_IN[weight];
  return grams && !other && (perGrams === 100 || perGrams === 1000)
    ? (grams / perGrams) * 100
    : null;
}

/** OCR often reads "%" as "96", and "g" as an 8 or a 9. */
function withoutMisreadUnit({ digits, unit }: Value, isWeighed: boolean): string {
  if (unit !== '') return digits;
  return isWeighed
    ? digits.replace(/([.,]\d)[89]$/, '$1')
    : digits.replace(/^(\d{1,2}(?:[.,]\d{1,2})?)96$/, '$1');
}

function numberOf(digits: string, percentEach: number): number | null {
  if (/^0\d+$/.test(digits)) return null;
  const isInMilligrams = percentEach < 0.01;
  const ungrouped = isInMilligrams ? digits.replace(/\D(?=\d{3}$)/, '') : digits;
  return Number(ungrouped.replace(/[,']/, '.'));
}

function styleOf(values: Value[]): Style {
  const areWhole = values.every(({ digits, unit }) => /^\d+g?$/.test(digits + unit));
  return {
    isWeighed: values.some(({ unit }) => /^gr?(?:ams?)?$/.test(unit)),
    goesOver100: areWhole && values.some((value) => Number(withoutMisreadUnit(value, false)) > 100),
  };
}

function shareOf(figure: PrintedFigure, cell: Cell, style: Style): Share | null {
  const { value, column } = cell;
  const percentEach = percentPerUnit(cell, style);
  if (percentEach === null) return null;
  const digits = percentEach === 1 ? withoutMisreadUnit(value, style.isWeighed) : value.digits;
  const number = numberOf(digits, percentEach);
  if (number === null) return null;

  const percent = Number((number * percentEach).toFixed(4));
  const hasDecimals = /\D/.test(digits);
  const isPart = figure.nutrient !== null && NUTRIENTS[figure.nutrient].partOf !== undefined;
  // As the 3 is in "omega 6:3".
  const isBare = !hasDecimals && !value.unit && !column.unit;
  return isPart && (isBare || percent < LEAST_PART_PCT)
    ? null
    : { ...figure, percent, hasDecimals };
}

/** In a tilted table, a value with no name just above a row shows that the rows have slipped. */
export function mayHaveSlipped(folded: string, { start, values: [value] }: PrintedFigure): boolean {
  const isBesideItsName = !folded.slice(start, value?.start).includes('\n');
  return isBesideItsName && VALUE_ON_ITS_OWN_LINE.test(textBefore(folded, start));
}

/** The figures of one table that can be put as percentages of the food as fed. */
export function sharesOf(table: PrintedFigure[], heads: TableHead[]): Share[] {
  const rows = table.map((figure) => ({
    figure,
    cells: cellsAsFed(figure, headAt(heads, figure.start)),
  }));
  const main = rows.flatMap(({ figure, cells }) => (figure.certainty === 'ambiguous' ? [] : cells));
  const style = styleOf(main.map(({ value }) => value));
  return rows.flatMap(({ figure, cells }) =>
    cells.flatMap((cell) => shareOf(figure, cell, style) ?? []),
  );
}
