import type { PDFDocument } from '@cantoo/pdf-lib';
import type { Font } from '@pdf-lib/fontkit';

type Fontkit = Parameters<PDFDocument['registerFontkit']>[0];

const LONG_OFFSETS = 1;

function subsetOf(font: Font) {
  const subset = font.createSubset();
  // Left alone it halves a small subset's offsets, which garbles every glyph of an odd length.
  const loca = { version: LONG_OFFSETS, offsets: [] };
  Object.defineProperty(subset, 'loca', { get: () => loca, set: () => undefined });
  // pdf-lib would take its `encode` for that of fontkit 2, so it gets only these.
  return {
    includeGlyph: subset.includeGlyph.bind(subset),
    encodeStream: subset.encodeStream.bind(subset),
  };
}

/**
 * Lets pdf-lib embed only the glyphs in use. Fontkit 2 would need none of this, but can't be loaded
 * on a phone, whose `TextDecoder` knows only UTF-8.
 */
export function subsetting(font: Font): Fontkit {
  const overrides = {
    createSubset: () => subsetOf(font),
    // Shaping is slow, and would split ị into glyphs that can't be searched for or copied.
    layout: (text: string) => ({ glyphs: font.glyphsForString(text) }),
  };
  return { create: () => Object.assign(Object.create(font) as Font, overrides) };
}
