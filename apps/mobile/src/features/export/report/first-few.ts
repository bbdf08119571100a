/** Keeps the summary to a page. Past `most` items, the last place says how many are left out. */
export function firstFew<Item>(
  items: Item[],
  most: number,
  textOf: (item: Item) => string,
): string[] {
  if (items.length <= most) return items.map(textOf);
  return [...items.slice(0, most - 1).map(textOf), `and ${items.length - most + 1} more`];
}
