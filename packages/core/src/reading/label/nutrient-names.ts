import { CRUDE, OTHER_NUTRIENTS } from '../../vocabulary/pack/analysis';
import { NUTRIENT_FIELDS, NUTRIENTS, type Nutrient } from '../../vocabulary/pack/nutrients';
import { sensesOf, type Sense } from '../../vocabulary/words/lexicon';
import { remember } from '../../vocabulary/words/remember';
import { anyOf, exactly, textAfter, textBefore, wholeWords } from './patterns';

export interface NutrientName {
  /** Null for a nutrient that the product doesn't keep. */
  nutrient: Nutrient | null;
  /** "Crude fat" is surely a nutrient, "fat" likely, and "oils and fats" as often an ingredient. */
  certainty: 'sure' | 'likely' | 'ambiguous';
  start: number;
  end: number;
}

export const anyNutrient = anyOf(
  ...Object.values(NUTRIENTS).flatMap(({ names, ambiguousNames = {} }) => [names, ambiguousNames]),
  OTHER_NUTRIENTS,
);
const anySymbol = anyOf(...Object.values(NUTRIENTS).map(({ symbol = '' }) => ({ any: symbol })));
const crude = anyOf(CRUDE);
const space = '[\\s-]{0,2}';
/** Anywhere but at the start of a row, "ca" and "mg" are "about" and milligrams. */
const loneSymbol = `(?<=(?:[%,;|•]|\\d\\s-|[%;]\\.|/kg)\\s?)${anySymbol}(?=[\\s:]{1,3}\\d[\\d.,]*\\s?[%g])`;

const NAME = wholeWords(
  `(?:${crude}${space})?(${anyNutrient}|${loneSymbol})(?:${space}${crude})?`,
  'g',
);
const ONLY_A_NAME = exactly(anyNutrient);
const SHARE_THEN_MORE_FOOD = new RegExp(
  `^\\s\\(?(?:min\\.?\\s)?[\\d.,]+\\s?%\\)?[,;]\\s(?!${crude}|${anyNutrient})[a-z]`,
);
/** As in "carbonate de calcium" and "pirofosfato di sodio". */
const IN_A_SALT = /[a-z]{3}(?:[aiu]t[eo]s?|ur[eo]s?|[iy]d[eo]|sels?)(?:\s[a-z]+)?\s(?:de|di|of)\s$/;
const KINDS = NUTRIENT_FIELDS.flatMap((nutrient) => {
  const { names, ambiguousNames = {}, symbol = '', partOf } = NUTRIENTS[nutrient];
  // Lists name minerals and fatty acids as often as tables do.
  const likely = partOf ? {} : names;
  const ambiguous = anyOf(names, ambiguousNames, { any: symbol });
  return [
    { nutrient, certainty: 'likely' as const, pattern: exactly(anyOf(likely)) },
    { nutrient, certainty: 'ambiguous' as const, pattern: exactly(ambiguous) },
  ];
});

const kindOf = remember((name) => KINDS.find(({ pattern }) => pattern.test(name)) ?? null);

/** "Chicken fat" is an ingredient, and stays one across a line break if the list goes on. */
function followsFood(folded: string, start: number, end: number): boolean {
  const [, word = '', gap] = /(?<![a-z])([a-z]+)([\s-])$/.exec(textBefore(folded, start, 30)) ?? [];
  if (ONLY_A_NAME.test(word)) return false;
  if (gap === '\n' && !SHARE_THEN_MORE_FOOD.test(textAfter(folded, end))) return false;
  // "Minerals" and "vitamins" head parts of a table.
  const isFoodWord = ({ term, role }: Sense) =>
    term === undefined ? role === 'hydrolysed' : term !== 'minerals' && term !== 'vitamins';
  return sensesOf(word).some(isFoodWord);
}

export function findNutrientNames(folded: string): NutrientName[] {
  return [...folded.matchAll(NAME)].flatMap((match): NutrientName[] => {
    const [whole, bareName = ''] = match;
    const start = match.index;
    const end = start + whole.length;
    const kind = kindOf(bareName);
    if (!kind) return [{ nutrient: null, certainty: 'ambiguous', start, end }];

    const { nutrient, certainty } = kind;
    const isPart = NUTRIENTS[nutrient].partOf !== undefined;
    if (whole !== bareName && !isPart) return [{ nutrient, certainty: 'sure', start, end }];
    if (isPart && IN_A_SALT.test(textBefore(folded, start, 30))) return [];
    return followsFood(folded, start, end) ? [] : [{ nutrient, certainty, start, end }];
  });
}
