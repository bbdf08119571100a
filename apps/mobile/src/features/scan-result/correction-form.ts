import { whyImpossible } from '@pfs/core/food/analysis';
import { barcodeSchema } from '@pfs/core/food/barcode';
import {
  MAX_LABEL_TEXT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  productSchema,
  type Product,
} from '@pfs/core/food/product';
import { readCorrectedIngredients } from '@pfs/core/reading/label/read-label';
import { correctFields, correctList, vouchForWholeList } from '@pfs/core/reading/scan/corrections';
import { labelOf, type Label } from '@pfs/core/reading/scan/label';
import { CORRECTABLE_FIELDS, type Mark, type Scan } from '@pfs/core/reading/scan/scan';
import { forEachNutrient, NUTRIENTS } from '@pfs/core/vocabulary/pack/nutrients';
import { z } from 'zod';
import { energyField } from '../../fields/food-field';
import { fixedUnit, optionalNumberField } from '../../fields/number-field';
import type { Formats } from '../../text/formats';

const PERCENT = fixedUnit('%', 3);
const KCAL = fixedUnit('kcal');

const textField = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
const nameField = textField(MAX_PRODUCT_NAME_LENGTH).transform((name) => name || null);
const percentField = optionalNumberField({ range: { min: 0, max: 100 }, unit: PERCENT });

export const namingSchema = z.object({
  name: textField(MAX_PRODUCT_NAME_LENGTH).min(1, 'Enter the name on the pack'),
  brand: nameField,
});
export type Naming = z.infer<typeof namingSchema>;

const fieldsSchema = z.object({
  name: nameField,
  brand: nameField,
  species: productSchema.shape.species,
  ingredients: textField(MAX_LABEL_TEXT_LENGTH),
  wholeList: z.boolean(),
  alsoListed: textField(MAX_LABEL_TEXT_LENGTH),
  taurine: z.boolean(),
  ...forEachNutrient(() => percentField),
  kcalPerKg: energyField,
  servings: z.array(optionalNumberField({ range: { min: 1, max: 3000 }, unit: KCAL })),
  barcode: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(barcodeSchema.nullable()),
});

function impossibleText(why: NonNullable<ReturnType<typeof whyImpossible>>): string {
  switch (why.code) {
    case 'more-than-any-food':
      return `No food has more than ${why.mostPct}%`;
    case 'parts-over-whole':
      return `These add up to ${Math.round(why.totalPct)}%`;
    case 'more-than-its-whole':
      return `Can’t be more than the ${NUTRIENTS[why.whole].title.toLowerCase()}`;
  }
}

export const correctionSchema = fieldsSchema.superRefine((fields, context) => {
  const why = whyImpossible(fields);
  why?.nutrients.forEach((nutrient) =>
    context.addIssue({ code: 'custom', path: [nutrient], message: impossibleText(why) }),
  );
});

export type TypedCorrection = z.input<typeof correctionSchema>;
export type Correction = z.output<typeof correctionSchema>;

export function typedCorrectionOf(
  { product, barcode }: Label,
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
    servings: product.servings.map(({ kcal }) => formats.typed(kcal, KCAL)),
    barcode: barcode ?? '',
  };
}

interface FinishedForm {
  opened: TypedCorrection;
  typed: TypedCorrection;
  correction: Correction;
}

function isChanged({ opened, typed }: FinishedForm, field: keyof TypedCorrection): boolean {
  return JSON.stringify(typed[field]) !== JSON.stringify(opened[field]);
}

/** A mended digit is still the pack's least or most, so bounds carry over. */
export function changedFields(product: Product, form: FinishedForm): Partial<Product> {
  const { correction } = form;
  const servings = product.servings
    .map((serving, index) => ({ ...serving, kcal: correction.servings[index] ?? null }))
    .filter(({ kcal, grams }) => kcal !== null || grams !== null);
  const values = { ...correction, servings };
  const changed = CORRECTABLE_FIELDS.filter((field) => isChanged(form, field));
  return {
    ...Object.fromEntries(changed.map((field) => [field, values[field]])),
    bounds: product.bounds,
  };
}

/** Applies only what was changed in the form. */
export function applyCorrection(seen: Scan, form: FinishedForm, newMark: () => Mark): Scan {
  const { correction } = form;
  const { product } = labelOf(seen);
  const lists = (['ingredients', 'alsoListed'] as const)
    .filter((list) => isChanged(form, list))
    .map((list) => [list, readCorrectedIngredients(correction[list]).ingredients] as const);

  let scan = correctFields({ ...seen, barcode: correction.barcode }, changedFields(product, form));
  if (lists.length > 0) scan = correctList(scan, Object.fromEntries(lists), newMark());
  return correction.wholeList ? vouchForWholeList(scan, product.namedElsewhere, newMark()) : scan;
}
