import type { Figures } from '../../food/analysis';
import { KJ_PER_KCAL } from '../../food/energy-units';
import { MAX_SERVING_SIZES, type Product, type Serving } from '../../food/product';
import { readTypedNumber, type Range } from '../../values/typed-number';
import { findWeighedServings } from './energy-basis';
import { findEnergyFigures, type EnergyFigure } from './energy-figures';
import { namesAnotherFooting } from './table-heads';

type Energy = Pick<Product, 'kcalPerKg' | 'servings'>;

const KCAL_IN = { kcal: 1, kj: 1 / KJ_PER_KCAL, mj: 1000 / KJ_PER_KCAL };
/** From a thin soup to pure oil. */
const KCAL_PER_KG = { min: 100, max: 9300 };
/** Without an analysis to vouch for it, a figure beyond these is taken for a tenfold slip. */
const USUAL_KCAL_PER_KG = { min: 480, max: 6000 };
const KCAL_PER_SERVING = { min: 5, max: 2000 };
const KCAL_PER_PIECE = { min: 0.1, max: 999 };
const LEAST_DRY_TO_FED = 1.03;
const MOST_DISAGREEMENT = 1.5;

/** Wide bounds from the dry matter and from protein and fat, which a tenfold slip falls outside. */
function plausibleKcalPerKg({ proteinPct, fatPct, moisturePct }: Figures): Range {
  if (moisturePct === null && fatPct === null) return USUAL_KCAL_PER_KG;
  const fromProteinAndFat = 35 * (proteinPct ?? 0) + 85 * (fatPct ?? 0);
  const dryMatterPct = 100 - (moisturePct ?? 0);
  const fromDryMatter = moisturePct === null ? 0 : 35 * dryMatterPct;
  return {
    min: Math.max(KCAL_PER_KG.min, fromProteinAndFat / 2, fromDryMatter / 3),
    max: Math.min(KCAL_PER_KG.max, 300 + 60 * dryMatterPct + 60 * (fatPct ?? dryMatterPct)),
  };
}

/** The range decides whether "3.650" is 3650 or 3.65, and whether "Omega 3 370" holds 3370. */
function valueWithin(printed: string, factor: number, { min, max }: Range): number[] {
  return [
    printed.replace(/([.,])\s/, '$1').replace('\n', ' '),
    printed.replace(/^\d{1,2}[.,]?\s/, ''),
  ]
    .map((figure) => readTypedNumber(figure, { min: min / factor, max: max / factor }))
    .flatMap((reading) => (reading.kind === 'number' ? [reading.value * factor] : []))
    .slice(0, 1);
}

function disagree(first: number, second: number): boolean {
  return Math.max(first / second, second / first) > MOST_DISAGREEMENT;
}

function kcalPerKgOf(
  figures: EnergyFigure[],
  analysis: Figures,
  namesDryMatter: boolean,
): number | null {
  const range = plausibleKcalPerKg(analysis);
  const valuesIn = (units: EnergyFigure['unit'][]) =>
    figures
      .flatMap(({ printed, unit, basis }) =>
        units.includes(unit) && basis?.grams && (!basis.serving || basis.grams === 100)
          ? [{ printed, unit, grams: basis.grams }]
          : [],
      )
      // The larger the basis, the less the figure has been rounded.
      .sort((first, second) => second.grams - first.grams)
      .flatMap(({ printed, unit, grams }) =>
        valueWithin(printed, (KCAL_IN[unit] * 1000) / grams, range),
      );

  // Where a layout hides which figure is the dry matter's, it is still the larger.
  const asFed = (values: number[]) =>
    values.find((value) => !namesDryMatter || value < Math.min(...values) * LEAST_DRY_TO_FED);
  const inKcal = asFed(valuesIn(['kcal']));
  const inJoules = asFed(valuesIn(['kj', 'mj']));
  if (inKcal === undefined) return inJoules === undefined ? null : Math.round(inJoules);
  return inJoules !== undefined && disagree(inKcal, inJoules) ? null : Number(inKcal.toFixed(1));
}

function roundGrams(grams: number): number {
  return Number(grams.toPrecision(3));
}

/** A weight that the food's density rules out is that of the bag, or of a cup of water. */
function servingOf({ printed, unit, basis }: EnergyFigure, kcalPerKg: number | null): Serving[] {
  const { serving = null, grams = null } = basis ?? {};
  if (unit !== 'kcal' || serving === null || serving === 'other') return [];
  const range = serving === 'piece' ? KCAL_PER_PIECE : KCAL_PER_SERVING;
  return valueWithin(printed, 1, range).map((kcal) => {
    const fits = grams !== null && !(kcalPerKg && disagree((kcal / grams) * 1000, kcalPerKg));
    return { unit: serving, kcal, grams: fits ? roundGrams(grams) : null };
  });
}

/** A size can be printed in several languages, or once with its energy and once with its weight. */
function eachOnce(sizes: Serving[]): Serving[] {
  const kept: Serving[] = [];
  for (const size of sizes) {
    const same = kept.find(({ unit, kcal }) => unit === size.unit && (size.kcal ?? kcal) === kcal);
    if (same) same.grams ??= size.grams;
    else kept.push({ ...size });
  }
  return kept;
}

/** Reads the printed energy, and tells where each figure starts. Nothing is estimated. */
export function readEnergy(
  folded: string,
  analysis: Figures,
): { energy: Energy; starts: number[] } {
  const figures = findEnergyFigures(folded);
  const kcalPerKg = kcalPerKgOf(
    figures,
    analysis,
    figures.length > 1 && namesAnotherFooting(folded),
  );
  const weighed = findWeighedServings(folded).flatMap(({ serving: unit, grams }) =>
    unit && unit !== 'other' && grams ? [{ unit, kcal: null, grams: roundGrams(grams) }] : [],
  );
  const sizes = [...figures.flatMap((figure) => servingOf(figure, kcalPerKg)), ...weighed];
  return {
    energy: { kcalPerKg, servings: eachOnce(sizes).slice(0, MAX_SERVING_SIZES) },
    starts: figures.map(({ start }) => start),
  };
}
