import type { Product } from '../../food/product';
import { isPresent, mentionsIn, type Mention } from '../../vocabulary/mentions';
import { ADDITIVES } from '../../vocabulary/terms/additives';
import type { Language } from '../../vocabulary/terms/term';
import { isFood, termOf } from '../../vocabulary/terms/terms';
import { fold } from '../../vocabulary/words/fold';
import { languagesOf } from '../../vocabulary/words/language';
import { isPart, isWordOf, namesFood, namesTerm, termsOf } from '../../vocabulary/words/reading';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole } from '../../vocabulary/words/tokens';
import { readsAsIngredient, trimItem, type Item } from './items';
import { isList } from './main-list';
import { hasHeading, type Passage } from './passages';
import { isNamed, textOf, wordsOf } from './pieces';
import { says } from './sentences';

const MOST_ITEMS_IN_A_PHRASE = 2;
const SHARE_IN_BRACKETS = /\([^()%]{1,60}%/;

/** Away from a list, a repair, a word of two letters or "per biscuit" is more likely noise. */
function isPlainlyFood(word: Word): boolean {
  return word.match === 'exact' && word.word.length > 2 && isNamed(word) && namesFood(word);
}

/** In a footnote, "animal fat" may hide a food, while a bare "protein" is only a nutrient. */
function couldMatchATag({ id, status }: Mention): boolean {
  return isFood(id) || id in ADDITIVES || (status === 'vague' && termOf(id).kind !== 'part');
}

function matters(text: string): boolean {
  return mentionsIn(text).some(couldMatchATag);
}

function printOf({ pieces }: Passage, runs: Word[][]): string[] {
  const text = pieces.map((piece) => piece.text + piece.joint).join('');
  const offset = pieces[0]?.start ?? 0;
  return runs.map((run) =>
    trimItem(text.slice((run[0]?.start ?? 0) - offset, (run.at(-1)?.end ?? 0) - offset)),
  );
}

/** "May contain egg" counts wherever it is printed, even in a title or in mid-sentence. */
function warningsIn(passage: Passage): string[] {
  const runs = splitIntoRuns(wordsOf(passage.pieces), (last, next) => last.stance === next.stance);
  return printOf(
    passage,
    runs.filter(([first]) => first?.stance === 'warned'),
  ).filter(matters);
}

/** Several ingredients without a figure are a recipe, which runs on past an analysis or follows it. */
function foodsAmongFigures(items: Item[]): Item[] {
  const bare = new Set(
    items.filter(({ text, words }) => !/\d(?!\p{L}{2})/u.test(text) && words.some(isNamed)),
  );
  const isInRecipe = (item: Item) =>
    bare.size > 1 && bare.has(item) && readsAsIngredient(item) && matters(item.text);
  const isAdditive = (word: Word) =>
    isNamed(word) &&
    word.match === 'exact' &&
    termsOf(word).some((id) => id in ADDITIVES && id !== 'sugar');
  return items.filter(
    (item) =>
      isInRecipe(item) || item.words.some((word) => isPlainlyFood(word) || isAdditive(word)),
  );
}

function itemsListedIn(passage: Passage): Item[] {
  const { kind, section, items } = passage;
  if (kind === 'list' && section === 'analysis' && passage.opensSection)
    return foodsAmongFigures(items);
  // Only a recipe gives shares in brackets, even where a sentence has run into it.
  const hasShare = ({ text, words }: Item) =>
    SHARE_IN_BRACKETS.test(text) && words.some(isPlainlyFood);
  if (kind !== 'list') return items.filter(hasShare);

  const ingredients = items.filter(readsAsIngredient);
  const namesMoreThanParts = wordsOf(ingredients).some((word) => isNamed(word) && !isPart(word));
  const isRecipe =
    items.length > MOST_ITEMS_IN_A_PHRASE &&
    ingredients.length * 2 >= items.length &&
    namesMoreThanParts;
  const isAnnounced =
    hasHeading(passage) ||
    (section === 'additives' && passage.opensSection) ||
    hasRole(passage.pieces[0]?.words[0], 'holds');
  if (section === 'analysis') return foodsAmongFigures(isRecipe ? items : ingredients);
  if (!isList(passage)) return items.filter(hasShare);
  if (isRecipe || isAnnounced) return items;
  const isAmongIngredients = ({ text, words }: Item) =>
    (ingredients.length > 0 || text.includes('%')) && words.some(isPlainlyFood);
  return items.filter(
    (item) => isAmongIngredients(item) || (readsAsIngredient(item) && matters(item.text)),
  );
}

/** On its own, the "soy" of "no wheat, soy or corn" would read as listed. */
function isDeniedFromAfar({ words }: Item): boolean {
  const terms = words.filter(namesTerm);
  return (
    terms[0]?.stance === 'denied' &&
    !words.some((word) => hasRole(word, 'without') || hasRole(word, 'free'))
  );
}

function listedIn(passage: Passage): string[] {
  if (passage.kind === 'note') return [trimItem(textOf(passage.pieces))].filter(matters);
  return itemsListedIn(passage)
    .filter((item) => !isDeniedFromAfar(item))
    .map(({ text }) => text);
}

/** The fat in "It is coated with fat", and the liver in "No added sugar, liver, rice". */
function vagueTermsLeftOpen({ kind, items }: Passage): string[] {
  const open =
    kind === 'claim'
      ? items.slice(1).filter(readsAsIngredient)
      : items.filter(({ words }) => says(words, 'holds'));
  return open
    .filter((item) => !isDeniedFromAfar(item))
    .flatMap(({ text }) =>
      mentionsIn(text)
        .filter((mention) => mention.status === 'vague' && couldMatchATag(mention))
        .map(({ token }) => text.slice(token.start, token.end)),
    );
}

/** "BHA", but not "antioxidants", which sales copy is full of. */
function isOneAdditive(id: string): boolean {
  return id in ADDITIVES && id !== 'sugar' && !termOf(id).kind && !termOf(id).mayHide;
}

function foodsNamedIn(passage: Passage, listed: Set<string>, languages: Language[]): string[] {
  // In the list's own language, even "Ei" and "ui" are words.
  const isOfTheLabel = (word: Word) =>
    word.match === 'exact' &&
    isNamed(word) &&
    !isPart(word) &&
    languages.some((language) => isWordOf(language, word));
  // Cut from its answer, the warning in "Egg free? No." would read as a denial.
  const hasWarning = warningsIn(passage).length > 0;
  const isWarnedOfFromAfar = (word: Word) => word.stance === 'warned' && !hasWarning;
  const mayOpenRecipe = (word: Word) =>
    passage.kind === 'claim' && /[,;]/.test(word.gap) && isNamed(word) && !isPart(word);
  const words = wordsOf(passage.pieces)
    .filter((word) =>
      [isPlainlyFood, isOfTheLabel, isWarnedOfFromAfar, mayOpenRecipe].some((is) => is(word)),
    )
    .filter((word) =>
      termsOf(word).some((id) => (isFood(id) || isOneAdditive(id)) && !listed.has(id)),
    );
  return printOf(
    passage,
    words.map((word) => [word]),
  );
}

function withoutRepeats(items: string[], earlier: string[] = []): string[] {
  const bySpelling = new Map(items.map((item) => [fold(item), item]));
  for (const item of earlier) bySpelling.delete(fold(item));
  return [...bySpelling.values()];
}

/** Gathers the foods outside the main list, so that a wrong cut can never hide one from the rules. */
export function findFurtherFoods(
  passages: Passage[],
  main: Passage | undefined,
): Pick<Product, 'alsoListed' | 'namedElsewhere'> {
  const ingredients = main?.items.map(({ text }) => text) ?? [];
  const others = passages.filter((passage) => passage !== main);
  const isTitle = ({ section, items }: Passage) =>
    section === 'opening' && main?.section !== 'opening' && items.length <= MOST_ITEMS_IN_A_PHRASE;
  const listed = others.filter((passage) => !isTitle(passage)).flatMap(listedIn);
  const warnings = others
    .filter((passage) => passage.kind !== 'note' || isTitle(passage))
    .flatMap(warningsIn);
  const listedFoods = new Set(
    [...ingredients, ...listed]
      .flatMap(mentionsIn)
      .filter(isPresent)
      .map(({ id }) => id),
  );
  const languages = languagesOf(wordsOf(main?.pieces ?? []));
  return {
    alsoListed: withoutRepeats(
      [...listed, ...warnings, ...others.flatMap(vagueTermsLeftOpen)],
      ingredients,
    ),
    namedElsewhere: withoutRepeats(
      others.flatMap((passage) => foodsNamedIn(passage, listedFoods, languages)),
    ),
  };
}
