import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { useNavigation } from '@react-navigation/native';
import { useProGate } from '../hooks/use-pro-gate';
import { useScanQueue } from '../hooks/use-scan-queue';
import { queuedText } from '../text/scans';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';

export function AnotherFoodQuestion({ queued }: { queued: QueuedScan }) {
  const navigation = useNavigation();
  const queue = useScanQueue();
  const { gated } = useProGate();

  async function separate() {
    const scanId = await queue.separate(queued.id);
    if (scanId !== null) navigation.navigate('ScanResult', { scanId });
  }

  return (
    <Notice tone="warning" title="Is this the same food?" message={queuedText(queued)}>
      <Row gap="sm" wrap>
        <Button label="A different food" grow {...gated(separate)} />
        <Button
          label="The same food"
          variant="secondary"
          grow
          {...gated(() => queue.join(queued.id))}
        />
      </Row>
    </Notice>
  );
}
