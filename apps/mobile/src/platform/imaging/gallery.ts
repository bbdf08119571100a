import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import type { Gallery } from '../../ports/imaging';
import { removeOriginalPhotos } from '../storage/cached-files';
import { LONG_SIDE_PX } from './photo-sizes';
import { toUprightJpeg } from './upright-jpeg';

const MAX_FILE_BYTES = 50_000_000;
const MAX_PIXELS = 120_000_000;

function isTooLarge({ fileSize, width, height }: ImagePickerAsset): boolean {
  return (fileSize ?? 0) > MAX_FILE_BYTES || width * height > MAX_PIXELS;
}

/** The system's picker needs no permission. */
export const gallery: Gallery = {
  async pick({ limit, purpose }) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      });
      if (!assets) return { status: 'cancelled' };

      const chosen = assets.slice(0, limit + 1);
      if (chosen.some(isTooLarge)) return { status: 'too-large' };

      // One at a time: a decoded 48 MP photo takes 190 MB.
      const photos = [];
      for (const { uri } of chosen) photos.push(await toUprightJpeg(uri, LONG_SIDE_PX[purpose]));
      return { status: 'picked', photos };
    } catch {
      return { status: 'not-an-image' };
    } finally {
      removeOriginalPhotos();
    }
  },
};
