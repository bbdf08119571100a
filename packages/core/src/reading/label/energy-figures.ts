import {
  BODY_WEIGHT,
  GROSS_ENERGY,
  KILOCALORIES,
  METABOLISABLE,
  PER,
} from '../../vocabulary/pack/energy';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import {
  basisInHeading,
  readBasis,
  readSizedFigures,
  sizeBefore,
  type Basis,
} from './energy-basis';
import { anyNutrient } from './nutrient-names';
import { anyOf, textAfter, textBefore } from './patterns';
import {
  columnsOf,
  findTableHeads,
  headAt,
  isAsFed,
  isMarkedNotAsFed,
  type TableHead,
} from './table-heads';

export interface EnergyFigure {
  printed: string;
  unit: 'kcal' | 'kj' | 'mj';
  basis: Basis | null;
  start: number;
  end: number;
}

/** `cells` are all the numbers that stand with the unit, as in "kcal/kg 4200 1050". */
type Found = EnergyFigure & { cells: string[]; sharedBasis: Basis | null };

const thousands = "\\d{1,2}(?:[.,']\\s?|\\s)\\d{3}(?!\\d)(?:[.,]\\d{1,2})?";
const plainNumber = '\\d{1,6}(?:[.,]\\d{1,3}(?!\\d))?';
const number = `(?:${thousands}|${plainNumber})`;
const anyUnit = `(?:${anyOf(KILOCALORIES)}|kj|mj)`;
const cellGap = '(?: |[,;] |,(?=\\d{4})| ?\\| ?)';

/** The slash or space after a unit is often lost: "kcalkg", "kcalME/kg". */
const UNIT = new RegExp(`(?<![a-z])${anyUnit}(?=kg|me|[^a-z]|$)`, 'g');
const NUMBER_BEFORE = new RegExp(
  `(?<!\\d[.,]?)(${number})[\\s(]{0,2}(?:${anyOf(METABOLISABLE)}\\s)?$`,
);
const NUMBER_AFTER = new RegExp(
  `^(?:\\s${anyOf(METABOLISABLE)})?(?:[\\s:=.)|]{1,4}|\\),\\s?)(${number})(?!\\.?\\d|,\\d{1,3}(?!\\d)|\\s?%)`,
);
const CELLS_BEFORE = new RegExp(
  `(?<![\\d.,])(?:${plainNumber}${cellGap}){1,4}$|(?<=\\n)(?:${plainNumber}\\n){1,4}$`,
);
const CELLS_AFTER = new RegExp(
  `^(?:${cellGap}${plainNumber}){1,4}|^(?:\\n${plainNumber}(?=\\n|$)){1,4}`,
);
const CELL = new RegExp(plainNumber, 'g');
const AFTER_A_NUTRIENT = new RegExp(`${anyNutrient}[\\s:]{1,2}$`);
const BEFORE_ITS_OWN_UNIT = new RegExp(`^(?:[ -]?[a-z]|\\s${anyUnit})`);
const SAME_IN_ANOTHER_UNIT = new RegExp(`^[\\s/(=,-]{1,3}${number}\\s?${anyUnit}\\)?|^\\)`);
const PER_SOMETHING_ELSE = new RegExp(`^\\s?(?:/\\s?|${anyOf(PER)}\\s)[a-z]`);
const AFTER_GROSS = new RegExp(`${anyOf(GROSS_ENERGY)}\\D{0,15}$`);
const OF_BODY_WEIGHT = new RegExp(`^\\s${anyOf(BODY_WEIGHT)}(?![a-z])`);
/** In "kcal/kg kcal/can 1100 170", the first number isn't the last unit's. */
const AFTER_AN_UNREAD_UNIT = new RegExp(`${anyUnit} ?/ ?[a-z\\d ]{2,6}\\W{1,3}$`);
const ASIDE_BEFORE = /\([^()]*\)[\s:]*$/;
const WITHIN_A_ROW = /^[\s,;|/()"]{0,4}$/;

/** "1550 kJ / 370 kcal per 100 g" and "Energy per kg: 15.1 MJ / 3600 kcal" give one basis for both. */
function basisNearby(before: string, after: string): Basis | null {
  if (PER_SOMETHING_ELSE.test(after)) return null;
  return readBasis(after.replace(SAME_IN_ANOTHER_UNIT, ''))?.basis ?? basisInHeading(before);
}

/** In "13 oz: 411 kcal/can" and "3 oz can: 95 kcal", the size comes first. */
function withSize(own: Basis | null, unread: string): Basis | null {
  if (own?.grams) return own;
  const size = sizeBefore(unread);
  if (!own) return size?.serving ? size : null;
  // A bare weight is the pack's, and no cup or piece is a whole pack.
  const isPack = own.serving !== 'cup' && own.serving !== 'piece';
  const isOwnSize = size?.serving ? size.serving === own.serving : isPack;
  return size && isOwnSize ? { ...own, grams: size.grams } : own;
}

/** The number comes before its unit, "3650 kcal/kg", or else after it, "kcal/kg: 3650". */
function figuresAt(folded: string, { 0: name, index }: RegExpExecArray, readUpTo: number): Found[] {
  const unit = name === 'kj' || name === 'mj' ? name : 'kcal';
  const after = textAfter(folded, index + name.length);
  const { basis: own = null, length = 0 } = readBasis(after) ?? {};
  const unitEnd = index + name.length + length;
  const unread = textBefore(folded.slice(readUpTo), index - readUpTo);
  const leading = NUMBER_BEFORE.exec(unread);
  const lead = unread.slice(0, leading?.index);
  const trailing = NUMBER_AFTER.exec(textAfter(folded, unitEnd));
  const numberEnd = unitEnd + (trailing?.[0].length ?? 0);
  const rest = textAfter(folded, numberEnd);

  // In "Carbohydrates 0.47 Calories/can 67", the number before the unit ends another row.
  const endsAnotherRow = AFTER_A_NUTRIENT.test(lead) || /\n\D*$/.test(leading?.[0] ?? '');
  const follows =
    trailing &&
    (trailing[0].startsWith(':') || (endsAnotherRow && !BEFORE_ITS_OWN_UNIT.test(rest)));
  if (leading?.[1] && !follows) {
    return [
      {
        printed: leading[1],
        cells: `${CELLS_BEFORE.exec(lead)?.[0] ?? ''}${leading[1]}`.match(CELL) ?? [],
        unit,
        basis: withSize(own, lead),
        sharedBasis: basisNearby(textBefore(folded, index), after),
        start: index - leading[0].length,
        end: unitEnd,
      },
    ];
  }
  const sized = own?.serving ? readSizedFigures(textAfter(folded, unitEnd), own.serving) : [];
  if (sized.length > 0) {
    return sized.map(({ printed, basis, end }) => ({
      printed,
      cells: [printed],
      unit,
      basis,
      sharedBasis: null,
      start: index,
      end: unitEnd + end,
    }));
  }
  if (!trailing?.[1] || AFTER_AN_UNREAD_UNIT.test(unread)) return [];
  const basis = own ?? readBasis(rest)?.basis ?? null;
  if (!basis && BEFORE_ITS_OWN_UNIT.test(rest)) return [];
  return [
    {
      printed: trailing[1],
      cells: `${trailing[1]}${CELLS_AFTER.exec(rest)?.[0] ?? ''}`.match(CELL) ?? [],
      unit,
      basis,
      sharedBasis: null,
      start: index,
      end: numberEnd,
    },
  ];
}

/** Gives each number of a row its column, and keeps those for the food as it is served. */
function underHead(row: Found[], head: TableHead | undefined): EnergyFigure[] {
  const cells = row.flatMap((figure) => figure.cells.map((printed) => ({ ...figure, printed })));
  const inColumns = [row, cells].find(
    ({ length }) => length > 1 && columnsOf(head, length).length === length,
  );
  const columns = columnsOf(head, inColumns?.length ?? 1);
  return (inColumns ?? row).flatMap((figure, index) => {
    const column = (inColumns ? columns[index] : columns.length === 1 && columns[0]) || {};
    // With a cell missing or to spare, there is no telling which is for the dry matter.
    const isLost = !inColumns && columns.length > 1 && figure.cells.length > 2;
    if (isLost || (!isAsFed(column) && (inColumns || column.shareOf === 'dry matter'))) return [];
    const [nearer, further] = inColumns
      ? [column.basis, figure.sharedBasis]
      : [figure.sharedBasis, column.unit ? null : column.basis];
    return [{ ...figure, basis: figure.basis ?? nearer ?? further ?? null }];
  });
}

/** Portions need the energy that the pet gets from the food as it is served. */
function isUsable(folded: string, { start, end }: EnergyFigure): boolean {
  const before = textBefore(folded, start);
  const aside = ASIDE_BEFORE.exec(before)?.[0] ?? '';
  const after = textAfter(folded, end);
  return (
    !AFTER_GROSS.test(before) && !OF_BODY_WEIGHT.test(after) && !isMarkedNotAsFed(aside, after)
  );
}

export function findEnergyFigures(folded: string): EnergyFigure[] {
  const found: Found[] = [];
  for (const unit of folded.matchAll(UNIT)) {
    found.push(...figuresAt(folded, unit, Math.min(unit.index, found.at(-1)?.end ?? 0)));
  }
  const heads = found.length > 0 ? findTableHeads(folded) : [];
  return splitIntoRuns(found, (last, next) => WITHIN_A_ROW.test(folded.slice(last.end, next.start)))
    .flatMap((row) =>
      (['kcal', 'kj', 'mj'] as const).flatMap((unit) =>
        underHead(
          row.filter((figure) => figure.unit === unit),
          headAt(heads, row[0]?.start ?? 0),
        ),
      ),
    )
    .filter((figure) => isUsable(folded, figure));
}
