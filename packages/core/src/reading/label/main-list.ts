import { foodsIn, isRecognised } from '../../vocabulary/mentions';
import { isEnglish } from '../../vocabulary/words/language';
import { doubtsAboutWords } from './doubts';
import { splitPassages, type Passage } from './passages';
import type { Section } from './sections';
import { splitItems } from './split-items';

export interface PlacedPassage extends Passage {
  items: string[];
  section: Section['kind'];
  opensSection: boolean;
  /** The kind of passage or section that comes right after it, if any. */
  followedBy: Passage['kind'] | Section['kind'] | null;
}

/** Where no list is expected, it takes this many foods to make one. */
const FEWEST_FOODS = 2;

export function placePassages(sections: Section[], fromPhoto: boolean): PlacedPassage[] {
  return sections.flatMap(({ kind: section, text }, sectionIndex) => {
    const passages = splitPassages({ kind: section, text }, fromPhoto);
    const nextSection = sections[sectionIndex + 1]?.kind ?? null;
    return passages.map((passage, index): PlacedPassage => ({
      ...passage,
      items: splitItems(passage.text),
      section,
      opensSection: index === 0,
      followedBy: passages[index + 1]?.kind ?? nextSection,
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

export function hasHeading({ section, opensSection }: PlacedPassage): boolean {
  return section === 'ingredients' && opensSection;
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
  const lists = passages.filter(
    (passage) =>
      isList(passage) && passage.section !== 'additives' && passage.items.some(isRecognised),
  );
  const readable = prefer(
    lists,
    ({ items }) => !doubtsAboutWords(items, fromPhoto).includes('unsupported-language'),
  );
  const mostFoods = Math.max(...readable.map(countFoods));
  const fullEnough = readable.filter((list) => countFoods(list) * 2 >= mostFoods);
  const inPlace = prefer(fullEnough, ({ section }) => section === 'ingredients');
  const withoutTitles = prefer(
    inPlace,
    ({ section, items }) => section !== 'opening' || items.length > 1,
  );
  const headed = prefer(withoutTitles, hasHeading);
  const [first] = fromPhoto ? prefer(headed, ({ items }) => isEnglish(items)) : headed;
  return first ?? passages.find(isListMixedWithProse);
}
