import { confirmationOf } from '../../reading/scan/label';
import { fingerprint } from '../../values/fingerprint';
import { OLD_BLANK_PRODUCT, recipeOf, upgradeProduct, type OldProduct } from './format-1-foods';

export interface OldScan {
  createdAt: number;
  petIds: string[];
  origin: 'catalogue' | 'label-photo' | 'label-text' | 'food-photo';
  barcode: string | null;
  product: OldProduct;
  listing: { disagreeing: OldProduct[] } | null;
  photoIds: string[];
  labelTexts: string[];
  corrected: string[];
  confirmed: boolean;
  saved: boolean;
}

const LIST_FIELDS = ['ingredients', 'alsoListed', 'namedElsewhere', 'doubts'];

function isListCorrected({ corrected }: OldScan): boolean {
  return corrected.some((field) => LIST_FIELDS.includes(field));
}

/** The label as it stood becomes the first reading of whichever source gave its list. */
function sourcesOf(old: OldScan) {
  const { createdAt: at, origin, listing, photoIds, labelTexts } = old;
  const [product, blank] = [upgradeProduct(old.product), upgradeProduct(OLD_BLANK_PRODUCT)];
  const texts = origin === 'label-text' ? labelTexts.slice(1) : labelTexts;
  const ids = Array.from(
    { length: Math.max(photoIds.length, texts.length) },
    (_, index) => photoIds[index] ?? `text-${fingerprint([index, texts[index]])}`,
  );
  const isReadAgain = origin === 'label-photo' && !isListCorrected(old);

  // What a photo added to another source's list must outlast a merge with that source as it was.
  const { alsoListed, namedElsewhere } = old.product;
  const additions = { ...blank, alsoListed, namedElsewhere };
  const photos = ids.map((id, index) => {
    const isLast = id === ids.at(-1);
    const holdsLabel = origin === 'label-photo' && isLast;
    const ownProduct = holdsLabel ? product : additions;
    const isJoined = holdsLabel && isReadAgain && index > 0;
    return {
      id,
      at: at + index,
      kind: 'photo',
      photoId: photoIds[index] ?? null,
      print: { text: texts[index] ?? '' },
      showsFood: origin === 'food-photo',
      product: isLast && !isJoined ? ownProduct : blank,
      joined: isJoined ? { sourceIds: ids.slice(0, -1), product } : null,
      settled: !isReadAgain,
    };
  });
  const text = origin === 'label-text' ? (labelTexts[0] ?? '') : '';
  const isTyped =
    origin === 'label-text' ||
    (origin === 'label-photo' && ids.length === 0) ||
    (origin === 'catalogue' && !listing);
  const others = [
    isTyped && {
      id: `typed-${fingerprint(text)}`,
      kind: 'typed',
      text,
      settled: isListCorrected(old),
    },
    origin === 'food-photo' && { id: 'model', kind: 'model' },
    listing !== null && {
      id: 'catalogue',
      kind: 'catalogue',
      listing: { ...listing, disagreeing: listing.disagreeing.map(upgradeProduct) },
      leads: origin === 'catalogue',
    },
  ];
  return [
    ...photos,
    ...others.filter((source) => source !== false).map((source) => ({ ...source, at, product })),
  ];
}

export function upgradeScan(old: OldScan) {
  const { createdAt, petIds, barcode, saved } = old;
  const { ingredients, alsoListed } = old.product;
  const product = upgradeProduct(old.product);
  const sources = sourcesOf(old);
  const seen = sources.map(({ id }) => id);
  const corrections = old.corrected
    .filter((field) => !LIST_FIELDS.includes(field))
    .map((name) => (name === 'serving' ? 'servings' : name))
    .map((field) => ({ field, value: product[field], bound: null, seen }));
  // As an edit, a corrected list survives another device's unsent copy of the label.
  const edit = {
    id: recipeOf(old.product),
    at: createdAt,
    added: { ingredients, alsoListed },
    removed: [],
    seen: [],
  };
  const listEdits = isListCorrected(old) ? [edit] : [];

  const scan = { createdAt, petIds, barcode, saved, sources, corrections, listEdits };
  return {
    ...scan,
    recipe: recipeOf(old.product),
    removedSourceIds: [],
    arrangement: isListCorrected(old) ? ingredients : [],
    wholeList: null,
    confirmation: old.confirmed ? confirmationOf(scan, ingredients) : null,
  };
}
