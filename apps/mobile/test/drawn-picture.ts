import type { Picture } from '../src/platform/imaging/picture';

export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];

export function drawPicture(
  width: number,
  height: number,
  colourAt: (x: number, y: number) => number[],
): Picture {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    data.set(colourAt(pixel % width, Math.floor(pixel / width)), pixel * 4);
  }
  return { data, width, height };
}
