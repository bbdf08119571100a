/** Groups neighbours for as long as each continues the one before. */
export function splitIntoRuns<Item>(
  items: Item[],
  continues: (last: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const last = run?.at(-1);
    if (run && last !== undefined && continues(last, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
