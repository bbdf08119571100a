import { useStore } from 'zustand';
import { useData } from '../../hooks/use-data';
import { useRefresh } from '../../hooks/use-refresh';
import { countOfChanges } from './household-text';
import { useWhen } from './use-when';

export function useSyncStatus() {
  return useStore(useData().sync.status);
}

/** The control to sync now, and a line on how far the device has got. */
export function useSyncProgress() {
  const { syncing, waiting, lastSyncedAt } = useSyncStatus();
  const { refreshing, onRefresh } = useRefresh();
  const when = useWhen();

  // Automatic syncs are too frequent to announce, except the first, which can be long.
  const busy = refreshing || (syncing && lastSyncedAt === null);
  const lastSynced = lastSyncedAt === null ? 'Not synced yet' : `Last synced ${when(lastSyncedAt)}`;
  const state = busy ? 'Syncing…' : lastSynced;
  const summary = waiting > 0 ? `${countOfChanges(waiting)} waiting · ${state}` : state;
  return { summary, syncNow: onRefresh };
}
