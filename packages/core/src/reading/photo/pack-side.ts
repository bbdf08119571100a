import { HEADINGS } from '../../vocabulary/pack/headings';
import { foldInPlace } from '../../vocabulary/words/fold';
import { anyOf } from '../label/patterns';
import type { PhotoPrint } from './photo-print';

export const MOST_SIGNS_ON_FRONT = 300;
const LIST_HEADING = new RegExp(`^${anyOf(HEADINGS.ingredients)}`);

export function opensList(row: string): boolean {
  return LIST_HEADING.test(foldInPlace(row));
}

export function isFront({ text, headlines }: PhotoPrint): boolean {
  return (
    headlines.length > 0 && text.length <= MOST_SIGNS_ON_FRONT && !text.split('\n').some(opensList)
  );
}
