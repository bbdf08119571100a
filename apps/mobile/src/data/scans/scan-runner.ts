import { isOwnKnowledge } from '@pfs/core/scans/corrections';
import {
  isProvisional,
  type QueuedScan,
  type ScanMode,
  type ScanStep,
} from '@pfs/core/scans/queued-scan';
import type { Scan } from '@pfs/core/scans/scan';
import { createStore } from 'zustand/vanilla';
import type { WriteOutcome } from '../household-data';
import { createPhotoReader } from './read-photos';
import { findByBarcode, QUEUED_SCANS, writeScan } from './scan-records';
import { createServerSteps } from './server-steps';
import { failed, type ScanServices, type Step, type StepOutcome } from './step';

export interface ScanEvents {
  /** The scan has verdicts to show, provisional or final. */
  onReading: (id: string) => void;
  onDone: (mode: ScanMode) => void;
}

interface Run {
  controller: AbortController;
  ended: Promise<unknown>;
}

function whenAborted(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

function createSteps(services: ScanServices): Record<ScanStep, Step> {
  return {
    'read-photos': createPhotoReader(services),
    'recall-barcode': async ({ scan }) => {
      const earlier = await findByBarcode(services.data.records, scan.barcode);
      if (earlier === null) return { status: 'next', step: 'look-up', scan };

      const { origin, product, listing, corrected, confirmed } = earlier;
      const copy = { ...scan, origin, product, listing, corrected, confirmed };
      return isOwnKnowledge(earlier)
        ? { status: 'done', scan: copy }
        : { status: 'next', step: 'look-up', scan: copy };
    },
    ...createServerSteps(services),
  };
}

/** Takes scans through their steps, storing each step's result before the next one starts. */
export function createScanRunner(services: ScanServices, events: ScanEvents) {
  const { local, records } = services.data;
  const steps = createSteps(services);
  const runs = new Map<string, Run>();
  /** How much of each scan's photos has been read. Absent until the OCR engine is ready. */
  const progress = createStore<Partial<Record<string, number>>>(() => ({}));

  async function store(queued: QueuedScan): Promise<QueuedScan> {
    await local.put(QUEUED_SCANS, queued.id, queued);
    return queued;
  }

  /** The record is written first, so that a crash in between repeats a scan and never loses it. */
  async function finish(queued: QueuedScan, scan: Scan): Promise<WriteOutcome> {
    const outcome = await writeScan(records, queued.id, scan);
    if (outcome === 'pro-needed' || outcome === 'storage-failed') {
      await store({ ...queued, status: 'failed', failure: { code: outcome } });
    } else {
      await local.remove(QUEUED_SCANS, queued.id);
    }
    if (outcome === 'saved') events.onDone(queued.mode);
    return outcome;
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
    if (outcome.status === 'done') {
      const written = await finish(queued, outcome.scan);
      if (written === 'saved' && !isProvisional(queued)) events.onReading(queued.id);
    } else {
      await store({ ...queued, ...outcome });
    }
    return null;
  }

  async function takeSteps(id: string, signal: AbortSignal): Promise<void> {
    const aborted = whenAborted(signal);
    const onProgress = (fraction: number) => progress.setState({ [id]: fraction });
    const waiting = await local.get(QUEUED_SCANS, id);
    let queued = waiting && (await store({ ...waiting, status: 'processing', failure: null }));
    while (queued && !signal.aborted) {
      const step = steps[queued.step](queued, { signal, onProgress });
      const outcome = await Promise.race([aborted, step.catch(() => failed('unreadable'))]);
      queued = outcome && (await apply(queued, outcome));
    }
  }

  function run(id: string): Promise<unknown> {
    const running = runs.get(id);
    if (running) return running.ended;
    const controller = new AbortController();
    // If storage fails, the scan stays as it was last stored, and the queue runs it again.
    const ended = Promise.allSettled([takeSteps(id, controller.signal)]).then(() => {
      runs.delete(id);
      progress.setState({ [id]: undefined });
    });
    runs.set(id, { controller, ended });
    return ended;
  }

  /** Once this resolves, the runner writes nothing more for the scan. */
  async function halt(id: string): Promise<void> {
    const running = runs.get(id);
    running?.controller.abort();
    await running?.ended;
  }

  function haltAll(): void {
    runs.forEach(({ controller }) => controller.abort());
  }

  return { progress, store, finish, run, halt, haltAll };
}
