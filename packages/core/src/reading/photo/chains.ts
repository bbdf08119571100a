/**
 * Links items into chains, the closest pairs first, so that each has at most one item before it and
 * one after. `distance` is null where the second item can't follow the first.
 */
export function linkChains<Item>(
  items: Item[],
  distance: (item: Item, next: Item) => number | null,
): [Item, ...Item[]][] {
  const links: { item: Item; next: Item; length: number }[] = [];
  for (const item of items) {
    for (const next of items) {
      const length = item === next ? null : distance(item, next);
      if (length !== null) links.push({ item, next, length });
    }
  }
  links.sort((first, second) => first.length - second.length);

  const chainOf = new Map(items.map((item): [Item, [Item, ...Item[]]] => [item, [item]]));
  for (const { item, next } of links) {
    const [head, tail] = [chainOf.get(item), chainOf.get(next)];
    if (!head || head === tail || head[head.length - 1] !== item || tail?.[0] !== next) continue;
    head.push(...tail);
    for (const moved of tail) chainOf.set(moved, head);
  }
  return [...new Set(chainOf.values())];
}
