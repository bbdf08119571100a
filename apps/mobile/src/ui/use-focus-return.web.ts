import { useEffect, useState } from 'react';

/** React Native Web notes a sheet's opener too late when a field in it takes the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
