import { CRUDE, OTHER_NUTRIENTS } from '../../vocabulary/pack/analysis';
import { MAIN_NUTRIENTS, NUTRIENTS, type Nutrient } from '../../vocabulary/pack/nutrients';
import { sensesOf } from '../../vocabulary/words/lexicon';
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
const crude = anyOf(CRUDE);
const space = '[\\s-]{0,2}';

const NAME = wholeWords(`(?:${crude}${space})?(${anyNutrient})(?:${space}${crude})?`, 'g');
const ONLY_A_NAME = exactly(anyNutrient);
const SHARE_THEN_MORE_FOOD = new RegExp(
  `^ \\(?[\\d.,]+ ?%\\)?,\\s(?!${crude}|${anyNutrient})[a-z]`,
);
const KINDS = MAIN_NUTRIENTS.flatMap((nutrient) => [
  { nutrient, certainty: 'likely' as const, pattern: exactly(anyOf(NUTRIENTS[nutrient].names)) },
  {
    nutrient,
    certainty: 'ambiguous' as const,
    pattern: exactly(anyOf(NUTRIENTS[nutrient].ambiguousNames ?? {})),
  },
]);

/** "Chicken fat" is an ingredient, and stays one across a line break if the list goes on. */
function followsFood(folded: string, start: number, end: number): boolean {
  const [, word = '', gap] = /(?<![a-z])([a-z]+)([\s-])$/.exec(textBefore(folded, start)) ?? [];
  if (ONLY_A_NAME.test(word)) return false;
  if (gap === '\n' && !SHARE_THEN_MORE_FOOD.test(textAfter(folded, end))) return false;
  return sensesOf(word).some(({ term, role }) => term !== undefined || role === 'hydrolysed');
}

export function findNutrientNames(folded: string): NutrientName[] {
  return [...folded.matchAll(NAME)].flatMap((match): NutrientName[] => {
    const [whole, bareName = ''] = match;
    const start = match.index;
    const end = start + whole.length;
    const kind = KINDS.find(({ pattern }) => pattern.test(bareName));
    if (!kind) return [{ nutrient: null, certainty: 'ambiguous', start, end }];

    const { nutrient, certainty } = kind;
    if (whole !== bareName) return [{ nutrient, certainty: 'sure', start, end }];
    return followsFood(folded, start, end) ? [] : [{ nutrient, certainty, start, end }];
  });
}
