import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { useNavigation } from '@react-navigation/native';
import { useProGate } from '../hooks/use-pro-gate';
import { useScanQueue } from '../hooks/use-scan-queue';
import { Button } from '../ui/button';
import { Note } from '../ui/text';

/** More light is no help with a sheet of artwork, nor holding still with a bowl of kibble. */
export function PhotoAdvice({ queued: { failure } }: { queued: QueuedScan }) {
  if (failure?.code === 'unreadable')
    return (
      <Note>
        A whole pack can be too much to read. Photograph or crop just the ingredient list.
      </Note>
    );
  if (failure?.code === 'no-text')
    return <Note>Loose food can’t show its ingredients, so a verdict needs the pack.</Note>;
  return null;
}

/** What is left to try besides a new photo. A photo without text would only fail again. */
export function OtherTries({ queued: { id, step, failure } }: { queued: QueuedScan }) {
  const navigation = useNavigation();
  const queue = useScanQueue();
  const { gated } = useProGate();
  return (
    <>
      {failure?.code !== 'no-text' && (
        <Button label="Retry" variant="secondary" grow {...gated(() => queue.retry(id))} />
      )}
      {step === 'read-photos' && failure?.code !== 'cancelled' && (
        <Button
          label="Type it instead"
          variant="secondary"
          grow
          {...gated(() => navigation.navigate('TypeLabel', { scanId: id }))}
        />
      )}
    </>
  );
}
