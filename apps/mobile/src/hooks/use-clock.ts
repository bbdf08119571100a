import { MINUTE_MS } from '@pfs/core/values/days';
import { useCallback, useSyncExternalStore } from 'react';
import type { Clock } from '../ports/device';
import { usePlatform } from './use-platform';

const TICK_MS = 10_000;

/** Reads the clock again as time passes, and at once on coming back to the app. */
export function useClock<Value extends string | number>(read: (clock: Clock) => Value): Value {
  const { clock, foreground } = usePlatform();
  const onTimePassing = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, TICK_MS);
      const unsubscribe = foreground.subscribe(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foreground],
  );
  return useSyncExternalStore(onTimePassing, () => read(clock));
}

export function useThisMinute(): number {
  return useClock(({ now }) => Math.floor(now() / MINUTE_MS) * MINUTE_MS);
}
