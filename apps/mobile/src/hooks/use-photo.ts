import { useLiveQuery } from './use-live-query';

export function usePhotoUri(photoId: string | null): string | undefined {
  return useLiveQuery({
    key: ['photo', photoId],
    load: async ({ photos }) => (photoId === null ? null : photos.open(photoId)),
  }).data?.uri;
}
