import { decodeHTMLStrict } from 'entities/decode';

const TAG =
  /<\/?(?:[abipu]|em|strong|span|su[bp]|font|div|h\d|[ou]l|li|t[dhr]|table|tbody|thead)(?: [^<>]{0,200})?>/gi;
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s,;)]+/gi;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE = /\u00ad\n?|[\u200b-\u200f\ufeff]/g;
/** Normalising would spell each of these signs out in up to 18 letters. */
const WHOLE_PHRASES = /[\ufdf0-\ufdff\u3200-\u3357]/g;
/** Raised digits mark a footnote, except in a vitamin's name. */
const FOOTNOTE_NUMBER = /(?<!\b[BDK]|\d)[¹²³⁴-⁹]+⁾?/g;

const WIDE_GAP = /(?<=\p{L})(?: ?\t[ \t]{0,9}| {3,40}| [~>] )(?=\p{L})/gu;
/** A picture, or letters that didn't survive copying, in the place of an ingredient. */
const LOST_NAME = /(?<=, ?)[\p{So}?\ufe0f]{1,30}(?= ?,)/gu;

/** What Windows-1252 shows for the bytes from 0x80 to 0x9f. */
const WINDOWS_LETTERS = '€\u0081‚ƒ„…†‡ˆ‰Š‹Œ\u008dŽ\u008f\u0090‘’“”•–—˜™š›œ\u009džŸ';
const laterByte = `[\\u0080-\\u00bf${WINDOWS_LETTERS}]`;
const MISREAD_UTF8 = new RegExp(`[ÂÃÅ]${laterByte}|â[€\\u0080]${laterByte}`, 'g');

/** Shops often show UTF-8 as if it were Windows-1252: "KÃ¤se". */
function decodeAgain(letters: string): string {
  const bytes = [...letters].map((letter) =>
    WINDOWS_LETTERS.includes(letter)
      ? 0x80 + WINDOWS_LETTERS.indexOf(letter)
      : letter.charCodeAt(0),
  );
  return decodeURIComponent(bytes.map((byte) => `%${byte.toString(16)}`).join(''));
}

function withoutMarkup(text: string): string {
  return decodeHTMLStrict(text.replaceAll('&amp;', '&'))
    .replace(/<br ?\/?>|<\/(?:p|li|tr|div|h\d)>|(?:\\r)?\\n/gi, '\n')
    .replace(/<\/t[dh]>|<\/span>(?=<span)|\\t/gi, '\t')
    .replace(/<sup>\d\)?<\/sup>/gi, '*')
    .replace(TAG, '')
    .replace(WEB_ADDRESS, ' ')
    .replace(/[_®™©]/g, ' ');
}

/** Where a line has no commas, its tabs and wide gaps may be what separates its ingredients. */
function markWideGaps(line: string): string {
  const parts = line.split(WIDE_GAP);
  const isOnlySpacing = /,(?!\d)/.test(line) || (parts.length < 3 && !/\p{L} \p{L}/u.test(line));
  return isOnlySpacing ? line : parts.join(' - ');
}

/** Removes what web pages and word processors add to a label's words. */
export function plainText(text: string): string {
  return withoutMarkup(text.replace(MISREAD_UTF8, decodeAgain))
    .replace(/[‘’`´]/g, "'")
    .replace(FOOTNOTE_NUMBER, '*')
    .replace(WHOLE_PHRASES, '\ufffd')
    .normalize('NFKC')
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE, '')
    .replace(/.+/g, markWideGaps)
    .replace(LOST_NAME, '\ufffd')
    .replace(/‰/g, ' g/kg')
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/(?<=\d)·(?=\d)/g, '.')
    .replace(/\.(?: ?\.){2,}/g, '… ')
    .replace(/(?:(?!\n)[\s\p{Cc}])+/gu, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
}
