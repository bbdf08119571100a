import { isProvisional, photoIdsOf } from '@pfs/core/reading/scan/queued-scan';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useProGate } from '../../hooks/use-pro-gate';
import { useScanState } from '../../hooks/use-scan-queue';
import type { ScreenProps } from '../../routes';
import { queuedName } from '../../text/scans';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { useLargeText } from '../../ui/theme';
import { ActionBar, DeleteScan } from './actions';
import { PhotoViewer } from './photo-viewer';
import { QueueNotice } from './queue-notice';
import { Reading } from './reading';
import { resultTitle } from './result-title';
import { Thumbnail } from './source';

export function ScanResultScreen({ navigation, route }: ScreenProps<'ScanResult'>) {
  const { scanId } = route.params;
  const state = useScanState(scanId);
  const { withPro } = useProGate();
  const { shown, queued } = state.data ?? {};
  const untitled = queued ? queuedName(queued) : 'Scan result';

  // With large text the buttons stack, and fixed they would cover half the screen.
  const actionsScroll = useLargeText();
  const actionBar = shown && <ActionBar {...shown} />;

  const correct = () => withPro(() => navigation.navigate('ScanCorrection', { scanId }));

  return (
    <Screen
      {...(shown ? resultTitle(shown.food.product) : { title: untitled })}
      picture={shown && <Thumbnail scan={shown.scan} />}
      actions={shown && <IconButton label="Correct this scan" icon={Pencil} onPress={correct} />}
      footer={!actionsScroll && actionBar}
    >
      <Loaded query={state}>
        {({ record }) =>
          record || queued ? (
            <>
              {queued && <QueueNotice queued={queued} addsToRecord={record !== null} />}
              {shown && (
                <Reading
                  shown={shown}
                  standing={
                    record && !(queued && isProvisional(queued)) ? record.syncState : 'provisional'
                  }
                />
              )}
              {!shown && queued && <PhotoViewer photoIds={photoIdsOf(queued)} />}
              {actionsScroll && actionBar}
              <DeleteScan scanId={scanId} />
            </>
          ) : (
            <EmptyState
              icon={SearchX}
              title="This scan has been deleted"
              action={{ label: 'Open saved scans', onPress: () => navigation.popTo('SavedScans') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
