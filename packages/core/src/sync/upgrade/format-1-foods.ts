import { fingerprint } from '../../values/fingerprint';

// Nothing in this folder may use today's schemas or reader: a device and a server of different
// later releases must still turn a record into the very same cells.

export interface OldProduct {
  ingredients: string[];
  alsoListed: string[];
  serving: { unit: string; kcal: number } | null;
  [field: string]: unknown;
}

export interface OldChosenFood {
  scanId: string | null;
  product: OldProduct;
}

export interface OldFoodCopy {
  name: string;
  scanId: string | null;
  ingredients: string[];
  kcalPerKg?: number | null;
}

export interface OldMealFood extends OldFoodCopy {
  grams: number;
}

export interface OldFixedFood extends OldChosenFood {
  servingsPerDay: number;
  servingGrams: number;
}

export const OLD_BLANK_PRODUCT: OldProduct = {
  name: null,
  brand: null,
  species: null,
  ingredients: [],
  alsoListed: [],
  namedElsewhere: [],
  kcalPerKg: null,
  serving: null,
  taurine: false,
  completeness: null,
  lifeStage: null,
  doubts: [],
};

export function upgradeProduct({ serving, ...product }: OldProduct): Record<string, unknown> {
  return { ...product, servings: serving ? [{ ...serving, grams: null }] : [] };
}

/** A meal follows its scan's corrections only if their lists agreed at the upgrade. */
export function recipeOf({ ingredients, alsoListed }: OldProduct): string {
  return fingerprint([...ingredients, ...alsoListed]);
}

export function upgradeChosenFood<Old extends OldChosenFood>(food: Old) {
  const { scanId, product } = food;
  return {
    ...food,
    ...(scanId !== null && { recipe: recipeOf(product) }),
    origin: scanId === null && product.ingredients.length === 0 ? 'name' : 'label-text',
    product: upgradeProduct(product),
  };
}

export function upgradeFoodCopy({ name, ingredients, ...copy }: OldFoodCopy) {
  const product = { ...OLD_BLANK_PRODUCT, name, ingredients, kcalPerKg: copy.kcalPerKg ?? null };
  return upgradeChosenFood({ ...copy, product });
}

export function upgradeMealFood({ grams, ...copy }: OldMealFood) {
  return { ...upgradeFoodCopy(copy), amount: { grams } };
}

/** Format 1 didn't ask whether a serving was a pouch or a can. */
export function upgradeFixedAmount({ servingsPerDay, servingGrams, ...food }: OldFixedFood) {
  const size = { unit: 'serving', kcal: null, grams: servingGrams, isOwn: true };
  return { ...food, perDay: { count: servingsPerDay, size } };
}
