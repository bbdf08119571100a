import type { Box } from '@pfs/core/reading/photo/geometry';
import { missingPlaces } from '@pfs/core/reading/photo/read-photos';
import {
  MAX_PHOTOS_PER_SCAN,
  photoIdsIn,
  type Scan,
  sourcesOfKind,
} from '@pfs/core/reading/scan/scan';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { usePhotoUri } from '../../hooks/use-photo';
import { useProGate } from '../../hooks/use-pro-gate';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
import { MarkedPhoto } from './marked-photo';
import { usePhotographLabel } from './use-photograph-label';

/** The newest such photo, which the owner still has in mind. */
function photoWithGaps(scan: Scan): { photoId: string | null; places: Box[] } | undefined {
  const photos = sourcesOfKind(scan, 'photo');
  return missingPlaces(photos.map(({ print }) => print))
    .map((places, index) => ({ photoId: photos[index]?.photoId ?? null, places }))
    .filter(({ places }) => places.length > 0)
    .at(-1);
}

export function MissingPrint({ scanId, scan }: ShownScan) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const photographLabel = usePhotographLabel(scanId);
  const photo = useMemo(() => photoWithGaps(scan), [scan]);
  const uri = usePhotoUri(photo?.photoId ?? null);
  return (
    <Card gap="sm">
      <Heading>Part of the list wasn’t read</Heading>
      {photo && uri ? (
        <MarkedPhoto
          uri={uri}
          places={photo.places}
          label="Your photo, with the unread part marked"
        />
      ) : null}
      <Note>
        Glare, a finger or an edge may hide an ingredient. A photo of that part, with a few words on
        each side, completes the list.
      </Note>
      {photoIdsIn(scan).length < MAX_PHOTOS_PER_SCAN && (
        <Button label="Photograph that part" icon={Camera} {...photographLabel} />
      )}
      <Button
        label="Check the list myself"
        variant="plain"
        {...gated(() => navigation.navigate('ScanCorrection', { scanId }))}
      />
    </Card>
  );
}
