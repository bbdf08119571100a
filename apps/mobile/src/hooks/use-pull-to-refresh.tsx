import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useData } from './use-data';
import { useSession } from './use-session';

/** A list's `refreshControl`. It spins for the user's own pull, not for automatic syncs. */
export function usePullToRefresh() {
  const { sync } = useData();
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    void Promise.allSettled([sync.run(), session.refresh()]).then(() => setRefreshing(false));
  }

  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
