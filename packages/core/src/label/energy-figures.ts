import { anyOf, textAfter, textBefore } from './patterns';
import {
  GRAMS_IN,
  KILOCALORIES,
  METABOLISABLE,
  OTHER_SERVINGS,
  PER,
  SERVINGS,
} from '../food/vocabulary/pack/energy';

/** What an amount of energy is for: so many grams, or a serving. */
type Basis = number | keyof typeof SERVINGS | 'other';

export interface EnergyFigure {
  printed: string;
  unit: 'kcal' | 'kj' | 'mj';
  basis: Basis | null;
  start: number;
}

const number = "(?:\\d{1,2}(?:[.,'] ?| )\\d{3}(?!\\d)(?:[.,]\\d{1,2})?|\\d{1,6}(?:[.,]\\d{1,3})?)";
const anyUnit = `(?:${anyOf(KILOCALORIES)}|kj|mj)`;
const per = `(?:[/|]|${anyOf(PER)}(?![a-z]))`;
const weightUnit = anyOf(...GRAMS_IN.map(([names]) => names));
const weight = `(\\d{1,4}(?:[.,]\\d{1,3})?)?[\\s-]?(${weightUnit})(?![a-z])`;
const serving = `(${anyOf(...Object.values(SERVINGS), OTHER_SERVINGS)})s?(?![a-z])`;
const lead = `^(?:[\\s(*]{0,2}${anyOf(METABOLISABLE)}\\)?){0,2}[\\s(.*]{0,2}`;

const UNIT = new RegExp(`(?<![a-z])${anyUnit}(?=kg|me|[^a-z]|$)`, 'g');
const NUMBER_BEFORE = new RegExp(`(?<!\\d[.,]?)(${number})[\\s(]{0,2}(?:me\\s)?$`);
const NUMBER_AFTER = new RegExp(
  `^[\\s:=)…]{1,4}(${number})(?![\\d%]|[.,]\\d|\\s?(?:%|${anyUnit}\\W*$))`,
);
const PER_SERVING = new RegExp(
  `${lead}${per}\\s?(?:${weight}\\.?\\s?(?:\\([^)]{1,10}\\)\\s?)?|[a-z]{4,10}\\s){0,3}${serving}`,
);
const PER_WEIGHT = new RegExp(`${lead}${per}?\\s?${weight}`);
const TWIN_FIGURE = new RegExp(`^[\\s/(=,-]{1,3}${number}\\s?${anyUnit}\\)?`);
const EARLIER_BASIS = new RegExp(`(?:[/(]|(?<![a-z])${per})\\s?${weight}`, 'g');
const ENERGY_WORD =
  /energ|calor|kalor|brennwert|(?<![a-z])(?:me|em)(?![a-z])|(?:^|\n)p[a-z]{2,3} 100/;
const GRAMS = GRAMS_IN.map(([names, grams]) => ({
  pattern: new RegExp(`^${anyOf(names)}$`),
  grams,
}));
const SERVING_UNITS = (['cup', 'can', 'pouch'] as const).map((unit) => ({
  unit,
  pattern: new RegExp(`^${anyOf(SERVINGS[unit])}$`),
}));

function gramsOf([, count = '1', unit = '']: RegExpMatchArray): number {
  const amount = Number(count.replace(/[.,](?=000)/, '').replace(',', '.'));
  return amount * (GRAMS.find(({ pattern }) => pattern.test(unit))?.grams ?? 0);
}

function basisAt(text: string): { basis: Basis; length: number } | null {
  const perServing = PER_SERVING.exec(text);
  if (perServing) {
    const known = SERVING_UNITS.find(({ pattern }) => pattern.test(perServing[3] ?? ''));
    return { basis: known?.unit ?? 'other', length: perServing[0].length };
  }
  const perWeight = PER_WEIGHT.exec(text);
  return perWeight && { basis: gramsOf(perWeight), length: perWeight[0].length };
}

/** "1550 kJ / 370 kcal per 100 g" and "Energy per kg: 15.1 MJ / 3600 kcal" give one basis for both. */
function sharedBasis(before: string, after: string): Basis | null {
  const twin = TWIN_FIGURE.exec(after)?.[0] ?? /^\)/.exec(after)?.[0];
  const later = twin === undefined ? null : basisAt(after.slice(twin.length));
  if (later) return later.basis;

  const heading = before.search(ENERGY_WORD);
  const earlier =
    heading === -1 ? undefined : [...before.slice(heading).matchAll(EARLIER_BASIS)].at(-1);
  const hasOwnBasis = /^\s?(?:\/\s?[a-z]|per\s)/.test(after);
  return earlier && !hasOwnBasis ? gramsOf(earlier) : null;
}

export function findEnergyFigures(folded: string): EnergyFigure[] {
  let readUpTo = 0;
  return [...folded.matchAll(UNIT)].flatMap(({ 0: name, index }): EnergyFigure[] => {
    const unit = name === 'kj' || name === 'mj' ? name : 'kcal';
    const before = textBefore(folded, index);
    const after = textAfter(folded, index + name.length);
    const own = basisAt(after);
    const rest = after.slice(own?.length ?? 0);
    const leading =
      index - 2 < readUpTo && readUpTo > 0 ? null : NUMBER_BEFORE.exec(before.slice(-20));
    const trailing = NUMBER_AFTER.exec(rest);

    if (leading?.[1] && !(trailing && rest.startsWith(':'))) {
      return [
        {
          printed: leading[1],
          unit,
          basis: own?.basis ?? sharedBasis(before, after),
          start: index - leading[0].length,
        },
      ];
    }
    const basis = trailing && (own ?? basisAt(rest.slice(trailing[0].length)))?.basis;
    if (!trailing?.[1] || !basis) return [];
    readUpTo = index + name.length + (own?.length ?? 0) + trailing[0].length;
    return [{ printed: trailing[1], unit, basis, start: index }];
  });
}
