import { z } from 'zod';

const amountSchema = z.object({
  value: z.union([z.number(), z.string().min(1).transform(Number)]).pipe(z.number().positive()),
  unit: z.string().optional(),
  modifier: z.string().optional(),
});
export type Amount = z.infer<typeof amountSchema>;

const inputSetSchema = z.object({
  per: z.string(),
  preparation: z.literal('as_sold'),
  source: z.string().optional(),
  nutrients: z.record(z.string(), z.unknown()),
});

export const nutrientFieldsSchema = z.object({
  nutrition: z.object({ input_sets: z.array(z.unknown()) }).catch({ input_sets: [] }),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  nutrition_data_per: z.string().catch('100g'),
});
export type NutrientFields = z.infer<typeof nutrientFieldsSchema>;

/** Figures that were entered together, on one basis. */
export interface NutrientSet {
  /** Undefined for a serving, whose weight the export often has wrong. */
  perGrams: number | undefined;
  amountOf: (key: string) => Amount | undefined;
}

const BASIS_GRAMS: Partial<Record<string, number>> = { '100g': 100, '1kg': 1000 };

/** Values as they were entered. The export's own per-100 g figures are often out by ten times. */
export function nutrientSets({
  nutrition,
  nutriments,
  nutrition_data_per,
}: NutrientFields): NutrientSet[] {
  const setOf = (per: string, entered: (key: string) => unknown): NutrientSet => ({
    perGrams: BASIS_GRAMS[per],
    amountOf: (key) => amountSchema.safeParse(entered(key)).data,
  });
  return [
    setOf(nutrition_data_per, (key) => ({
      value: nutriments[`${key}_value`] ?? nutriments[key],
      unit: nutriments[`${key}_unit`],
      modifier: nutriments[`${key}_modifier`],
    })),
    ...nutrition.input_sets
      .flatMap((set) => inputSetSchema.safeParse(set).data ?? [])
      .filter(({ source }) => source !== 'estimate')
      .map(({ per, nutrients }) => setOf(per, (key) => nutrients[key])),
  ];
}
