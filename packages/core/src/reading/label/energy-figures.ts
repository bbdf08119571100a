import {
  DRY_MATTER,
  GROSS_ENERGY,
  KILOCALORIES,
  METABOLISABLE,
  PER,
} from '../../vocabulary/pack/energy';
import { basisInHeading, readBasis, type Basis } from './energy-basis';
import { anyOf, textAfter, textBefore } from './patterns';

export interface EnergyFigure {
  printed: string;
  unit: 'kcal' | 'kj' | 'mj';
  basis: Basis | null;
  start: number;
  end: number;
}

const thousands = "\\d{1,2}(?:[.,'] ?| )\\d{3}(?!\\d)(?:[.,]\\d{1,2})?";
const number = `(?:${thousands}|\\d{1,6}(?:[.,]\\d{1,3})?)`;
const anyUnit = `(?:${anyOf(KILOCALORIES)}|kj|mj)`;

/** The slash or space after a unit is often lost: "kcalkg", "kcalME/kg". */
const UNIT = new RegExp(`(?<![a-z])${anyUnit}(?=kg|me|[^a-z]|$)`, 'g');
const NUMBER_BEFORE = new RegExp(
  `(?<!\\d[.,]?)(${number})[\\s(]{0,2}(?:${anyOf(METABOLISABLE)}\\s)?$`,
);
const NUMBER_AFTER = new RegExp(
  `^(?: ${anyOf(METABOLISABLE)})?[\\s:=.)]{1,4}(${number})(?![.,]?\\d|\\s?%)`,
);
const SAME_IN_ANOTHER_UNIT = new RegExp(`^[\\s/(=,-]{1,3}${number}\\s?${anyUnit}\\)?|^\\)`);
const PER_SOMETHING_ELSE = new RegExp(`^\\s?(?:/\\s?|${anyOf(PER)}\\s)[a-z]`);
const AFTER_GROSS = new RegExp(`${anyOf(GROSS_ENERGY)}\\D{0,15}$`);
const BEFORE_DRY_MATTER = new RegExp(
  `^ \\(?(?:[a-z]{2,3} ){0,2}${anyOf(DRY_MATTER)}(?![a-z]|:? ?\\d[\\d.,]* ?%)`,
);

/** "1550 kJ / 370 kcal per 100 g" and "Energy per kg: 15.1 MJ / 3600 kcal" give one basis for both. */
function sharedBasis(before: string, after: string): Basis | null {
  if (PER_SOMETHING_ELSE.test(after)) return null;
  return readBasis(after.replace(SAME_IN_ANOTHER_UNIT, ''))?.basis ?? basisInHeading(before);
}

/** The number comes before its unit, "3650 kcal/kg", or else after it, "kcal/kg: 3650". */
function figureAt(
  folded: string,
  { 0: name, index }: RegExpExecArray,
  readUpTo: number,
): EnergyFigure | null {
  const unit = name === 'kj' || name === 'mj' ? name : 'kcal';
  const after = textAfter(folded, index + name.length);
  const own = readBasis(after);
  const end = index + name.length + (own?.length ?? 0);
  const leading = NUMBER_BEFORE.exec(textBefore(folded.slice(readUpTo), index - readUpTo));
  const trailing = NUMBER_AFTER.exec(textAfter(folded, end));

  if (leading?.[1] && !trailing?.[0].startsWith(':')) {
    const basis = own?.basis ?? sharedBasis(textBefore(folded, index), after);
    return { printed: leading[1], unit, basis, start: index - leading[0].length, end };
  }
  if (!trailing?.[1]) return null;
  const numberEnd = end + trailing[0].length;
  const basis = (own ?? readBasis(textAfter(folded, numberEnd)))?.basis;
  return basis ? { printed: trailing[1], unit, basis, start: index, end: numberEnd } : null;
}

/** Portions need the energy that the pet gets from the food as it is served. */
function isAsFed(folded: string, { start, end }: EnergyFigure): boolean {
  return (
    !AFTER_GROSS.test(textBefore(folded, start)) && !BEFORE_DRY_MATTER.test(textAfter(folded, end))
  );
}

export function findEnergyFigures(folded: string): EnergyFigure[] {
  const figures: EnergyFigure[] = [];
  for (const unit of folded.matchAll(UNIT)) {
    const figure = figureAt(folded, unit, Math.min(unit.index, figures.at(-1)?.end ?? 0));
    if (figure) figures.push(figure);
  }
  return figures.filter((figure) => isAsFed(folded, figure));
}
