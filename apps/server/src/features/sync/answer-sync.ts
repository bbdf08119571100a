import type { SyncReply, SyncRequest } from '@pfs/core/api/sync';
import { isAhead, latestStamp } from '@pfs/core/sync/stamps';
import { byKey, RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { admit, signedOut, type Member } from '../../http/access';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { lockHouseholds } from '../households/households';
import { cascadeOf } from './cascade';
import { tryCommit } from './commit';
import { countErased } from './erase-user-content';
import { judgeEdits } from './judge-edits';
import { readNotices } from './notices';
import { pullPage } from './pull';
import { readState, type SyncState } from './read-state';
import { onPool, within, type Run } from './statements';

interface SyncCall {
  request: SyncRequest;
  caller: Member;
  state: SyncState;
}

export function checkHousehold(caller: Member, householdId: string): void {
  if (caller.householdId !== householdId) {
    throw new Refused('not-a-member', 'You are not in that household.');
  }
}

/** Null when the household changed after `state` was read, in which case nothing was written. */
async function tryAnswer(
  { clock, keys }: Context,
  run: Run,
  call: SyncCall,
): Promise<SyncReply | null> {
  const { caller, state } = call;
  const { householdId, cursor, edits } = call.request;
  checkHousehold(caller, householdId);
  if (cursor && (state.cursorCopy ?? cursor.copy) < (state.head?.copy ?? 0))
    return { status: 'erased' };
  if (cursor && state.cursorCopy === null) return { status: 'restored' };

  // A household's time never runs backwards, even if this server's clock does.
  const serverTime = Math.max(clock.now(), state.head?.highestStamp ?? 0);
  if (edits.some(({ cells }) => isAhead(latestStamp(cells), serverTime))) {
    return { status: 'clock-ahead', serverTime };
  }

  const { accepted, revisions, refused, erasedCount } = judgeEdits(edits, state, caller);
  let { head } = state;
  let after = cursor?.version ?? 0;
  if (revisions.length > 0) {
    const cascade = await cascadeOf(run, householdId, revisions);
    const lacksOnlyOwnEdits = after === (head?.lastVersion ?? 0) && cascade.length === 0;
    const commit = { householdId, head, revisions: [...revisions, ...cascade] };
    head = await tryCommit(run, { ...commit, memberId: caller.userId });
    if (!head) return null;
    await countErased(run, householdId, erasedCount);
    if (lacksOnlyOwnEdits) after = head.lastVersion;
  }

  const upTo = head?.lastVersion ?? 0;
  const { records, version } = await pullPage(run, caller, { after, upTo });
  const unheardCommits = { after: cursor?.commit ?? 0, upTo: state.head?.number ?? 0 };
  return {
    status: 'page',
    format: RECORD_FORMAT,
    serverTime,
    pro: caller.entitled,
    records: [...byKey([...accepted, ...records]).values()],
    refused,
    cursor: head && { version, commit: head.number, tag: head.tag, copy: head.copy },
    more: version < upTo,
    ...(await readNotices(run, keys, { householdId, ...unheardCommits })),
  };
}

function answerUnderLock(context: Context, { request, caller }: SyncCall): Promise<SyncReply> {
  return context.db.transaction().execute(async (transaction) => {
    await lockHouseholds(transaction, [caller.householdId]);
    const run = within(transaction);
    const state = await readState(run, caller.sessionId, request);
    if (!state) throw signedOut();
    const member = admit(state, 'member', context.clock.now());
    const reply = await tryAnswer(context, run, { request, state, caller: member });
    if (!reply) throw new Error('The household changed while it was locked.');
    return reply;
  });
}

/** Members seldom write at the same moment, so the first try spends no round trips on locking. */
export async function answerSync(context: Context, call: SyncCall): Promise<SyncReply> {
  const reply = await tryAnswer(context, onPool(context.pool), call);
  return reply ?? answerUnderLock(context, call);
}
