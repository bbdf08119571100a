import { useRef } from 'react';

const DOUBLE_TAP_MS = 500;

/** Ignores the second tap of a double one while the first is still being carried out. */
export function useSingleTap(action: () => unknown): () => void {
  const isUnderWay = useRef(false);
  return () => {
    if (isUnderWay.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isUnderWay.current = true;
    const timer = setTimeout(release, DOUBLE_TAP_MS);
    function release() {
      clearTimeout(timer);
      isUnderWay.current = false;
    }
    void result.finally(release);
  };
}
