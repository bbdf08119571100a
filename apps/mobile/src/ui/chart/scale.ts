import type { Plot } from './plot';

type Span = [number, number];

const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 20];

export function fractionOf(value: number, [from, to]: Span): number {
  return from === to ? 0.5 : (value - from) / (to - from);
}

/** The smallest span around the values whose ends and middle are round numbers. */
function roundSpan(values: number[]): Span {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  // A steady weight would otherwise stretch a few grams over the whole height.
  const spread = Math.max(most - least, most / 20) || 2;
  const magnitude = 10 ** Math.floor(Math.log10(spread / 2));
  const from = Math.floor((least + most - spread) / 2 / magnitude) * magnitude;
  const start = least >= 0 ? Math.max(0, from) : from;
  const ends = ROUND_STEPS.map((step) => start + 2 * step * magnitude);
  return [start, ends.find((end) => end >= most && end - start >= spread) ?? most];
}

export function ySpanOf({ yRange, bars, line = [], target, band }: Plot): Span {
  const drawn = [bars, line, target, band?.upper, band?.lower];
  const values = drawn.flatMap<{ y: number }>((part) => part ?? []).map(({ y }) => y);
  return yRange ?? roundSpan(bars || values.length === 0 ? [0, ...values] : values);
}
