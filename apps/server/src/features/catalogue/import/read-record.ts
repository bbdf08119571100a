import { readBarcode } from '@pfs/core/food/barcode';
import {
  MAX_LABEL_TEXT_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  productSchema,
  type Product,
} from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';
import { dayOf } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { countriesTagged } from '../countries';
import { nutrientFieldsSchema } from './nutrient-sets';
import { withNutrients } from './nutrients';

export type SkipReason =
  | 'not a product record'
  | 'no ingredient list'
  | 'no valid barcode'
  | 'not for dogs or cats'
  | 'no ingredient recognised'
  | 'ingredient list too long';

export interface ImportedProduct {
  barcode: string;
  product: Product;
  enteredOn: Day | null;
  countries: string[];
}

const recordSchema = z.looseObject({
  ...nutrientFieldsSchema.shape,
  code: z.string(),
  brands: z.string().catch(''),
  categories_tags: z.array(z.string()).catch([]),
  countries_tags: z.array(z.string()).catch([]),
  last_modified_t: z.uint32().nullable().catch(null),
});
type ExportRecord = z.infer<typeof recordSchema>;

/** Two letters exactly: `ingredients_text_with_allergens` holds HTML. */
const INGREDIENT_KEYS = /^ingredients_text(_[a-z]{2})?$/;
const NAME_KEYS = /^product_name(_[a-z]{2})?$/;
const OTHER_ANIMAL_TAG = /^en:(bird|rodent|rabbit|fish|horse|reptile)-food$/;
const SHORTEST_GARBLED_LIST = 3;

function parseRecord(line: string): ExportRecord | undefined {
  try {
    return recordSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** The source escapes these three characters, and its contributors mark allergens as `_wheat_`. */
function plainText(text: string): string {
  return text
    .replaceAll('&quot;', '"')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('_', '')
    .trim();
}

/** One field's distinct texts, with the product's main language first. */
function textsOf(record: ExportRecord, keys: RegExp): string[] {
  const texts = Object.keys(record)
    .filter((key) => keys.test(key))
    .sort()
    .map((key) => record[key])
    .flatMap((value) => (typeof value === 'string' && plainText(value)) || []);
  return [...new Set(texts)];
}

function speciesOf({ categories_tags: tags }: ExportRecord): Product['species'] {
  const [species = null, other] = (['dog', 'cat'] as const).filter((animal) =>
    tags.includes(`en:${animal}-food`),
  );
  return other ? 'both' : species;
}

function nameOf(text = ''): string | null {
  return (
    text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, MAX_PRODUCT_NAME_LENGTH) || null
  );
}

/** A few garbled words are a contributor's note. "Not found" at least asks for a photo of the label. */
function isUsable({ ingredients, doubts }: Product): boolean {
  return ingredients.length >= (doubts.includes('garbled') ? SHORTEST_GARBLED_LIST : 1);
}

/** Shows the first list that reads cleanly. The others may differ from it, so they are checked too. */
function readLists(texts: string[]): Product | undefined {
  const readings = texts.map((text) => readLabel(text)).filter(isUsable);
  const shown = readings.find(({ doubts }) => doubts.length === 0) ?? readings[0];
  if (!shown) return undefined;

  const otherLists = readings
    .filter((reading) => reading !== shown)
    .flatMap(({ ingredients, alsoListed }) => [...ingredients, ...alsoListed])
    .filter((ingredient) => !shown.ingredients.includes(ingredient));
  return { ...shown, alsoListed: [...new Set([...shown.alsoListed, ...otherLists])] };
}

/** Reads one line of an Open Pet Food Facts export. */
export function readRecord(line: string): ImportedProduct | SkipReason {
  const record = parseRecord(line);
  if (!record) return 'not a product record';
  const texts = textsOf(record, INGREDIENT_KEYS);
  if (texts.length === 0) return 'no ingredient list';
  if (texts.join('').length > MAX_LABEL_TEXT_LENGTH) return 'ingredient list too long';
  const code = readBarcode(record.code);
  if (!code.ok) return 'no valid barcode';
  const species = speciesOf(record);
  if (!species && record.categories_tags.some((tag) => OTHER_ANIMAL_TAG.test(tag))) {
    return 'not for dogs or cats';
  }
  const label = readLists(texts);
  if (!label) return 'no ingredient recognised';

  const name = nameOf(textsOf(record, NAME_KEYS)[0]);
  const title = readLabel(name ?? '');
  const { data: product } = productSchema.safeParse({
    ...label,
    name,
    brand: nameOf(record.brands.split(',')[0]),
    species: species ?? label.species ?? title.species,
    lifeStage: label.lifeStage ?? title.lifeStage,
  });
  if (!product) return 'ingredient list too long';
  const modifiedSeconds = record.last_modified_t;
  return {
    barcode: code.barcode,
    product: withNutrients(product, record),
    enteredOn: modifiedSeconds === null ? null : dayOf(modifiedSeconds * 1000, 'utc'),
    countries: countriesTagged(record.countries_tags),
  };
}
