import type { Product } from '../../food/product';
import {
  foodsIn,
  isPresent,
  isRecognised,
  mentionsIn,
  type Mention,
} from '../../vocabulary/mentions';
import { isFood, termOf } from '../../vocabulary/terms/terms';
import { fold } from '../../vocabulary/words/fold';
import { findWarnings } from '../../vocabulary/words/hedges';
import { isPart } from '../../vocabulary/words/reading';
import { tokenize } from '../../vocabulary/words/tokens';
import { affirmedMentions, mentionsLeftOpen } from './claims';
import { isList, type PlacedPassage } from './main-list';
import { trimItem } from './split-items';

const MOST_ITEMS_IN_A_PHRASE = 2;
const SHARE_IN_BRACKETS = /\([^()%]{1,60}%/;

/** Away from a list, a repair, a word of two letters or "per biscuit" is more likely noise. */
function isPlainlyFood(mention: Mention): boolean {
  const { id, token } = mention;
  const isPlain = token.match === 'exact' && token.word.length > 2 && !isPart(token);
  return isPlain && isPresent(mention) && isFood(id);
}

/** In a footnote, "animal fat" may hide a food, while a bare "protein" is only a nutrient. */
function isOrHidesFood({ id, status }: Mention): boolean {
  return isFood(id) || (status === 'vague' && termOf(id).kind !== 'part');
}

function namesOrHidesFood(item: string): boolean {
  return mentionsIn(item).some(isOrHidesFood);
}

/** "May contain egg" counts wherever it is printed, even in a title or in mid-sentence. */
function warningsIn({ text }: PlacedPassage): string[] {
  return findWarnings(tokenize(text))
    .map((words) => trimItem(text.slice(words[0]?.start, words.at(-1)?.end)))
    .filter(namesOrHidesFood);
}

function wordsOf({ token }: Mention, text: string): string {
  return trimItem(text.slice(token.start, token.end));
}

/** The foods in "No added sugar, egg, animal fat", which is a claim or else a recipe. */
function foodsLeftOpen({ kind, text }: PlacedPassage, status: Mention['status']): string[] {
  return (kind === 'claim' ? mentionsLeftOpen(text) : [])
    .filter((mention) => mention.status === status && isOrHidesFood(mention))
    .map((mention) => wordsOf(mention, text));
}

/** Several ingredients without a figure are a recipe, which runs on past an analysis or follows it. */
function foodsAmongFigures(items: string[]): string[] {
  const bare = new Set(items.filter((item) => !/\d(?!\p{L}{2})/u.test(item) && isRecognised(item)));
  const isInRecipe = (item: string) => bare.size > 1 && bare.has(item) && namesOrHidesFood(item);
  return items.filter((item) => isInRecipe(item) || mentionsIn(item).some(isPlainlyFood));
}

/** Only a recipe gives shares in brackets, even where a sentence has run into it. */
function isRecipeItem(item: string): boolean {
  return SHARE_IN_BRACKETS.test(item) && mentionsIn(item).some(isPlainlyFood);
}

function itemsListedIn(passage: PlacedPassage): string[] {
  const { kind, section, items, text } = passage;
  if (kind === 'note') return [trimItem(text)].filter(namesOrHidesFood);
  if (kind === 'list' && section === 'analysis') return foodsAmongFigures(items);
  if (!isList(passage)) return items.filter(isRecipeItem);
  const isRecipe = section !== 'other' && items.length > MOST_ITEMS_IN_A_PHRASE;
  return isRecipe || section === 'additives' ? items : items.filter(namesOrHidesFood);
}

function foodsNamedOnlyIn(passages: PlacedPassage[], listed: string[]): string[] {
  const listedFoods = new Set(listed.flatMap(foodsIn));
  return passages.flatMap(({ text }) =>
    affirmedMentions(text)
      .filter((mention) => isPlainlyFood(mention) && !listedFoods.has(mention.id))
      .map((mention) => wordsOf(mention, text)),
  );
}

function withoutRepeats(items: string[], earlier: string[] = []): string[] {
  const bySpelling = new Map(items.map((item) => [fold(item), item]));
  for (const item of earlier) bySpelling.delete(fold(item));
  return [...bySpelling.values()];
}

/** Gathers the foods outside the main list, so that a wrong cut can never hide one from the rules. */
export function findFurtherFoods(
  passages: PlacedPassage[],
  main: PlacedPassage | undefined,
  ingredients: string[],
): Pick<Product, 'alsoListed' | 'namedElsewhere'> {
  const others = passages.filter((passage) => passage !== main);
  const isTitle = ({ section, items }: PlacedPassage) =>
    section === 'opening' && main?.section !== 'opening' && items.length <= MOST_ITEMS_IN_A_PHRASE;
  const listed = others.filter((passage) => !isTitle(passage)).flatMap(itemsListedIn);
  const warnings = others
    .filter((passage) => passage.kind !== 'note' || isTitle(passage))
    .flatMap(warningsIn);
  const vagueTerms = others.flatMap((passage) => foodsLeftOpen(passage, 'vague'));
  return {
    alsoListed: withoutRepeats([...listed, ...warnings, ...vagueTerms], ingredients),
    namedElsewhere: withoutRepeats([
      ...foodsNamedOnlyIn(others, [...ingredients, ...listed]),
      ...others.flatMap((passage) => foodsLeftOpen(passage, 'named')),
    ]),
  };
}
