import type { Day } from './schemas';

/** Keeps the order of `items`, both between days and within each. */
export function groupByDay<Item>(items: Item[], dayOfItem: (item: Item) => Day): [Day, Item[]][] {
  const byDay = new Map<Day, Item[]>();
  for (const item of items) {
    const day = dayOfItem(item);
    const group = byDay.get(day);
    if (group) group.push(item);
    else byDay.set(day, [item]);
  }
  return [...byDay];
}
