import type { MonitoringEvent } from '@pfs/core/api/monitoring';

export interface Monitor {
  /** Returns at once and never throws: monitoring must not disturb the user. */
  report: (anonymousId: string, event: MonitoringEvent) => void;
  close: () => Promise<void>;
}
