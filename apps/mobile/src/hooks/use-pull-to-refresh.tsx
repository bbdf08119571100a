import { RefreshControl } from 'react-native';
import { useRefresh } from './use-refresh';

/** A list's `refreshControl`. */
export function usePullToRefresh() {
  return <RefreshControl {...useRefresh()} />;
}
