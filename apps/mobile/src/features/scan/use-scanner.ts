import { photoIdsOf, type QueuedScan, type ScanMode } from '@pfs/core/reading/scan/queued-scan';
import { MAX_PHOTOS_PER_SCAN } from '@pfs/core/reading/scan/scan';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScanInput } from '../../data/scans/queue-entry';
import { usePlatform } from '../../hooks/use-platform';
import { useQueuedScans, useScanQueue } from '../../hooks/use-scan-queue';
import { PICK_PROBLEMS } from '../../text/photos';
import { showToast } from '../../ui/toast';
import { useAddScan } from './use-add-scan';
import type { ScanRoute } from './use-scan-route';

/** While one of these failures is on the screen, the next label is its answer. */
function asksForLabel({ failure }: QueuedScan): boolean {
  return failure?.code === 'not-found' || failure?.code === 'no-text';
}

/** Starts scans, follows the latest one, and opens its result as soon as it has verdicts. */
export function useScanner(route: ScanRoute) {
  const navigation = useNavigation();
  const { gallery } = usePlatform();
  const queue = useScanQueue();
  const addScan = useAddScan();
  const [latestId, setLatestId] = useState<string>();
  const [problem, setProblem] = useState<string | null>(null);
  // A reading can arrive before the render that follows `setLatestId`.
  const awaitedId = useRef<string>(null);
  const latest = useQueuedScans().data?.find(({ id }) => id === latestId) ?? null;
  const targetId = route.scanId ?? (latest && asksForLabel(latest) ? latest.id : undefined);

  const openResult = (scanId: string) => navigation.navigate('ScanResult', { scanId });

  const showReading = useEffectEvent((id: string, startedAs: string = id) => {
    if (!navigation.isFocused()) return;
    if (startedAs === awaitedId.current) openResult(id);
    else showToast('An earlier scan is ready', { label: 'Open', onPress: () => openResult(id) });
  });
  useEffect(() => queue.onReading((id, startedAs) => showReading(id, startedAs)), [queue]);

  async function dropUnknownBarcode() {
    if (latest?.failure?.code === 'not-found' && photoIdsOf(latest).length === 0)
      await queue.discard(latest.id);
  }

  async function start(input: ScanInput) {
    setProblem(null);
    const added = await addScan(input, 'barcode' in input ? undefined : targetId);
    if (added === null) return;
    awaitedId.current = added.id;
    setLatestId(added.id);
    route.change({ scanId: undefined });
    if (added.status === 'known') openResult(added.id);

    if (latest?.id !== added.id) await dropUnknownBarcode();
  }

  /** The next label is another food's, and must not take this scan's barcode. */
  async function stopAdding() {
    route.change({ scanId: undefined });
    setLatestId(undefined);
    await dropUnknownBarcode();
  }

  async function pickPhotos() {
    const picked = await gallery.pick({ limit: MAX_PHOTOS_PER_SCAN, purpose: 'reading' });
    if (picked.status === 'picked') await start({ photos: picked.photos, mode: route.mode });
    else setProblem(PICK_PROBLEMS[picked.status]);
  }

  function changeMode(mode: ScanMode) {
    setProblem(null);
    route.change({ mode, scanId: mode === 'label' ? targetId : undefined });
  }

  return { latest, targetId, problem, setProblem, start, stopAdding, pickPhotos, changeMode };
}
