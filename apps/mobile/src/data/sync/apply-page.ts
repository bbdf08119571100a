import type { SyncPage } from '@pfs/core/api/sync';
import { isSameValue, mergeCells } from '@pfs/core/sync/cells';
import { byKey, keyOf, type SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';
import { queueWantedPhotos } from '../photos/upload-queue';
import { findRecords, saveRecords, type LocalRecord } from '../records/record-rows';
import { keepLastLabels } from './keep-last-labels';
import { resendRefused } from './outbox';
import { saveCursor } from './progress';
import { keepReceipts } from './receipts';

/**
 * A record leaves the outbox only when the server's copy holds all that this one does. So an edit
 * made while a request was under way is never taken for sent.
 */
function reconcile(pulled: SyncedRecord, local: LocalRecord | undefined): LocalRecord {
  if (!local || local.state === 'synced') return { ...pulled, state: 'synced' };
  const cells = mergeCells(pulled.cells, local.cells);
  return { ...pulled, cells, state: cells === pulled.cells ? 'synced' : local.state };
}

export async function applyPage(rows: Rows, page: SyncPage, sent: SyncedRecord[]): Promise<void> {
  const local = await findRecords(rows, [...page.records, ...page.refused]);
  const sentByKey = byKey(sent);
  const changed = new Map<string, LocalRecord>();

  for (const refusal of page.refused) {
    const key = keyOf(refusal);
    const record = local.get(key);
    const isAsSent = record && isSameValue(record.cells, sentByKey.get(key)?.cells);
    if (isAsSent) changed.set(key, { ...record, state: refusal.reason });
  }
  for (const pulled of page.records) {
    const key = keyOf(pulled);
    changed.set(key, reconcile(pulled, changed.get(key) ?? local.get(key)));
  }
  await saveRecords(rows, [...changed.values()]);
  const deleted = page.records.flatMap(
    (pulled) => (!pulled.cells && local.get(keyOf(pulled))) || [],
  );
  await keepLastLabels(rows, deleted, page.serverTime);
  await keepReceipts(rows, page.receipts);
  await queueWantedPhotos(rows, page.wantedPhotoIds);
  await saveCursor(rows, page.cursor);

  // The server deletes the parked records of a deleted pet, with or without Pro.
  const deletesPet = page.records.some(({ type, cells }) => type === 'pet' && !cells);
  if (page.pro || deletesPet) await resendRefused(rows, 'pro-needed');
}
