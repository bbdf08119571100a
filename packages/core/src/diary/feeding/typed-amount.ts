import { z } from 'zod';
import { UNITS, type Unit } from '../../values/units';
import { measureSchema, type Size } from './amount';

/** An amount as a form holds it. */
export const amountEntrySchema = z.object({
  typed: z.string(),
  /** Null when "can" was typed, and the food comes in more than one. */
  measure: measureSchema.nullable(),
  /** What one holds, for a size that is the owner's own. */
  weightOfOne: z.string(),
  kcalInOne: z.string(),
});
export type AmountEntry = z.infer<typeof amountEntrySchema>;

export function weightEntry(typed = ''): AmountEntry {
  return { typed, measure: 'weight', weightOfOne: '', kcalInOne: '' };
}

export function ownSize(unit: Size['unit']): Size {
  return { unit, kcal: null, grams: null, isOwn: true };
}

const SIZE_WORDS: [Size['unit'], RegExp][] = [
  ['cup', /^cups?$/],
  ['can', /^(can|tin)s?$/],
  ['pouch', /^(pouch(es)?|(sachet|packet)s?)$/],
  ['tray', /^(tray|tub)s?$/],
  ['piece', /^(piece|pc|treat|biscuit|stick|chew|slice)s?$/],
  ['serving', /^(serving|portion|scoop)s?$/],
];
const WEIGHT_WORDS: [Unit, RegExp][] = [
  [UNITS.metric.food, /^(g|gr|grams?)$/],
  [UNITS.us.food, /^(oz|ounces?)$/],
];

interface TypedParts {
  figure: string;
  sizeUnit?: Size['unit'];
  weightUnit?: Unit;
}

/** Takes the unit off "1/4 cup" or "85g". An unknown word stays, for the number's reader to refuse. */
export function splitUnit(typed: string): TypedParts {
  const start = typed.search(/\p{L}|$/u);
  const word = typed
    .slice(start)
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/^(of\s+)?(an?\s+)?|\.$/g, '');
  const [sizeUnit] = SIZE_WORDS.find(([, pattern]) => pattern.test(word)) ?? [];
  const [weightUnit] = WEIGHT_WORDS.find(([, pattern]) => pattern.test(word)) ?? [];
  return { figure: sizeUnit || weightUnit ? typed.slice(0, start) : typed, sizeUnit, weightUnit };
}

function unitOf({ measure }: AmountEntry): Size['unit'] | undefined {
  return measure === 'weight' ? undefined : measure?.unit;
}

function sizedEntry(unit: Size['unit'], typed: string, sizes: readonly AmountEntry[]): AmountEntry {
  const [known, rival] = sizes.filter((size) => unitOf(size) === unit);
  if (known && !rival) return { ...known, typed };
  return { ...weightEntry(typed), measure: known ? null : ownSize(unit) };
}

/** A unit typed after the number wins over the chosen one. `sizes` has an entry for each of the food's. */
export function retyped(
  entry: AmountEntry,
  typed: string,
  sizes: readonly AmountEntry[],
): AmountEntry {
  const { sizeUnit, weightUnit } = splitUnit(typed);
  if (weightUnit) return weightEntry(typed);
  return sizeUnit && sizeUnit !== unitOf(entry)
    ? sizedEntry(sizeUnit, typed, sizes)
    : { ...entry, typed };
}

/** An amount that was entered before its food was chosen is kept, and "can" becomes that food's can. */
export function forFood(
  entry: AmountEntry,
  suggested: AmountEntry,
  sizes: readonly AmountEntry[],
): AmountEntry {
  const { typed, weightOfOne, kcalInOne } = entry;
  const unit = unitOf(entry);
  if (typed === '') return suggested;
  if (!unit || weightOfOne || kcalInOne) return entry;
  return sizedEntry(unit, typed, unit === unitOf(suggested) ? [suggested] : sizes);
}

/** Whether it takes the food's kcal/kg to count its calories. */
export function isCountedByWeight({ measure, weightOfOne, kcalInOne }: AmountEntry): boolean {
  if (measure === 'weight' || measure === null) return measure === 'weight';
  return measure.isOwn ? weightOfOne !== '' && kcalInOne === '' : measure.kcal === null;
}
