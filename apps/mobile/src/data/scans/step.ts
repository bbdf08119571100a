import type { QueuedScan, ScanFailure, ScanStep } from '@pfs/core/reading/scan/queued-scan';
import type { Scan } from '@pfs/core/reading/scan/scan';
import type { Api } from '../../ports/api';
import type { Platform } from '../../ports/platform';
import type { HouseholdData } from '../household-data';

/** For each photo and each request. Downloading the OCR engine doesn't count. */
export const SCAN_TIMEOUT_MS = 30_000;

export interface ScanServices extends Pick<
  Platform,
  'ocr' | 'barcodeReader' | 'online' | 'clock' | 'newId'
> {
  data: HouseholdData;
  api: Pick<Api, 'call'>;
}

export type StepOutcome =
  | { status: 'next'; step: ScanStep; scan: Scan }
  /** The household has a scan of this barcode, and what was read belongs to that one. */
  | { status: 'belongs-to'; scanId: string; scan: Scan }
  | { status: 'done'; scan: Scan }
  | { status: 'draft' }
  | { status: 'failed'; failure: ScanFailure };

export interface StepControls {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export type Step = (queued: QueuedScan, controls: StepControls) => Promise<StepOutcome>;

export function failed(code: Exclude<ScanFailure['code'], 'refused'>): StepOutcome {
  return { status: 'failed', failure: { code } };
}
