import { z } from 'zod';

/** One field of a record: when it was last set, and to what. */
export type Cell = [stamp: number, value: unknown];
export type Cells = Record<string, Cell>;

export const cellsSchema: z.ZodType<Cells, Cells> = z.record(
  z.string(),
  z.tuple([z.int().min(0), z.unknown()]),
);

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Equal stamps go by value, so that every copy picks the same winner in any order of arrival. */
function beats([stamp, value]: Cell, rival: Cell | undefined): boolean {
  if (!rival) return true;
  const [rivalStamp, rivalValue] = rival;
  if (stamp !== rivalStamp) return stamp > rivalStamp;
  return JSON.stringify(value) > JSON.stringify(rivalValue);
}

/**
 * The one merge, for the server and every device: the last write wins for each field, and a delete
 * (null) is final. Returns `known` itself when `incoming` adds nothing to it.
 */
export function mergeCells(known: Cells | null, incoming: Cells | null): Cells | null {
  if (known === null || incoming === null) return null;
  const winners = Object.entries(incoming).filter(([name, cell]) => beats(cell, known[name]));
  return winners.length === 0 ? known : { ...known, ...Object.fromEntries(winners) };
}
