import { SYMBOLOGIES } from '@pfs/core/food/barcode';
import { productCodeAmong, type ScannedCode } from '@pfs/core/food/barcode-symbols';
import type { Barcode } from 'react-native-vision-camera-barcode-scanner';

/** One array for good: VisionCamera rebuilds its scanner whenever it is handed another. */
export const BARCODE_FORMATS = [...SYMBOLOGIES];

export function productCodeOf(barcodes: Barcode[]): ScannedCode | null {
  return productCodeAmong(
    barcodes.flatMap(({ format, rawValue }) => {
      const symbology = SYMBOLOGIES.find((known) => known === format);
      return symbology && rawValue ? { content: rawValue, symbology } : [];
    }),
  );
}
