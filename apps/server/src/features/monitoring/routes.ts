import { checkHealth, reportEvent } from '@pfs/core/api/monitoring';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { digest } from '../../http/keys';
import { readHealth } from './health';

export function mountMonitoringRoutes(api: Api, context: Context): void {
  const { monitor, keys } = context;

  api.mount(checkHealth, async () => ({ status: await readHealth(context) }));

  api.mount(reportEvent, ({ input, caller }) => {
    monitor?.report(digest(keys, 'monitoring', caller.userId), input);
    return {};
  });
}
