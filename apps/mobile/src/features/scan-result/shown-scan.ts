import type { Scan } from '@pfs/core/scans/scan';

/** A scan on the screen: its record, or its provisional reading. */
export interface ShownScan {
  scanId: string;
  scan: Scan;
}
