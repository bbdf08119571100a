import { PDFHexString, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';

interface Typeface {
  font: PDFFont;
  /** Writes a character that the font lacks as its code, so that none turns into a box. */
  printable: (text: string) => string;
  /** At a size of one point. */
  widthOf: (printableText: string) => number;
  encode: (printableText: string) => PDFHexString;
}

// Other scripts need their letters joined or reordered, which is not done here.
const UNSHAPED =
  /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\u0300-\u036f]/u;
const INVISIBLE = /[\p{Cf}\ufe0e\ufe0f]/gu;

export function isInSupportedScript(text: string): boolean {
  return [...text].every((character) => UNSHAPED.test(character));
}

const codeOf = (character: string) => character.codePointAt(0) ?? 0;

export async function embedTypeface(
  document: PDFDocument,
  file: Uint8Array,
  onMissing: (character: string) => void,
): Promise<Typeface> {
  const font = await document.embedFont(file, {
    // This fontkit's subsetter doesn't work with this pdf-lib.
    subset: false,
    // The font would split ị into glyphs that can't be searched for or copied.
    features: { ccmp: false },
  });
  const codes = new Set(font.getCharacterSet());
  const glyphs = new Map<string, { hex: string; width: number }>();

  /** The font's layout engine is far too slow to run on each line of a long journal. */
  function glyphOf(character: string) {
    let glyph = glyphs.get(character);
    if (!glyph) {
      glyph = {
        hex: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
      };
      glyphs.set(character, glyph);
    }
    return glyph;
  }

  function spell(character: string): string {
    const code = codeOf(character);
    if (codes.has(code) && isInSupportedScript(character)) return character;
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
    widthOf: (text) => [...text].reduce((width, character) => width + glyphOf(character).width, 0),
    encode: (text) =>
      PDFHexString.of([...text].map((character) => glyphOf(character).hex).join('')),
  };
}
