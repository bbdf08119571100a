import { expect, test } from 'vitest';
import { BLACK, drawPicture, WHITE } from '../../../../test/drawn-picture';
import { createSampler } from '../sampling';
import { surveyLine } from './fit-strip';
import { rowOf, straighten } from './strip';

const BAND = {
  path: [
    { x: 0, y: 48 },
    { x: 400, y: 48 },
  ],
  height: 48,
};

function strokes({ pitch = 12, top = 34, bottom = 62, ink = BLACK, ground = WHITE }) {
  return createSampler(
    drawPicture(400, 96, (x, y) => (y >= top && y < bottom && x % pitch < 3 ? ink : ground)),
  );
}

test('white on orange gives the same strip as black on white', () => {
  const stripOf = (colours) => straighten(strokes(colours), BAND, 48, () => 1);
  const plain = [...rowOf(stripOf({}), 24)];
  expect(plain[1]).toBeLessThan(plain[8]);
  expect([...rowOf(stripOf({ ink: WHITE, ground: [255, 130, 0] }), 24)]).toEqual(
    plain.map((value) => expect.closeTo(value)),
  );
});

test('a band is fitted round its ink, with more room below for commas', () => {
  const { path, height } = surveyLine(strokes({ top: 30, bottom: 70 }), {
    ...BAND,
    height: 90,
  }).band;
  const above = 30 - (path[0].y - height / 2);
  const below = path[0].y + height / 2 - 70;
  expect(above).toBeGreaterThan(2);
  expect(below).toBeGreaterThan(above);
  expect(height).toBeLessThan(60);
});

test.each([9, 14])(
  'strokes %i pixels apart are counted, so that each gets the same room',
  (pitch) => {
    const { strokesAt } = surveyLine(strokes({ pitch }), { ...BAND, height: 64 });
    expect(1 / strokesAt(200)).toBeCloseTo(pitch, 0);
  },
);

test('letters that touch the edge of the picture are not drawn out beyond it', () => {
  const atTop = {
    path: [
      { x: 0, y: 14 },
      { x: 400, y: 14 },
    ],
    height: 48,
  };
  const strip = straighten(strokes({ top: 0, bottom: 28 }), atTop, 48, () => 1);
  expect(new Set(rowOf(strip, 5)).size).toBe(1);
});
