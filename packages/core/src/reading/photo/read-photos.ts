import { MAX_INGREDIENTS, MAX_LABEL_TEXT_LENGTH, type Product } from '../../food/product';
import { mentionsIn } from '../../vocabulary/mentions';
import { readLabel } from '../label/read-label';
import { mergeParagraphs } from './merge-paragraphs';
import type { PhotoPrint } from './photo-print';
import { inReadingOrder } from './reading-order';
import type { PhotoLines, TextLine } from './text-line';

function toText(paragraphs: string[][]): string {
  return paragraphs
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .slice(0, MAX_LABEL_TEXT_LENGTH);
}

function toParagraphs(text: string): string[][] {
  return text
    .split('\n\n')
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => paragraph.split('\n'));
}

/** The print of one photo in reading order, with an empty line between paragraphs. */
export function textOfPhoto(lines: TextLine[]): string {
  return toText(inReadingOrder(lines.filter(({ text }) => text.trim() !== '')));
}

export function printOfPhoto({ lines }: PhotoLines): PhotoPrint {
  return { text: textOfPhoto(lines), gaps: [], headlines: [] };
}

/** Makes one text of several photos of a label, with print that they share only once. */
export function mergePhotoTexts(texts: string[]): string {
  return toText(texts.map(toParagraphs).reduce(mergeParagraphs, []));
}

function itemsOf({ ingredients, alsoListed }: Product): string[] {
  return [...ingredients, ...alsoListed];
}

function meaningsOf(item: string): string[] {
  return mentionsIn(item).map(({ id, status }) => `${status} ${id}`);
}

/** However the merge went, a food that any one of the photos lists is in the reading. */
export function readPhotos(prints: readonly PhotoPrint[]): Product {
  const texts = prints.map(({ text }) => text);
  const read = (text: string) => readLabel(text, { fromPhoto: true });
  const product = read(mergePhotoTexts(texts));
  if (texts.length < 2) return product;

  const covered = new Set(itemsOf(product).flatMap(meaningsOf));
  const alsoListed = [...product.alsoListed];
  for (const item of texts.map(read).flatMap(itemsOf)) {
    const missing = meaningsOf(item).filter((meaning) => !covered.has(meaning));
    if (missing.length > 0) alsoListed.push(item);
    for (const meaning of missing) covered.add(meaning);
  }
  return { ...product, alsoListed: alsoListed.slice(0, MAX_INGREDIENTS) };
}
