import {
  ENERGY,
  GRAMS_IN,
  METABOLISABLE,
  OTHER_SERVINGS,
  PER,
  SERVINGS,
} from '../../vocabulary/pack/energy';
import { anyOf, exactly } from './patterns';

/** What an amount of energy is for: so many grams, or a serving. */
export type Basis = number | keyof typeof SERVINGS | 'other';

const per = `(?:[/|]|${anyOf(PER)}(?![a-z]))`;
const weightUnit = anyOf(...GRAMS_IN.map(([names]) => names));
const weight = `(\\d{1,4}(?:[.,]\\d{1,3})?)?[\\s-]?(${weightUnit})(?![a-z])`;
/** As in "per standard 8 oz. (227 g) cup". */
const servingSize = `(?:${weight}\\.?\\s?|\\([^)]{1,10}\\)\\s?|[a-z]{4,10}\\s|\\d ?fl\\.? ?){0,3}`;
const serving = `(${anyOf(...Object.values(SERVINGS), OTHER_SERVINGS)})s?(?![a-z])`;
const qualifier = `(?:[\\s(*]{0,2}${anyOf(METABOLISABLE)}\\)?){0,2}[\\s(.*]{0,2}`;

const PER_SERVING = new RegExp(`^${qualifier}${per}\\s?(?!kg|kilo|100)${servingSize}${serving}`);
const PER_WEIGHT = new RegExp(`^${qualifier}${per}?\\s?${weight}`);
const ANY_PER_WEIGHT = new RegExp(`(?:[/(]|(?<![a-z])${per})\\s?${weight}`, 'g');
const ENERGY_HEADING = new RegExp(`(?<![a-z])${anyOf(ENERGY)}|(?:^|\\n)${per} 100`);
const WEIGHT_UNITS = GRAMS_IN.map(([names, grams]) => ({ grams, pattern: exactly(anyOf(names)) }));
const SERVING_UNITS = (['cup', 'can', 'pouch'] as const).map((unit) => ({
  unit,
  pattern: exactly(anyOf(SERVINGS[unit])),
}));

function gramsOf([, count = '1', unit = '']: RegExpMatchArray): number {
  const amount = Number(count.replace(/[.,](?=000)/, '').replace(',', '.'));
  return amount * (WEIGHT_UNITS.find(({ pattern }) => pattern.test(unit))?.grams ?? 0);
}

/** Reads a basis such as "/kg" or " per 85 g pouch" from the start of a text. */
export function readBasis(text: string): { basis: Basis; length: number } | null {
  const perServing = PER_SERVING.exec(text);
  if (perServing) {
    const known = SERVING_UNITS.find(({ pattern }) => pattern.test(perServing.at(-1) ?? ''));
    return { basis: known?.unit ?? 'other', length: perServing[0].length };
  }
  const perWeight = PER_WEIGHT.exec(text);
  return perWeight && { basis: gramsOf(perWeight), length: perWeight[0].length };
}

/** The basis that a heading such as "Energy per kg:" gives to the figures after it. */
export function basisInHeading(before: string): Basis | null {
  const start = before.search(ENERGY_HEADING);
  const last = start === -1 ? undefined : [...before.slice(start).matchAll(ANY_PER_WEIGHT)].at(-1);
  return last ? gramsOf(last) : null;
}
