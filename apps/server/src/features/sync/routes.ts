import { deleteCloudCopy, syncRecords } from '@pfs/core/api/sync';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { answerSync, checkHousehold } from './answer-sync';
import { eraseCloudCopy } from './erase-cloud-copy';
import { readState } from './read-state';
import { onPool } from './statements';

export function mountSyncRoutes(api: Api, context: Context): void {
  api.mountWithRead(
    syncRecords,
    (sessionId, request) => readState(onPool(context.pool), sessionId, request),
    ({ input, caller, row }) => answerSync(context, { request: input, caller, state: row }),
  );

  api.mount(deleteCloudCopy, async ({ input, caller }) => {
    checkHousehold(caller, input.householdId);
    await eraseCloudCopy(context, caller);
    return {};
  });
}
