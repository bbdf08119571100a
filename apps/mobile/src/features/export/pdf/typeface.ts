import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import { subsetting } from './subset-font';

interface Typeface {
  font: PDFFont;
  /** Writes a character that the font lacks as its code, so that none turns into a box. */
  printable: (text: string) => string;
  /** Its glyphs in hexadecimal, and their width at a size of one point. */
  set: (printableText: string) => { hex: string; width: number };
}

// Other scripts need their letters joined or reordered, which is not done here.
const UNSHAPED =
  /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\u0300-\u036f]/u;
const INVISIBLE = /[\p{Cf}\ufe0e\ufe0f]/gu;

export function isInSupportedScript(text: string): boolean {
  return [...text].every((character) => UNSHAPED.test(character));
}

export async function embedTypeface(
  document: PDFDocument,
  file: Uint8Array,
  onMissing: (character: string) => void,
): Promise<Typeface> {
  const outlines = fontkit.create(file);
  document.registerFontkit(subsetting(outlines));
  const font = await document.embedFont(file, { subset: true });
  const alreadySet = new Map<string, ReturnType<Typeface['set']>>();

  function setAfresh(text: string) {
    const characters = [...text];
    if (characters.length === 1)
      return { hex: font.encodeText(text).asString(), width: font.widthOfTextAtSize(text, 1) };
    const glyphs = characters.map(set);
    return {
      hex: glyphs.map(({ hex }) => hex).join(''),
      width: glyphs.reduce((sum, { width }) => sum + width, 0),
    };
  }

  /** A journal repeats the same few lines. */
  function set(text: string): ReturnType<Typeface['set']> {
    const known = alreadySet.get(text);
    if (known) return known;
    const fresh = setAfresh(text);
    alreadySet.set(text, fresh);
    return fresh;
  }

  function spell(character: string): string {
    const code = character.codePointAt(0) ?? 0;
    if (outlines.hasGlyphForCodePoint(code) && isInSupportedScript(character)) return character;
    onMissing(character);
    return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  }

  return {
    font,
    printable: (text) =>
      text
        .normalize('NFC')
        .replace(INVISIBLE, '')
        .replace(/\s+/g, ' ')
        .replace(/[^ -~]/gu, spell),
    set,
  };
}
