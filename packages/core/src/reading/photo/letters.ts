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
  const found: Letters = { letters: '', indices: [] };
  for (const { 0: sign, index } of foldInPlace(text).matchAll(/[0-9a-z\u0080-\uffff]/g)) {
    if (sign > 'z' && !alsoKept?.test(sign)) continue;
    found.letters += sign;
    found.indices.push(index);
  }
  return found;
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
