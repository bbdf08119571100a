import { deleteCloudCopy, syncRecords } from '@pfs/core/api/sync';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { answerSync, checkHousehold } from './answer-sync';
import { appendNewRecords } from './append-new-records';
import { eraseCloudCopy } from './erase-cloud-copy';
import { readState } from './read-state';
import { onPool } from './statements';
import { isHeavySync } from './weigh-sync';

export function mountSyncRoutes(api: Api, context: Context): void {
  const run = onPool(context.pool);

  api.mountWithRead(
    syncRecords,
    (sessionId, request, lane) => readState(run, sessionId, request, lane),
    ({ input, caller, row }) => answerSync(context, { request: input, caller, state: row }),
    {
      isHeavy: (request, state) => isHeavySync(run, request, state),
      shortcut: (sessionId, request) =>
        appendNewRecords(run, { sessionId, now: context.clock.now() }, request),
    },
  );

  api.mount(deleteCloudCopy, async ({ input, caller }) => {
    checkHousehold(caller, input.householdId);
    await eraseCloudCopy(context, caller);
    return {};
  });
}
