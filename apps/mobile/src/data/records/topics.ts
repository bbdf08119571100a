import { isRecordType, RECORD_TYPES } from '@pfs/core/sync/record-types';
import type { RecordKey } from '@pfs/core/sync/synced-record';

export const EVERY_RECORD_TYPE = Object.keys(RECORD_TYPES).filter(isRecordType);

/** A pet's delete hides records of every type, and an unknown type could bear on any. */
export function topicsOf(edited: RecordKey[], deleted: RecordKey[]): string[] {
  if (deleted.some(({ type }) => type === 'pet') || !edited.every(({ type }) => isRecordType(type)))
    return EVERY_RECORD_TYPE;
  return [...edited, ...deleted].map(({ type }) => type);
}
