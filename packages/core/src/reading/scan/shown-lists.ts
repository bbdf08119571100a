import { addingTo } from '../../food/coverage';
import type { Food } from '../../food/food';
import { allListed, hasIngredients, type Product } from '../../food/product';
import { oldestFirst, unique } from '../../values/lists';
import { doubtsAboutWords } from '../label/doubts';
import { holding, listFingerprint, weave, without } from './item-lists';
import { numberedList } from './numbered-list';
import { isFromPack, type Reading } from './readings';
import type { ListEdit, Scan } from './scan';

type Lists = Pick<Product, 'ingredients' | 'alsoListed' | 'namedElsewhere' | 'doubts'>;

/** A sound list that holds most of a shorter one is the same list, read better. */
function supersedes({ product: better }: Reading, { product: other }: Reading): boolean {
  const { length } = other.ingredients;
  const isFuller =
    better.ingredients.length > length ||
    (better.ingredients.length === length && other.doubts.length > 0);
  return (
    better.doubts.length === 0 &&
    isFuller &&
    without(other.ingredients, better.ingredients).length * 2 <= length
  );
}

/** The readings that make up the numbered list. The pack in hand leads, unless it gives only a part. */
export function leadingReadings(readings: Reading[]): Reading[] {
  const listed = readings.filter((reading) => hasIngredients(reading) && !reading.isPart);
  const fromPack = listed.filter(isFromPack);
  const pack = fromPack.filter((reading) => !fromPack.some((other) => supersedes(other, reading)));
  const entry = listed.find(
    ({ source }) => source.kind === 'catalogue' && (source.leads || pack.length === 0),
  );
  if (!entry) return pack.length > 0 ? pack : listed.slice(0, 1);

  const packLength = pack.flatMap(({ product }) => product.ingredients).length;
  const isWhole =
    pack.every(({ product }) => product.doubts.length === 0) &&
    packLength * 2 >= entry.product.ingredients.length;
  return isWhole ? pack : [entry, ...pack.filter(({ source }) => source.kind === 'typed')];
}

/** An edit removes an item only from the sources and edits that its author saw. */
function removalsBy(edits: readonly ListEdit[]) {
  const removals = edits.map(({ removed, seen }) => ({ names: holding(removed), seen }));
  return (item: string, witnessesOf: (item: string) => string[]): boolean => {
    const seen = removals.filter(({ names }) => names(item)).map((removal) => removal.seen);
    return seen.length > 0 && witnessesOf(item).every((id) => seen.some((ids) => ids.includes(id)));
  };
}

function doubtsOf(scan: Scan, leading: Reading[], ingredients: string[]): Lists['doubts'] {
  const isWhole = scan.wholeList === listFingerprint({ ingredients });
  const asRead = isWhole ? [] : leading.flatMap(({ product }) => product.doubts);
  return unique([
    ...asRead,
    ...(scan.listEdits.length > 0 ? doubtsAboutWords(ingredients, false) : []),
  ]);
}

/** Whichever list is shown, everything that any source names and nobody removed is in one of these. */
export function shownLists(
  scan: Scan,
  readings: Reading[],
  leading: Reading[],
): Lists & Pick<Food, 'otherLists' | 'disputed'> {
  const edits = oldestFirst(scan.listEdits);
  const isRemoved = removalsBy(edits);
  const itemsIn = (some: Reading[], itemsOf: (reading: Reading) => string[]) =>
    some.flatMap((reading) =>
      itemsOf(reading).filter((item) => !isRemoved(item, reading.witnessesOf)),
    );
  const addedTo = (list: keyof ListEdit['added']) =>
    unique(
      edits.flatMap(({ id, added }) => added[list].filter((item) => !isRemoved(item, () => [id]))),
    );
  const listedIn = (some: Reading[]) => itemsIn(some, ({ product }) => allListed(product));

  const own = readings.filter((reading) => isFromPack(reading) || leading.includes(reading));
  const read = leading.map(({ product }) => product.ingredients).reduce(weave, []);
  const ingredients = numberedList(scan, read, addedTo('ingredients'));
  const additives = unique([
    ...itemsIn(
      own.filter(({ isPart }) => !isPart),
      ({ product }) => product.alsoListed,
    ),
    ...addedTo('alsoListed'),
  ]);
  const unshown = [...listedIn(own), ...addedTo('ingredients')];
  const alsoListed = [...additives, ...addingTo([...ingredients, ...additives], unshown)];

  const listed = [...ingredients, ...alsoListed];
  const rivalsOf = ({ source }: Reading) =>
    source.kind === 'catalogue' ? source.listing.disagreeing.flatMap(allListed) : [];
  return {
    ingredients,
    alsoListed,
    namedElsewhere: addingTo(
      listed,
      itemsIn(readings, ({ product }) => product.namedElsewhere),
    ),
    doubts: doubtsOf(
      scan,
      leading.length > 0 || ingredients.length > 0 ? leading : own,
      ingredients,
    ),
    otherLists: addingTo(listed, listedIn(readings.filter((reading) => !own.includes(reading)))),
    disputed: addingTo(listed, itemsIn(readings, rivalsOf)),
  };
}
