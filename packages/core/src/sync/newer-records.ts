import { z } from 'zod';
import type { Values } from './cell-layouts';
import type { Cells } from './cells';
import { isCellOf, rawFields } from './record-fields';
import { RECORD_TYPES, type Fields, type RecordType } from './record-types';
import { isBlank } from './stamps';

const MOST_REPAIRS = 50;

export interface ReadRecord<T extends RecordType> {
  fields: Fields<T>;
  needsUpdate: boolean;
}

const containerSchema = z.record(z.string(), z.unknown());

/** Puts the stand-in at the path, or else drops the innermost list's item. Undefined if neither can be done. */
function repaired(value: unknown, [step, ...rest]: PropertyKey[], standIn: unknown): unknown {
  if (step === undefined) return standIn;
  if (Array.isArray(value)) {
    return value.flatMap((item: unknown, index) =>
      index === step ? (repaired(item, rest, standIn) ?? []) : [item],
    );
  }
  const fields = containerSchema.safeParse(value).data;
  const inner = repaired(fields?.[String(step)], rest, standIn);
  return inner === undefined ? undefined : { ...fields, [step]: inner };
}

/**
 * Reads as much as this version can of a record that a newer one may have written, since hiding a
 * pet would hide its Avoid. Null when too little of it makes sense.
 */
export function readRecord<T extends RecordType>(type: T, cells: Cells): ReadRecord<T> | null {
  const { schema } = RECORD_TYPES[type];
  const standIns: Values = RECORD_TYPES[type].standIns ?? {};
  const hasUnknownCell = Object.entries(cells).some(
    ([name, [, value]]) => !isCellOf(type, name) && !isBlank(value),
  );

  let fields: unknown = rawFields(type, cells);
  for (let repairs = 0; repairs <= MOST_REPAIRS && fields !== undefined; repairs++) {
    const { data, error } = schema.safeParse(fields);
    if (data) return { fields: data, needsUpdate: hasUnknownCell || repairs > 0 };
    const path = error?.issues[0]?.path ?? [];
    fields = repaired(fields, path, standIns[path.join('.')]);
  }
  return null;
}
