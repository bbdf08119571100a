import { addingTo, keyOfItem } from '../../food/coverage';
import { allListed, productSchema, type Product } from '../../food/product';
import { oldestFirst } from '../../values/lists';
import { mentionsIn } from '../../vocabulary/mentions';
import { readLabel } from '../label/read-label';
import type { PhotoPrint } from '../photo/photo-print';
import { readPhotos } from '../photo/read-photos';
import { holding } from './item-lists';
import { sourcesOfKind, type Scan, type Source, type SourceOf } from './scan';

/** What one source says, or all the photos read as one. */
export interface Reading {
  source: Source;
  product: Product;
  /** The ids of the sources that print an item of it. */
  witnessesOf: (item: string) => string[];
  /** One photo of several. It is checked, but their joint reading is the one shown. */
  isPart: boolean;
}

/** A better reader may find more in an old text. What was first read stays as it was. */
function withRereading(first: Product, fresh: Product): Product {
  const gaps = productSchema.keyof().options.filter((field) => first[field] === null);
  const list = first.ingredients.length > 0 || fresh.ingredients.length === 0 ? first : fresh;
  const known = [...list.ingredients, ...first.alsoListed];
  return {
    ...first,
    ...Object.fromEntries(gaps.map((field) => [field, fresh[field]])),
    bounds: { ...fresh.bounds, ...first.bounds },
    ingredients: list.ingredients,
    doubts: list.doubts,
    alsoListed: [...first.alsoListed, ...addingTo(known, allListed(fresh))],
    namedElsewhere: [
      ...first.namedElsewhere,
      ...addingTo([...known, ...first.namedElsewhere], fresh.namedElsewhere),
    ],
  };
}

function productOf(source: Source): Product {
  if (source.kind === 'catalogue' || source.kind === 'model' || source.settled)
    return source.product;
  return withRereading(
    source.product,
    source.kind === 'typed' ? readLabel(source.text) : readPhotos([source.print]),
  );
}

function jointReading(photos: SourceOf<'photo'>[], first: Source): Reading {
  const fresh = readPhotos(photos.map(({ print }) => print));
  const earlierIds = photos.slice(0, -1).map(({ id }) => id);
  const joined = photos.at(-1)?.joined;
  return {
    source: first,
    product:
      joined?.sourceIds.join() === earlierIds.join() ? withRereading(joined.product, fresh) : fresh,
    witnessesOf: (item) =>
      photos
        .filter(({ print }) => keyOfItem(print.text).includes(keyOfItem(item)))
        .map(({ id }) => id),
    isPart: false,
  };
}

function namedIn(item: string): string[] {
  return mentionsIn(item).flatMap(({ id, status }) => (status === 'named' ? [id] : []));
}

/** At a photo's edge "Turkey Giblets" is "key Giblets", which would pass for those of any bird. */
function withoutCutItems(part: Product, { text }: PhotoPrint, joint: Product): Product {
  const isMidRow = holding(text.split('\n').flatMap((row) => row.split(/[,;]/).slice(1, -1)));
  const jointText = allListed(joint).map(keyOfItem).join(' ');
  const jointFoods = allListed(joint).flatMap(namedIn);
  const isCompleted = (item: string) =>
    !isMidRow(item) &&
    keyOfItem(item)
      .split(' ')
      .every((word) => jointText.includes(word)) &&
    namedIn(item).every((food) => jointFoods.includes(food));
  const rest = (items: string[]) => items.filter((item) => !isCompleted(item));
  return { ...part, ingredients: rest(part.ingredients), alsoListed: rest(part.alsoListed) };
}

/** Oldest first. */
export function readingsOf(scan: Scan): Reading[] {
  const photos = sourcesOfKind(scan, 'photo').filter(({ settled }) => !settled);
  const [first, second] = photos;
  const joint = first && second && jointReading(photos, first);
  return oldestFirst(scan.sources).flatMap((source) => {
    const own = {
      source,
      product: productOf(source),
      witnessesOf: () => [source.id],
      isPart: false,
    };
    if (!joint || source.kind !== 'photo' || source.settled) return [own];
    const part = {
      ...own,
      product: withoutCutItems(own.product, source.print, joint.product),
      isPart: true,
    };
    return source === first ? [joint, part] : [part];
  });
}

export function isFromPack({ source }: Reading): boolean {
  return source.kind === 'photo' || source.kind === 'typed';
}
