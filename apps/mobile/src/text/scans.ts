import { foodKind, type FoodKind } from '@pfs/core/food/food-kind';
import { foodName } from '@pfs/core/food/food-name';
import type { Product, Serving } from '@pfs/core/food/product';
import { labelOf } from '@pfs/core/reading/scan/label';
import {
  isProvisional,
  type QueuedScan,
  type ScanFailure,
  type ScanMode,
  type ScanStep,
} from '@pfs/core/reading/scan/queued-scan';
import { forEachNutrient, NUTRIENTS } from '@pfs/core/vocabulary/pack/nutrients';
import { packWeightText } from './amounts';
import type { Formats } from './formats';

export const SCAN_DISCLAIMER =
  'Based on the listed data. Not a guarantee of safety or complete nutrition, and not vet advice.';
export const NOT_LISTED = 'Not listed';

export const FIELD_NAMES = {
  name: 'Product name',
  ingredients: 'Ingredients',
  kcalPerKg: 'Calories',
  ...forEachNutrient((nutrient) => NUTRIENTS[nutrient].title),
};

export function servingName({ unit, grams }: Serving, formats: Formats): string {
  return grams === null ? unit : `${packWeightText(grams, formats)} ${unit}`;
}

const KIND_NAMES: Record<FoodKind, string> = { dry: 'Dry', wet: 'Wet', treat: 'Complementary' };

export const FOOD_KINDS: Record<NonNullable<Product['species']>, string> = {
  dog: 'Dog food',
  cat: 'Cat food',
  both: 'Dog and cat food',
};

/** "Dry dog food" or "Wet food", as far as the label tells. */
export function kindOfFood(product: Product): string | null {
  const { species, completeness } = product;
  const kind = foodKind(product);
  const name = species ? FOOD_KINDS[species] : null;
  if (kind === null || (kind === 'treat' && completeness === null)) return name;
  return `${KIND_NAMES[kind]} ${name?.toLowerCase() ?? 'food'}`;
}

export const STATUS_NAMES: Record<QueuedScan['status'], string> = {
  draft: 'Draft',
  processing: 'Processing',
  failed: 'Failed',
};

const STEPS: Record<ScanStep, string> = {
  'read-photos': 'Reading the photo…',
  'recall-barcode': 'Looking up the barcode…',
  'look-up': 'Looking up the barcode…',
  'parse-label': 'Checking the reading…',
  'recognise-food': 'Looking at the food…',
};

function failureText(failure: ScanFailure, mode: ScanMode): string {
  switch (failure.code) {
    case 'not-found':
      return "We don't have this one yet";
    case 'no-text':
      return mode === 'barcode'
        ? 'No barcode or text found in that photo. Move closer and hold still.'
        : 'No text found in that photo. Fill the frame with the ingredient list.';
    case 'another-food':
      return 'The new photo’s barcode, species, list or figures don’t match the rest.';
    case 'unreadable':
      return "Couldn't read the label — retake in better light";
    case 'no-engine':
      return 'The label reader couldn’t be downloaded. Check your connection.';
    case 'server-timeout':
      return 'The server didn’t answer within 30 seconds.';
    case 'cancelled':
      return 'You cancelled this scan. It is kept, in case you want to retry.';
    case 'pro-needed':
      return 'This scan needs Pro to finish.';
    case 'storage-failed':
      return 'Couldn’t store this scan. Free some space on this device and retry.';
    case 'refused':
      return failure.message;
  }
}

export function queuedText({ status, failure, step, mode }: QueuedScan): string {
  if (failure) return failureText(failure, mode);
  return status === 'draft' ? "Saved as a draft. It will run when you're back online" : STEPS[step];
}

export function queuedName(queued: QueuedScan): string {
  const { scan, mode } = queued;
  if (isProvisional(queued)) return foodName(labelOf(scan).product);
  if (scan.barcode) return `Barcode ${scan.barcode}`;
  return mode === 'food' ? 'Food photo' : 'Label photo';
}
