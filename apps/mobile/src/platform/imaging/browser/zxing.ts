import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';
import type { ScannedCode } from '../../../ports/imaging';

const SYMBOLOGY_OF_FORMAT: Record<string, ScannedCode['symbology']> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
};
const fromOwnOrigin = { locateFile: () => wasmAddress };

async function loadReader(): Promise<void> {
  try {
    await prepareZXingModule({ overrides: fromOwnOrigin, fireImmediately: true });
  } catch (error) {
    // The library would keep a failed download for good.
    purgeZXingModule();
    throw error;
  }
}

export async function readCode(frame: ImageData): Promise<ScannedCode | null> {
  await loadReader();
  const [found] = await readBarcodes(frame, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    // With the default of two agreeing scan lines, blurred codes are misread.
    minLineCount: 4,
    maxNumberOfSymbols: 1,
  });
  const symbology = found && SYMBOLOGY_OF_FORMAT[found.format];
  return symbology ? { digits: found.text, symbology } : null;
}
