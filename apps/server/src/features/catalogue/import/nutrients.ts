import { KJ_PER_KCAL } from '@pfs/core/food/energy-units';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import type { Product } from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';
import { z } from 'zod';

const amountSchema = z.object({
  value: z.union([z.number(), z.string().min(1).transform(Number).pipe(z.number())]),
  unit: z.string().optional(),
});

const inputSetSchema = z.object({
  per: z.string(),
  preparation: z.string(),
  source: z.string().optional(),
  nutrients: z.record(z.string(), z.unknown()),
});

export const nutrientFieldsSchema = z.object({
  nutrition: z.object({ input_sets: z.array(inputSetSchema) }).catch({ input_sets: [] }),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  nutrition_data_per: z.string().catch('100g'),
});
type NutrientFields = z.infer<typeof nutrientFieldsSchema>;

interface NutrientTable {
  /** Undefined for a serving, whose weight the export often has wrong. */
  perGrams: number | undefined;
  amountOf: (key: string) => z.infer<typeof amountSchema> | undefined;
}

const BASIS_GRAMS: Partial<Record<string, number>> = { '100g': 100, '1kg': 1000 };

/** Each constituent's pet food key, then its key in the human table, which many entries use. */
const CONSTITUENTS = {
  'Crude protein': ['crude-protein', 'proteins'],
  'Crude fat': ['crude-fat', 'fat'],
  'Crude fibre': ['crude-fibre', 'fiber'],
  'Crude ash': ['crude-ash'],
  Moisture: ['moisture'],
};

const USUAL_PROTEIN_PCT = { min: 3, max: 90 };
const WET_FOOD = { mostProteinPct: 13, moisturePct: 80 };
const ENERGY_TOLERANCE = 0.25;

/** Values as they were entered. The export's own per-100 g figures are often out by ten times. */
function nutrientTable({
  nutrition,
  nutriments,
  nutrition_data_per,
}: NutrientFields): NutrientTable {
  const asSold = nutrition.input_sets.find(
    ({ preparation, source }) => preparation === 'as_sold' && source !== 'estimate',
  );
  const entered = (key: string) =>
    asSold
      ? asSold.nutrients[key]
      : { value: nutriments[`${key}_value`] ?? nutriments[key], unit: nutriments[`${key}_unit`] };
  return {
    perGrams: BASIS_GRAMS[asSold?.per ?? nutrition_data_per],
    amountOf: (key) => amountSchema.safeParse(entered(key)).data,
  };
}

function percentOf(key: string, { perGrams, amountOf }: NutrientTable): number[] {
  const amount = amountOf(key);
  if (!amount) return [];
  const isPercent = amount.unit === '%' || key === 'moisture' || key.startsWith('crude-');
  if (isPercent) return [amount.value];
  return perGrams && (amount.unit || 'g') === 'g' ? [(amount.value / perGrams) * 100] : [];
}

/** Printed as a label and read back, so that it meets the same checks as any label's analysis. */
function analysisOf(table: NutrientTable): Partial<Product> {
  const constituents = Object.entries(CONSTITUENTS).flatMap(([name, keys]) => {
    const [percent] = keys.flatMap((key) => percentOf(key, table));
    return percent ? [`${name} ${Number(percent.toFixed(2))}%`] : [];
  });
  const { proteinPct, fatPct, fibrePct, ashPct, moisturePct } = readLabel(
    `Analytical constituents: ${constituents.join(', ')}`,
  );
  const isUsual =
    proteinPct !== null &&
    proteinPct >= USUAL_PROTEIN_PCT.min &&
    proteinPct <= USUAL_PROTEIN_PCT.max;
  return isUsual ? { proteinPct, fatPct, fibrePct, ashPct, moisturePct } : {};
}

/** Entered in every unit and on every basis, so a figure is kept only if the analysis bears it out. */
function energyOf({ perGrams, amountOf }: NutrientTable, product: Product): number | null {
  const isWet = (product.proteinPct ?? Infinity) <= WET_FOOD.mostProteinPct;
  const moisturePct = product.moisturePct ?? (isWet ? WET_FOOD.moisturePct : null);
  const species = product.species === 'cat' ? 'cat' : 'dog';
  const estimate = estimateKcalPerKg({ ...product, moisturePct }, species);
  if (!perGrams || estimate === null) return null;

  const kcal = amountOf('energy-kcal')?.value ?? (amountOf('energy-kj')?.value ?? 0) / KJ_PER_KCAL;
  const kcalPerKg = Math.round((kcal / perGrams) * 1000);
  return Math.abs(kcalPerKg / estimate - 1) <= ENERGY_TOLERANCE ? kcalPerKg : null;
}

/** An analysis in the label's own text is preferred to the one that was typed into the table. */
export function withNutrients(product: Product, fields: NutrientFields): Product {
  const table = nutrientTable(fields);
  const analysed = product.proteinPct === null ? { ...product, ...analysisOf(table) } : product;
  return { ...analysed, kcalPerKg: product.kcalPerKg ?? energyOf(table, analysed) };
}
