import type { Species } from '../values/species';
import type { Product } from './product';

const NRC_CONSTANTS = {
  dog: { digestibilityPct: 91.2, lossPerFibrePct: 1.43, urineKcalPerProteinGram: 1.04 },
  cat: { digestibilityPct: 87.9, lossPerFibrePct: 0.88, urineKcalPerProteinGram: 0.77 },
};

const DRY_FOOD = { leastProteinPct: 20, moisturePct: 10 };
const USUAL_SHARE_OF_DRY_MATTER = { ash: 0.08, fibre: 0.03 };
/** Guaranteed minima and maxima can add up to a little over 100. Far over is a misreading. */
const MOST_TOTAL_PCT = 105;

/** European packs may leave moisture off a dry food, and no wet food has this much protein. */
function assumedMoisturePct(proteinPct: number): number | null {
  return proteinPct >= DRY_FOOD.leastProteinPct ? DRY_FOOD.moisturePct : null;
}

export type Composition = Record<
  'protein' | 'fat' | 'carbohydrate' | 'fibre' | 'ash' | 'moisture',
  number
>;

/** The whole food in % as fed, with usual values for what isn't printed. Carbohydrate is the rest. */
export function compositionOf(product: Product): Composition | null {
  const { proteinPct, fatPct } = product;
  if (proteinPct === null || fatPct === null) return null;
  const moisturePct = product.moisturePct ?? assumedMoisturePct(proteinPct);
  if (moisturePct === null) return null;

  const dryMatterPct = 100 - moisturePct;
  const ashPct = product.ashPct ?? dryMatterPct * USUAL_SHARE_OF_DRY_MATTER.ash;
  const fibrePct = product.fibrePct ?? dryMatterPct * USUAL_SHARE_OF_DRY_MATTER.fibre;
  const totalPct = proteinPct + fatPct + fibrePct + moisturePct + ashPct;
  if (totalPct > MOST_TOTAL_PCT) return null;

  const carbohydrate = Math.max(0, 100 - totalPct);
  return {
    protein: proteinPct,
    fat: fatPct,
    carbohydrate,
    fibre: fibrePct,
    ash: ashPct,
    moisture: moisturePct,
  };
}

/** Metabolisable energy from a label's analysis, by the NRC 2006 equations. */
export function estimateKcalPerKg(
  product: Product,
  species: Species = product.species === 'cat' ? 'cat' : 'dog',
): number | null {
  const composition = compositionOf(product);
  if (composition === null) return null;

  const { protein, fat, carbohydrate, fibre, moisture } = composition;
  const constants = NRC_CONSTANTS[species];
  const grossKcal = 5.7 * protein + 9.4 * fat + 4.1 * (carbohydrate + fibre);
  const dryFibrePct = (fibre / (100 - moisture)) * 100;
  const digestedShare =
    (constants.digestibilityPct - constants.lossPerFibrePct * dryFibrePct) / 100;
  const kcalPer100g = grossKcal * digestedShare - constants.urineKcalPerProteinGram * protein;
  return kcalPer100g >= 1 ? Math.round(kcalPer100g * 10) : null;
}
