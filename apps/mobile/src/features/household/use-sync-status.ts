import { useStore } from 'zustand';
import { useData } from '../../hooks/use-data';
import { useRefresh } from '../../hooks/use-refresh';
import { useSession } from '../../hooks/use-session';
import { unsentChanges } from './household-text';
import { useWhen } from './use-when';

export function useSyncStatus() {
  return useStore(useData().sync.status);
}

/** For a sync that changes what the server says of the household. */
export function useSyncThenRefresh(): () => Promise<void> {
  const { sync } = useData();
  const session = useSession();
  return () => sync.run().then(session.refresh);
}

/** The control to sync now, and a line on how far the device has got. */
export function useSyncProgress() {
  const status = useSyncStatus();
  const { syncing, lastSyncedAt } = status;
  const { refreshing, onRefresh } = useRefresh();
  const when = useWhen();

  // Automatic syncs are too frequent to announce, except the first, which can be long.
  const busy = refreshing || (syncing && lastSyncedAt === null);
  const lastSynced = lastSyncedAt === null ? 'Not synced yet' : `Last synced ${when(lastSyncedAt)}`;
  const state = busy ? 'Syncing…' : lastSynced;
  const unsent = unsentChanges(status);
  const summary = unsent ? `${unsent} waiting · ${state}` : state;
  return { summary, syncNow: onRefresh };
}
