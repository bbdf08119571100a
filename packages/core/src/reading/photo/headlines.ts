import { MAX_PRODUCT_NAME_LENGTH } from '../../food/product';
import { MOST_SIGNS_ON_FRONT } from './pack-side';
import { MAX_HEADLINES, type PhotoPrint } from './photo-print';
import { type Run, textOf } from './runs';
import { median } from './statistics';
import { typeSizeOf } from './type-size';

const TIMES_SMALL_PRINT = 1.35;
const WORD = /\p{L}{3}/u;

/** The rows that stand out from the small print, in reading order. */
export function findHeadlines(rows: Run[]): PhotoPrint['headlines'] {
  const sized = rows
    .map((row) => ({ text: textOf(row).slice(0, MAX_PRODUCT_NAME_LENGTH), size: typeSizeOf(row) }))
    .filter(({ text }) => WORD.test(text));
  const sizes = sized.flatMap(({ text, size }) => Array<number>(text.length).fill(size));
  // The front of a pack has too little print for most of it to be small.
  const smallPrint = sizes.length > MOST_SIGNS_ON_FRONT ? median(sizes) : Math.min(...sizes);

  const largest = sized
    .filter(({ size }) => size > TIMES_SMALL_PRINT * smallPrint)
    .sort((first, second) => second.size - first.size)
    .slice(0, MAX_HEADLINES);
  return sized
    .filter((row) => largest.includes(row))
    .map(({ text, size }) => ({
      text,
      size: Number((size / (largest[0]?.size ?? size)).toFixed(2)),
    }));
}
