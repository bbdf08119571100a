import { PostHog } from 'posthog-node';
import type { Monitor } from '../ports/monitor';

const SHUTDOWN_MS = 3000;

export function posthogMonitor({ key, host }: { key: string; host: string }): Monitor {
  const client = new PostHog(key, { host, disableGeoip: true });
  return {
    report(distinctId, { event, ...properties }) {
      client.capture({
        distinctId,
        event,
        properties: { ...properties, $process_person_profile: false },
      });
    },
    async close() {
      await Promise.allSettled([client.shutdown(SHUTDOWN_MS)]);
    },
  };
}
