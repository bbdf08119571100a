import { readBarcode } from '@pfs/core/food/barcode';
import type { ScannedCode } from '@pfs/core/food/barcode-symbols';
import { useRef } from 'react';
import { usePlatform } from '../../hooks/use-platform';

const OUT_OF_VIEW_MS = 3000;

/** Reports a pack once while it stays in view. Otherwise Back from a result would reopen it. */
export function useNewBarcodes(onBarcode: (barcode: string) => void) {
  const { clock, haptics } = usePlatform();
  const lastSeen = useRef({ barcode: '', at: 0 });

  return {
    see: ({ digits, symbology }: ScannedCode) => {
      const reading = readBarcode(digits, symbology);
      if (!reading.ok) return;
      const { barcode, at } = lastSeen.current;
      lastSeen.current = { barcode: reading.barcode, at: clock.now() };
      if (barcode === reading.barcode && clock.now() - at < OUT_OF_VIEW_MS) return;
      haptics.success();
      onBarcode(reading.barcode);
    },
    /** Time with the camera off doesn't count as time out of view. */
    resume: () => {
      lastSeen.current.at = clock.now();
    },
  };
}
