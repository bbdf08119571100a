import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { productSchema } from '../../food/product';
import { mergePhotoTexts } from './merge-paragraphs';
import { photoPrintSchema } from './photo-print';
import { printOfPhoto } from './print-of-photo';
import { readPhotos } from './read-photos';

const readPhotoTexts = (texts) => readPhotos(texts.map((text) => photoPrintSchema.parse({ text })));

const LINES = [
  'Ingredients: turkey broth, turkey, pork liver, brown rice,',
  'dried egg product, carrots, guar gum, salmon oil, taurine,',
  'potassium chloride, zinc sulfate, dried kelp, rosemary oil.',
  'Guaranteed analysis: crude protein 9.5%, crude fat 5.5%,',
  'crude fiber 1.5%, moisture 78%. Calories: 1,150 kcal/kg.',
];
const LABEL = LINES.join('\n');
const slice = (from, to?) => LINES.map((line) => line.slice(from, to).trim()).join('\n');

describe('merging', () => {
  test('two sides of a tin are stitched line by line, in either order', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 8, max: 28 }),
        fc.integer({ min: 15, max: 25 }),
        (from, shared) => {
          const sides = [slice(0, from + shared), slice(from)];
          expect(mergePhotoTexts(sides)).toBe(LABEL);
          expect(mergePhotoTexts(sides.toReversed())).toBe(LABEL);
        },
      ),
    );
  });

  test('three photos round a tin are stitched, even when the middle one comes last', () => {
    expect(mergePhotoTexts([slice(0, 26), slice(32), slice(10, 48)])).toBe(LABEL);
  });

  test('a letter misread at the edge of one photo is taken from the other', () => {
    const left = slice(0, 38).replace(/.$/gm, 'l');
    const right = slice(18).replace(/^./gm, 'i');
    expect(mergePhotoTexts([left, right])).toBe(LABEL);
  });

  test('lines that the top and bottom photos share appear once', () => {
    const halves = [LINES.slice(0, 3).join('\n'), LINES.slice(2).join('\n')];
    expect(mergePhotoTexts(halves)).toBe(LABEL);
    expect(mergePhotoTexts(halves.toReversed())).toBe(LABEL);
  });

  test('a retake adds nothing', () => {
    expect(mergePhotoTexts([`Tasty\n\n${LABEL}`, `Tasty\n\n${LABEL.replace('pork', 'ork')}`])).toBe(
      `Tasty\n\n${LABEL}`,
    );
  });

  test('photos of different parts follow each other', () => {
    const parts = [LINES.slice(0, 3).join('\n'), LINES.slice(3).join('\n')];
    expect(mergePhotoTexts([parts[0], '', parts[1]])).toBe(parts.join('\n\n'));
  });

  test('a comma or bracket that only one photo caught is kept', () => {
    const printed = 'minerals (zinc sulfate, iron sulfate), salt';
    const readings = [printed.replace('(', ''), printed.replace('),', '')];
    expect(mergePhotoTexts(readings)).toBe(printed);
    expect(mergePhotoTexts(readings.toReversed())).toBe(printed);
  });
});

describe('reading', () => {
  test('two sides of a tin read like one flat label', () => {
    const product = readPhotoTexts([slice(0, 40), slice(20)]);
    expect(product.ingredients).toEqual(readPhotoTexts([LABEL]).ingredients);
    expect(product).toMatchObject({ proteinPct: 9.5, fatPct: 5.5, kcalPerKg: 1150, doubts: [] });
  });

  test('photos with more text than the label reader takes are still read', () => {
    expect(readPhotoTexts([LABEL, 'a'.repeat(15_000), 'b'.repeat(15_000)]).proteinPct).toBe(9.5);
  });

  test('a photo with no text has no ingredients', () => {
    expect(readPhotos([printOfPhoto({ width: 800, height: 600, lines: [] })]).ingredients).toEqual(
      [],
    );
  });

  test('any texts give a valid product', () => {
    const text = fc
      .array(fc.oneof(fc.constantFrom(...LINES, ''), fc.string({ unit: 'grapheme' })))
      .map((lines) => lines.join('\n'));
    fc.assert(
      fc.property(fc.array(text, { maxLength: 4 }), (texts) => {
        expect(productSchema.safeParse(readPhotoTexts(texts)).error).toBeUndefined();
      }),
    );
  });
});
