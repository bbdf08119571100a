import type { Bound } from '../../food/analysis';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import { findNutrientNames, type NutrientName } from './nutrient-names';
import {
  boundAfterName,
  boundBeforeName,
  isOnlyFiller,
  rowOfValuesAfter,
  valuesAround,
  type Value,
} from './nutrient-values';

/** A nutrient's name with its values as printed, one for each column. */
export type PrintedFigure = Row & { bound: Bound | null };

type Row = NutrientName & { values: Value[] };
type Neighbours = NutrientName & ReturnType<typeof valuesAround>;

const JOINS_A_PAIR = /^\s?(?:[/:]|to|zu)\s?$/;

function shareAValue({ after }: Neighbours, { before }: Neighbours): boolean {
  return after.some(({ start }) => start === before?.start);
}

/**
 * In "26% protein 12% fat" a value touches two names, and the ends of the run tell whose it is.
 * Minerals stand among names that aren't known here, so they face as the main nutrients do.
 */
function assignValues(names: Neighbours[]): Row[] {
  let valuesLead = false;
  return splitIntoRuns(names, shareAValue).flatMap((run) => {
    const couldLead = run[0]?.before !== null && !/[%g]/.test(run.at(-1)?.after[0]?.unit ?? '');
    if (run.some(({ certainty }) => certainty !== 'ambiguous')) valuesLead = couldLead;
    return run.map(({ before, after, ...name }) => ({
      ...name,
      values: valuesLead && couldLead && before ? [before] : after,
    }));
  });
}

function oneEach(rows: Row[], values: Value[]): Row[] {
  return rows.map((row, index) => ({ ...row, values: values.slice(index, index + 1) }));
}

/** A table read by columns gives all its names and then all its values. */
function fillFromRow(folded: string, heads: Row[]): Row[] {
  const [first] = heads;
  const last = heads.at(-1);
  if (!first || !last || new Set(heads.map(({ nutrient }) => nutrient)).size < 3) return heads;
  const values = rowOfValuesAfter(folded, last.end);
  if (values.length === 0) return heads;

  const startsAtTheTop = first.nutrient === 'proteinPct' || first.nutrient === 'moisturePct';
  return startsAtTheTop && values.length >= heads.length ? oneEach(heads, values) : [];
}

/** "Calcium/phosphorus 1.2%/0.9%" gives both, and "calcium/phosphorus 1.3" only their ratio. */
function splitPair(rows: Row[]): Row[] {
  const { values = [] } = rows.at(-1) ?? {};
  if (rows.length === 1) return rows;
  return values[rows.length - 1]?.unit === '%' ? oneEach(rows, values) : [];
}

/** In "26% min fat 14%" a bound touches two rows. The first on the label shows which way they face. */
function withBounds(folded: string, rows: Row[]): PrintedFigure[] {
  const sides = rows.map(({ start, end, values: [value] }) => ({
    leading: boundBeforeName(folded, start),
    trailing: value?.boundAfter ?? boundAfterName(folded, end),
  }));
  const side = sides.find(({ leading, trailing }) => leading ?? trailing)?.leading
    ? 'leading'
    : 'trailing';
  return rows.map((row, index) => ({
    ...row,
    bound: row.values[0]?.boundBefore ?? sides[index]?.[side] ?? null,
  }));
}

export function findFigures(folded: string): PrintedFigure[] {
  const between = (last: Row, next: Row) => folded.slice(last.end, next.start);
  const areTableHeads = (last: Row, next: Row) =>
    last.values.length === 0 && isOnlyFiller(between(last, next));
  const areAPair = (last: Row, next: Row) =>
    last.nutrient !== next.nutrient &&
    (last.certainty === 'ambiguous' || last.values.every(({ start }) => start > next.start)) &&
    JOINS_A_PAIR.test(between(last, next));

  const names = findNutrientNames(folded).map((name) => ({
    ...name,
    ...valuesAround(folded, name),
  }));
  const rows = assignValues(names);
  const filled = splitIntoRuns(splitIntoRuns(rows, areAPair).flatMap(splitPair), areTableHeads)
    .flatMap((heads) => fillFromRow(folded, heads))
    .filter(({ values }) => values.length > 0);
  return withBounds(folded, filled);
}
