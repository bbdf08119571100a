import { barcodeSchema } from '@pfs/core/catalogue/barcode';
import {
  MAX_LABEL_TEXT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  productSchema,
  type Product,
} from '@pfs/core/food/product';
import { NUTRIENT_FIELDS } from '@pfs/core/food/vocabulary/pack/analysis';
import { readCorrectedIngredients } from '@pfs/core/label/read-label';
import { correctScan } from '@pfs/core/scans/corrections';
import type { Scan } from '@pfs/core/scans/scan';
import { z } from 'zod';
import { energyField } from '../../text/food-field';
import type { Formats } from '../../text/formats';
import { fixedUnit, optionalNumberField } from '../../text/number-field';

const PERCENT = fixedUnit('%', 2);
const KCAL = fixedUnit('kcal');

const textField = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
const nameField = textField(MAX_PRODUCT_NAME_LENGTH).transform((name) => name || null);
const percentField = optionalNumberField({ range: { min: 0, max: 100 }, unit: PERCENT });

export const correctionSchema = z.object({
  name: nameField,
  brand: nameField,
  species: productSchema.shape.species,
  ingredients: textField(MAX_LABEL_TEXT_LENGTH),
  wholeList: z.boolean(),
  alsoListed: textField(MAX_LABEL_TEXT_LENGTH),
  taurine: z.boolean(),
  proteinPct: percentField,
  fatPct: percentField,
  fibrePct: percentField,
  moisturePct: percentField,
  ashPct: percentField,
  kcalPerKg: energyField,
  servingKcal: optionalNumberField({ range: { min: 1, max: 3000 }, unit: KCAL }),
  barcode: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(barcodeSchema.nullable()),
});

export type TypedCorrection = z.input<typeof correctionSchema>;
export type Correction = z.output<typeof correctionSchema>;

export function typedCorrectionOf(
  { product, barcode }: Scan,
  formats: Pick<Formats, 'typed'>,
): TypedCorrection {
  return {
    name: product.name ?? '',
    brand: product.brand ?? '',
    species: product.species,
    ingredients: product.ingredients.join('\n'),
    wholeList: false,
    alsoListed: product.alsoListed.join('\n'),
    taurine: product.taurine,
    proteinPct: formats.typed(product.proteinPct, PERCENT),
    fatPct: formats.typed(product.fatPct, PERCENT),
    fibrePct: formats.typed(product.fibrePct, PERCENT),
    moisturePct: formats.typed(product.moisturePct, PERCENT),
    ashPct: formats.typed(product.ashPct, PERCENT),
    kcalPerKg: { typed: formats.typed(product.kcalPerKg, KCAL), unit: 'kcal/kg' },
    servingKcal: formats.typed(product.serving?.kcal ?? null, KCAL),
    barcode: barcode ?? '',
  };
}

/** Fixing one word doesn't make a cut-off list whole, so doubts stay until the owner says it is. */
function listChanges(
  { doubts }: Product,
  { ingredients, wholeList }: Correction,
): Partial<Product> {
  const list = readCorrectedIngredients(ingredients);
  if (wholeList) return { ...list, namedElsewhere: [] };
  return { ...list, doubts: [...new Set([...doubts, ...list.doubts])] };
}

interface FinishedForm {
  opened: TypedCorrection;
  typed: TypedCorrection;
  correction: Correction;
}

/** Applies only the fields that were changed in the form. */
export function applyCorrection(scan: Scan, { opened, typed, correction }: FinishedForm): Scan {
  const changed = (...fields: (keyof TypedCorrection)[]) =>
    fields.some((field) => JSON.stringify(typed[field]) !== JSON.stringify(opened[field]));
  const plainFields = (
    ['name', 'brand', 'species', 'taurine', 'kcalPerKg', ...NUTRIENT_FIELDS] as const
  ).filter((field) => changed(field));
  const { serving } = scan.product;
  const { servingKcal, alsoListed, barcode } = correction;

  const corrected = correctScan(scan, {
    ...Object.fromEntries(plainFields.map((field) => [field, correction[field]])),
    ...(changed('ingredients', 'wholeList') && listChanges(scan.product, correction)),
    ...(changed('alsoListed') && { alsoListed: readCorrectedIngredients(alsoListed).ingredients }),
    ...(changed('servingKcal') && {
      serving: serving && servingKcal ? { ...serving, kcal: servingKcal } : null,
    }),
  });
  return changed('barcode') ? { ...corrected, barcode, confirmed: false } : corrected;
}
