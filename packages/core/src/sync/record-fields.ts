import { petSchema } from '../pets/pet';
import { isSameValue, type Cells } from './cells';
import {
  isRecordType,
  RECORD_TYPES,
  type Fields,
  type RecordIndex,
  type RecordType,
} from './record-types';

/**
 * Each sensitivity is a field of its own, holding the tag or null. As one list, a member's offline
 * edit would erase the allergy that another has just added.
 */
const TAG_PREFIX = 'sensitivity:';

/** Throws on fields that break the type's schema: forms check them first. */
export function toValues<T extends RecordType>(
  type: T,
  fields: Fields<T>,
): Record<string, unknown> {
  if (type !== 'pet') return RECORD_TYPES[type].schema.parse(fields);
  const { sensitivities, ...rest } = petSchema.parse(fields);
  const tags = sensitivities.map((tag) => [TAG_PREFIX + tag.toLowerCase(), tag] as const);
  return { ...rest, ...Object.fromEntries(tags) };
}

export function changedValues<T extends RecordType>(
  type: T,
  before: Fields<T>,
  after: Partial<Fields<T>>,
): Record<string, unknown> {
  const old = toValues(type, before);
  const removed = Object.fromEntries(Object.keys(old).map((name) => [name, null]));
  const values = { ...removed, ...toValues(type, { ...before, ...after }) };
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isSameValue(value, old[name])),
  );
}

/** Null when the cells are no valid record to this version of the app. */
export function toFields<T extends RecordType>(type: T, cells: Cells): Fields<T> | null {
  const values: Record<string, unknown> = {};
  const sensitivities: unknown[] = [];
  for (const [name, [, value]] of Object.entries(cells)) {
    if (!name.startsWith(TAG_PREFIX)) values[name] = value;
    else if (value !== null) sensitivities.push(value);
  }
  if (type === 'pet') values.sensitivities = sensitivities;
  return RECORD_TYPES[type].schema.safeParse(values).data ?? null;
}

export function isFieldOf(type: RecordType, name: string): boolean {
  if (name.startsWith(TAG_PREFIX)) return type === 'pet';
  return name !== 'sensitivities' && Object.hasOwn(RECORD_TYPES[type].schema.shape, name);
}

/** Null for a deleted record, and for one that this version of the app can't read. */
export function indexOf(type: string, cells: Cells | null): RecordIndex | null {
  return cells && isRecordType(type) ? readIndex(type, cells) : null;
}

function readIndex<T extends RecordType>(type: T, cells: Cells): RecordIndex | null {
  const fields = toFields(type, cells);
  return fields && RECORD_TYPES[type].index(fields);
}
