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

const GRAMS_IN: Partial<Record<string, number>> = { g: 1, mg: 0.001, kg: 1000, '100g': 100 };
const WEIGHT_PER_AMOUNT = /^(m?g)(?:r|rams?)?(?:.*?(kg|100g)r?|(.*))$/;
/** Less than this is the dose of an additive, such as potassium iodide. */
const LEAST_PART_PCT = 0.003;
const VALUE_ON_ITS_OWN_LINE = /(?:\d ?(?:%|g|kcal|kj)\)?|^)\n+[\d.,]+ ?[%g]\n[^\d\n]*$/;

/** The values of a row that are for the food as fed. With a cell missing, few can be placed. */
function cellsAsFed({ nutrient, values }: PrintedFigure, head: TableHead | undefined): Cell[] {
  const columns = columnsOf(head, values.length);
  const fed = columns.filter(isAsFed);
  const first = values.find((value) => value.isAsFed);
  if (!first) return [];
  if (columns.length > 1 && values.length >= columns.length) {
    return values.flatMap((value, index) => {
      const column = columns[index];
      return column && isAsFed(column) ? [{ value, column }] : [];
    });
  }
  // Dry matter holds no moisture, so that cell is left empty.
  const [column = {}] = nutrient === 'moisturePct' ? fed : columns;
  return isAsFed(column) || (column.shareOf === 'calories' && column.unit && first.unit === '%')
    ? [{ value: first, column }]
    : [];
}

/** Grams are a percentage only per 100 g or per kg, and not per pouch or per 1000 kcal. */
function percentPerUnit({ value, column }: Cell, isAllWeighed: boolean): number | null {
  const unit = value.unit || (column.unit ?? (column.basis?.serving ? 'g' : '%'));
  if (unit === '%') return 1;
  const [, weight = '', amount = '', other] =
    WEIGHT_PER_AMOUNT.exec(unit === 'ppm' ? 'mg/kg' : unit) ?? [];
  const unheaded = isAllWeighed ? 100 : null;
  const perGrams = GRAMS_IN[amount] ?? (column.basis ? column.basis.grams : unheaded);
  const grams = GRAMS_IN[weight];
  return grams && !other && (perGrams === 100 || perGrams === 1000)
    ? (grams / perGrams) * 100
    : null;
}

/** OCR often reads "%" as "96", and "g" as an 8 or a 9. */
function withoutMisreadUnit({ digits, unit }: Value, isAllWeighed: boolean): string {
  if (unit !== '') return digits;
  return isAllWeighed
    ? digits.replace(/([.,]\d)[89]$/, '$1')
    : digits.replace(/^(\d{1,2}(?:[.,]\d{1,2})?)96$/, '$1');
}

function numberOf(digits: string, percentEach: number): number | null {
  if (/^0\d+$/.test(digits)) return null;
  const isInMilligrams = percentEach < 0.01;
  const ungrouped = isInMilligrams ? digits.replace(/\D(?=\d{3}$)/, '') : digits;
  return Number(ungrouped.replace(/[,']/, '.'));
}

/** "Protein 55, moisture 890" is in some unit that the label's head gave, and no percentage. */
function lacksItsUnit(cells: Cell[]): boolean {
  const isBare = ({ value, column }: Cell) =>
    /^\d+$/.test(value.digits) && ['', 'g'].includes(value.unit) && !column.basis;
  return (
    cells.every(isBare) && cells.some(({ value }) => Number(withoutMisreadUnit(value, false)) > 100)
  );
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
  if (lacksItsUnit(main)) return [];
  const units = main.map(({ value }) => value.unit);
  const isAllWeighed = units.some((unit) => /^gr?(?:ams?)?$/.test(unit));

  return rows.flatMap(({ figure, cells }) =>
    cells.flatMap((cell): Share[] => {
      const isPart = figure.nutrient !== null && NUTRIENTS[figure.nutrient].partOf !== undefined;
      const percentEach = percentPerUnit(cell, isAllWeighed);
      if (percentEach === null) return [];
      const digits =
        percentEach === 1 ? withoutMisreadUnit(cell.value, isAllWeighed) : cell.value.digits;
      const number = numberOf(digits, percentEach);
      if (number === null || (isPart && number * percentEach < LEAST_PART_PCT)) return [];
      const percent = Number((number * percentEach).toFixed(4));
      return [{ ...figure, percent, hasDecimals: /\D/.test(digits) }];
    }),
  );
}
