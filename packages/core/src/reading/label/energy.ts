import { KJ_PER_KCAL } from '../../food/energy-units';
import type { Product } from '../../food/product';
import { readTypedNumber, type Range } from '../../values/typed-number';
import type { Analysis } from './analysis';
import { findEnergyFigures, type EnergyFigure } from './energy-figures';

type Energy = Pick<Product, 'kcalPerKg' | 'servings'>;

const KCAL_IN = { kcal: 1, kj: 1 / KJ_PER_KCAL, mj: 1000 / KJ_PER_KCAL };
/** From a thin soup to pure oil. */
const KCAL_PER_KG = { min: 100, max: 9300 };
/** Without an analysis to vouch for it, a figure beyond these is taken for a tenfold slip. */
const USUAL_KCAL_PER_KG = { min: 480, max: 6000 };
const KCAL_PER_SERVING = { min: 5, max: 2000 };
const MOST_DISAGREEMENT = 1.5;

/** Wide bounds from the dry matter and from protein and fat, which a tenfold slip falls outside. */
function plausibleKcalPerKg({ proteinPct, fatPct, moisturePct }: Analysis): Range {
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
  return [printed.replace(/([.,]) /, '$1'), printed.replace(/^\d{1,2}[.,]? /, '')]
    .map((figure) => readTypedNumber(figure, { min: min / factor, max: max / factor }))
    .flatMap((reading) => (reading.kind === 'number' ? [reading.value * factor] : []))
    .slice(0, 1);
}

function kcalPerKgOf(figures: EnergyFigure[], analysis: Analysis): number | null {
  const range = plausibleKcalPerKg(analysis);
  const valuesIn = (units: EnergyFigure['unit'][]) =>
    figures
      .flatMap(({ printed, unit, basis }) =>
        units.includes(unit) && typeof basis === 'number' ? [{ printed, unit, grams: basis }] : [],
      )
      // The larger the basis, the less the figure has been rounded.
      .sort((first, second) => second.grams - first.grams)
      .flatMap(({ printed, unit, grams }) =>
        valueWithin(printed, (KCAL_IN[unit] * 1000) / grams, range),
      );

  const [inKcal] = valuesIn(['kcal']);
  const [inJoules] = valuesIn(['kj', 'mj']);
  if (inKcal === undefined) return inJoules === undefined ? null : Math.round(inJoules);
  const disagree =
    inJoules !== undefined && Math.max(inKcal / inJoules, inJoules / inKcal) > MOST_DISAGREEMENT;
  return disagree ? null : Number(inKcal.toFixed(1));
}

function servingsOf(figures: EnergyFigure[]): Product['servings'] {
  for (const { printed, unit, basis } of figures) {
    if (unit !== 'kcal' || typeof basis !== 'string' || basis === 'other') continue;
    const [kcal] = valueWithin(printed, 1, KCAL_PER_SERVING);
    if (kcal !== undefined) return [{ unit: basis, kcal, grams: null }];
  }
  return [];
}

/** Reads the printed energy, and tells where each figure starts. Nothing is estimated. */
export function readEnergy(
  folded: string,
  analysis: Analysis,
): { energy: Energy; starts: number[] } {
  const figures = findEnergyFigures(folded);
  return {
    energy: { kcalPerKg: kcalPerKgOf(figures, analysis), servings: servingsOf(figures) },
    starts: figures.map(({ start }) => start),
  };
}
