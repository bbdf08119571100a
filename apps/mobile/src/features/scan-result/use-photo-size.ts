import type { Size } from '@pfs/core/reading/photo/geometry';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

/** React Native Web has only the callback form. */
function sizeOf(uri: string): Promise<Size> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
}

export function usePhotoSize(uri: string): Size | undefined {
  return useQuery({
    queryKey: ['photo-size', uri],
    queryFn: () => sizeOf(uri),
    staleTime: Infinity,
  }).data;
}
