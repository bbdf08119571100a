import type { Pet } from '@pfs/core/pets/pet';
import { Avatar } from '../ui/avatar';
import { useLiveQuery } from './use-live-query';

export function usePhotoUri(photoId: string | null): string | undefined {
  return useLiveQuery({
    key: ['photo', photoId],
    topics: ['photo'],
    load: async ({ photos }) => (photoId === null ? null : photos.open(photoId)),
  }).data?.uri;
}

export function PetAvatar({ pet, size }: { pet: Pick<Pet, 'name' | 'photoId'>; size?: number }) {
  return <Avatar name={pet.name} uri={usePhotoUri(pet.photoId)} size={size} />;
}
