import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Gallery, PhotoPurpose, PickOutcome } from '../../ports/imaging';
import { removeOriginalPhotos } from '../storage/cached-files';
import { LONG_SIDE_PX } from './photo-sizes';
import { toUprightJpeg } from './upright-jpeg';

const MAX_FILE_BYTES = 50_000_000;
const MAX_PIXELS = 120_000_000;

function isTooLarge({ fileSize, width, height }: ImagePickerAsset): boolean {
  return (fileSize ?? 0) > MAX_FILE_BYTES || width * height > MAX_PIXELS;
}

async function photosFrom(
  launch: () => Promise<ImagePickerResult>,
  { limit, purpose }: { limit: number; purpose: PhotoPurpose },
): Promise<PickOutcome> {
  try {
    const { assets } = await launch();
    if (!assets) return { status: 'cancelled' };

    const chosen = assets.slice(0, limit + 1);
    if (chosen.some(isTooLarge)) return { status: 'too-large' };

    // One at a time: a decoded 48 MP photo takes 190 MB.
    const photos = [];
    for (const { uri } of chosen) photos.push(await toUprightJpeg(uri, LONG_SIDE_PX[purpose]));
    return { status: 'picked', photos };
  } finally {
    removeOriginalPhotos();
  }
}

export const gallery: Gallery = {
  // The system's picker needs no permission.
  pick(options) {
    const launch = () =>
      launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: options.limit > 1,
        selectionLimit: options.limit,
        orderedSelection: true,
      });
    return photosFrom(launch, options).catch(() => ({ status: 'not-an-image' }));
  },
  async take({ purpose }) {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'no-camera' };
    return photosFrom(launchCameraAsync, { limit: 1, purpose }).catch(() => ({
      status: 'no-camera',
    }));
  },
};
