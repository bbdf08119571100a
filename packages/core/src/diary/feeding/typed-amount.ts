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

/** A unit typed after the number wins over the chosen one. `sizes` are those known for the food. */
export function retyped(entry: AmountEntry, typed: string, sizes: readonly Size[]): AmountEntry {
  const { sizeUnit, weightUnit } = splitUnit(typed);
  if (weightUnit) return weightEntry(typed);
  if (!sizeUnit || (entry.measure !== 'weight' && entry.measure?.unit === sizeUnit))
    return { ...entry, typed };
  const [size = ownSize(sizeUnit), rival] = sizes.filter(
    ({ unit, isOwn }) => unit === sizeUnit && !isOwn,
  );
  return { ...weightEntry(typed), measure: rival ? null : size };
}

/** An amount that was entered before its food was chosen is kept, and "can" becomes that food's can. */
export function forFood(
  entry: AmountEntry,
  suggested: AmountEntry,
  sizes: readonly Size[],
): AmountEntry {
  const { typed, measure, weightOfOne, kcalInOne } = entry;
  if (typed === '') return suggested;
  if (measure === 'weight' || measure === null || weightOfOne || kcalInOne) return entry;
  return { ...retyped(suggested, measure.unit, sizes), typed };
}

/** Whether it takes the food's kcal/kg to count its calories. */
export function isCountedByWeight({ measure, weightOfOne, kcalInOne }: AmountEntry): boolean {
  if (measure === 'weight' || measure === null) return measure === 'weight';
  return measure.isOwn ? weightOfOne !== '' && kcalInOne === '' : measure.kcal === null;
}
