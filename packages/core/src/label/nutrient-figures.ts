import { sensesOf } from '../food/words/lexicon';
import { anyOf, textAfter, textBefore, wholeWords } from './patterns';
import {
  AMBIGUOUS_NAMES,
  BOUNDS,
  CRUDE,
  NUTRIENT_NAMES,
  NUTRIENTS,
  OTHER_NUTRIENTS,
  type Nutrient,
} from '../food/vocabulary/pack/analysis';

interface Name {
  /** Null for a nutrient that the product doesn't keep. */
  nutrient: Nutrient | null;
  /** "Crude fat" is surely a nutrient, "fat" likely, and "oils and fats" as often an ingredient. */
  certainty: 'sure' | 'likely' | 'ambiguous';
  start: number;
  end: number;
}

/** A nutrient's name with its value as printed, unit included. */
export type Figure = Name & { printed: string | null };

type Neighbours = Name & { before: string | null; after: string | null };

const crude = anyOf(CRUDE);
const bound = anyOf(BOUNDS);
const omega = 'omega[\\s-]{0,2}[369](?:\\s(?:fats|oils))?';
const anyName = anyOf(
  ...Object.values(NUTRIENT_NAMES),
  ...Object.values(AMBIGUOUS_NAMES),
  OTHER_NUTRIENTS,
);
const NAME = wholeWords(`(${crude}[\\s-]?)?(${anyName}|${omega})([\\s-]?${crude})?`, 'g');
const IS_A_NAME = new RegExp(`^${anyName}$`);
const KINDS = NUTRIENTS.map((nutrient) => ({
  nutrient,
  likely: new RegExp(`^${anyOf(NUTRIENT_NAMES[nutrient])}$`),
  ambiguous: new RegExp(`^${anyOf(AMBIGUOUS_NAMES[nutrient])}$`),
}));

const number = "(?:\\d{1,2}(?:[.,] | [.,])\\d{1,2}(?= ?%)|\\d+(?:[.,']\\d+)?|(?<=[ (])\\.\\d+)";
const unit = '(?: ?(?:%|(?:[mµμ]?g(?: ?/ ?kg)?|kcal|kj|iu|ui|ie)(?![a-z])))?';
const filler = `(?:\\([^\\d()]{0,25}\\)|,? ?${bound}(?![a-z])|[\\s:.…*()[\\]%=|<>≤≥~'"-]){0,12}?`;
const VALUE_AFTER = new RegExp(`^(?!\\))${filler}(${number}${unit})`);
const VALUE_AFTER_NOISE = new RegExp(
  `^[ :,;]{1,2}(?!${anyName})[a-z]{0,4}[ .:)]{0,3}(${number} ?%)(?! ?[a-z])`,
);
const VALUE_BEFORE = new RegExp(`(?<![\\d.,])(${number} ?%) ?(?:${bound}\\.? |de |di |d')?$`);
const ENDS_THE_NAME = new RegExp(`^ ?(?:$|[^a-z ]|${bound}|${crude}|and |und |en |et )`);
const ROW_OF_VALUES = new RegExp(`^\\W{0,3}(?:${number} ?%?[\\s,;]{1,2}){2,20}${number} ?%?`);
const VALUE = new RegExp(`${number} ?%?`, 'g');
const ONLY_FILLER = new RegExp(`^${filler},? ?$`);
const LONGEST_TABLE_HEAD = 240;

/** "Chicken fat" and "hydrolysed protein" are ingredients. */
function followsFood(folded: string, start: number): boolean {
  const word = /([a-z]+)[ -]$/.exec(textBefore(folded, start, 24))?.[1] ?? '';
  return (
    !IS_A_NAME.test(word) &&
    sensesOf(word).some(({ term, role }) => term !== undefined || role === 'hydrolysed')
  );
}

function findNames(folded: string): Name[] {
  return [...folded.matchAll(NAME)].flatMap(
    ({ 0: whole, 1: prefix, 2: name = '', 3: suffix, index: start }): Name[] => {
      const kind = KINDS.find(({ likely, ambiguous }) => likely.test(name) || ambiguous.test(name));
      const place = { nutrient: kind?.nutrient ?? null, start, end: start + whole.length };
      if (kind && (prefix ?? suffix)) return [{ ...place, certainty: 'sure' }];
      const isLikely = kind?.likely.test(name) ?? false;
      if (isLikely && kind?.nutrient === 'moisturePct') return [{ ...place, certainty: 'likely' }];
      if (kind && followsFood(folded, start)) return [];
      return [{ ...place, certainty: isLikely ? 'likely' : 'ambiguous' }];
    },
  );
}

function withNeighbours(folded: string, name: Name): Neighbours {
  const following = textAfter(folded, name.end);
  const before = ENDS_THE_NAME.test(following)
    ? VALUE_BEFORE.exec(textBefore(folded, name.start, 24))
    : null;
  const after = VALUE_AFTER.exec(following) ?? (before ? null : VALUE_AFTER_NOISE.exec(following));
  return { ...name, before: before?.[1] ?? null, after: after?.[1] ?? null };
}

export function splitIntoRuns<Item>(
  items: Item[],
  continues: (last: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const last = run?.at(-1);
    if (run && last !== undefined && continues(last, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** In "26% protein 12% fat" a value touches two names, and the ends of the run tell whose it is. */
function assignValues(run: Neighbours[]): Figure[] {
  const valuesLead = run[0]?.before != null && !run.at(-1)?.after?.includes('%');
  return run.map(({ before, after, ...name }) => ({
    ...name,
    printed: valuesLead ? before : after,
  }));
}

/** A table read by columns gives all its names and then all its values. */
function fillFromRow(folded: string, heads: Figure[]): Figure[] {
  const last = heads.at(-1);
  if (!last || heads.length < 3) return heads;
  const rest = textAfter(folded, last.end, LONGEST_TABLE_HEAD);
  const firstValue = rest.search(/\d[\d.,]* ?%/);
  const values = ROW_OF_VALUES.exec(rest.slice(Math.max(0, firstValue)))?.[0].match(VALUE) ?? [];
  if (values.length < heads.length) return values.length > 0 ? [] : heads;
  return heads.map((head, index) => ({ ...head, printed: values[index] ?? null }));
}

export function findFigures(folded: string): Figure[] {
  const names = findNames(folded).map((name) => withNeighbours(folded, name));
  const figures = splitIntoRuns(
    names,
    (last, next) => last.after !== null && last.after === next.before,
  ).flatMap(assignValues);
  const isNextHead = (last: Figure, next: Figure) =>
    last.printed === null &&
    next.start - last.end < 20 &&
    ONLY_FILLER.test(folded.slice(last.end, next.start));
  return splitIntoRuns(figures, isNextHead)
    .flatMap((heads) => fillFromRow(folded, heads))
    .filter(({ printed }) => printed !== null);
}
