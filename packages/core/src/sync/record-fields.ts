import { differences, type CellLayout, type Values } from './cell-layouts';
import type { Cells } from './cells';
import {
  isRecordType,
  RECORD_TYPES,
  type Fields,
  type RecordIndex,
  type RecordType,
} from './record-types';
import { stampEdit } from './stamps';

function layoutsOf(type: RecordType): Partial<Record<string, CellLayout<unknown>>> {
  return RECORD_TYPES[type].cells ?? {};
}

/** Throws on fields that break the type's schema: forms check them first. */
function checked<T extends RecordType>(type: T, fields: Fields<T>): Values {
  return RECORD_TYPES[type].schema.parse(fields);
}

function joined(parts: Values[]): Values {
  return Object.fromEntries(parts.flatMap((values) => Object.entries(values)));
}

export function toValues<T extends RecordType>(type: T, fields: Fields<T>): Values {
  return joined(
    Object.entries(checked(type, fields)).map(
      ([field, value]) => layoutsOf(type)[field]?.create(value, field) ?? { [field]: value },
    ),
  );
}

export function changedValues<T extends RecordType>(
  type: T,
  before: Fields<T>,
  after: Partial<Fields<T>>,
): Values {
  const old = checked(type, before);
  return joined(
    Object.entries(checked(type, { ...before, ...after })).map(
      ([field, value]) =>
        layoutsOf(type)[field]?.change(old[field], value, field) ??
        differences({ [field]: old[field] }, { [field]: value }),
    ),
  );
}

/** The fields that the cells spell, not yet checked against the schema. */
export function rawFields(type: RecordType, cells: Cells): Values {
  const fields: Values = {};
  const further = new Map<string, Map<string, unknown>>();
  for (const [name, [, value]] of Object.entries(cells)) {
    const colon = name.indexOf(':');
    if (colon === -1) {
      if (isCellOf(type, name)) fields[name] = value;
      continue;
    }
    const prefix = name.slice(0, colon);
    further.set(
      prefix,
      (further.get(prefix) ?? new Map<string, unknown>()).set(name.slice(colon + 1), value),
    );
  }
  for (const [field, layout] of Object.entries(layoutsOf(type))) {
    if (layout) fields[field] = layout.read(fields[field], further.get(layout.prefix) ?? new Map());
  }
  return fields;
}

/** Null when the cells are no valid record to this version. */
export function toFields<T extends RecordType>(type: T, cells: Cells): Fields<T> | null {
  return RECORD_TYPES[type].schema.safeParse(rawFields(type, cells)).data ?? null;
}

/** What a record becomes when an edit that was made against an older state of it is saved. */
export function withChange<T extends RecordType>(
  type: T,
  current: Fields<T>,
  { before, after }: { before: Fields<T>; after: Fields<T> },
): Fields<T> {
  const values = { ...toValues(type, current), ...changedValues(type, before, after) };
  return RECORD_TYPES[type].schema.parse(rawFields(type, stampEdit({}, values, 0)));
}

export function isCellOf(type: RecordType, name: string): boolean {
  return (
    Object.hasOwn(RECORD_TYPES[type].schema.shape, name) ||
    Object.values(layoutsOf(type)).some((layout) => name.startsWith(`${layout?.prefix}:`))
  );
}

/** Null for a deleted record, and for one that this version can't read. */
export function indexOf(type: string, cells: Cells | null): RecordIndex | null {
  return cells && isRecordType(type) ? readIndex(type, cells) : null;
}

function readIndex<T extends RecordType>(type: T, cells: Cells): RecordIndex | null {
  const fields = toFields(type, cells);
  return fields && RECORD_TYPES[type].index(fields);
}
