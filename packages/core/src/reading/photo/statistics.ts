export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Zero for no values. */
export function mean(values: number[]): number {
  return sum(values) / Math.max(1, values.length);
}

/** Zero for no values. */
export function median(values: number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1] ?? 0;
}

/** The first of the items with the lowest measure. */
export function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item | null {
  let least: { item: Item; value: number } | null = null;
  for (const item of items) {
    const value = measure(item);
    if (!least || value < least.value) least = { item, value };
  }
  return least?.item ?? null;
}
