import { PER } from '../../vocabulary/pack/energy';
import {
  forEachNutrient,
  MAIN_NUTRIENTS,
  NUTRIENTS,
  type Nutrient,
} from '../../vocabulary/pack/nutrients';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import { findFigures, type Figure } from './nutrient-figures';
import { anyOf, textBefore } from './patterns';

export type Analysis = Record<Nutrient, number | null>;

const CERTAINTIES = ['sure', 'likely', 'ambiguous'];
const AT_A_BREAK = /(?:^|[:.]\s?|\n)$/;
const PER_100_GRAMS = /(?<!\d)100 ?g/;
const PER_AMOUNT = new RegExp(`(?<![a-z])${anyOf(PER)} \\d`);
const WIDEST_GAP = 100;
/** Guaranteed minima and maxima can add up to a little over 100. */
const MOST_TOTAL_PCT = 108;

/** Only an oil is drier than this. */
const LEAST_MOISTURE_PCT = 2;
const LEAST_FAT_IN_AN_OIL_PCT = 50;

/** OCR often reads "%" as "96". */
function withoutMisreadPercent(printed: string): string {
  return printed.replace(/^(\d{1,2}(?:[.,]\d{1,2})?)96$/, '$1');
}

function percentOf(printed: string): number | null {
  const [, figure = '', unit = ''] =
    /^([\d.,']+)(.*)$/.exec(withoutMisreadPercent(printed.replace(/ /g, ''))) ?? [];
  if (/^0\d+$/.test(figure)) return null;
  const value = Number(figure.replace(/[,']/, '.'));
  if (unit === 'g/kg') return value / 10;
  return ['', '%', 'g'].includes(unit) ? value : null;
}

/** Ingredients such as "water 28%" may stand just before an analysis, and are no part of it. */
function withoutLeadIn(folded: string, figures: Figure[]): Figure[] {
  const first = figures.findIndex(({ certainty }) => certainty !== 'ambiguous');
  if (first === -1) return [];
  const previous = figures[first - 1];
  const opensTable =
    previous?.nutrient &&
    AT_A_BREAK.test(textBefore(folded, previous.start)) &&
    !/[a-z]{4}/.test(folded.slice(previous.end, figures[first]?.start));
  return figures.slice(opensTable ? first - 1 : first);
}

/** Grams are a percentage only per 100 g, and not per pouch or per 1000 kcal. */
function withoutOtherBases(folded: string, figures: Figure[]): Figure[] {
  if (PER_100_GRAMS.test(folded) || !PER_AMOUNT.test(folded)) return figures;
  return figures.filter(({ printed }) => !/\d ?g$/.test(printed ?? ''));
}

function isAnalysis(folded: string, figures: Figure[]): boolean {
  const [first, second] = figures.filter(({ certainty }) => certainty !== 'ambiguous');
  if (!first || folded[first.start - 1] === '(') return false;
  if (second || first.certainty === 'sure') return true;
  const standsAlone = AT_A_BREAK.test(textBefore(folded, first.start));
  return standsAlone || (first.nutrient === 'proteinPct' && figures.length > 1);
}

function valueOf(nutrient: Nutrient, figures: Figure[], fromPhoto: boolean): number | null {
  const own = figures.filter((figure) => figure.nutrient === nutrient);
  const surest = CERTAINTIES.map((level) => own.filter(({ certainty }) => certainty === level));
  for (const { printed } of surest.find(({ length }) => length > 0) ?? []) {
    const value = percentOf(printed ?? '');
    if (value === null) continue;
    const { mostUsualPct, mostPct } = NUTRIENTS[nutrient];
    if (value <= (fromPhoto && Number.isInteger(value) ? mostUsualPct : mostPct)) return value;
  }
  return null;
}

function totalOf(analysis: Analysis): number {
  return MAIN_NUTRIENTS.reduce((total, nutrient) => total + (analysis[nutrient] ?? 0), 0);
}

/** When the parts exceed the whole, drops those too large for the dry matter, or failing that all. */
function withoutImpossible(analysis: Analysis): Analysis {
  if (totalOf(analysis) <= MOST_TOTAL_PCT) return analysis;
  const dryShare = 1 - (analysis.moisturePct ?? 0) / 100;
  const usual = forEachNutrient((nutrient) => {
    const value = analysis[nutrient];
    return nutrient === 'moisturePct' ||
      (value ?? 0) <= NUTRIENTS[nutrient].mostUsualPct * dryShare * 1.2
      ? value
      : null;
  });
  return totalOf(usual) <= MOST_TOTAL_PCT ? usual : forEachNutrient(() => null);
}

/** On a creased bag, a table can slip a row and give moisture another nutrient's small figure. */
function withoutTooDry(analysis: Analysis): Analysis {
  const { moisturePct, fatPct } = analysis;
  const isOil = (fatPct ?? 0) >= LEAST_FAT_IN_AN_OIL_PCT;
  const isTooDry = moisturePct !== null && moisturePct < LEAST_MOISTURE_PCT && !isOil;
  return isTooDry ? { ...analysis, moisturePct: null } : analysis;
}

/** Reads the first analysis, and tells where each one starts, since many have no heading. */
export function readAnalysis(
  folded: string,
  fromPhoto: boolean,
): { analysis: Analysis; starts: number[] } {
  const tables = splitIntoRuns(
    withoutOtherBases(folded, findFigures(folded)),
    (last, next) => next.start - last.end <= WIDEST_GAP,
  )
    .map((figures) => withoutLeadIn(folded, figures))
    .filter((figures) => isAnalysis(folded, figures));
  // In a photo, one bare number beside one name is too little to go on.
  const figures = tables
    .filter((table) => !fromPhoto || table.length > 1 || table[0]?.printed?.includes('%'))
    .flat();
  const asPrinted = forEachNutrient((nutrient) => valueOf(nutrient, figures, fromPhoto));
  return {
    analysis: withoutImpossible(fromPhoto ? withoutTooDry(asPrinted) : asPrinted),
    starts: tables.flatMap(([first]) => first?.start ?? []),
  };
}
