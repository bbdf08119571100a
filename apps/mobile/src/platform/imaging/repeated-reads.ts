import type { ScannedCode } from '@pfs/core/food/barcode-symbols';

/**
 * Makes a check that passes a code on its second read in a row. A blurred frame can be misread
 * with a valid check digit, and would show the wrong food.
 */
export function createRepeatCheck(): (code: ScannedCode) => boolean {
  let awaited: string | null = null;
  return ({ digits }) => {
    const isRepeat = digits === awaited;
    awaited = isRepeat ? null : digits;
    return isRepeat;
  };
}
