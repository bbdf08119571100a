import { analysisOf, type Analysis } from '../../food/analysis';
import { HEADINGS } from '../../vocabulary/pack/headings';
import {
  forEachNutrient,
  MAIN_NUTRIENTS,
  NUTRIENTS,
  type Nutrient,
} from '../../vocabulary/pack/nutrients';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import { findFigures, type PrintedFigure } from './nutrient-figures';
import { mayHaveSlipped, sharesOf, type Share } from './nutrient-shares';
import { anyOf, textBefore, wholeWords } from './patterns';
import {
  findTableHeads,
  hasDryMatterFootnote,
  headAt,
  type TableHead,
  startsOfTables,
} from './table-heads';

const CERTAINTIES = ['sure', 'likely', 'ambiguous'];
const AT_A_BREAK = /(?:^|[:.]\s?|(?<![,(])\n)$/;
const WIDEST_GAP = 100;
const HEADING = wholeWords(anyOf(HEADINGS.analysis));
const MOST_BOASTS = 2;

/** Only an oil is drier than this. */
const LEAST_MOISTURE_PCT = 2;
const LEAST_FAT_IN_AN_OIL_PCT = 50;
/** Dried meat and oil hold next to no carbohydrate, so their figures come to about the whole. */
const NEARLY_WHOLE_PCT = { min: 85, max: 108 };

/** Ingredients such as "water 28%" may stand just before an analysis, and are no part of it. */
function withoutLeadIn(folded: string, figures: PrintedFigure[]): PrintedFigure[] {
  const first = figures.findIndex(({ certainty }) => certainty !== 'ambiguous');
  if (first === -1) return [];
  const previous = figures[first - 1];
  const opensTable =
    previous?.nutrient &&
    AT_A_BREAK.test(textBefore(folded, previous.start)) &&
    !/[a-z]{4}/.test(folded.slice(previous.end, figures[first]?.start));
  return figures.slice(opensTable ? first - 1 : first);
}

function isAnalysis(folded: string, figures: PrintedFigure[]): boolean {
  const [first, second] = figures.filter(({ certainty }) => certainty !== 'ambiguous');
  if (!first || folded[first.start - 1] === '(') return false;
  if (second || first.certainty === 'sure') return true;
  const standsAlone = AT_A_BREAK.test(textBefore(folded, first.start));
  return standsAlone || (first.nutrient === 'proteinPct' && figures.length > 1);
}

/** "Protein 85% from animals", above an analysis that has a heading and gives the protein too. */
function withoutBoasts<Figure extends PrintedFigure>(folded: string, figures: Figure[]): Figure[] {
  const heading = figures.length > 1 ? folded.search(HEADING) : -1;
  const below = figures.filter(({ start }) => start > heading);
  if (figures.length - below.length > MOST_BOASTS) return figures;
  return figures.filter(
    ({ start, nutrient }) => start > heading || !below.some((other) => other.nutrient === nutrient),
  );
}

/** A table with a head or a moisture figure says for itself what it is a share of. */
function isOfDryMatter(folded: string, table: PrintedFigure[], heads: TableHead[]): boolean {
  const last = table.at(-1)?.values[0];
  const isPlain = ({ nutrient, values }: PrintedFigure) =>
    nutrient !== 'moisturePct' && values.length === 1;
  if (!last?.isAsFed || headAt(heads, last.start) || !table.every(isPlain)) return false;
  return hasDryMatterFootnote(folded, last.end);
}

/** In a photo, that is too little to go on. */
function isOneBareNumber(table: PrintedFigure[]): boolean {
  return table.every(
    ({ nutrient, values }) => nutrient === table[0]?.nutrient && values[0]?.unit !== '%',
  );
}

/** Minerals and fatty acids can be printed apart from the rest, though not within a list. */
function partsApart(folded: string, run: PrintedFigure[], analysisStart: number): PrintedFigure[] {
  const parts = run.filter(({ nutrient }) => nutrient && NUTRIENTS[nutrient].partOf);
  const [first] = parts;
  if (!first || /\([^)]*$/.test(textBefore(folded, first.start))) return [];
  const isApart = first.start > analysisStart || AT_A_BREAK.test(textBefore(folded, first.start));
  return isApart ? parts.filter(({ values }) => values[0]?.unit !== '') : [];
}

/** A photo can lose a decimal mark, so a whole number must be usual or borne out by the rest. */
function mayLackAMark({ nutrient, percent, hasDecimals }: Share, shares: Share[]): boolean {
  if (!nutrient || hasDecimals || percent <= NUTRIENTS[nutrient].mostUsualPct) return false;
  const percentOf = (main: Nutrient) => shares.find((share) => share.nutrient === main)?.percent;
  const total = MAIN_NUTRIENTS.reduce((sum, main) => sum + (percentOf(main) ?? 0), 0);
  const isMostOfTheFood = percent > total / 2 && percentOf('moisturePct') !== undefined;
  return !(isMostOfTheFood && total >= NEARLY_WHOLE_PCT.min && total <= NEARLY_WHOLE_PCT.max);
}

function surest(nutrient: Nutrient, shares: Share[], figures: PrintedFigure[]): Share | undefined {
  const isOwn = (level: string) => (figure: PrintedFigure) =>
    figure.nutrient === nutrient && figure.certainty === level;
  const level = CERTAINTIES.find((certainty) => figures.some(isOwn(certainty))) ?? '';
  return shares.filter(isOwn(level)).find(({ percent }) => percent <= NUTRIENTS[nutrient].mostPct);
}

/** On a creased bag, a table can slip a row and give moisture another nutrient's small figure. */
function isTooDry({ moisturePct, fatPct }: Record<Nutrient, Share | undefined>): boolean {
  const isOil = (fatPct?.percent ?? 0) >= LEAST_FAT_IN_AN_OIL_PCT;
  return moisturePct !== undefined && moisturePct.percent < LEAST_MOISTURE_PCT && !isOil;
}

/** Reads the first analysis, and tells where each one starts, since many have no heading. */
export function readAnalysis(
  folded: string,
  fromPhoto: boolean,
): { analysis: Analysis; starts: number[] } {
  const runs = splitIntoRuns(
    findFigures(folded),
    (last, next) => next.start - last.end <= WIDEST_GAP,
  );
  const heads = runs.length > 0 ? findTableHeads(folded) : [];
  const analyses = runs
    .map((run) => withoutLeadIn(folded, run))
    .filter((run) => isAnalysis(folded, run));
  const starts = analyses.flatMap(([first]) => first?.start ?? []);
  const tables = [
    ...analyses.filter((table) => !fromPhoto || !isOneBareNumber(table)),
    ...runs.map((run) => partsApart(folded, run, starts[0] ?? Infinity)),
  ];

  const shares = tables
    .filter((table) => !isOfDryMatter(folded, table, heads))
    .flatMap((table) => sharesOf(table, heads))
    .filter(
      (share, _index, all) =>
        !fromPhoto || !(mayHaveSlipped(folded, share) || mayLackAMark(share, all)),
    );
  const [printed, readable] = [withoutBoasts(folded, tables.flat()), withoutBoasts(folded, shares)];
  const chosen = forEachNutrient((nutrient) => surest(nutrient, readable, printed));
  if (fromPhoto && isTooDry(chosen)) chosen.moisturePct = undefined;
  return {
    analysis: analysisOf((nutrient) => chosen[nutrient]),
    starts: [...starts, ...startsOfTables(folded, heads)],
  };
}
