import { barcodeSchema } from '@pfs/core/food/barcode';
import {
  MAX_LABEL_TEXT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  productSchema,
  type Product,
} from '@pfs/core/food/product';
import { readCorrectedIngredients } from '@pfs/core/reading/label/read-label';
import { correctScan } from '@pfs/core/reading/scan/corrections';
import type { Scan } from '@pfs/core/reading/scan/scan';
import { forEachNutrient, NUTRIENT_FIELDS } from '@pfs/core/vocabulary/pack/nutrients';
import { z } from 'zod';
import { energyField } from '../../fields/food-field';
import { fixedUnit, optionalNumberField } from '../../fields/number-field';
import type { Formats } from '../../text/formats';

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
  ...forEachNutrient(() => percentField),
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
    ...forEachNutrient((nutrient) => formats.typed(product[nutrient], PERCENT)),
    kcalPerKg: { typed: formats.typed(product.kcalPerKg, KCAL), unit: 'kcal/kg' },
    servingKcal: formats.typed(product.servings[0]?.kcal ?? null, KCAL),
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
  const [serving] = scan.product.servings;
  const { servingKcal, alsoListed, barcode } = correction;

  const corrected = correctScan(scan, {
    ...Object.fromEntries(plainFields.map((field) => [field, correction[field]])),
    ...(changed('ingredients', 'wholeList') && listChanges(scan.product, correction)),
    ...(changed('alsoListed') && { alsoListed: readCorrectedIngredients(alsoListed).ingredients }),
    ...(changed('servingKcal') && {
      servings: serving && servingKcal ? [{ ...serving, kcal: servingKcal }] : [],
    }),
  });
  return changed('barcode') ? { ...corrected, barcode, confirmed: false } : corrected;
}
