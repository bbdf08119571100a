import { keyOf, type RecordKey } from '@pfs/core/sync/synced-record';
import type { Clock, Signal } from '../../ports/device';
import type { HouseholdCopy } from '../database/household-copy';
import type { Announce, HouseholdData, Records } from '../household-data';
import { readProgress } from '../sync/progress';
import { listHeldDeletes, makeDeletesFinal, undoHeldDelete } from './deletes';
import { createRecordReads } from './record-reads';
import { topicsOf } from './topics';
import { applyWrite, checkChanges, needsPro, type Write } from './write-records';

/** Outlasts the notice that offers Undo. */
export const UNDO_WINDOW_MS = 8000;

interface RecordsOptions {
  copy: HouseholdCopy;
  userId: string;
  clock: Clock;
  pro: Signal;
  announce: Announce;
  onChange: HouseholdData['onChange'];
  onOutboxChange: () => Promise<void>;
}

interface OwnedRecords extends Records {
  stop: () => void;
}

export function createRecords(options: RecordsOptions): OwnedRecords {
  const { copy, userId, clock, pro, announce, onOutboxChange } = options;
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();

  async function settle(keys: RecordKey[]): Promise<void> {
    if (keys.length === 0) return;
    await copy.transaction((rows) => makeDeletesFinal(rows, keys));
    announce(topicsOf([], keys));
    await onOutboxChange();
  }

  function settleLater(key: RecordKey): void {
    clearTimeout(undoTimers.get(keyOf(key)));
    // If this fails the delete stays held, and is settled at the next start or refresh.
    const timer = setTimeout(() => void settle([key]).catch(() => undefined), UNDO_WINDOW_MS);
    undoTimers.set(keyOf(key), timer);
  }

  function commit(write: Write) {
    return copy.transaction(async (rows) => {
      const { clockOffsetMs } = await readProgress(rows);
      return applyWrite(rows, write, { userId, now: clock.now() + clockOffsetMs });
    });
  }

  return {
    ...createRecordReads(copy, options.onChange),
    async write(changes) {
      const write = checkChanges(changes);
      if (needsPro(write) && !pro.get()) return 'pro-needed';
      const outcome = await commit(write).catch(() => 'storage-failed' as const);
      if (outcome !== 'saved') return outcome;
      write.deletes.forEach(settleLater);
      announce(topicsOf(write.edits, write.deletes));
      await onOutboxChange();
      return outcome;
    },
    async undoDelete(type, id) {
      const undone = await undoHeldDelete(copy, { type, id });
      if (undone) announce(topicsOf([], [{ type, id }]));
      return undone;
    },
    settleDeletes: async () => settle(await listHeldDeletes(copy)),
    stop: () => undoTimers.forEach((timer) => clearTimeout(timer)),
  };
}
