import { useState } from 'react';
import { useData } from './use-data';
import { useSession } from './use-session';

/** Syncs, and asks again about members and Pro. Its result is a `RefreshControl`'s props. */
export function useRefresh() {
  const { sync } = useData();
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void Promise.all([sync.run(), session.refresh()]).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
