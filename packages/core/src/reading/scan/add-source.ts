import type { ListedProduct } from '../../food/listing';
import { allListed, BLANK_PRODUCT, productSchema, type Product } from '../../food/product';
import { fingerprint } from '../../values/fingerprint';
import { oldestFirst, unique } from '../../values/lists';
import { readLabel } from '../label/read-label';
import { photoPrintSchema } from '../photo/photo-print';
import { readPhotos } from '../photo/read-photos';
import { listFingerprint } from './item-lists';
import { labelOf } from './label';
import { markAfter, sourcesOfKind, type Mark, type Scan, type Source, type SourceOf } from './scan';

function withSource(scan: Scan, source: Source): Scan {
  if (scan.removedSourceIds.includes(source.id)) return scan;
  const others = scan.sources.filter(({ id }) => id !== source.id);
  return { ...scan, sources: [...others, { ...source, ...markAfter(scan, source) }] };
}

export function addTypedLabel(scan: Scan, text: string, mark: Mark): Scan {
  return withSource(scan, {
    ...mark,
    kind: 'typed',
    text,
    product: readLabel(text),
    settled: false,
  });
}

export const NO_PRINT = photoPrintSchema.parse({ text: '' });

export type ReadPhoto = Pick<SourceOf<'photo'>, 'print' | 'showsFood'> & { photoId: string };

export function addPhoto(scan: Scan, photo: ReadPhoto, at: number): Scan {
  const earlier = sourcesOfKind(scan, 'photo').filter(
    ({ id, settled }) => !settled && id !== photo.photoId,
  );
  const joined =
    earlier.length === 0
      ? null
      : {
          sourceIds: earlier.map(({ id }) => id),
          product: readPhotos([...earlier, photo].map(({ print }) => print)),
        };
  const product = readPhotos([photo.print]);
  return withSource(scan, {
    ...photo,
    id: photo.photoId,
    at,
    kind: 'photo',
    product,
    joined,
    settled: false,
  });
}

/** The same until the entry says something new, so that each rescan doesn't add another source. */
function entryIdOf({ product, listing }: ListedProduct): string {
  const rivals = listing.disagreeing.map((rival) => [rival.species, allListed(rival)]);
  const fields = productSchema.keyof().options.map((field) => product[field]);
  return fingerprint([listing.source, listing.agreeingSources > 1, fields, rivals]);
}

export function addCatalogueEntry(scan: Scan, entry: ListedProduct, at: number): Scan {
  const id = entryIdOf(entry);
  if (sourcesOfKind(scan, 'catalogue').at(-1)?.id === id) return scan;

  const shown = labelOf(scan).product;
  // A picture of a barcode often catches the edge of the list, and a scrap shouldn't beat an entry.
  const isScrap =
    shown.doubts.length > 0 &&
    scan.listEdits.length === 0 &&
    listFingerprint(shown) !== listFingerprint(entry.product);
  const leads = shown.ingredients.length === 0 || isScrap;
  return withSource(scan, { ...entry, id, at, kind: 'catalogue', leads });
}

/** Keeps only what fills a gap, since the rest of the server's answer repeats the scan's own text. */
export function addModelAnswer(scan: Scan, answer: Product, mark: Mark): Scan {
  const shown = labelOf(scan).product;
  const takesList = shown.ingredients.length === 0 && answer.ingredients.length > 0;
  const gaps = productSchema
    .keyof()
    .options.filter((field) => shown[field] === null && answer[field] !== null);
  if (!takesList && gaps.length === 0) return scan;

  const product: Product = {
    ...BLANK_PRODUCT,
    ...Object.fromEntries(gaps.map((field) => [field, answer[field]])),
    ...(takesList && { ingredients: answer.ingredients, doubts: answer.doubts }),
    bounds: answer.bounds,
  };
  return withSource(scan, { ...mark, kind: 'model', product });
}

/** Adds what a queued scan has gathered to the record, which may have been edited meanwhile. */
export function withGathered(record: Scan, gathered: Scan): Scan {
  const isNews = (source: Source) =>
    !record.sources.some(({ id, at }) => id === source.id && at >= source.at);
  const scan = {
    ...record,
    barcode: record.barcode ?? gathered.barcode,
    petIds: unique([...record.petIds, ...gathered.petIds]),
  };
  return oldestFirst(gathered.sources.filter(isNews)).reduce(withSource, scan);
}
