import { isProvisional, type QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useScanQueue } from '../../hooks/use-scan-queue';
import { AnotherFoodQuestion } from '../../parts/another-food-question';
import { OtherTries, PhotoAdvice } from '../../parts/failed-scan';
import { queuedText } from '../../text/scans';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { usePhotographLabel } from './use-photograph-label';

export function QueueNotice({
  queued,
  addsToRecord,
}: {
  queued: QueuedScan;
  addsToRecord: boolean;
}) {
  const queue = useScanQueue();
  const { id, status } = queued;
  const photographLabel = usePhotographLabel(id);
  const message = queuedText(queued);

  if (queued.failure?.code === 'another-food') return <AnotherFoodQuestion queued={queued} />;
  if (status === 'draft') return <Notice icon={CloudOff} message={message} />;
  // The server's check usually takes a moment, and a notice that brief would only shake the page.
  const isAlmostDone = isProvisional(queued) || (addsToRecord && queued.step !== 'read-photos');
  if (status === 'processing' && isAlmostDone) return null;
  if (status === 'processing') {
    return (
      <Notice message={message}>
        <Button label="Cancel" variant="secondary" onPress={() => queue.cancel(id)} />
      </Notice>
    );
  }
  return (
    <Notice tone="warning" message={message}>
      <PhotoAdvice queued={queued} />
      <Row gap="sm" wrap>
        {!isProvisional(queued) && (
          <Button label="Photograph the label" grow {...photographLabel} />
        )}
        <OtherTries queued={queued} />
        {addsToRecord && (
          <Button
            label={
              queued.mode === 'barcode' || isProvisional(queued)
                ? 'Dismiss'
                : 'Discard the new photo'
            }
            variant="plain"
            grow
            onPress={() => queue.discard(id)}
          />
        )}
      </Row>
    </Notice>
  );
}
