import { foodsIn, mentionsIn, type Mention } from '../food/mentions';
import type { Product } from '../food/product';
import { isFood, termOf } from '../food/vocabulary/terms';
import { fold } from '../food/words/fold';
import { hasRole, tokenize } from '../food/words/tokens';
import { isList, type PlacedPassage } from './main-list';
import { trimItem } from './split-items';

const MOST_ITEMS_IN_A_PHRASE = 2;

/** Away from a list, a repair or a word of two letters is more likely noise than food. */
function isPlainlyFood({ id, status, token }: Mention): boolean {
  return status === 'named' && token.match === 'exact' && token.word.length > 2 && isFood(id);
}

/** In a footnote, "animal fat" may hide a food, while a bare "protein" is only a nutrient. */
function namesOrHidesFood(item: string): boolean {
  return mentionsIn(item).some(
    ({ id, status }) => isFood(id) || (status === 'vague' && termOf(id).kind !== 'part'),
  );
}

function itemsListedIn(passage: PlacedPassage): string[] {
  const { kind, section, items, text } = passage;
  if (kind === 'note') return [trimItem(text)].filter(namesOrHidesFood);
  if (kind === 'list' && section === 'analysis') {
    return items.filter((item) => mentionsIn(item).some(isPlainlyFood));
  }
  if (!isList(passage)) return [];
  const isRecipe = section !== 'other' && items.length > MOST_ITEMS_IN_A_PHRASE;
  return isRecipe || section === 'additives' ? items : items.filter(namesOrHidesFood);
}

/** What follows "no" or "without" in a sentence is a claim, however long its list runs. */
function beforeAnyDenial(text: string): string {
  return text.slice(0, tokenize(text).find((token) => hasRole(token, 'without'))?.start);
}

function foodsNamedOnlyIn(passages: PlacedPassage[], listed: string[]): string[] {
  const listedFoods = new Set(listed.flatMap(foodsIn));
  return passages.flatMap(({ text }) =>
    mentionsIn(beforeAnyDenial(text))
      .filter((mention) => isPlainlyFood(mention) && !listedFoods.has(mention.id))
      .map(({ token }) => trimItem(text.slice(token.start, token.end))),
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
  return {
    alsoListed: withoutRepeats(listed, ingredients),
    namedElsewhere: withoutRepeats(foodsNamedOnlyIn(others, [...ingredients, ...listed])),
  };
}
