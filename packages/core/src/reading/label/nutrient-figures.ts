import { BOUNDS } from '../../vocabulary/pack/analysis';
import { GRAMMAR } from '../../vocabulary/terms/grammar';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import { anyNutrient, findNutrientNames, type NutrientName } from './nutrient-names';
import { anyOf, exactly, textAfter, textBefore } from './patterns';

/** A nutrient's name with its value as printed, unit included. */
export type Figure = NutrientName & { printed: string | null };

type Neighbours = NutrientName & { before: string | null; after: string | null };

const plainNumber = "\\d+(?:[.,']\\d+)?";
const numberWithStraySpace = '\\d{1,2}(?:[.,] | [.,])\\d{1,2}(?= ?%)';
const bareFraction = '(?<=[ (])\\.\\d+';
const number = `(?:${numberWithStraySpace}|${plainNumber}|${bareFraction})`;
const percentage = `${number} ?%`;
const unit = '(?:%|(?:[mμ]?g(?: ?/ ?kg)?|kcal|kj|iu|ui|ie)(?![a-z]))';
const bound = `${anyOf(BOUNDS)}(?![a-z])`;
const aside = '\\([^\\d()]{0,25}\\)';
const translation = '/[a-z ]{3,25}';
const filler = `(?:${aside}|${translation}|,? ?${bound}|[\\s:.*()[\\]%=|<>≤≥~'"-]){0,12}?`;

/** In "2B%" and "2 6%", the 2 is only the start of the value. */
const brokenValue = '\\d(?:[a-z]| \\d) ?%';

const VALUE_AFTER = new RegExp(`^(?!\\))${filler}(?!${brokenValue})(${number}(?: ?${unit})?)`);
/** OCR mixes in a scrap of the next column: "Protein chlo 10%". */
const VALUE_AFTER_A_SCRAP = new RegExp(
  `^[ :,;]{1,2}(?!${anyNutrient})[a-z]{0,4}[\\s.:)]{0,3}(${percentage})(?! ?[a-z])`,
);
const VALUE_BEFORE = new RegExp(
  `(?<![\\d.,])(${percentage}) ?(?:${bound}\\.? |${anyOf(GRAMMAR.of)}[ '])?$`,
);
/** After "5% protein", another word such as "hydrolysate" shows an ingredient. */
const ANOTHER_WORD = new RegExp(`^ (?!${bound}|${anyOf(GRAMMAR.and)} |${anyNutrient})[a-z]`);
const ROW_OF_VALUES = new RegExp(
  `(?<![\\d.,])${percentage}(?:[\\s,;]{1,2}${number}(?: ?%)?){2,20}`,
);
const VALUE = new RegExp(`${number}(?: ?%)?`, 'g');
const ONLY_FILLER = exactly(`${filler},? ?`);
const LONGEST_TABLE_HEAD = 240;

function withNeighbours(folded: string, name: NutrientName): Neighbours {
  const following = textAfter(folded, name.end);
  const before = ANOTHER_WORD.test(following)
    ? null
    : VALUE_BEFORE.exec(textBefore(folded, name.start));
  const after =
    VALUE_AFTER.exec(following) ?? (before ? null : VALUE_AFTER_A_SCRAP.exec(following));
  return { ...name, before: before?.[1] ?? null, after: after?.[1] ?? null };
}

function shareAValue(last: Neighbours, next: Neighbours): boolean {
  return last.after !== null && last.after === next.before;
}

/** In "26% protein 12% fat" a value touches two names, and the ends of the run tell whose it is. */
function assignValues(run: Neighbours[]): Figure[] {
  const valuesLead = run[0]?.before && !run.at(-1)?.after?.includes('%');
  return run.map(({ before, after, ...name }) => ({
    ...name,
    printed: valuesLead ? before : after,
  }));
}

/** A table read by columns gives all its names and then all its values. */
function fillFromRow(folded: string, heads: Figure[]): Figure[] {
  const [first] = heads;
  const last = heads.at(-1);
  if (!first || !last || heads.length < 3) return heads;
  const values = ROW_OF_VALUES.exec(textAfter(folded, last.end, LONGEST_TABLE_HEAD))?.[0].match(
    VALUE,
  );
  if (!values) return heads;

  const startsAtTheTop = first.nutrient === 'proteinPct' || first.nutrient === 'moisturePct';
  if (!startsAtTheTop || values.length < heads.length) return [];
  return heads.map((head, index) => ({ ...head, printed: values[index] ?? null }));
}

export function findFigures(folded: string): Figure[] {
  const names = findNutrientNames(folded).map((name) => withNeighbours(folded, name));
  const figures = splitIntoRuns(names, shareAValue).flatMap(assignValues);
  const areTableHeads = (last: Figure, next: Figure) =>
    last.printed === null && ONLY_FILLER.test(folded.slice(last.end, next.start));
  return splitIntoRuns(figures, areTableHeads)
    .flatMap((heads) => fillFromRow(folded, heads))
    .filter(({ printed }) => printed !== null);
}
