import type { ScanMode } from '@pfs/core/reading/scan/queued-scan';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForeground, usePlatform } from '../../hooks/use-platform';
import type { CameraAccess } from '../../ports/imaging';

export type CameraState = CameraAccess | 'asking' | 'broken';

/** Asks again on every return to the screen, since the user may have been to their settings. */
export function useCamera(enabled: boolean, mode: ScanMode) {
  const { camera } = usePlatform();
  const focused = useIsFocused();
  const inView = useForeground() && focused;
  // A barcode reader that can't load says nothing about taking photos.
  const [known, setKnown] = useState<CameraAccess | 'asking' | { brokenIn: ScanMode }>('asking');

  useEffect(() => {
    if (enabled && inView) void camera.requestAccess().then(setKnown);
  }, [camera, enabled, inView]);

  function state(): CameraState {
    if (typeof known === 'string') return known;
    return known.brokenIn === mode ? 'broken' : 'granted';
  }

  return {
    state: state(),
    inView,
    askAgain: () => camera.requestAccess().then(setKnown),
    markBroken: () => setKnown({ brokenIn: mode }),
  };
}
