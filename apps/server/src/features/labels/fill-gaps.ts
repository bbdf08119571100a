import { whyImpossible } from '@pfs/core/food/analysis';
import { missingFields } from '@pfs/core/food/missing-fields';
import { ingredientListSchema, type Product } from '@pfs/core/food/product';
import { boundBeside } from '@pfs/core/reading/label/nutrient-values';
import { namesAnotherFooting } from '@pfs/core/reading/label/table-heads';
import { readTypedNumber } from '@pfs/core/values/typed-number';
import { NUTRIENT_FIELDS } from '@pfs/core/vocabulary/pack/nutrients';
import { foldInPlace } from '@pfs/core/vocabulary/words/fold';
import type { ParsedLabel } from '../../ports/models';

const PERCENT = { unitPattern: '%', range: { min: 0, max: 100 } };
const KCAL_PER_KG = { unitPattern: 'kcal\\D{0,12}(?:kg|kilo)', range: { min: 200, max: 9000 } };

/** None where some are for the dry matter, since nothing would show which the model took. */
function printedFigures(text: string, { unitPattern, range }: typeof PERCENT) {
  const folded = foldInPlace(text);
  if (namesAnotherFooting(folded)) return [];
  const figure = new RegExp(`(?<![\\d.,])(\\d[\\d.,]{0,8})\\s?${unitPattern}`, 'g');
  return [...folded.matchAll(figure)].flatMap(({ 0: printed, 1: digits = '', index }) => {
    const reading = readTypedNumber(digits, range);
    const bound = boundBeside(folded, index, index + printed.length);
    return reading.kind === 'number' ? [{ value: reading.value, bound }] : [];
  });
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
  const units = missingFields(reading)
    .filter((field) => field !== 'name')
    .map((field) => (field === 'kcalPerKg' ? KCAL_PER_KG : PERCENT));
  return [...new Set(units)].some((unit) => printedFigures(text, unit).length > 0);
}

/** Such a list may be incomplete, so its doubt rules out "Suitable by data". */
export function withModelIngredients(reading: Product, named: string[]): Product {
  const ingredients = ingredientListSchema.safeParse(named).data ?? [];
  if (ingredients.length === 0) return reading;
  return { ...reading, ingredients, doubts: [...reading.doubts, 'model-only'] };
}

function withModelFigures(reading: Product, suggested: ParsedLabel, text: string): Product {
  const energy = printedFigures(text, KCAL_PER_KG).find(
    ({ value }) => value === suggested.kcalPerKg,
  );
  const percentages = printedFigures(text, PERCENT);
  let filled = { ...reading, kcalPerKg: reading.kcalPerKg ?? energy?.value ?? null };
  for (const nutrient of NUTRIENT_FIELDS.filter((field) => reading[field] === null)) {
    const printed = percentages.find(({ value }) => value === suggested[nutrient]);
    if (!printed) continue;
    const bounds = { ...filled.bounds, ...(printed.bound && { [nutrient]: printed.bound }) };
    const fuller = { ...filled, [nutrient]: printed.value, bounds };
    if (!whyImpossible(fuller)) filled = fuller;
  }
  return filled;
}

/** Takes from a model only what the reader lacks and the text itself prints. */
export function fillGaps(reading: Product, suggested: ParsedLabel, text: string): Product {
  const filled = withModelFigures(reading, suggested, text);
  if (reading.ingredients.length > 0) return filled;

  const printedWords = spacedWords(text);
  const printed = suggested.ingredients.filter((item) => printedWords.includes(spacedWords(item)));
  return withModelIngredients(filled, printed);
}
