import { isSameValue, type Cell, type Cells } from './cells';

/** Room for the clocks of two servers to differ. */
export const CLOCK_TOLERANCE_MS = 2000;

export function latestStamp(cells: Cells | null): number {
  return Object.values(cells ?? {}).reduce((latest, [stamp]) => Math.max(latest, stamp), 0);
}

export function isBlank(value: unknown): boolean {
  return value === null || value === false || isSameValue(value, []);
}

/**
 * A field left blank is no choice yet, so it gets the lowest stamp. When two members each start a
 * pet's plan, the later one's blanks then can't erase what the other chose.
 */
export function stampNew(cells: Cells, values: Record<string, unknown>, now: number): Cells {
  const unchosen = mapToCells(values, (value) => [0, value]);
  const chosen = Object.entries(values).filter(([, value]) => !isBlank(value));
  return stampEdit({ ...unchosen, ...cells }, Object.fromEntries(chosen), now);
}

/** An edit outranks the value that it replaces, however slow this device's clock is. */
export function stampEdit(cells: Cells, values: Record<string, unknown>, now: number): Cells {
  const edited = mapToCells(values, (value, name) => {
    const [replacedStamp = 0] = cells[name] ?? [];
    return [Math.max(now, replacedStamp + 1), value];
  });
  return { ...cells, ...edited };
}

/** A stamp from the future would freeze its field until that time came. */
export function isAhead(stamp: number, serverTime: number): boolean {
  return stamp > serverTime + CLOCK_TOLERANCE_MS;
}

export function lowerStamps(cells: Cells, serverTime: number): Cells {
  return mapToCells(cells, ([stamp, value]) => [
    isAhead(stamp, serverTime) ? serverTime + 1 : stamp,
    value,
  ]);
}

function mapToCells<Value>(
  values: Record<string, Value>,
  toCell: (value: Value, name: string) => Cell,
): Cells {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, toCell(value, name)]),
  );
}
