/** Ascending whole numbers as unbroken runs: 1, 2, 3, 7 gives 1 to 3 and 7 to 7. */
export function runsOf(numbers: number[]): { first: number; last: number }[] {
  const runs: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run && number <= run.last + 1) run.last = number;
    else runs.push({ first: number, last: number });
  }
  return runs;
}
