/** Words and numbers without case, accents or punctuation. "Miller's" is one word, "d'agneau" two. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/['’]s\b/g, 's');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}
