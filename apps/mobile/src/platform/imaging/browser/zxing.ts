import type { ScannedCode } from '@pfs/core/food/barcode-symbols';
import { prepareZXingModule, purgeZXingModule } from 'zxing-wasm/reader';
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';
import { readProductCode } from '../bars/read-bars';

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
  return readProductCode(frame);
}
