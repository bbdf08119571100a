import { MAX_PRODUCT_NAME_LENGTH, type Product } from './product';

const MAX_STAND_IN_NAME_LENGTH = 40;

/** The back of a pack seldom prints the food's name, so its first ingredient stands in. */
export function foodName({ name, brand, ingredients }: Product): string {
  if (name && brand && !name.toLowerCase().includes(brand.toLowerCase())) {
    return `${brand} ${name}`.slice(0, MAX_PRODUCT_NAME_LENGTH);
  }
  const printedName = name ?? brand;
  if (printedName) return printedName;

  const firstWords = /\p{L}[^([:\d]*/u.exec(ingredients[0] ?? '')?.[0].trim();
  return firstWords && firstWords.length <= MAX_STAND_IN_NAME_LENGTH
    ? `Food with ${firstWords.toLowerCase()}`
    : 'Unnamed food';
}
