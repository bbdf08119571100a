import type { Barcode } from 'react-native-vision-camera-barcode-scanner';
import type { ScannedCode } from '../../ports/imaging';

/** One array for good: VisionCamera rebuilds its scanner whenever it is handed another. */
export const SYMBOLOGIES: ScannedCode['symbology'][] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export function firstProductCode(barcodes: Barcode[]): ScannedCode | null {
  for (const { format, rawValue } of barcodes) {
    const symbology = SYMBOLOGIES.find((known) => known === format);
    if (symbology && rawValue) return { digits: rawValue, symbology };
  }
  return null;
}
