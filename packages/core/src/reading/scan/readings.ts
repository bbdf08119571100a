import { productSchema, type Product } from '../../food/product';
import { readLabel } from '../label/read-label';
import { readPhotos } from '../photo/read-photos';
import { hasIngredients, type Scan } from './scan';

const readPhotoTexts = (texts: string[]) =>
  readPhotos(texts.map((text) => ({ text, gaps: [], headlines: [] })));

function pick(product: Product, fields: readonly (keyof Product)[]): Partial<Product> {
  return Object.fromEntries(fields.map((field) => [field, product[field]]));
}

/** A list is taken whole, with its doubts: a mix of two lists would be nobody's recipe. */
function fillGaps(product: Product, other: Product): Product {
  const gaps = productSchema.keyof().options.filter((field) => product[field] === null);
  const filled = { ...product, ...pick(other, gaps) };
  if (product.ingredients.length > 0 || other.ingredients.length === 0) return filled;
  return {
    ...filled,
    ingredients: other.ingredients,
    doubts: other.doubts,
    alsoListed: [...new Set([...other.alsoListed, ...product.alsoListed])],
    namedElsewhere: [...new Set([...other.namedElsewhere, ...product.namedElsewhere])],
    taurine: other.taurine || product.taurine,
  };
}

function allListed({ ingredients, alsoListed }: Product): string[] {
  return [...ingredients, ...alsoListed];
}

/** A list from the pack in hand replaces a copied one, unless it may be incomplete. */
function withReading(scan: Scan, reading: Product, origin: Scan['origin']): Scan {
  const isCopy =
    scan.origin === 'catalogue' || (scan.origin !== 'food-photo' && scan.labelTexts.length === 0);
  const isWeakerList = isCopy && reading.doubts.length > 0;
  const keepsList = hasIngredients(scan) && (reading.ingredients.length === 0 || isWeakerList);
  const product = fillGaps(keepsList ? { ...reading, ingredients: [] } : reading, scan.product);
  return { ...scan, ...(!keepsList && { origin, listing: null }), product, confirmed: false };
}

/** Whatever a reading lists is checked, even where the product keeps another list. */
function alsoChecking(product: Product, listed: string[]): Product {
  const held = new Set(allListed(product));
  const others = listed.filter((ingredient) => !held.has(ingredient));
  return { ...product, alsoListed: [...product.alsoListed, ...others] };
}

export function addTypedLabel(scan: Scan, text: string): Scan {
  const reading = readLabel(text);
  const read = withReading(scan, reading, 'label-text');
  return { ...read, labelTexts: [text], product: alsoChecking(read.product, allListed(reading)) };
}

/**
 * Reads the new photos together with the earlier ones. The owner's corrections stand, but a
 * list that is kept must not hide an ingredient that only a new photo shows.
 */
export function addPhotoTexts(scan: Scan, texts: readonly string[]): Scan {
  const labelTexts = [...scan.labelTexts, ...texts];
  const reading = readPhotoTexts(labelTexts);
  const read = withReading(scan, reading, 'label-photo');
  const product = { ...read.product, ...pick(scan.product, scan.corrected) };

  const seen = new Set(allListed(readPhotoTexts(scan.labelTexts)));
  const unseen = allListed(reading).filter((ingredient) => !seen.has(ingredient));
  return { ...read, labelTexts, product: alsoChecking(product, unseen) };
}

/** Takes what is known of the scan's barcode. Any part of a list beside it is still checked. */
export function addKnownFood(
  scan: Scan,
  known: Pick<Scan, 'origin' | 'product'> & Partial<Scan>,
): Scan {
  const copy = { ...scan, ...known };
  const showsList = readPhotoTexts(scan.labelTexts).ingredients.length > 0;
  return showsList ? addPhotoTexts({ ...copy, labelTexts: [] }, scan.labelTexts) : copy;
}

/** The server only fills gaps in the device's reading, so it can never lift an Avoid. */
export function addServerReading(scan: Scan, reading: Product): Scan {
  const product = { ...fillGaps(scan.product, reading), ...pick(scan.product, scan.corrected) };
  return { ...scan, product };
}
