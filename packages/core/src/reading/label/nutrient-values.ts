import type { Bound } from '../../food/analysis';
import { BOUNDS, CRUDE } from '../../vocabulary/pack/analysis';
import { GRAMMAR } from '../../vocabulary/terms/grammar';
import { anyServing, per } from './energy-basis';
import { anyNutrient } from './nutrient-names';
import { anyOf, exactly, textAfter, textBefore } from './patterns';
import { isMarkedNotAsFed, perCalories } from './table-heads';

/** One number of an analysis, with what is printed about it. */
export interface Value {
  digits: string;
  /** Without spaces, as "%", "g" or "mg/100g". Empty if there is none. */
  unit: string;
  isAsFed: boolean;
  boundBefore: Bound | null;
  boundAfter: Bound | null;
  start: number;
  end: number;
}

const spacedThousands = '\\d{1,2}\\s\\d{3}(?=\\s?(?:mg|ppm))';
const plainNumber = "\\d+(?:[.,']\\d+)?";
const numberWithStraySpace = '\\d{1,2}(?:[.,]\\s|\\s[.,])\\d{1,2}(?=\\s?%)';
const bareFraction = '(?<=[\\s(])\\.\\d+';
const number = `(?:${spacedThousands}|${numberWithStraySpace}|${plainNumber}|${bareFraction})`;
const percentage = `(${number})\\s?(%)`;
const perAmount = `\\s?(?:${perCalories}|${per}\\s?(?:kg|(?:\\d{2,3}\\s?g\\s)?${anyServing}|\\d{2,3}\\s?gr?))`;
const unit = `(?:%|(?<![a-z])(?:(?:[mμ]?g|gr|grams?)(?:${perAmount})?|ppm|kcal|kj|iu|ui|ie)(?![a-z]))`;
const bound = `${anyOf(...Object.values(BOUNDS))}(?![a-z])`;
const aside = '\\([^\\d()]{0,25}\\)';
const translation = '/[a-z\\s]{3,25}';
const filler = `(?:${aside}|${translation}|,?\\s?${bound}|${unit}|;(?=:| ?%)|[\\s:.*()[\\]=|<>≤≥~'"-]){0,12}?`;
const limit = `(?:(${anyOf(BOUNDS.min)}(?![a-z])|[>≥])|(${anyOf(BOUNDS.max)}(?![a-z])|[<≤]))`;
/** In "2B%" and "2 6%", the 2 is only the start of the value. "1.2:1" is a ratio. */
const brokenValue = `\\d(?:[a-z]|\\s\\d)\\s?%|${plainNumber}\\s?:\\s?1(?!\\d)`;
const value = `(?!${brokenValue})(${number})(?:\\s?(${unit}))?`;
const cut = '"?[,;]\\s?"?';
/** A table saved with commas: "Protein, 40%, 10%". */
const comma = `(?:${cut}-?${cut}|${cut}(?=${plainNumber}\\s?${unit}?${cut}\\d))`;

// Each of these captures what leads up to a value, its digits and its unit.
const VALUE_AFTER = new RegExp(`^(?!\\))(${filler}${comma}?)${value}`);
/** OCR mixes in a scrap of the next column: "Protein chlo 10%". "Protein, 20% duck" is a list. */
const VALUE_AFTER_A_SCRAP = new RegExp(
  `^(?![,;]\\s[\\d.,]+\\s?%\\n(?!${anyOf(CRUDE)}|${anyNutrient})[a-z])` +
    `([\\s:,;]{1,2}(?!${anyNutrient})[a-z]{0,4}[\\s.:)]{0,3})${percentage}(?! ?[a-z])`,
);
const NEXT_CELL = new RegExp(`^((?:[\\s,;|/()*<>"]|${bound}\\.?|dmb?|dry\\smatter){1,6})${value}`);
const VALUE_BEFORE = new RegExp(
  `((?<![a-z])${bound}\\.?\\s?)?(?<!\\d[.,]?)${percentage}\\s?(?:${bound}\\.?\\s|${anyOf(GRAMMAR.of)}[\\s'])?$`,
);
const FIRST_OF_A_ROW = new RegExp(
  `()(?<![\\d.,])${percentage}(?=(?:[\\s,;]{1,2}${number}(?:\\s?%)?){2})`,
);

/** After "5% protein", another word such as "hydrolysate" shows an ingredient. */
const ANOTHER_WORD = new RegExp(`^ (?!${bound}|${anyOf(GRAMMAR.and)}\\s|${anyNutrient})[a-z]`);
const UNIT = new RegExp(unit);
const LIMIT = new RegExp(`(?<![a-z])${limit}`);
const LIMIT_NEXT = new RegExp(`^(?:[\\s(*]{0,3}|,\\s(?=[a-z]+\\.?(?:[,;\\n]|$)))${limit}`);
const LIMIT_LAST = new RegExp(`(?<![a-z])${limit}\\.?\\s$`);
const REST_OF_A_RANGE = /^(?:-|\sto\s)\d/;
const ONLY_FILLER = exactly(`${filler},?\\s?`);
const LONGEST_TABLE_HEAD = 240;
const MOST_CELLS = 20;

function boundIn(text: string, pattern: RegExp): Bound | null {
  const [, min, max] = pattern.exec(text) ?? [];
  if (min) return 'min';
  return max ? 'max' : null;
}

function valueOf(folded: string, offset: number, match: RegExpExecArray): Value {
  const [, lead = '', digits = '', ownUnit = ''] = match;
  const start = offset + match.index + lead.length;
  const end = folded.indexOf(ownUnit, start + digits.length) + ownUnit.length;
  const after = textAfter(folded, end);
  return {
    digits: digits.replace(/\s/g, ''),
    unit: (ownUnit || (UNIT.exec(lead)?.[0] ?? '')).replace(/\s/g, ''),
    isAsFed: !isMarkedNotAsFed(/\(.*\)/s.exec(lead)?.[0] ?? '', after),
    boundBefore: REST_OF_A_RANGE.test(after) ? 'min' : boundIn(lead, LIMIT),
    boundAfter: boundIn(after, LIMIT_NEXT),
    start,
    end,
  };
}

function cellsFrom(folded: string, offset: number, first: RegExpExecArray | null): Value[] {
  const cells: Value[] = [];
  let match = first;
  while (match && cells.length < MOST_CELLS) {
    const cell = valueOf(folded, cells.at(-1)?.end ?? offset, match);
    cells.push(cell);
    match = NEXT_CELL.exec(textAfter(folded, cell.end));
  }
  return cells;
}

/** The value that touches a name from the left, and those that follow it, one for each column. */
export function valuesAround(
  folded: string,
  { start, end }: { start: number; end: number },
): { before: Value | null; after: Value[] } {
  const [leading, following] = [textBefore(folded, start, 40), textAfter(folded, end)];
  const mayLead = leading.includes('%') && !ANOTHER_WORD.test(following);
  const before = mayLead ? VALUE_BEFORE.exec(leading) : null;
  if (!before && !/\d/.test(following)) return { before: null, after: [] };
  const after =
    VALUE_AFTER.exec(following) ?? (before ? null : VALUE_AFTER_A_SCRAP.exec(following));
  return {
    before: before && valueOf(folded, start - leading.length, before),
    after: cellsFrom(folded, end, after),
  };
}

/** The next three or more values that stand together. */
export function rowOfValuesAfter(folded: string, index: number): Value[] {
  const first = FIRST_OF_A_ROW.exec(textAfter(folded, index, LONGEST_TABLE_HEAD));
  return cellsFrom(folded, index, first);
}

/** As in "Min. crude protein 26%". */
export function boundBeforeName(folded: string, start: number): Bound | null {
  return boundIn(textBefore(folded, start, 20), LIMIT_LAST);
}

/** As in "26% protein (min)". */
export function boundAfterName(folded: string, end: number): Bound | null {
  return boundIn(textAfter(folded, end), LIMIT_NEXT);
}

/** For a value whose name isn't known: any bound in the words that lead up to it, or right after. */
export function boundBeside(folded: string, start: number, end: number): Bound | null {
  const lead = /[^\d;\n]*$/.exec(textBefore(folded, start))?.[0] ?? '';
  return boundAfterName(folded, end) ?? boundIn(lead, LIMIT);
}

export function isOnlyFiller(text: string): boolean {
  return text.length <= LONGEST_TABLE_HEAD && ONLY_FILLER.test(text);
}
