import type { Scan } from '@pfs/core/reading/scan/scan';

/** A scan on the screen: its record, or its provisional reading. */
export interface ShownScan {
  scanId: string;
  scan: Scan;
}
