import { isForeign } from './doubts';
import { readsAsIngredient } from './items';
import { hasHeading, type Passage } from './passages';
import { countFoods, countRecognised } from './sentences';

/** Where no list is expected, it takes this many foods to make one. */
const FEWEST_FOODS = 2;

export function isList({ kind, section, items }: Passage): boolean {
  const isExpected = section !== 'analysis' && section !== 'other';
  return kind === 'list' && (isExpected || countFoods(items) >= FEWEST_FOODS);
}

function isListMixedWithProse(passage: Passage): boolean {
  const fewest = hasHeading(passage) ? 1 : FEWEST_FOODS;
  return passage.kind === 'prose' && countFoods(passage.items) >= fewest;
}

/** Sales copy names foods too, but must not outweigh a short list under a heading. */
function weightOf(list: Passage): number {
  return countFoods(hasHeading(list) ? list.items : list.items.filter(readsAsIngredient));
}

function prefer(lists: Passage[], isPreferred: (list: Passage) => boolean): Passage[] {
  const preferred = lists.filter(isPreferred);
  return preferred.length > 0 ? preferred : lists;
}

/** Chooses the list to number. */
export function chooseMainList(passages: Passage[]): Passage | undefined {
  const lists = passages.filter(
    (passage) =>
      isList(passage) && passage.section !== 'additives' && countRecognised(passage.items) > 0,
  );
  const readable = prefer(lists, ({ items }) => !isForeign(items));
  const mostFoods = Math.max(...readable.map(weightOf));
  const fullEnough = readable.filter((list) => weightOf(list) * 2 >= mostFoods);
  const inPlace = prefer(fullEnough, ({ section }) => section === 'ingredients');
  const withoutTitles = prefer(
    inPlace,
    ({ section, items }) => section !== 'opening' || items.length > 1,
  );
  return prefer(withoutTitles, hasHeading)[0] ?? passages.find(isListMixedWithProse);
}
