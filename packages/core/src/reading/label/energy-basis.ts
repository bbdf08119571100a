import { BOUNDS } from '../../vocabulary/pack/analysis';
import {
  ENERGY,
  GRAMS_IN,
  HOLDS,
  METABOLISABLE,
  NOT_ONE,
  PER,
  SERVINGS,
} from '../../vocabulary/pack/energy';
import { anyOf, exactly, wholeWords } from './patterns';

type ServingName = keyof typeof SERVINGS;

/** How much food a figure is for: a weight, a serving, or a serving of some weight. */
export interface Basis {
  grams: number | null;
  serving: ServingName | null;
}

export const per = `(?:[/|]|${anyOf(PER)}(?![a-z]))`;
const weightUnit = `${anyOf(...GRAMS_IN.map(([names]) => names))}(?![a-z])`;
const count = '\\d{1,4}(?:[.,]\\d{1,3})?';
const weight = `(?:${count})?[\\s-]?${weightUnit}`;
const size = `${count}[\\s-]{0,2}(?:fl\\.?\\s?)?${weightUnit}\\.?`;
const about = `(?:${anyOf(BOUNDS.typical)}[a-z.]{0,7}\\s?|~\\s?)?`;
const sizeAside = `\\s?\\(${about}${size}(?:\\s?/\\s?${size})?\\)`;
/** As in "standard 8 oz. (227 g) cup" and "can (85 g)". */
const sizes = `(?:${size}[\\s/]?|${sizeAside}\\s?|(?!${anyOf(NOT_ONE)}\\s)[a-z]{4,10}\\s|1\\s){0,4}`;
export const anyServing = `${anyOf(...Object.values(SERVINGS))}s?(?![a-z])`;
const serving = `${sizes}${anyServing}(?:${sizeAside}|\\s(?:of|de|da|van|a)\\s${size})?`;
const qualifier = `(?:[\\s(*]{0,2}${anyOf(METABOLISABLE)}\\)?){0,2}[\\s(.*]{0,2}`;
const holds = `(?:\\s?[:=]\\s?|\\s${anyOf(HOLDS)}\\s)${about}`;

const PER_SERVING = new RegExp(`^${qualifier}${per}\\s?(?!kg|kilo)${serving}`);
const PER_WEIGHT = new RegExp(`^${qualifier}${per}?\\s?(${weight})`);
const ANY_PER_WEIGHT = new RegExp(`(?:[/(]|(?<![a-z])${per})\\s?(${weight})`, 'g');
const ENERGY_HEADING = new RegExp(`(?<![a-z])${anyOf(ENERGY)}|(?:^|\\n|\\.\\s)${per}\\s100`);
const SERVING_BEFORE = new RegExp(
  `(?<![a-z\\d./-]|\\d\\s?[a-z]{2,8}\\s?${per}\\s?)(?:${serving}\\)?(?:${holds}|\\s)|${size}\\)?:\\s?)$`,
);
const AFTER_A_COUNT = new RegExp(`(?:(?<![\\d.,])\\d{1,2}|(?<![a-z])${anyOf(NOT_ONE)}) (?:an? )?$`);
const WEIGHED_SERVING = wholeWords(`(?:1|one|an?|each)\\s${serving}${holds}${size}`, 'g');
const SIZED_FIGURE = new RegExp(
  `[\\s:=,;/|)]{1,4}(?:(${count})(${sizeAside})|(${size})\\s?[:=]\\s?(${count})(?![\\d.,]*\\s?(?:kcal|cal|kj)))`,
  'gy',
);
const WEIGHT = new RegExp(`(${count})?[\\s-]{0,2}(?<![a-z])(${weightUnit})`, 'g');
const WEIGHT_UNITS = GRAMS_IN.map(([names, grams]) => ({ grams, pattern: exactly(anyOf(names)) }));
const SERVING_NAMES = (Object.keys(SERVINGS) as ServingName[]).map((name) => ({
  name,
  pattern: wholeWords(`${anyOf(SERVINGS[name])}s?`),
}));

function servingIn(words: string): ServingName | null {
  return SERVING_NAMES.find(({ pattern }) => pattern.test(words))?.name ?? null;
}

/** Of "3 oz (85 g)", the grams are the less rounded. A cup's ounces are its volume. */
function basisOf(words: string, serving = servingIn(words)): Basis {
  const weights = [...words.matchAll(WEIGHT)].map(([, printed = '1', unit = '']) => ({
    units: Number(printed.replace(/[.,](?=000)/, '').replace(',', '.')),
    gramsEach: WEIGHT_UNITS.find(({ pattern }) => pattern.test(unit))?.grams ?? 0,
  }));
  const inGrams = weights.find(({ gramsEach }) => gramsEach === 1);
  const { units = 0, gramsEach = 0 } = inGrams ?? (serving === 'cup' ? null : weights[0]) ?? {};
  return { serving, grams: units * gramsEach || null };
}

/** Reads a basis such as "/kg" or " per 85 g pouch" from the start of a text. */
export function readBasis(text: string): { basis: Basis; length: number } | null {
  const match = PER_SERVING.exec(text) ?? PER_WEIGHT.exec(text);
  return match && { basis: basisOf(match[1] ?? match[0]), length: match[0].length };
}

/** Reads a figure for each size from the start of a text: ": 95 (3 oz), 174 (5.5 oz)", ": 85 g = 72". */
export function readSizedFigures(
  text: string,
  serving: ServingName,
): { printed: string; basis: Basis; end: number }[] {
  return [...text.matchAll(SIZED_FIGURE)].map((match) => ({
    printed: match[1] ?? match[4] ?? '',
    basis: basisOf(match[2] ?? match[3] ?? '', serving),
    end: match.index + match[0].length,
  }));
}

/** The size that leads up to a figure: "3 oz can:", "one cup provides", "13 oz:". */
export function sizeBefore(before: string): Basis | null {
  const match = SERVING_BEFORE.exec(before);
  const isCounted =
    !/^\d/.test(match?.[0] ?? '') && AFTER_A_COUNT.test(before.slice(0, match?.index));
  return match && !isCounted ? basisOf(match[0]) : null;
}

/** The basis that a heading such as "Energy per kg:" gives to the figures after it. */
export function basisInHeading(before: string): Basis | null {
  const start = before.search(ENERGY_HEADING);
  const last = start === -1 ? undefined : [...before.slice(start).matchAll(ANY_PER_WEIGHT)].at(-1);
  return last?.[1] ? basisOf(last[1]) : null;
}

/** Weights that are given apart from any energy: "1 cup = 100 g". */
export function findWeighedServings(folded: string): Basis[] {
  return [...folded.matchAll(WEIGHED_SERVING)].map(([words]) => basisOf(words));
}
