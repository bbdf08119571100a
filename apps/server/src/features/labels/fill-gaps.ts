import { ingredientListSchema, type Product } from '@pfs/core/food/product';
import { readTypedNumber, type Range } from '@pfs/core/values/typed-number';
import type { ParsedLabel } from '../../ports/models';

const PERCENT = { unitPattern: '%', range: { min: 0, max: 100 } };
const KCAL_PER_KG = { unitPattern: 'kcal\\D{0,12}(?:kg|kilo)', range: { min: 200, max: 9000 } };

const FIGURES = [
  { field: 'proteinPct', ...PERCENT },
  { field: 'fatPct', ...PERCENT },
  { field: 'fibrePct', ...PERCENT },
  { field: 'moisturePct', ...PERCENT },
  { field: 'kcalPerKg', ...KCAL_PER_KG },
] as const;

function printedNumbers(text: string, unitPattern: string, range: Range): number[] {
  return [...text.matchAll(new RegExp(`(?<![\\d.,])(\\d[\\d.,]{0,8})\\s?${unitPattern}`, 'gi'))]
    .map(([, digits = '']) => readTypedNumber(digits, range))
    .flatMap((reading) => (reading.kind === 'number' ? [reading.value] : []));
}

function spacedWords(text: string): string {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return ` ${words.join(' ')} `;
}

/** Whether the text may hold something that the reader missed. */
export function hasGaps(reading: Product, text: string): boolean {
  if (reading.ingredients.length === 0) return text.trim() !== '';
  return FIGURES.some(
    ({ field, unitPattern, range }) =>
      reading[field] === null && printedNumbers(text, unitPattern, range).length > 0,
  );
}

/** Such a list may be incomplete, so its doubt rules out "Suitable by data". */
export function withModelIngredients(reading: Product, named: string[]): Product {
  const ingredients = ingredientListSchema.safeParse(named).data ?? [];
  if (ingredients.length === 0) return reading;
  return { ...reading, ingredients, doubts: [...reading.doubts, 'model-only'] };
}

/** Takes from a model only what the reader lacks and the text itself prints. */
export function fillGaps(reading: Product, suggested: ParsedLabel, text: string): Product {
  const filled = { ...reading };
  for (const { field, unitPattern, range } of FIGURES) {
    filled[field] ??=
      printedNumbers(text, unitPattern, range).find((printed) => printed === suggested[field]) ??
      null;
  }
  if (reading.ingredients.length > 0) return filled;

  const printedWords = spacedWords(text);
  const printed = suggested.ingredients.filter((item) => printedWords.includes(spacedWords(item)));
  return withModelIngredients(filled, printed);
}
