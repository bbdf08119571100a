import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ySpanOf } from './scale';

const points = (values: number[]) => values.map((y, x) => ({ x, y }));
const axes = { xRange: [0, 1] as [number, number], xTicks: [] };

test('bars start from zero and leave room for the target', () => {
  expect(
    ySpanOf({ ...axes, bars: points([500, 529]), target: { y: 1059, label: 'Target' } }),
  ).toEqual([0, 1200]);
});

test('a line always fits, and a steady one is not stretched', () => {
  const weights = fc.array(
    fc.integer({ min: 50, max: 22_000 }).map((hundredths) => hundredths / 100),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(weights, (values) => {
      const [bottom, top] = ySpanOf({ ...axes, line: points(values) });
      expect(bottom).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(top).toBeGreaterThanOrEqual(Math.max(...values));
      expect(top - bottom).toBeGreaterThanOrEqual(Math.max(...values) / 20);
    }),
  );
});
