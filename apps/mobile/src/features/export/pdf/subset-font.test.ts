import fontkit from '@pdf-lib/fontkit';
import { expect, test } from 'vitest';
import { reportFonts } from '../../../../test/report-fonts';
import { subsetting } from './subset-font';

// Text is still extracted correctly from a PDF whose glyphs are garbled.
test.each(Object.keys(reportFonts))(
  'a subset of the %s font keeps every outline',
  async (weight) => {
    const font = fontkit.create(reportFonts[weight]);
    const glyphs = font.glyphsForString('The quick brown fox, 1⅓ · Łatka рвота εμετός thịt');
    const subset = subsetting(font).create().createSubset();
    const ids = glyphs.map((glyph) => subset.includeGlyph(glyph));

    const parts = [];
    await new Promise((resolve) =>
      subset
        .encodeStream()
        .on('data', (part) => parts.push(part))
        .on('end', resolve),
    );
    const embedded = fontkit.create(Buffer.concat(parts));
    expect(ids.map((id) => embedded.getGlyph(id).path.toSVG())).toEqual(
      glyphs.map(({ path }) => path.toSVG()),
    );
  },
);
