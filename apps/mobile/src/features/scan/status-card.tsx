import { foodName } from '@pfs/core/food/food-name';
import { isProvisional, type QueuedScan, type ScanMode } from '@pfs/core/reading/scan/queued-scan';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useQueuedScans, useScanQueue, useScanState } from '../../hooks/use-scan-queue';
import { AnotherFoodQuestion } from '../../parts/another-food-question';
import { OtherTries, PhotoAdvice } from '../../parts/failed-scan';
import { countOf } from '../../text/grammar';
import { queuedText } from '../../text/scans';
import { Button, IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { BAR_TEXT_GROWTH, useColors, useLargeText } from '../../ui/theme';

export function ReadingCard({ queued }: { queued: QueuedScan }) {
  const queue = useScanQueue();
  const colors = useColors();
  const fraction = useStore(queue.progress, (progress) => progress[queued.id]);
  const awaitsEngine = queued.step === 'read-photos' && fraction === undefined;
  return (
    <Card>
      <Row stacks>
        {fraction === undefined && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Column gap="sm" grow>
          <Text role="status">
            {awaitsEngine ? 'Loading the label reader…' : queuedText(queued)}
          </Text>
          {fraction !== undefined && <ProgressBar label="Reading" fraction={fraction} />}
        </Column>
        <Button label="Cancel" variant="secondary" onPress={() => queue.cancel(queued.id)} />
      </Row>
    </Card>
  );
}

interface FailureCardProps {
  queued: QueuedScan;
  onPhotograph: (mode: ScanMode) => void;
}

export function FailureCard({ queued, onPhotograph }: FailureCardProps) {
  const queue = useScanQueue();
  const { id, failure, scan, step, mode } = queued;

  if (failure?.code === 'another-food') return <AnotherFoodQuestion queued={queued} />;
  if (failure?.code === 'not-found') {
    return (
      <Notice
        tone="accent"
        icon={PackageSearch}
        title={queuedText(queued)}
        message={`Barcode ${scan.barcode} is kept for its label.`}
      >
        <Button label="Photograph the label" icon={Camera} onPress={() => onPhotograph('label')} />
      </Notice>
    );
  }
  return (
    <Card>
      <Text role="alert" color={failure?.code === 'cancelled' ? 'text' : 'danger'}>
        {queuedText(queued)}
      </Text>
      <PhotoAdvice queued={queued} />
      <Row gap="sm" wrap>
        {step === 'read-photos' &&
          // Barcode mode has no shutter to retake with.
          (mode === 'barcode' ? (
            <Button label="Photograph the label" grow onPress={() => onPhotograph('label')} />
          ) : (
            <Button label="Retake" grow onPress={() => onPhotograph(mode)} />
          ))}
        <OtherTries queued={queued} />
        <Button label="Discard" variant="plain" onPress={() => queue.discard(id)} />
      </Row>
    </Card>
  );
}

/** Says which scan the next photo joins. It stays small, since the camera is needed beside it. */
export function AddingCard({ scanId, onCancel }: { scanId: string; onCancel: () => unknown }) {
  const { shown, queued } = useScanState(scanId).data ?? {};
  const largeText = useLargeText();

  function subject(): string {
    if (shown) return `Adding a photo to ${foodName(shown.food.product)}`;
    return queued?.scan.barcode
      ? `Adding the label for barcode ${queued.scan.barcode}`
      : 'The next photo replaces the last one';
  }

  return (
    <Card>
      <Row spread>
        <Text
          role="status"
          variant="secondary"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        >
          {subject()}
        </Text>
        {largeText ? (
          <IconButton label="Cancel" icon={X} onPress={onCancel} />
        ) : (
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        )}
      </Row>
    </Card>
  );
}

/** A scan can fail while its owner is on another screen, waiting for a verdict that never comes. */
function EarlierFailures({ count }: { count: number }) {
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon={TriangleAlert}
        title={`${countOf(count, 'scan')} didn’t finish`}
        onPress={() => navigation.navigate('SavedScans')}
      />
    </RowGroup>
  );
}

export function DraftsCard() {
  const navigation = useNavigation();
  const { data: queuedScans = [] } = useQueuedScans();
  const waiting = queuedScans.filter(({ status }) => status !== 'failed');
  const [newest] = waiting;
  if (newest === undefined) return <EarlierFailures count={queuedScans.length} />;
  return (
    <Notice
      icon={newest.status === 'draft' ? CloudOff : undefined}
      title={queuedText(newest)}
      message={`${countOf(waiting.length, 'scan')} waiting`}
    >
      {isProvisional(newest) && (
        <Button
          label="See the provisional reading"
          variant="secondary"
          onPress={() => navigation.navigate('ScanResult', { scanId: newest.id })}
        />
      )}
    </Notice>
  );
}
