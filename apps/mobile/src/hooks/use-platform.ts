import { useSyncExternalStore } from 'react';
import type { Platform } from '../ports/platform';
import { createRequiredContext } from '../ui/required-context';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('Platform');

export function useOnline(): boolean {
  const { online } = usePlatform();
  return useSyncExternalStore(online.subscribe, online.get);
}

export function useForeground(): boolean {
  const { foreground } = usePlatform();
  return useSyncExternalStore(foreground.subscribe, foreground.get);
}
