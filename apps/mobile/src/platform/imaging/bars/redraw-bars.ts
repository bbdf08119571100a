import { CHANNELS, type Picture } from '../picture';
import { findTurns } from '../turns';

/** In samples: about one digit to each side. */
const NEARBY = 60;
/** How far from its middle the edge of a bar may be put, as a share of the step in brightness. */
const MAX_SHIFT = 0.4;
/** The shortest symbol has 17 bars, of which blur may hide a few. */
const FEWEST = { turns: 26, noise: 0.1 };
const WHITE = 255;

/** Makes the bars, which fill the middle of a slice, run from 0 to 1. */
function normalise(slice: Float32Array): Float32Array {
  const middle = slice.subarray(slice.length / 3, (2 * slice.length) / 3);
  const [dark, light] = [Math.min(...middle), Math.max(...middle)];
  return slice.map((level) => (level - dark) / (light - dark));
}

function sharpen(
  levels: Float32Array,
  { blur, gain }: { blur: number; gain: number },
): Float32Array {
  return levels.map(
    (own, at) => own + gain * (2 * own - (levels[at - blur] ?? own) - (levels[at + blur] ?? own)),
  );
}

function meanAround(levels: Float32Array, at: number): number {
  const nearby = levels.subarray(Math.max(0, at - NEARBY), at + NEARBY);
  return nearby.reduce((total, level) => total + level) / nearby.length;
}

/** Makes a black bar of each dip deeper than `noise`, even one that blur or glare has left pale. */
function blackenDips(levels: Float32Array, { noise }: { noise: number }): Float32Array {
  const bars = new Float32Array(levels.length).fill(1);
  const turns = findTurns(levels, noise);
  for (let turn = 1; turn + 1 < turns.length; turn += 2) {
    const [before = 0, dip = 0, after = 0] = turns.slice(turn - 1, turn + 2);
    const mean = meanAround(levels, dip);
    // Half way up its own step a blurred thin bar is too wide, and at the mean it is too thin.
    const edgeTowards = (peak: number) => {
      const dark = levels[dip] ?? 0;
      const step = (levels[peak] ?? 0) - dark;
      const shift = ((mean - dark) / step - 0.5) / 2;
      const edge = dark + step * (0.5 + Math.max(-MAX_SHIFT, Math.min(MAX_SHIFT, shift)));
      let at = dip;
      while ((levels[at] ?? edge) < edge) at += Math.sign(peak - dip);
      return at;
    };
    bars.fill(0, edgeTowards(before) + 1, edgeTowards(after));
  }
  return bars;
}

/**
 * Draws the brightness across a barcode several times, each row undoing another kind of harm.
 * Null when it has too few stripes to be one.
 */
export function redrawBars(slice: Float32Array): Picture | null {
  const plain = normalise(slice);
  if (findTurns(plain, FEWEST.noise).length < FEWEST.turns) return null;

  const sharp = sharpen(plain, { blur: 4, gain: 1 });
  const rows = [
    plain,
    blackenDips(plain, { noise: 0.04 }),
    blackenDips(plain, { noise: 0.1 }),
    blackenDips(sharpen(plain, { blur: 3, gain: 1 }), { noise: 0.25 }),
    blackenDips(sharp, { noise: 0.25 }),
    sharp,
    sharpen(plain, { blur: 5, gain: 2 }),
  ];
  const data = new Uint8ClampedArray(rows.length * slice.length * CHANNELS);
  let red = 0;
  for (const row of rows) {
    for (let at = 0; at < row.length; at++, red += CHANNELS) {
      data[red] = data[red + 1] = data[red + 2] = WHITE * (row[at] ?? 0);
    }
  }
  return { data, width: slice.length, height: rows.length };
}
