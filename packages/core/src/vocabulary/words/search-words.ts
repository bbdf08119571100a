import { fold } from './fold';

/** Words and numbers without case, accents or punctuation. "Miller's" is one word, "d'agneau" two. */
export function wordsOf(text: string): string[] {
  const plain = fold(text).replace(/['’]s\b/g, 's');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}
