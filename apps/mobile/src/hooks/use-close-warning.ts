import { useEffect } from 'react';
import { usePlatform } from './use-platform';

/** Makes a browser ask before it closes or reloads a page with unsaved typing. */
export function useCloseWarning(unsaved: boolean): void {
  const { lifecycle } = usePlatform();
  useEffect(() => (unsaved ? lifecycle.warnBeforeClosing?.() : undefined), [unsaved, lifecycle]);
}
