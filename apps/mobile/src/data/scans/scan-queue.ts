import { isProvisional, photoIdsOf, type QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { newScan, photoIdsIn } from '@pfs/core/reading/scan/scan';
import type { Unsubscribe } from '../../ports/device';
import type { WriteOutcome } from '../household-data';
import { awaitsCatalogue, createOwedLookUps } from './owed-look-ups';
import { createEntry, photosLeftBy, type ScanInput } from './queue-entry';
import { findQueuedId, findScanId } from './rescan';
import { gatheredChanges, loadScan, QUEUED_SCANS } from './scan-records';
import { createScanRunner, type ScanEvents } from './scan-runner';
import type { ScanServices } from './step';

/** A phone can be online while the server is out of reach, and no event says when that ends. */
const RETRY_DRAFTS_MS = 15_000;

export interface ScanRequest {
  input: ScanInput;
  petIds: string[];
  /** Adds the input to this scan, in place of any photos of it that couldn't be read. */
  scanId?: string;
}

export type AddOutcome =
  /** `known`: the household has a scan of this barcode, which can be shown at once. */
  { status: 'queued' | 'known'; id: string } | { status: 'too-many-photos' | 'storage-failed' };

export function createScanQueue(services: ScanServices, onDone: ScanEvents['onDone']) {
  const { data, online, clock, newId } = services;
  const listeners = new Set<ScanEvents['onReading']>();
  const owedLookUps = createOwedLookUps(services);
  const runner = createScanRunner(services, {
    onReading: (...ids) => listeners.forEach((listener) => listener(...ids)),
    onDone,
    onLookUpOwed: (id) => owedLookUps.add(id),
  });

  async function discardPhotos(photoIds: string[]): Promise<void> {
    await Promise.all(photoIds.map((photoId) => data.photos.discard(photoId)));
  }

  async function storeEntry(id: string, { input, petIds }: ScanRequest): Promise<AddOutcome> {
    const { queued, shown } = await loadScan(data, id);
    const scan = shown?.scan ?? newScan({ createdAt: clock.now(), ...queued?.scan, petIds });
    const photos = photosLeftBy(queued);
    const entry = await createEntry(services, { id, scan, ...photos }, input);
    if (entry === 'too-many-photos') return { status: entry };

    // Unread photos may yet be discarded or made scans of their own, and the reading must outlast that.
    if (shown && entry.step === 'read-photos') {
      const changes = await gatheredChanges(data.records, id, entry.scan, clock.now());
      const outcome = await data.records.write(changes);
      if (outcome === 'storage-failed') return { status: outcome };
    }
    if (queued && awaitsCatalogue(queued) && !awaitsCatalogue(entry)) await owedLookUps.add(id);
    await runner.store(entry);
    if ('photos' in input) await discardPhotos(photos.failedPhotoIds);
    return { status: 'queued', id };
  }

  async function enqueue(request: ScanRequest): Promise<AddOutcome> {
    const { input, petIds, scanId } = request;
    const knownId = 'barcode' in input && (await findScanId(data.records, input.barcode));
    if (knownId) {
      await runner.rescan(knownId, newScan({ createdAt: clock.now(), petIds }));
      return { status: 'known', id: knownId };
    }

    const queuedId = 'barcode' in input ? await findQueuedId(data.local, input.barcode) : undefined;
    const id = scanId ?? queuedId ?? newId();
    const outcome = await runner.interrupt(id, () => storeEntry(id, request));
    void runner.run(id);
    return outcome;
  }

  /** A scan that a restart left "processing" runs like any draft. */
  async function runDrafts(): Promise<void> {
    const scans = await data.local.list(QUEUED_SCANS).catch(() => []);
    for (const { id } of scans) void runner.run(id);
    await owedLookUps.runAll();
  }

  function start(): Unsubscribe {
    const runIfOnline = () => void (online.get() && runDrafts());
    const unsubscribe = online.subscribe(runIfOnline);
    const timer = setInterval(runIfOnline, RETRY_DRAFTS_MS);
    void runDrafts();
    return () => {
      unsubscribe();
      clearInterval(timer);
      runner.haltAll();
      owedLookUps.haltAll();
    };
  }

  function restate(id: string, state: Partial<QueuedScan>): Promise<void> {
    return runner.interrupt(id, async () => {
      const queued = await data.local.get(QUEUED_SCANS, id);
      if (queued) await runner.store({ ...queued, ...state });
    });
  }

  /** Makes a provisional reading final without the server, so that it can be saved or corrected. */
  async function accept(id: string): Promise<WriteOutcome> {
    const shown = await data.local.get(QUEUED_SCANS, id);
    if (shown === null || !isProvisional(shown)) return 'saved';
    return runner.interrupt(id, async () => {
      const queued = await data.local.get(QUEUED_SCANS, id);
      if (queued && awaitsCatalogue(queued)) await owedLookUps.add(id);
      return queued ? runner.finish(queued, queued.scan) : 'saved';
    });
  }

  /** Drops what is queued. A finished scan that it was adding to stays as it was. */
  async function discard(id: string): Promise<void> {
    const { queued, record } = await loadScan(data, id);
    if (queued === null) return;
    await data.local.remove(QUEUED_SCANS, id);
    await discardPhotos(
      photoIdsOf(queued).filter((photoId) => !(record && photoIdsIn(record).includes(photoId))),
    );
  }

  /** Gives each photo that looked like another food a scan of its own, and returns the last one's id. */
  async function separate(id: string): Promise<string | null> {
    const queued = await data.local.get(QUEUED_SCANS, id);
    if (queued === null) return null;
    const scan = newScan({ createdAt: clock.now(), petIds: queued.scan.petIds });
    const entries = queued.unreadPhotoIds.map((photoId): QueuedScan => ({
      ...queued,
      id: newId(),
      scan,
      status: 'draft',
      failure: null,
      unreadPhotoIds: [photoId],
    }));
    for (const entry of entries) await runner.store(entry);
    await data.local.remove(QUEUED_SCANS, id);
    for (const entry of entries) void runner.run(entry.id);
    return entries.at(-1)?.id ?? null;
  }

  return {
    progress: runner.progress,
    start,
    add: (request: ScanRequest) =>
      enqueue(request).catch((): AddOutcome => ({ status: 'storage-failed' })),
    retry: (id: string) =>
      restate(id, { status: 'draft', failure: null }).then(() => runner.run(id)),
    join: (id: string) =>
      restate(id, { status: 'draft', failure: null, isOneFood: true }).then(() => runner.run(id)),
    separate: (id: string) => runner.interrupt(id, () => separate(id)),
    cancel: (id: string) => restate(id, { status: 'failed', failure: { code: 'cancelled' } }),
    accept: (id: string) => accept(id).catch((): WriteOutcome => 'storage-failed'),
    discard: (id: string) => runner.interrupt(id, () => discard(id)),
    onReading(listener: ScanEvents['onReading']): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type ScanQueue = ReturnType<typeof createScanQueue>;
