import type { SyncStatus } from '../../data/household-data';
import { useData } from '../../hooks/use-data';
import type { ApiResult } from '../../ports/api';

export const CHECK_TIMEOUT_MS = 8000;

const TOO_SLOW = {
  ok: false,
  code: 'timeout',
  message: 'Couldn’t sync first: the server is taking too long. Try again.',
} as const;

/** For a confirmation: what the server lacks as of now. A request that hangs doesn't hold it up. */
export function useBackupCheck(): () => Promise<ApiResult<SyncStatus>> {
  const { records, sync } = useData();
  return () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(TOO_SLOW), CHECK_TIMEOUT_MS);
      void records
        .settleDeletes()
        .then(sync.check, sync.check)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
}
