import { notifyManager, QueryClient } from '@tanstack/react-query';

// Queries that finish together are drawn together. By default each has a timer and a render of its own.
notifyManager.setScheduler(queueMicrotask);

/** Queries read the device's own database, so they run offline and a retry would fail alike. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
