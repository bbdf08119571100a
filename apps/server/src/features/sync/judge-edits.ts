import type { RefusedEdit } from '@pfs/core/api/sync';
import { mergeCells } from '@pfs/core/sync/cells';
import { indexOf, isCellOf } from '@pfs/core/sync/record-fields';
import { isRecordType, RECORD_TYPES, type RecordType } from '@pfs/core/sync/record-types';
import { MAX_RECORD_CHARS, type SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Member } from '../../http/access';
import type { Revision } from './commit';
import { erasedAmong } from './late-erasures';
import type { SyncState, Target } from './read-state';
import { bytesOf, fromRow, isPrivate, toColumns, tombstoneOf } from './record-rows';

export const MAX_HOUSEHOLD_BYTES = 500_000_000;

export interface Judgement {
  /** The server's copy of each record whose edit it took, changed by it or not. */
  accepted: SyncedRecord[];
  revisions: Revision[];
  refused: RefusedEdit[];
  /** How many became deletes because their author has deleted their account. */
  erasedCount: number;
}

/** A device offers other members' records too, after a restore or a move to another household. */
function asNewRecord(type: RecordType, edit: SyncedRecord, target: Target, userId: string) {
  if (!edit.cells) return tombstoneOf({ ...edit, authorId: userId });
  if (isPrivate(type)) return { ...edit, authorId: userId };
  return target.claimedAuthor === 'exists' ? edit : { ...edit, authorId: null };
}

/** Gives `stored` itself when the edit adds nothing. */
function judge(
  edit: SyncedRecord,
  { target, stored }: { target: Target; stored: SyncedRecord | null },
  { userId, entitled }: Member,
  deletedPetIds: Set<string>,
): Pick<Revision, 'record' | 'columns'> | RefusedEdit['reason'] {
  const { type } = edit;
  if (!isRecordType(type)) return 'rejected';
  if (stored && isPrivate(type) && stored.authorId !== userId) return 'rejected';

  const merged = stored
    ? { ...stored, cells: mergeCells(stored.cells, edit.cells) }
    : asNewRecord(type, edit, target, userId);
  if (stored && merged.cells === stored.cells) return { record: stored };
  if (!merged.cells) return { record: tombstoneOf(merged) };

  const index = indexOf(type, merged.cells);
  if (!index || !Object.keys(merged.cells).every((name) => isCellOf(type, name))) return 'rejected';
  const columns = toColumns(merged, index);
  if (columns.cells && columns.cells.length > MAX_RECORD_CHARS) return 'rejected';
  if (index.petId && deletedPetIds.has(index.petId)) return { record: tombstoneOf(merged) };
  return entitled || RECORD_TYPES[type].free ? { record: merged, columns } : 'pro-needed';
}

export function deletedPetsIn(records: SyncedRecord[]): string[] {
  return records.filter(({ type, cells }) => type === 'pet' && !cells).map(({ id }) => id);
}

export function judgeEdits(
  edits: SyncedRecord[],
  state: Pick<SyncState, 'head' | 'targets'>,
  caller: Member,
): Judgement {
  const judgement: Judgement = { accepted: [], revisions: [], refused: [], erasedCount: 0 };
  const { accepted, revisions, refused } = judgement;
  const erased = erasedAmong(edits, state.targets);
  const deletedPetIds = new Set([
    ...(state.targets ?? []).flatMap((target) => target.deletedPetIds),
    ...deletedPetsIn(edits),
  ]);
  let freeBytes = MAX_HOUSEHOLD_BYTES - (state.head?.storedBytes ?? 0);

  for (const [place, edit] of edits.entries()) {
    const target = state.targets?.[place];
    if (!target) break;
    const { type, id } = edit;
    const stored = target.isStored ? fromRow({ ...target, type, id }) : null;
    const offered = erased.has(edit) ? tombstoneOf(edit) : edit;
    const outcome = judge(offered, { target, stored }, caller, deletedPetIds);
    if (typeof outcome === 'string') {
      refused.push({ type, id, reason: outcome });
      continue;
    }

    const { record, columns = toColumns(record) } = outcome;
    const replacedBytes = stored ? bytesOf(target.cells) : 0;
    const addedBytes = bytesOf(columns.cells) - replacedBytes;
    if (addedBytes > Math.max(freeBytes, 0)) {
      refused.push({ type, id, reason: 'rejected' });
      continue;
    }
    freeBytes -= addedBytes;
    accepted.push(record);
    if (erased.has(edit)) judgement.erasedCount += 1;
    if (record !== stored) revisions.push({ record, columns, replacedBytes });
  }
  return judgement;
}
