import { indexOf } from '@pfs/core/sync/record-fields';
import { isRecordType, RECORD_TYPES } from '@pfs/core/sync/record-types';
import type { SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Target } from './read-state';

function wouldHaveGone({ type, cells }: SyncedRecord, target: Target | undefined): boolean {
  if (!target || target.isStored || !cells) return false;
  if (!isRecordType(type) || RECORD_TYPES[type].belongsTo !== 'author') return false;
  if (target.claimedAuthor === 'account-leaving-records') return !indexOf(type, cells)?.petId;
  return target.claimedAuthor === 'account';
}

function newestWeighings(records: SyncedRecord[]): SyncedRecord[] {
  const oldestFirst = records
    .map((record) => ({ record, time: 0, ...indexOf(record.type, record.cells) }))
    .filter(({ record, kind }) => record.type === 'care' && kind === 'weight')
    .sort(
      (first, second) => first.time - second.time || (first.record.id < second.record.id ? -1 : 1),
    );
  return [...new Map(oldestFirst.map(({ petId, record }) => [petId, record])).values()];
}

/**
 * The offered records that would have gone with their author's account, had the server held them
 * then. A pet's newest weighing among them stays, since it may be the pet's weight.
 */
export function erasedAmong(edits: SyncedRecord[], targets: Target[] = []): Set<SyncedRecord> {
  const erased = edits.filter((edit, place) => wouldHaveGone(edit, targets[place]));
  const staying = erased.length > 0 ? newestWeighings(edits) : [];
  return new Set(erased.filter((edit) => !staying.includes(edit)));
}
