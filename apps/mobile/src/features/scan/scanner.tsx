import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOnline, usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import type { ViewfinderHandle } from '../../ports/imaging';
import { Notice } from '../../ui/notice';
import { Footer, pageContent } from '../../ui/page';
import { space } from '../../ui/theme';
import { BarcodeSheet } from './barcode-sheet';
import { CameraView } from './camera-view';
import { NoCamera, ScanningLocked } from './no-camera';
import { PetToggles } from './pet-toggles';
import { ScanControls } from './scan-controls';
import { Stage } from './stage';
import { AddingCard, DraftsCard, FailureCard, ReadingCard } from './status-card';
import { useCamera } from './use-camera';
import type { ScanRoute } from './use-scan-route';
import { useScanner } from './use-scanner';

const LOOSE_FOOD_NOTE =
  'Loose food can’t show its ingredients. For a full verdict, photograph the label.';

function Status({ latest, route }: { latest: QueuedScan | null; route: ScanRoute }) {
  if (latest?.status === 'processing') return <ReadingCard queued={latest} />;
  if (latest?.status === 'failed') {
    return (
      <FailureCard
        queued={latest}
        onPhotograph={(mode) => route.change({ mode, scanId: latest.id })}
      />
    );
  }
  return <DraftsCard />;
}

/** The browser downloads its engine, which is best done before the first photo is taken. */
function useWarmOcr(enabled: boolean) {
  const { ocr } = usePlatform();
  const online = useOnline();
  useEffect(() => {
    if (enabled && online) void ocr.prepare();
  }, [ocr, enabled, online]);
}

export function Scanner({ route }: { route: ScanRoute }) {
  const navigation = useNavigation();
  const { isPro, withPro } = useProGate();
  const camera = useCamera(isPro, route.mode);
  const { latest, targetId, problem, setProblem, start, stopAdding, pickPhotos, changeMode } =
    useScanner(route);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const page = useRef<ScrollView>(null);
  const [typingBarcode, setTypingBarcode] = useState(false);
  useWarmOcr(isPro);

  const { mode } = route;
  const photoBeingRead = (latest?.status === 'processing' && latest.unreadPhotoIds[0]) || null;
  const hasCamera = isPro && camera.state === 'granted';
  const scanBarcode = (barcode: string) => void start({ barcode });

  async function takePhoto() {
    const photo = await viewfinder.current?.takePhoto().catch(() => null);
    if (photo) await start({ photos: [photo], mode });
    else setProblem('The camera didn’t take the photo. Try again.');
  }

  /** On a small screen the status card appears below the fold. */
  function revealStatus() {
    if (problem ?? latest ?? route.scanId) page.current?.scrollToEnd({ animated: false });
  }

  function typeInstead() {
    if (mode === 'barcode') setTypingBarcode(true);
    else navigation.navigate('TypeLabel', { scanId: targetId });
  }

  return (
    <>
      <ScrollView
        ref={page}
        contentContainerStyle={[pageContent, styles.content]}
        onContentSizeChange={revealStatus}
      >
        <PetToggles openedFor={route.petId} />
        <Stage photoId={photoBeingRead}>
          {!isPro && <ScanningLocked onUnlock={() => withPro(camera.askAgain)} />}
          {hasCamera && (
            <CameraView
              ref={viewfinder}
              mode={mode}
              active={camera.inView && !typingBarcode && photoBeingRead === null}
              onBarcode={scanBarcode}
              onError={camera.markBroken}
            />
          )}
          {isPro && camera.state !== 'granted' && camera.state !== 'asking' && (
            <NoCamera reason={camera.state} onPick={pickPhotos} onAskAgain={camera.askAgain} />
          )}
        </Stage>
        {problem ? <Notice tone="danger" message={problem} /> : null}
        {route.scanId ? (
          <AddingCard scanId={route.scanId} onCancel={stopAdding} />
        ) : (
          <Status latest={latest} route={route} />
        )}
        {mode === 'food' && latest === null && <Notice message={LOOSE_FOOD_NOTE} />}
      </ScrollView>
      <Footer>
        <ScanControls
          mode={mode}
          onChangeMode={changeMode}
          onPick={pickPhotos}
          onShutter={hasCamera ? takePhoto : null}
          reading={photoBeingRead !== null}
          onType={typeInstead}
        />
      </Footer>
      {typingBarcode && (
        <BarcodeSheet onBarcode={scanBarcode} onClose={() => setTypingBarcode(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
