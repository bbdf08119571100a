import { expect, test, vi } from 'vitest';
import { BLACK, drawPicture, WHITE } from '../../../../test/drawn-picture';
import { createSampler } from '../sampling';
import { latinAlphabet } from './decode';
import { readLine } from './read-line';

const CLASSES = ['blank', 'a', 'b', ',', ' '];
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

/** With a recogniser that sees these characters at these steps, negative ones from the end. */
async function read(seen: [step: number, character: string][], likelihood = 1) {
  const model = vi.fn(async ({ width }) => {
    const rows = Array.from({ length: width / 8 }, () => [1, 0, 0, 0, 0]);
    for (const [step, character] of seen) {
      Object.assign(rows.at(step), { 0: 1 - likelihood, [CLASSES.indexOf(character)]: likelihood });
    }
    return { data: new Float32Array(rows.flat()), width: CLASSES.length, height: rows.length };
  });
  const { text } = await readLine(sampler, { model, ...latinAlphabet('a\nb\n,') }, TRACE);
  return { text, stripWidths: model.mock.calls.map(([{ width }]) => width) };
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
  expect((await read(letters, 0.9)).stripWidths).toHaveLength(1);
  const [tight, roomy] = (await read(letters, 0.3)).stripWidths;
  expect(roomy).toBeGreaterThan(tight);
});
