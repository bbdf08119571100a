import { splitNames } from './terms/term';
import { termOf } from './terms/terms';
import { stemOf } from './words/lexicon';

/** A term's id, unless unrelated things share it. Then it is the English name, or the word itself. */
export function nameOf(id: string, printed: string): string {
  const { kind, en } = termOf(id);
  if (kind !== 'assorted') return id;
  return splitNames(en).find((name) => stemOf(name) === stemOf(printed)) ?? printed;
}
