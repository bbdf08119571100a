import { analysisOf, type Bound, type Figure } from '@pfs/core/food/analysis';
import { KJ_PER_KCAL } from '@pfs/core/food/energy-units';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import type { Product } from '@pfs/core/food/product';
import { forEachNutrient, NUTRIENTS, type Nutrient } from '@pfs/core/vocabulary/pack/nutrients';
import { nutrientSets, type Amount, type NutrientFields, type NutrientSet } from './nutrient-sets';

type Analysis = Record<Nutrient, Figure | undefined>;

/** Each nutrient's key in the source's table for pet food, and in its table for people's food. */
const KEYS: Record<Nutrient, { pet?: string; human?: string }> = {
  proteinPct: { pet: 'crude-protein', human: 'proteins' },
  fatPct: { pet: 'crude-fat', human: 'fat' },
  fibrePct: { pet: 'crude-fibre', human: 'fiber' },
  moisturePct: { pet: 'moisture', human: 'water' },
  ashPct: { pet: 'crude-ash', human: 'ash' },
  calciumPct: { human: 'calcium' },
  phosphorusPct: { human: 'phosphorus' },
  // The source works sodium out from "salt", which contributors fill in though no pack prints it.
  sodiumPct: {},
  potassiumPct: { human: 'potassium' },
  magnesiumPct: { human: 'magnesium' },
  omega3Pct: { human: 'omega-3-fat' },
  omega6Pct: { human: 'omega-6-fat' },
};
const GRAMS_IN: Partial<Record<string, number>> = { '': 1, g: 1, mg: 0.001 };
const BOUNDS: Partial<Record<string, Bound>> = { '>': 'min', '≥': 'min', '<': 'max', '≤': 'max' };

/** A tenth of a dry food's protein is below this, and nearly every wet food's is above. */
const LEAST_PROTEIN_PCT = 5;
const LEAST_PROTEIN_OF_A_SOUP_PCT = 2;
/** Of its usual most: less than this was typed in the wrong unit. */
const LEAST_SHARE_OF_USUAL = 0.08;
const WET_FOOD = { mostProteinPct: 13, moisturePct: 80 };
const ENERGY_TOLERANCE = 0.25;

function figureOf(amount: Amount | undefined, percentEach: number | undefined): Figure | undefined {
  if (!amount || !percentEach) return undefined;
  const percent = Number((amount.value * percentEach).toFixed(4));
  return { percent, bound: BOUNDS[amount.modifier ?? ''] ?? null };
}

/** These are percentages whatever the set's basis or their unit says. */
function petAnalysis({ amountOf }: NutrientSet): Analysis {
  return forEachNutrient((nutrient) => figureOf(amountOf(KEYS[nutrient].pet ?? ''), 1));
}

function humanAnalysis({ amountOf, perGrams }: NutrientSet): Analysis {
  return forEachNutrient((nutrient) => {
    const amount = amountOf(KEYS[nutrient].human ?? '');
    const grams = GRAMS_IN[amount?.unit ?? ''];
    return figureOf(
      amount,
      amount?.unit === '%' ? 1 : grams && perGrams && (grams / perGrams) * 100,
    );
  });
}

function printedAnalysis(product: Product): Analysis {
  return forEachNutrient((nutrient) => {
    const percent = product[nutrient];
    return percent === null ? undefined : { percent, bound: product.bounds[nutrient] ?? null };
  });
}

function merged(analyses: Analysis[]): Analysis {
  return forEachNutrient((nutrient) => analyses.find((analysis) => analysis[nutrient])?.[nutrient]);
}

/** A whole set can be out by ten times. Its protein tells, by a surer figure or else by its size. */
function believable(analyses: Analysis[], surePct: number | undefined): Analysis[] {
  const proteinOf = ({ proteinPct }: Analysis) => proteinPct?.percent ?? 0;
  const proteinPct =
    surePct ??
    analyses
      .map(proteinOf)
      .sort((first, second) => second - first)
      .find((percent) => percent >= LEAST_PROTEIN_PCT && percent <= NUTRIENTS.proteinPct.mostPct);
  return analyses.filter((analysis) => proteinOf(analysis) === proteinPct);
}

/** Nobody checked these against a pack, and a low figure could pass for one within a vet's limit. */
function withoutUnusualParts(analysis: Analysis): Analysis {
  const proteinPct = analysis.proteinPct?.percent ?? 0;
  const dryShare = proteinPct <= WET_FOOD.mostProteinPct ? 1 - WET_FOOD.moisturePct / 100 : 1;
  return forEachNutrient((nutrient) => {
    const { partOf, mostUsualPct } = NUTRIENTS[nutrient];
    const share = (analysis[nutrient]?.percent ?? 0) / (mostUsualPct * dryShare);
    const isUsual = share >= LEAST_SHARE_OF_USUAL && share <= 1;
    return !partOf || isUsual ? analysis[nutrient] : undefined;
  });
}

/** Entered in every unit and on every basis, so a figure is kept only if the analysis bears it out. */
function energyOf(sets: NutrientSet[], product: Product): number | null {
  const isWet = (product.proteinPct ?? Infinity) <= WET_FOOD.mostProteinPct;
  const moisturePct = product.moisturePct ?? (isWet ? WET_FOOD.moisturePct : null);
  const species = product.species === 'cat' ? 'cat' : 'dog';
  const estimate = estimateKcalPerKg({ ...product, moisturePct }, species);
  if (estimate === null) return null;

  const entered = sets.flatMap(({ perGrams, amountOf }) => {
    const kcal =
      amountOf('energy-kcal')?.value ?? (amountOf('energy-kj')?.value ?? 0) / KJ_PER_KCAL;
    return perGrams ? Math.round((kcal / perGrams) * 1000) : [];
  });
  return (
    entered.find((kcalPerKg) => Math.abs(kcalPerKg / estimate - 1) <= ENERGY_TOLERANCE) ?? null
  );
}

/** The label's own text comes first, then the table for pet food, then the one for people's food. */
export function withNutrients(product: Product, fields: NutrientFields): Product {
  const sets = nutrientSets(fields);
  const crude = sets
    .map(petAnalysis)
    .filter(({ proteinPct }) => !proteinPct || proteinPct.percent >= LEAST_PROTEIN_OF_A_SOUP_PCT);
  const sure = merged([printedAnalysis(product), ...crude]);
  const others = believable(sets.map(humanAnalysis), sure.proteinPct?.percent);
  const analysis = merged([sure, ...others.map(withoutUnusualParts)]);
  const analysed = { ...product, ...analysisOf((nutrient) => analysis[nutrient]) };
  return { ...analysed, kcalPerKg: product.kcalPerKg ?? energyOf(sets, analysed) };
}
