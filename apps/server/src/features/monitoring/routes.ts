import { checkHealth, reportEvent } from '@pfs/core/api/monitoring';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { digest } from '../../http/keys';

export function mountMonitoringRoutes(api: Api, { monitor, keys, pool }: Context): void {
  api.mount(checkHealth, async () => {
    await pool.query('select');
    return { status: 'ok' as const };
  });

  api.mount(reportEvent, ({ input, caller }) => {
    monitor?.report(digest(keys, 'monitoring', caller.userId), input);
    return {};
  });
}
