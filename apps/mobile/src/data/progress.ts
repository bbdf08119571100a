export type OnProgress = (fraction: number) => void;

/** Gives a function to call with the size of each batch that is done. */
export function countingTo(total: number, onProgress?: OnProgress): (count: number) => void {
  let done = 0;
  return (count) => onProgress?.(Math.min(1, (done += count) / total));
}
