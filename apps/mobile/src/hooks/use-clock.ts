import { MINUTE_MS } from '@pfs/core/values/days';
import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from './use-platform';

const TICK_MS = 10_000;

export function useThisMinute(): number {
  const { clock, foreground } = usePlatform();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, TICK_MS);
      const unsubscribe = foreground.subscribe(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foreground],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
