import { hasIngredients } from '@pfs/core/food/product';
import { MAX_PHOTOS_PER_SCAN, photoIdsIn } from '@pfs/core/reading/scan/scan';
import { useNavigation } from '@react-navigation/native';
import Image from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ShownScan } from '../../data/scans/scan-records';
import { Button } from '../../ui/button';
import { usePhotographLabel } from './use-photograph-label';

export function PhotoActions({ scanId, scan, food }: ShownScan) {
  const navigation = useNavigation();
  const photographLabel = usePhotographLabel(scanId);
  const photoCount = photoIdsIn(scan).length;
  const takesMore =
    hasIngredients(food) && food.origin !== 'food-photo' && photoCount < MAX_PHOTOS_PER_SCAN;
  return (
    <>
      {photoCount > 0 && (
        <Button
          label="Check against photo"
          icon={Image}
          variant="secondary"
          onPress={() => navigation.navigate('ScanCorrection', { scanId })}
        />
      )}
      {takesMore && (
        <Button
          label={photoCount > 0 ? 'Add another photo' : 'Add a label photo'}
          icon={ImagePlus}
          variant="plain"
          {...photographLabel}
        />
      )}
    </>
  );
}
