import { isSameValue } from './cells';

/** Cell values by name. A field's own cell has its name, and each further one is `prefix:…`. */
export type Values = Record<string, unknown>;

/** How a field becomes several cells, so that edits to different things in it both survive. */
export interface CellLayout<Value> {
  prefix: string;
  /** `field` is the name of the field's own cell. */
  create(value: Value, field: string): Values;
  change(before: Value, after: Value, field: string): Values;
  /** `further` is by what follows the prefix. The record's schema checks the result. */
  read(own: unknown, further: ReadonlyMap<string, unknown>): unknown;
}

export function differences(before: Values, after: Values): Values {
  const removed = Object.fromEntries(Object.keys(before).map((name) => [name, null]));
  const values = Object.entries({ ...removed, ...after });
  return Object.fromEntries(values.filter(([name, value]) => !isSameValue(value, before[name])));
}

/** A cell for each member, holding it or, once it is removed, null. */
export function set<Member>(
  prefix: string,
  keyOf: (member: Member) => string,
): CellLayout<Member[]> {
  const create = (members: Member[]) =>
    Object.fromEntries(members.map((member) => [`${prefix}:${keyOf(member)}`, member]));
  return {
    prefix,
    create,
    change: (before, after) => differences(create(before), create(after)),
    read: (_own, further) => [...further.values()].filter((member) => member !== null),
  };
}

export interface ItemOptions<Item> {
  /** Also given items as they are stored, which a newer app or a faulty one may have written. */
  keyOf: (item: unknown) => string;
  /** What can be edited. Each has a cell under its item's key, so it can never land on another item. */
  parts: (keyof Item & string)[];
  pack: (item: Item) => object;
}

function partsOf<Item>(name: string, item: Item, { parts }: ItemOptions<Item>): Values {
  return Object.fromEntries(parts.map((part) => [`${name}:${part}`, item[part]]));
}

function withParts<Item>(
  key: string,
  item: unknown,
  further: ReadonlyMap<string, unknown>,
  { parts }: ItemOptions<Item>,
): unknown {
  const edited = parts.filter((part) => further.has(`${key}:${part}`));
  return Object.assign(
    {},
    item,
    Object.fromEntries(edited.map((part) => [part, further.get(`${key}:${part}`)])),
  );
}

/** One item or none. Its own cell changes only when another item takes its place. */
export function keyedItem<Item>(
  prefix: string,
  options: ItemOptions<Item>,
): CellLayout<Item | null> {
  const { keyOf, pack } = options;
  const create = (item: Item | null, field: string) => ({ [field]: item && pack(item) });
  const parts = (item: Item) => partsOf(`${prefix}:${keyOf(item)}`, item, options);
  return {
    prefix,
    create,
    change(before, after, field) {
      if (before && after && keyOf(before) === keyOf(after))
        return differences(parts(before), parts(after));
      return before || after ? { ...create(after, field), ...(after && parts(after)) } : {};
    },
    read: (own, further) => (own ? withParts(keyOf(own), own, further, options) : null),
  };
}

/** The list as it was created, then a cell for each item since added (`[place, item]`) or removed. */
export function keyedList<Item>(prefix: string, options: ItemOptions<Item>): CellLayout<Item[]> {
  const { keyOf, pack } = options;

  function byKey<Each>(items: Each[]): Map<string, [place: number, item: Each]> {
    const keyed = new Map<string, [number, Each]>();
    items.forEach((item, place) => {
      let key = keyOf(item);
      while (keyed.has(key)) key += '+';
      keyed.set(key, [place, item]);
    });
    return keyed;
  }

  return {
    prefix,
    create: (items, field) => ({ [field]: items.map(pack) }),
    change(before, after) {
      const [old, edited] = [byKey(before), byKey(after)];
      const values: Values = {};
      for (const key of old.keys()) if (!edited.has(key)) values[`${prefix}:${key}`] = null;
      for (const [key, [place, item]] of edited) {
        const name = `${prefix}:${key}`;
        const [, earlier] = old.get(key) ?? [];
        if (!earlier) values[name] = [place, pack(item)];
        Object.assign(
          values,
          differences(earlier ? partsOf(name, earlier, options) : {}, partsOf(name, item, options)),
        );
      }
      return values;
    },
    read(own, further) {
      if (further.size === 0 || !Array.isArray(own)) return own;
      const placed = byKey<unknown>(own);
      for (const [key, value] of further) {
        if (key.includes(':')) continue;
        if (Array.isArray(value)) placed.set(key, [Number(value[0]) + 0.5, value[1]]);
        else placed.delete(key);
      }
      return [...placed]
        .sort(
          ([key, [place]], [otherKey, [otherPlace]]) =>
            place - otherPlace || (key < otherKey ? -1 : 1),
        )
        .map(([key, [, item]]) => withParts(key, item, further, options));
    },
  };
}
