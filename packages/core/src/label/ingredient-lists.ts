import { foodsIn, isRecognised, mentionsIn, type Mention } from '../food/mentions';
import { MAX_INGREDIENT_LENGTH, MAX_INGREDIENTS, type Doubt, type Product } from '../food/product';
import { isFood } from '../food/vocabulary/terms';
import { fold } from '../food/words/fold';
import { isEnglish } from '../food/words/language';
import { hasRole, tokenize } from '../food/words/tokens';
import { maskBrackets } from './brackets';
import { doubtsAboutWords, looksCutOff } from './doubts';
import { CAPTION, splitPassages, type Passage } from './passages';
import { respell, splitRunOn } from './repair-items';
import type { Section } from './sections';
import { splitItems, trimItem } from './split-items';

type Lists = Pick<Product, 'ingredients' | 'alsoListed' | 'namedElsewhere' | 'doubts'>;
type Placed = Passage & { section: Section['kind']; items: string[]; endsLabel: boolean };

const FEWEST_FOODS_IN_A_STRAY_LIST = 2;
const FEWEST_FOODS_IN_PROSE = 2;

/** Away from a list, a repair or a word of two letters is more likely noise than food. */
function isPlainlyFood({ id, status, token }: Mention): boolean {
  return status === 'named' && token.match === 'exact' && token.word.length > 2 && isFood(id);
}

function namesFood(item: string): boolean {
  return mentionsIn(item).some(({ id }) => isFood(id));
}

function spellsFood(item: string): boolean {
  return mentionsIn(item).some(isPlainlyFood);
}

function countFoods(passage: Placed): number {
  return passage.items.filter((item) => foodsIn(item).length > 0).length;
}

function placePassages(sections: Section[]): Placed[] {
  return sections.flatMap(({ kind: section, text }, sectionIndex) =>
    splitPassages(text, section !== 'opening' && section !== 'other').map(
      (passage, index, passages) => ({
        ...passage,
        section,
        items: splitItems(passage.text),
        endsLabel: sectionIndex === sections.length - 1 && index === passages.length - 1,
      }),
    ),
  );
}

function isList(passage: Placed): boolean {
  if (passage.kind !== 'list') return false;
  const isExpected = passage.section !== 'analysis' && passage.section !== 'other';
  return isExpected || countFoods(passage) >= FEWEST_FOODS_IN_A_STRAY_LIST;
}

/** The first list under a heading, unless another is far fuller or is in a language that we read. */
function chooseMain(passages: Placed[]): Placed | undefined {
  const lists = passages.filter((passage) => isList(passage) && passage.section !== 'additives');
  const readable = lists.filter(
    ({ items }) => !doubtsAboutWords(items, false).includes('unsupported-language'),
  );
  const candidates = readable.length > 0 ? readable : lists;
  const mostFoods = Math.max(...candidates.map(countFoods));
  const full = candidates.filter((list) => countFoods(list) * 2 >= mostFoods);
  const underHeading = ({ section }: Placed) => section === 'ingredients';
  return (
    full.find(underHeading) ??
    full[0] ??
    passages.find(
      (passage) =>
        passage.kind === 'prose' &&
        countFoods(passage) >= (underHeading(passage) ? 1 : FEWEST_FOODS_IN_PROSE),
    )
  );
}

/** Drops a flavour's name, as in "With lamb: meat (4% lamb), …", unless only it names a food. */
function withoutCaption(list: string): string {
  const caption = CAPTION.exec(maskBrackets(list))?.[0] ?? '';
  const rest = list.slice(caption.length).trim();
  if (caption === '' || rest === '') return list;
  const listed = new Set(splitItems(rest).flatMap(foodsIn));
  return foodsIn(list.slice(0, caption.length)).every((id) => listed.has(id)) ? rest : list;
}

function itemsOf(main: Placed, fromPhoto: boolean): string[] {
  const items = splitItems(withoutCaption(main.text));
  if (!fromPhoto) return items.length === 1 ? items.flatMap(splitRunOn) : items;
  const isInEnglish = isEnglish(items);
  return items.map((item) => respell(item, isInEnglish)).flatMap(splitRunOn);
}

function furtherItems(passage: Placed): string[] {
  const { kind, section, items, text } = passage;
  if (kind === 'note') return [trimItem(text)].filter(namesFood);
  if (kind === 'list' && section === 'analysis') return items.filter(spellsFood);
  if (!isList(passage)) return [];
  const isWholeList = section === 'additives' || (section !== 'other' && items.length > 2);
  return isWholeList ? items : items.filter(namesFood);
}

/** What follows "no" or "without" in a sentence is a claim, however long its list runs. */
function beforeAnyDenial(text: string): string {
  return text.slice(0, tokenize(text).find((token) => hasRole(token, 'without'))?.start);
}

function foodsNamedOnlyIn(passages: Placed[], listed: string[]): string[] {
  const known = new Set(listed.flatMap(foodsIn));
  return passages.flatMap(({ text }) =>
    mentionsIn(beforeAnyDenial(text))
      .filter((mention) => isPlainlyFood(mention) && !known.has(mention.id))
      .map(({ token }) => trimItem(text.slice(token.start, token.end))),
  );
}

function withoutRepeats(items: string[], earlier: string[] = []): string[] {
  const seen = new Set(earlier.map(fold));
  return items.filter((item) => !seen.has(fold(item)) && seen.add(fold(item)));
}

/** Fits a list into a product without losing a word of it: the overflow shares the last places. */
export function withinLimits(items: string[]): string[] {
  const chunk = new RegExp(
    `\\S.{0,${MAX_INGREDIENT_LENGTH - 1}}(?!\\S)|\\S{1,${MAX_INGREDIENT_LENGTH}}`,
    'g',
  );
  const kept =
    items.length > MAX_INGREDIENTS / 2
      ? [...items.slice(0, MAX_INGREDIENTS / 2), items.slice(MAX_INGREDIENTS / 2).join(', ')]
      : items;
  return kept.flatMap((item) => item.match(chunk) ?? []).slice(0, MAX_INGREDIENTS);
}

function isCutOff(main: Placed, fromPhoto: boolean): boolean {
  const showsBothEnds = main.section === 'ingredients' && (main.endsWithStop || !main.endsLabel);
  // A comma before the next heading is only untidy, unless a photo shows it.
  const text = main.endsLabel || fromPhoto ? main.text : trimItem(main.text);
  return looksCutOff(text, main.endsWithStop) || (fromPhoto && !showsBothEnds);
}

/** Finds the list to number, and keeps every other food that the label prints where it is checked. */
export function readLists(sections: Section[], fromPhoto: boolean): Lists {
  const passages = placePassages(sections);
  const main = chooseMain(passages);
  const others = passages.filter((passage) => passage !== main);
  const isTitle = ({ section, items }: Placed) =>
    section === 'opening' && items.length <= 2 && main?.section !== 'opening';
  const ingredients = main ? itemsOf(main, fromPhoto) : [];
  const alsoListed = withoutRepeats(
    others.filter((passage) => !isTitle(passage)).flatMap(furtherItems),
    ingredients,
  );
  const namedElsewhere = withoutRepeats(foodsNamedOnlyIn(others, [...ingredients, ...alsoListed]));

  const doubts: Doubt[] = main
    ? doubtsAboutWords(ingredients, fromPhoto)
    : doubtsAboutWords(
        passages.map(({ text }) => text),
        false,
      ).filter((doubt) => doubt !== 'garbled');
  if (main && isCutOff(main, fromPhoto)) doubts.unshift('cut-off');

  return {
    ingredients: withinLimits(ingredients),
    alsoListed: withinLimits(alsoListed),
    namedElsewhere: withinLimits(namedElsewhere),
    doubts,
  };
}
