import { isTillCode, type ScannedCode } from '@pfs/core/food/barcode-symbols';
import { type Image, loadImage } from 'react-native-nitro-image';
import {
  type BarcodeScanner,
  createBarcodeScanner,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeReader } from '../../ports/imaging';
import { BARCODE_FORMATS, productCodeOf } from './product-codes';

/** A still has no next frame to confirm a read, so each half of the bars must give the same. */
async function confirmedCode(scanner: BarcodeScanner, image: Image): Promise<ScannedCode | null> {
  const barcodes = await scanner.scanCodesInImageAsync(image);
  const code = productCodeOf(barcodes);
  const box = barcodes.find(({ rawValue }) => rawValue === code?.digits)?.boundingBox;
  if (!code || !box || !isTillCode(code)) return code;

  const isIn = async (...corners: Parameters<Image['cropAsync']>) => {
    const part = await image.cropAsync(...corners);
    const found = await scanner.scanCodesInImageAsync(part).finally(() => part.dispose());
    return found.some(({ rawValue }) => rawValue === code.digits);
  };
  const { width, height } = image;
  const x = Math.round((box.left + box.right) / 2);
  const y = Math.round((box.top + box.bottom) / 2);
  const isConfirmed =
    ((await isIn(0, 0, width, y)) && (await isIn(0, y, width, height))) ||
    ((await isIn(0, 0, x, height)) && (await isIn(x, 0, width, height)));
  return isConfirmed ? code : null;
}

export const barcodeReader: BarcodeReader = {
  async read({ uri }) {
    const image = await loadImage({ filePath: uri });
    const scanner = createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
    try {
      return await confirmedCode(scanner, image);
    } finally {
      image.dispose();
      scanner.dispose();
    }
  },
};
