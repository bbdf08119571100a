import {
  type BarcodeSymbol,
  isTillCode,
  productCodeAmong,
  type ScannedCode,
} from '@pfs/core/food/barcode-symbols';
import { rotate } from '@pfs/core/reading/photo/geometry';
import type { Picture } from '../picture';
import { createSampler, type Sampler } from '../sampling';
import { type Bars, barsAround, findBars } from './find-bars';
import { redrawBars } from './redraw-bars';
import { decodePicture, decodeRows } from './zxing-decoders';

const CELLS_ALONG = { farOff: 56, closeUp: 18 };
const AGREEMENT = { minSlices: 3, minShare: 0.8 };
const SLICES = { count: 20, rowsEach: 4, width: 1200, quietZone: 0.4 };

function* placesToTry(picture: Picture): Generator<Bars> {
  yield* findBars(picture, CELLS_ALONG.farOff).slice(0, 3);
  yield* findBars(picture, CELLS_ALONG.closeUp).slice(0, 2);
}

/** The brightness across the bars at several heights. No two slices share a pixel. */
function slicesOf({ sample }: Sampler, { box, angle }: Bars): Float32Array[] {
  const count = Math.min(SLICES.count, Math.floor(box.height / 2));
  const rows = count * SLICES.rowsEach;
  const start = box.x - SLICES.quietZone * box.width;
  const spacing = ((1 + 2 * SLICES.quietZone) * box.width) / SLICES.width;
  const columns = Array.from({ length: SLICES.width }, (_, column) => ({
    top: rotate({ x: start + column * spacing, y: box.y }, angle),
    step: rotate({ x: 0, y: box.height / rows }, angle),
  }));
  const { data } = sample(columns, rows, spacing);
  const slices = Array.from({ length: count }, () => new Float32Array(SLICES.width));
  for (let row = 0; row < data.length / SLICES.width; row++) {
    const slice = slices[Math.floor(row / SLICES.rowsEach) % count] ?? [];
    for (let at = 0; at < SLICES.width; at++) {
      slice[at] = (slice[at] ?? 0) + (data[row * SLICES.width + at] ?? 0);
    }
  }
  return slices;
}

/**
 * One misreading in ten passes the check digit, and the same pixels mislead in the same way however
 * they are filtered. So only other parts of the bars can bear a reading out, and once they have
 * disputed it, no second look at those bars can.
 */
async function agreedSymbol(slices: Float32Array[], disputed: Set<string>) {
  const votes: BarcodeSymbol[] = [];
  for (const slice of slices) {
    const rows = redrawBars(slice);
    const symbols = rows ? await decodeRows(rows) : [];
    votes.push(...new Map(symbols.map((symbol) => [symbol.content, symbol])).values());
  }
  const needed = Math.max(AGREEMENT.minSlices, AGREEMENT.minShare * votes.length);
  const agreed = votes.find(
    ({ content }) => votes.filter((vote) => vote.content === content).length >= needed,
  );
  const contents = new Set(votes.map(({ content }) => content));
  if (!agreed && contents.size > 1) for (const content of contents) disputed.add(content);
  return agreed && !disputed.has(agreed.content) ? agreed : undefined;
}

async function* symbolsIn(picture: Picture): AsyncGenerator<BarcodeSymbol | undefined> {
  const sampler = createSampler(picture);
  const disputed = new Set<string>();
  const read = (bars: Bars) => agreedSymbol(slicesOf(sampler, bars), disputed);
  for (const bars of placesToTry(picture)) yield read(bars);
  for (const { position, ...symbol } of await decodePicture(picture)) {
    const correctsErrors = symbol.symbology === 'qr-code' || symbol.symbology === 'data-matrix';
    yield correctsErrors ? symbol : read(barsAround(position));
  }
}

export async function readProductCode(picture: Picture): Promise<ScannedCode | null> {
  const symbols: BarcodeSymbol[] = [];
  for await (const symbol of symbolsIn(picture)) {
    if (symbol) symbols.push(symbol);
    const code = productCodeAmong(symbols);
    if (code && isTillCode(code)) break;
  }
  return productCodeAmong(symbols);
}
