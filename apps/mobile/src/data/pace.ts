import type { OnProgress } from './progress';

const LONGEST_STRETCH_MS = 40;

/** Long work awaits this between its steps, saying how far it has come, from 0 to 1. */
export type Pace = (fraction: number) => Promise<void>;

/** Lets the screen draw and take taps whenever the work has held it for a few frames. */
export function createPace(onProgress?: OnProgress): Pace {
  let resumedAt = performance.now();
  return async (fraction) => {
    if (performance.now() - resumedAt < LONGEST_STRETCH_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = performance.now();
  };
}

/** For a step that takes the work from one fraction to another. */
export function partOf(pace: Pace, from: number, to: number): Pace {
  return (fraction) => pace(from + fraction * (to - from));
}
