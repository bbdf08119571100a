import { pathHeading, pathLength, rotate } from '@pfs/core/reading/photo/geometry';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { BLACK, drawPicture, WHITE } from '../../../../test/drawn-picture';
import { createSampler } from '../sampling';
import { findLines } from './find-lines';
import { mapPart } from './map-print';

/** With a detector that takes all that is dark for print. */
async function find(isInk: (x: number, y: number) => boolean) {
  const detect = async ({ data, width, height }) => ({
    data: data.subarray(0, width * height).map((value) => Number(value < 0)),
    width,
    height,
  });
  const picture = drawPicture(160, 160, (x, y) => (isInk(x + 0.5, y + 0.5) ? BLACK : WHITE));
  const sampler = createSampler(picture);
  const mapper = vi.fn((part) => mapPart(sampler, detect, part));
  const traces = await findLines(picture, mapper, 0);
  return { traces, looks: new Set(mapper.mock.calls.map(([{ view }]) => view)).size };
}

test('level print of a good size takes one look', async () => {
  const { traces, looks } = await find(
    (x, y) => x > 20 && x < 140 && y > 20 && y < 80 && y % 20 < 4,
  );
  expect(traces.map(({ path }) => Math.round(path[0].y))).toEqual([22, 42, 62]);
  expect(looks).toBe(1);
});

test.each([2, 8])(
  'print %i pixels thick gets a second look at a better size',
  async (thickness) => {
    const { traces, looks } = await find(
      (x, y) => x > 20 && x < 80 && y > 20 && y < 20 + thickness,
    );
    expect(traces).toMatchObject([{ thickness: expect.closeTo(thickness, 0) }]);
    expect(looks).toBe(2);
  },
);

test('a curved line is followed to its ends', async () => {
  const curve = (x) => 90 - (x - 80) ** 2 / 300;
  const { traces } = await find((x, y) => x > 10 && x < 150 && Math.abs(y - curve(x)) < 2);
  expect(traces).toHaveLength(1);
  for (const { x, y } of traces[0].path) expect(Math.abs(y - curve(x))).toBeLessThan(1);
});

test('a line at any angle has its true direction, length and thickness', async () => {
  const anyAngle = fc.integer({ min: -89, max: 90 }).map((degrees) => (degrees * Math.PI) / 180);
  const property = fc.asyncProperty(anyAngle, async (angle) => {
    const { traces } = await find((x, y) => {
      const level = rotate({ x: x - 80, y: y - 80 }, -angle);
      return Math.abs(level.x) < 50 && Math.abs(level.y) < 3;
    });
    expect(traces).toHaveLength(1);
    expect(Math.sin(pathHeading(traces[0].path) - angle)).toBeCloseTo(0, 1);
    expect(Math.abs(pathLength(traces[0].path) - 100)).toBeLessThan(2);
    expect(Math.abs(traces[0].thickness - 6)).toBeLessThan(1);
  });
  await fc.assert(property, { numRuns: 20 });
});

test('an empty picture has no lines', async () => {
  expect((await find(() => false)).traces).toEqual([]);
});
