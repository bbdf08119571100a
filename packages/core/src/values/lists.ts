export function unique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Keeps the first with each key. */
export function uniqueBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

/** Keeps the first of each kind. */
export function uniqueWith<Item>(
  items: readonly Item[],
  isSame: (first: Item, second: Item) => boolean,
): Item[] {
  return items.filter(
    (item, index) => items.findIndex((other) => other === item || isSame(other, item)) === index,
  );
}

/** The id settles a tie, so that every device gives the same order. */
export function oldestFirst<Item extends { id: string; at: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) => first.at - second.at || (first.id < second.id ? -1 : 1),
  );
}
