import { syncRecords, type SyncReply, type SyncRequest } from '@pfs/core/api/sync';
import { isSameValue } from '@pfs/core/sync/cells';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import type { ApiResult } from '../../ports/api';
import type { Rows } from '../database/household-copy';
import type { Announce } from '../household-data';
import { topicsOf } from '../records/topics';
import { applyPage } from './apply-page';
import { lowerFutureStamps, nextEdits, offerEverythingAgain } from './outbox';
import { readProgress, saveClockOffset } from './progress';
import { handInAllReceipts } from './receipts';
import { TRANSFER_TIMEOUT_MS, type ServerLink } from './server-link';

interface ExchangeOptions {
  push: boolean;
  signal: AbortSignal;
  announce: Announce;
  /** Called before everything is offered again. */
  onRestore: () => Promise<void>;
}

const CANCELLED = { ok: false, code: 'cancelled', message: 'Syncing was stopped.' } as const;
const STUCK = {
  ok: false,
  code: 'server-error',
  message: 'The server keeps asking for the same changes.',
} as const;

async function applyReply(rows: Rows, request: SyncRequest, reply: SyncReply, now: number) {
  if ('serverTime' in reply) await saveClockOffset(rows, reply.serverTime - now);
  if (reply.status === 'page') await applyPage(rows, reply, request.edits);
  if (reply.status === 'clock-ahead') await lowerFutureStamps(rows, reply.serverTime);
  if (reply.status === 'restored') await offerEverythingAgain(rows);
}

async function exchangePages(
  link: ServerLink,
  { push, signal, announce, onRestore }: ExchangeOptions,
): Promise<ApiResult<SyncReply>> {
  const { copy, api, clock, householdId } = link;
  let last: { request: SyncRequest; reply: SyncReply } | undefined;
  for (;;) {
    const edits = push ? await nextEdits(copy) : [];
    if (last?.reply.status === 'page' && !last.reply.more && edits.length === 0) {
      return { ok: true, value: last.reply };
    }
    const request: SyncRequest = {
      format: RECORD_FORMAT,
      householdId,
      cursor: (await readProgress(copy)).cursor,
      edits,
    };
    if (signal.aborted) return CANCELLED;
    if (isSameValue(request, last?.request)) return STUCK;

    // Without a cursor nothing shows that the server remembers who has left.
    const failure = request.cursor === null && (await handInAllReceipts(link, signal));
    if (failure) return { ...failure, ok: false };

    const result = await api.call(syncRecords, request, { signal, timeoutMs: TRANSFER_TIMEOUT_MS });
    if (signal.aborted) return CANCELLED;
    if (!result.ok || result.value.status === 'erased') return result;

    const reply = result.value;
    const now = clock.now();
    if (reply.status === 'restored') await onRestore();
    await copy.transaction((rows) => applyReply(rows, request, reply, now));
    if (reply.status === 'page') {
      const deleted = reply.records.filter(({ cells }) => !cells);
      announce(topicsOf([...reply.records, ...reply.refused], deleted));
    }
    last = { request, reply };
  }
}

/** Goes on until neither side has more to give, or the cloud copy proves to be deleted. */
export function exchangeRecords(
  link: ServerLink,
  options: ExchangeOptions,
): Promise<ApiResult<SyncReply>> {
  // Screens that read again after every page would take longer than the pages. Pets show at once.
  const changed = new Set<string>();
  function flush(): void {
    options.announce([...changed]);
    changed.clear();
  }
  function announce(topicNames: string[]): void {
    topicNames.forEach((name) => changed.add(name));
    if (changed.has('pet')) flush();
  }
  return exchangePages(link, { ...options, announce }).finally(flush);
}
