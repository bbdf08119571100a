import { expect, test, vi } from 'vitest';
import { BLACK, drawPicture, WHITE } from '../../../../test/drawn-picture';
import { createSampler } from '../sampling';
import { latinAlphabet } from './decode';
import { readLine } from './read-line';

const CLASSES = ['blank', 'a', 'b', ',', '.', ' '];
const sampler = createSampler(
  drawPicture(400, 60, (x, y) => (Math.abs(y - 30) < 10 && x % 6 < 2 ? BLACK : WHITE)),
);
const TRACE = {
  path: [
    { x: 50, y: 30 },
    { x: 350, y: 30 },
  ],
  thickness: 10,
};

/**
 * With a recogniser that sees these characters at these steps, negative ones from the end.
 * Several at one step are equally likely.
 */
async function read(seen: [step: number, character: string][], likelihood = 1) {
  const model = vi.fn(async ({ width }) => {
    const rows = Array.from({ length: width / 8 }, () => [1, 0, 0, 0, 0, 0]);
    for (const [step, character] of seen) {
      rows.at(step)[0] = 1 - likelihood;
      for (const rival of character)
        rows.at(step)[CLASSES.indexOf(rival)] = likelihood / character.length;
    }
    return { data: new Float32Array(rows.flat()), width: CLASSES.length, height: rows.length };
  });
  const { text } = await readLine(sampler, { model, ...latinAlphabet('a\nb\n,\n.') }, TRACE);
  return { text, strips: model.mock.calls.flat() };
}

test("a comma in the margin is the line's, and a letter there is the next column's", async () => {
  expect(
    (
      await read([
        [20, 'a'],
        [-2, ' '],
        [-1, ','],
      ])
    ).text,
  ).toBe('a ,');
  expect(
    (
      await read([
        [20, 'a'],
        [-2, ' '],
        [-1, 'b'],
      ])
    ).text,
  ).toBe('a');
});

test('only a faint line is read again, with more room', async () => {
  const letters = Array.from({ length: 10 }, (_, index) => [10 + 2 * index, 'a']);
  expect((await read(letters, 0.9)).strips).toHaveLength(1);
  const [tight, roomy] = (await read(letters, 0.3)).strips;
  expect(roomy.width).toBeGreaterThan(tight.width);
});

test('a line of a list with an unclear mark is read again, in a taller strip', async () => {
  const heightsWith = async (mark) => {
    const { strips } = await read(
      ['a', ',', 'b', mark].map((seen, index) => [10 + 2 * index, seen]),
    );
    return strips.map(({ height }) => height);
  };
  expect(await heightsWith(',')).toEqual([32]);
  expect(await heightsWith(',.')).toEqual([32, 48]);
});
