import {
  allListed,
  MAX_INGREDIENTS,
  MAX_LABEL_TEXT_LENGTH,
  type Product,
} from '../../food/product';
import { readLabel } from '../label/read-label';
import { markGaps, markOf, withoutMarks } from './gap-marks';
import type { Box } from './geometry';
import { lettersOf, longestBlock } from './letters';
import { mergePhotoTexts } from './merge-paragraphs';
import { isFront } from './pack-side';
import type { PhotoPrint } from './photo-print';
import { proposeName } from './propose-name';

/** The label reader mends letters, so its list is not quite as long as the printed one. */
const MENDED_LETTERS = 3;
const MOST_FLAVOURS = 4;

function read(text: string): Product {
  return readLabel(withoutMarks(text).slice(0, MAX_LABEL_TEXT_LENGTH), { fromPhoto: true });
}

/** The print that the ingredients were read from: well inside its ends, and just beyond them. */
function printedList(text: string, ingredients: string[]) {
  if (ingredients.length === 0) return { inside: '', around: '' };
  const { letters, indices } = lettersOf(text);
  const listed = lettersOf(ingredients.join()).letters;
  const block = longestBlock(letters, listed);
  const indexOf = (letter: number) =>
    indices[Math.max(0, block.first - block.second + letter)] ?? text.length;
  const endsAsPrinted = block.second + block.length === listed.length;
  const start = indexOf(MENDED_LETTERS);
  const end = indexOf(listed.length - 1 - (endsAsPrinted ? 0 : MENDED_LETTERS));
  const rowEnd = `${text}\n`.indexOf('\n', indexOf(listed.length - MENDED_LETTERS));
  return {
    inside: text.slice(start, end),
    around: text.slice(
      Math.max(text.lastIndexOf('\n', start), indexOf(-MENDED_LETTERS) - MENDED_LETTERS, 0),
      Math.min(rowEnd, indexOf(listed.length + MENDED_LETTERS)),
    ),
  };
}

function readTogether(prints: readonly PhotoPrint[]): { product: Product; missing: Box[][] } {
  const allGaps = prints.flatMap(({ gaps }) => gaps);
  const text = mergePhotoTexts(prints.map((print) => markGaps(print, allGaps)));
  const product = read(text);
  const { inside, around } = printedList(text, product.ingredients);
  // A list's heading and its last row end short with nothing lost.
  const missing = prints.map(({ gaps }) =>
    gaps
      .filter((gap) => (gap.sign === 'short-row' ? inside : around).includes(markOf(gap, allGaps)))
      .map(({ place }) => place),
  );
  return { product, missing };
}

/** For each photo, the places in the list that it misses and that no other photo shows. */
export function missingPlaces(prints: readonly PhotoPrint[]): Box[][] {
  return readTogether(prints).missing;
}

export function readPhotos(prints: readonly PhotoPrint[]): Product {
  const { product, missing } = readTogether(prints);
  const { name, brand } = proposeName(prints);
  const named = {
    ...product,
    name: product.name ?? name,
    brand,
  };

  // The flavours on the front are checked, but they are no list.
  if (prints.every(isFront) && product.ingredients.length <= MOST_FLAVOURS) {
    return {
      ...named,
      ingredients: [],
      alsoListed: allListed(named).slice(0, MAX_INGREDIENTS),
      doubts: [],
    };
  }
  return missing.flat().length > 0
    ? { ...named, doubts: ['missing-print', ...product.doubts] }
    : named;
}
