import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paragraphsOf, setColumn } from '../../../test/typeset';
import { boxAround, cornersOf, rotate } from './geometry';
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
      expect(paragraphsOf(linesFromWords(words))).toEqual([LIST, ADVICE]);
    }),
  );
});

test("words that were all given their line's box keep their order, also at a tilt", () => {
  const texts = [
    LIST.join(' '),
    ADVICE.join(' '),
    'Protein 9%,',
    `${ADVICE[0]} ${LIST[1]}`,
    'salt.',
  ];
  const anyOrder = fc.shuffledSubarray(texts, { minLength: 3 });
  fc.assert(
    fc.property(anyOrder, fc.integer({ min: -200, max: 200 }), (rows, tenths) => {
      const words = setColumn(rows).map((line) => {
        const boxed = uprightBoxes(line, (tenths * Math.PI) / 1800);
        const boundingBox = boxAround(boxed.flatMap((word) => cornersOf(word.boundingBox)));
        return boxed.map(({ text }) => ({ text, boundingBox }));
      });
      expect(paragraphsOf(linesFromWords(words))).toEqual([rows]);
    }),
  );
});

test('a photo without words gives no lines', () => {
  expect(linesFromWords([])).toEqual([]);
  expect(linesFromWords([[]])).toEqual([]);
});
