import { foodsIn } from '../food/mentions';
import { isEnglish } from '../food/words/language';
import { doubtsAboutWords } from './doubts';
import { splitPassages, type Passage } from './passages';
import type { Section } from './sections';
import { splitItems } from './split-items';

export interface PlacedPassage extends Passage {
  items: string[];
  section: Section['kind'];
  /** What comes right after it: another section, more text in this one, or nothing. */
  followedBy: Section['kind'] | 'text' | null;
}

/** Where no list is expected, it takes this many foods to make one. */
const FEWEST_FOODS = 2;

export function placePassages(sections: Section[]): PlacedPassage[] {
  return sections.flatMap(({ kind: section, text }, sectionIndex) => {
    const passages = splitPassages(text, section !== 'opening' && section !== 'other');
    const nextSection = sections[sectionIndex + 1]?.kind ?? null;
    return passages.map((passage): PlacedPassage => ({
      ...passage,
      items: splitItems(passage.text),
      section,
      followedBy: passage === passages.at(-1) ? nextSection : 'text',
    }));
  });
}

function countFoods({ items }: PlacedPassage): number {
  return items.filter((item) => foodsIn(item).length > 0).length;
}

export function isList(passage: PlacedPassage): boolean {
  if (passage.kind !== 'list') return false;
  const isExpected = passage.section !== 'analysis' && passage.section !== 'other';
  return isExpected || countFoods(passage) >= FEWEST_FOODS;
}

function hasHeading({ section }: PlacedPassage): boolean {
  return section === 'ingredients';
}

function isListMixedWithProse(passage: PlacedPassage): boolean {
  return (
    passage.kind === 'prose' && countFoods(passage) >= (hasHeading(passage) ? 1 : FEWEST_FOODS)
  );
}

function prefer(
  lists: PlacedPassage[],
  isPreferred: (list: PlacedPassage) => boolean,
): PlacedPassage[] {
  const preferred = lists.filter(isPreferred);
  return preferred.length > 0 ? preferred : lists;
}

/** Chooses the list to number. A photo catches languages by chance, so there English comes first. */
export function chooseMainList(
  passages: PlacedPassage[],
  fromPhoto: boolean,
): PlacedPassage | undefined {
  const lists = passages.filter((passage) => isList(passage) && passage.section !== 'additives');
  const readable = prefer(
    lists,
    ({ items }) => !doubtsAboutWords(items, fromPhoto).includes('unsupported-language'),
  );
  const mostFoods = Math.max(...readable.map(countFoods));
  const fullEnough = readable.filter((list) => countFoods(list) * 2 >= mostFoods);
  const [first] = prefer(
    prefer(fullEnough, hasHeading),
    ({ items }) => fromPhoto && isEnglish(items),
  );
  return first ?? passages.find(isListMixedWithProse);
}
