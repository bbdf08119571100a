import {
  MAX_INGREDIENT_LENGTH,
  MAX_INGREDIENTS,
  type Doubt,
  type Product,
} from '../../food/product';
import { foodsIn, mentionsIn } from '../../vocabulary/mentions';
import { maskBrackets } from './brackets';
import { doubtsAboutWords, looksCutOff, saysListGoesOn } from './doubts';
import { findFurtherFoods } from './further-foods';
import { chooseMainList, hasHeading, placePassages, type PlacedPassage } from './main-list';
import { CAPTION } from './passages';
import { repairItems } from './repair-items';
import type { Section } from './sections';
import { splitItems, trimItem } from './split-items';

type Lists = Pick<Product, 'ingredients' | 'alsoListed' | 'namedElsewhere' | 'doubts'>;

const MOST_KEPT_APART = MAX_INGREDIENTS / 2;
const LONGEST_ITEM = new RegExp(
  `\\S.{0,${MAX_INGREDIENT_LENGTH - 1}}(?!\\S)|\\S{${MAX_INGREDIENT_LENGTH}}`,
  'g',
);
const CLOSES_A_LIST: PlacedPassage['followedBy'][] = ['additives', 'analysis', 'ingredients'];

/** Fits a list into a product without losing a word of it: the overflow shares the last places. */
export function withinLimits(items: string[]): string[] {
  const overflow = items.slice(MOST_KEPT_APART).join(', ');
  return [...items.slice(0, MOST_KEPT_APART), overflow]
    .flatMap((item) => item.match(LONGEST_ITEM) ?? [])
    .slice(0, MAX_INGREDIENTS);
}

/** Drops a flavour's name, as in "With lamb: meat (4% lamb), …", unless only it names a food. */
function withoutCaption(list: string): string {
  const caption = CAPTION.exec(maskBrackets(list))?.[0] ?? '';
  const rest = list.slice(caption.length).trim();
  if (caption === '' || rest === '') return list;
  const listed = new Set(
    splitItems(rest)
      .flatMap(mentionsIn)
      .map(({ id }) => id),
  );
  return mentionsIn(list.slice(0, caption.length)).every(({ id }) => listed.has(id)) ? rest : list;
}

function isCutOff(main: PlacedPassage, fromPhoto: boolean): boolean {
  const { text, items, followedBy, endsWithStop } = main;
  if (items.flatMap(foodsIn).length === 0) return true;
  if (!fromPhoto) {
    // Typed, a comma before the next heading is only untidy.
    return looksCutOff(followedBy === null ? text : trimItem(text), endsWithStop);
  }
  // More ingredients after a full stop suggest that it was a comma.
  const showsItsEnd = (endsWithStop && followedBy !== 'list') || CLOSES_A_LIST.includes(followedBy);
  // The photo's reader leaves an empty line where glare seems to have taken one.
  const lacksALine = text.includes('\n\n');
  return !hasHeading(main) || lacksALine || !showsItsEnd || looksCutOff(text, endsWithStop);
}

/** A web shop shows only "key ingredients", or folds the rest away behind "Read more". */
function isExcerpt(main: PlacedPassage, passages: PlacedPassage[]): boolean {
  const next = passages[passages.indexOf(main) + 1];
  const sequel = next && !next.opensSection ? next.text : '';
  return main.section === 'highlights' || [main.text, sequel].some(saysListGoesOn);
}

function doubtsAbout(
  main: PlacedPassage,
  passages: PlacedPassage[],
  ingredients: string[],
  fromPhoto: boolean,
): Doubt[] {
  const doubts = doubtsAboutWords(ingredients, fromPhoto);
  if (doubts.includes('unsupported-language')) return doubts;
  return isCutOff(main, fromPhoto) || isExcerpt(main, passages) ? ['cut-off', ...doubts] : doubts;
}

/** Text in a language that the vocabulary lacks has no list, and the result should say why. */
function doubtsWithoutList(passages: PlacedPassage[]): Doubt[] {
  const texts = passages.map(({ text }) => text);
  return doubtsAboutWords(texts, false).filter((doubt) => doubt === 'unsupported-language');
}

export function readLists(sections: Section[], fromPhoto: boolean): Lists {
  const passages = placePassages(sections, fromPhoto);
  const main = chooseMainList(passages, fromPhoto);
  const ingredients = main ? repairItems(splitItems(withoutCaption(main.text)), fromPhoto) : [];
  const { alsoListed, namedElsewhere } = findFurtherFoods(passages, main, ingredients);

  return {
    ingredients: withinLimits(ingredients),
    alsoListed: withinLimits(alsoListed),
    namedElsewhere: withinLimits(namedElsewhere),
    doubts: main
      ? doubtsAbout(main, passages, ingredients, fromPhoto)
      : doubtsWithoutList(passages),
  };
}
