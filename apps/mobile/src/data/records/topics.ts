import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import type { RecordKey } from '@pfs/core/sync/synced-record';

export const EVERY_RECORD_TYPE = Object.keys(RECORD_TYPES);

/** A pet's delete hides records of every type. */
export function topicsOf(edited: RecordKey[], deleted: RecordKey[]): string[] {
  if (deleted.some(({ type }) => type === 'pet')) return EVERY_RECORD_TYPE;
  return [...edited, ...deleted].map(({ type }) => type);
}
