import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setColumn } from '../../../test/typeset';
import { boxAround, rotate } from './geometry';
import { textOfPhoto } from './read-photos';
import { linesFromWords } from './word-boxes';

const LIST = ['Ingredients: duck, sweet potato,', 'peas, duck fat, dried apple,', 'minerals.'];
const ADVICE = ['Serve at room', 'temperature with', 'fresh water.'];

function uprightBoxes({ text, path: [{ x, y }], wordSpans }, angle) {
  return wordSpans.map(({ start, end }, index) => {
    const corners = [start, end].flatMap((along) =>
      [-10, 10].map((across) => rotate({ x: x + along, y: y + across }, angle)),
    );
    return { text: text.split(' ')[index], boundingBox: boxAround(corners) };
  });
}

test("a phone's upright word boxes give the same text at any angle", () => {
  const printed = [...setColumn(ADVICE, 400), ...setColumn(LIST)];
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (degrees) => {
      const words = printed.map((line) => uprightBoxes(line, (degrees * Math.PI) / 180));
      expect(textOfPhoto(linesFromWords(words))).toBe(`${LIST.join('\n')}\n\n${ADVICE.join('\n')}`);
    }),
  );
});

test("words that were all given their line's box keep their order", () => {
  const words = LIST.map((line, row) =>
    line.split(' ').map((text) => ({
      text,
      boundingBox: { x: 0, y: 24 * row, width: 10 * line.length, height: 20 },
    })),
  );
  expect(textOfPhoto(linesFromWords(words))).toBe(LIST.join('\n'));
});

test('a photo without words gives no lines', () => {
  expect(linesFromWords([])).toEqual([]);
  expect(linesFromWords([[]])).toEqual([]);
});
