const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i' };
const NOT_ASCII = /[\u0080-\uffff]/;

/** Lower case without accents: the form in which words are compared. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u00ad|\u200b/g, '')
    .replace(/[ßœæøłı]/g, (letter) => LIGATURES[letter] ?? letter);
}

/** Folds letter for letter, so that a position in the result is the same position in `text`. */
export function foldInPlace(text: string): string {
  return text.replace(/[\u0080-\uffff]/g, (letter) => fold(letter)[0] ?? ' ').toLowerCase();
}
