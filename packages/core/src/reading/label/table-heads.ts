import { NAME_COLUMN, SHARES_OF } from '../../vocabulary/pack/analysis';
import { ENERGY, KILOCALORIES, METABOLISABLE } from '../../vocabulary/pack/energy';
import { HEADINGS } from '../../vocabulary/pack/headings';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import { per, readBasis, type Basis } from './energy-basis';
import { anyNutrient } from './nutrient-names';
import { anyOf, textAfter, textBefore } from './patterns';

/** What a table's head says of the figures in one column. */
export interface Column {
  shareOf?: keyof typeof SHARES_OF;
  basis?: Basis;
  unit?: string;
}

/** Such as "Dry matter, As fed" or "(g/kg)". It holds for the figures up to `reach`. */
export interface TableHead {
  parts: Column[];
  start: number;
  reach: number;
}

interface Mark {
  column: Column;
  start: number;
  end: number;
}

const asFed = anyOf(SHARES_OF.food);
const dry = anyOf(SHARES_OF['dry matter']);
const ofCalories = anyOf(SHARES_OF.calories);
export const perCalories = `${per}\\s?(?:1[.,\\s]?000?\\s?${anyOf(KILOCALORIES)}|mcal|mj)`;
/** A footnote's raised digit has become a plain one: "dry matter1". */
const markEnd = '(?:\\sbasis)?(?![a-z])(?:\\d(?![\\d.,]))?';
const smallWords = '(?:[a-z]{1,3}\\s){0,2}';

const MARK = new RegExp(
  `(?<![a-z])(?:(${asFed})|(${dry})|(${ofCalories})|((?:m?g\\s?)?${perCalories}))${markEnd}` +
    `|%|/|(?<![a-z])(?:(?<!\\d\\s?)(m?g)\\s?)?${per}`,
  'g',
);
const AFTER_A_VALUE = /\d ?(?:[a-zμ]{1,12}(?: me)?)?[ (]{0,2}$/;
const energy = `(?:${anyOf(ENERGY)}[a-z]*|kcals?|[km]j)`;
const SAID_OF_SOMETHING_ELSE = new RegExp(
  `(?:${energy}|${anyOf(HEADINGS.additives)})[\\s(:]{0,3}$`,
);
const BETWEEN_MARKS = new RegExp(`^[^a-z\\d.]{0,5}${smallWords}$`);
const BEFORE_A_VALUE = /^[\s:)=]{0,4}\d/;
/** Figures follow a head closely, and before any sentence ends. */
const LEADS_TO_FIGURES = new RegExp(
  `^(?!\\)?\\.)(?:(?![a-z]{5}\\.\\s)\\D)*?(?<![a-z])(?:${anyNutrient}|${energy}|me)(?![a-z])\\D*\\d`,
);
const END_OF_TABLE = new RegExp(
  `\\D{100}|(?<![a-z])(?!${anyOf(METABOLISABLE)})${anyOf(...Object.values(HEADINGS))}(?![a-z])`,
  'g',
);
const NAMES_ENERGY = new RegExp(energy);
const NOT_AS_FED = new RegExp(`(?<![a-z])(?:${dry}|${ofCalories})(?![a-z])`);
/** In "850 kcal/kg Dry matter 20%", the words begin the next row. */
const SAID_OF_DRY_MATTER = new RegExp(
  `^(?:(?: |\\s?\\()${smallWords}${dry}(?![a-z]|\\s?:|\\s?\\d[\\d.,]*\\s?%(?![\\s(]*${asFed}))` +
    `|\\n${smallWords}${dry}[,.;)])`,
);
/** With no figures of its own to head, it speaks of those above. */
const DRY_MATTER_FOOTNOTE = new RegExp(
  `^[^\\d]{0,20}[.*\\n][^\\d]{0,40}(?<![a-z])${dry}(?:\\sbasis)?\\)?(?:\\.|\\s*$|\\n\\D{30})`,
);
const LONGEST_FOOTNOTE = 140;
const PERCENT: Column = { unit: '%', basis: { grams: 100, serving: null } };

export function namesAnotherFooting(folded: string): boolean {
  return NOT_AS_FED.test(folded);
}

/** Whether a figure's own words put it on another footing: "Protein (DM) 45%", "45% dry matter". */
export function isMarkedNotAsFed(lead: string, after: string): boolean {
  return namesAnotherFooting(lead) || SAID_OF_DRY_MATTER.test(after);
}

/** Whether a table is followed by words such as "All values are on a dry matter basis". */
export function hasDryMatterFootnote(folded: string, tableEnd: number): boolean {
  return DRY_MATTER_FOOTNOTE.test(textAfter(folded, tableEnd, LONGEST_FOOTNOTE));
}

function markAt(folded: string, match: RegExpExecArray): Mark | null {
  const [words, food, dryMatter, calories, weightPerCalories, unit = ''] = match;
  const start = match.index;
  const end = start + words.length;
  const shareOf = (food && 'food') || (dryMatter && 'dry matter') || (calories && 'calories');
  if (shareOf) return { column: { shareOf }, start, end };
  if (weightPerCalories) return { column: { shareOf: 'calories', unit: 'g' }, start, end };
  if (words === '%') return { column: PERCENT, start, end };

  const read = readBasis(textAfter(folded, start + unit.length));
  if (!read) return null;
  const column = unit ? { basis: read.basis, unit } : { basis: read.basis };
  return { column, start, end: start + unit.length + read.length };
}

/** Leaves out those that belong to one value, as in "120 mg/kg" and "45% dry matter". */
function findMarks(folded: string): Mark[] {
  const marks: Mark[] = [];
  let last = { end: 0, isOfAValue: false };
  for (const match of folded.matchAll(MARK)) {
    const mark = match.index < last.end ? null : markAt(folded, match);
    if (!mark) continue;
    const before = textBefore(folded, mark.start, Math.min(20, mark.start - last.end));
    const goesOn = last.isOfAValue && BETWEEN_MARKS.test(before) && !/[\n,;]/.test(before);
    const isOfAValue =
      AFTER_A_VALUE.test(before) || (goesOn && !/^\s?:/.test(textAfter(folded, mark.end, 2)));
    if (!isOfAValue) marks.push(mark);
    last = { end: mark.end, isOfAValue };
  }
  return marks;
}

/** "Zinc (mg/kg) 150", "Energy per kg 3650" and "Dry matter 22%" are rows, and head nothing. */
function isHead(folded: string, first: Mark, last: Mark): boolean {
  const after = textAfter(folded, last.end);
  if (SAID_OF_SOMETHING_ELSE.test(textBefore(folded, first.start, 30))) return false;
  if (!BEFORE_A_VALUE.test(after)) return LEADS_TO_FIGURES.test(after);
  return first.column.basis !== undefined && first.column.unit === undefined;
}

export function findTableHeads(folded: string): TableHead[] {
  const heads = splitIntoRuns(findMarks(folded), (last, next) =>
    BETWEEN_MARKS.test(folded.slice(last.end, next.start)),
  ).flatMap((marks) => {
    const [first, last] = [marks[0], marks.at(-1)];
    if (!first || !last || !isHead(folded, first, last)) return [];
    return [{ parts: marks.map(({ column }) => column), start: first.start, end: last.end }];
  });
  return heads.map(({ parts, start, end }, index) => {
    const firstDigit = end + textAfter(folded, end).search(/\d/);
    const table = folded.slice(firstDigit, heads[index + 1]?.start);
    // Among columns, "Calorie content" names a row.
    const stop = [...table.matchAll(END_OF_TABLE)].find(
      ([words]) => columnsOf({ parts }, 1).length === 1 || !NAMES_ENERGY.test(words),
    );
    return { parts, start, reach: firstDigit + (stop?.index ?? table.length) };
  });
}

export function headAt(heads: TableHead[], index: number): TableHead | undefined {
  return heads.find(({ start, reach }) => start <= index && index < reach);
}

/** "Per 100 g, dry matter" is one column or two. Only the number of cells in a row can tell. */
export function columnsOf(head: Pick<TableHead, 'parts'> | undefined, cells: number): Column[] {
  const { parts = [] } = head ?? {};
  if (parts.length === cells) return parts;
  const columns: Column[] = [];
  for (const part of parts) {
    const open = columns.at(-1);
    if (open && Object.keys(part).every((key) => !(key in open))) Object.assign(open, part);
    else columns.push({ ...part });
  }
  return columns;
}

export function isAsFed({ shareOf = 'food' }: Column): boolean {
  return shareOf === 'food';
}

const ABOVE_THE_NAMES = new RegExp(`${anyOf(NAME_COLUMN)}\\W{1,4}$`);

/** Where tables of several columns begin, so that their heads aren't taken for ingredients. */
export function startsOfTables(folded: string, heads: TableHead[]): number[] {
  return heads
    .filter((head) => columnsOf(head, 1).length > 1)
    .map(({ start }) => start - (ABOVE_THE_NAMES.exec(textBefore(folded, start))?.[0].length ?? 0));
}
