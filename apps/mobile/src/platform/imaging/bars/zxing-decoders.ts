import type { Symbology } from '@pfs/core/food/barcode';
import { readBarcodes, type ReaderOptions, type ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import type { Picture } from '../picture';

const SYMBOLOGY_OF_FORMAT: Record<string, Symbology> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
  ITF: 'itf',
  ITF14: 'itf',
  Code128: 'code-128',
  QRCode: 'qr-code',
  DataMatrix: 'data-matrix',
};
const BAR_FORMATS: ReadInputBarcodeFormat[] = ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'ITF', 'Code128'];

async function decode({ data, width, height }: Picture, options: ReaderOptions) {
  const found = await readBarcodes({ data, width, height, colorSpace: 'srgb' }, options);
  return found.flatMap(({ format, text, position }) => {
    const symbology = SYMBOLOGY_OF_FORMAT[format];
    return symbology ? { content: text, symbology, position } : [];
  });
}

/** Reads each row on its own. */
export function decodeRows(picture: Picture) {
  return decode(picture, {
    formats: BAR_FORMATS,
    minLineCount: 1,
    tryRotate: false,
    tryInvert: false,
    tryDownscale: false,
  });
}

/** Finds square codes at any tilt, and bars that are sharp and nearly level or upright. */
export function decodePicture(picture: Picture) {
  return decode(picture, { formats: [...BAR_FORMATS, 'QRCode', 'DataMatrix'] });
}
