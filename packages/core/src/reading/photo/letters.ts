import { foldInPlace } from '../../vocabulary/words/fold';

/** A text without its case, accents, spaces and marks, in which two readings of it differ least. */
export interface Letters {
  letters: string;
  /** Where each letter stands in the text. */
  indices: number[];
}

/** Letters that two texts share, and where they start in each. */
export interface Block {
  first: number;
  second: number;
  length: number;
}

export function lettersOf(text: string, alsoKept?: RegExp): Letters {
  const folded = foldInPlace(text);
  const found = text.split('').flatMap((sign, index) => {
    if (alsoKept?.test(sign)) return { letter: sign, index };
    return /[0-9a-z]/.test(folded.charAt(index)) ? { letter: folded.charAt(index), index } : [];
  });
  return {
    letters: found.map(({ letter }) => letter).join(''),
    indices: found.map(({ index }) => index),
  };
}

export function longestBlock(first: string, second: string): Block {
  let block = { first: 0, second: 0, length: 0 };
  for (let start = 0; start + block.length < second.length;) {
    const found = first.indexOf(second.slice(start, start + block.length + 1));
    if (found < 0) start++;
    else block = { first: found, second: start, length: block.length + 1 };
  }
  return block;
}
