import {
  isProvisional,
  photoIdsOf,
  type QueuedScan,
  type ScanMode,
  type ScanStep,
} from '@pfs/core/reading/scan/queued-scan';
import type { Scan } from '@pfs/core/reading/scan/scan';
import { createStore } from 'zustand/vanilla';
import type { WriteOutcome } from '../household-data';
import { createPhotoReader } from './read-photos';
import { recallBarcode, rescanEntry } from './rescan';
import { gatheredChanges, loadScan, QUEUED_SCANS, saveReadSoFar } from './scan-records';
import { createScanTurns } from './scan-turns';
import { createServerSteps } from './server-steps';
import { failed, type ScanServices, type Step, type StepOutcome } from './step';

export interface ScanEvents {
  /** The scan has verdicts to show, provisional or final. */
  onReading: (id: string, startedAs?: string) => void;
  onDone: (mode: ScanMode) => void;
  /** A rescan found the scan's turn taken by photos, which may wait for the owner. */
  onLookUpOwed: (id: string) => Promise<void>;
}

function whenAborted(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

function createSteps(services: ScanServices): Record<ScanStep, Step> {
  return {
    'read-photos': createPhotoReader(services),
    'recall-barcode': (queued) => recallBarcode(services.data.records, queued),
    ...createServerSteps(services),
  };
}

/** Takes scans through their steps, storing each step's result before the next one starts. */
export function createScanRunner(services: ScanServices, events: ScanEvents) {
  const { local, records } = services.data;
  const steps = createSteps(services);
  const turns = createScanTurns();
  /** How much of each scan's photos has been read. Absent until the OCR engine is ready. */
  const progress = createStore<Partial<Record<string, number>>>(() => ({}));

  async function store(queued: QueuedScan): Promise<QueuedScan> {
    await local.put(QUEUED_SCANS, queued.id, queued);
    return queued;
  }

  /** The record is written first, so that a crash in between repeats a scan and never loses it. */
  async function finish(queued: QueuedScan, scan: Scan): Promise<WriteOutcome> {
    const outcome = await records.write(
      await gatheredChanges(records, queued.id, scan, services.clock.now()),
    );
    if (outcome === 'pro-needed' || outcome === 'storage-failed') {
      await store({ ...queued, status: 'failed', failure: { code: outcome } });
    } else {
      await local.remove(QUEUED_SCANS, queued.id);
    }
    if (outcome === 'saved') events.onDone(queued.mode);
    return outcome;
  }

  /** Asks the catalogue again about a scan that the household has, since others may have added to it. */
  async function rescan(id: string, gathered: Scan): Promise<void> {
    await turns.interrupt(id, async () => {
      const { step } = await store(rescanEntry(await loadScan(services.data, id), id, gathered));
      // Lists show the added pets and photo without waiting for a connection.
      await records.write(await gatheredChanges(records, id, gathered, services.clock.now()));
      if (step !== 'look-up') await events.onLookUpOwed(id);
    });
    void run(id);
  }

  /** Gives the scan back while it has another step to take. */
  async function apply(queued: QueuedScan, outcome: StepOutcome): Promise<QueuedScan | null> {
    if (outcome.status === 'next') {
      const next = await store({
        ...queued,
        step: outcome.step,
        scan: outcome.scan,
        unreadPhotoIds: [],
      });
      if (isProvisional(next) && !isProvisional(queued)) events.onReading(queued.id);
      return next;
    }
    if (outcome.status === 'belongs-to') {
      await rescan(outcome.scanId, outcome.scan);
      await local.remove(QUEUED_SCANS, queued.id);
      await Promise.all(photoIdsOf(queued).map(services.data.photos.discard));
      events.onReading(outcome.scanId, queued.id);
    } else if (outcome.status === 'done') {
      const written = await finish(queued, outcome.scan);
      if (written === 'saved' && !isProvisional(queued)) events.onReading(queued.id);
    } else {
      await store({ ...queued, ...outcome });
    }
    return null;
  }

  async function takeStep(queued: QueuedScan, signal: AbortSignal): Promise<QueuedScan | null> {
    const onProgress = (fraction: number) => progress.setState({ [queued.id]: fraction });
    const step = steps[queued.step](queued, { signal, onProgress }).catch(() =>
      failed('unreadable'),
    );
    const outcome = await Promise.race([whenAborted(signal), step]);
    return outcome && apply(queued, outcome);
  }

  async function takeSteps(id: string, signal: AbortSignal): Promise<void> {
    const waiting = await local.get(QUEUED_SCANS, id);
    if (waiting === null || waiting.status === 'failed') return;

    let queued: QueuedScan | null = await store({ ...waiting, status: 'processing' });
    while (queued) {
      await saveReadSoFar(records, queued, services.clock.now());
      if (signal.aborted) return;
      queued = await takeStep(queued, signal);
    }
  }

  /** If even this can't be stored, the scan stays as it last was, and the queue runs it again. */
  async function markUnstored(id: string): Promise<void> {
    const queued = await local.get(QUEUED_SCANS, id);
    if (queued) await store({ ...queued, status: 'failed', failure: { code: 'storage-failed' } });
  }

  /** Does nothing to a scan that has failed, or that is being worked on already. */
  function run(id: string): Promise<unknown> {
    return turns.unlessBusy(id, (signal) =>
      takeSteps(id, signal)
        .catch(() => markUnstored(id))
        .finally(() => progress.setState({ [id]: undefined })),
    );
  }

  return {
    progress,
    store,
    finish,
    run,
    rescan,
    interrupt: turns.interrupt,
    haltAll: turns.abortAll,
  };
}
