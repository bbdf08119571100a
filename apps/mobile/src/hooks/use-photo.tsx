import type { Pet } from '@pfs/core/pets/pet';
import { useQuery } from '@tanstack/react-query';
import { Avatar } from '../ui/avatar';
import { useData } from './use-data';

const RETRY_EVERY_MS = 20_000;

/** A record can arrive before its photo does, so a missing one is asked for again. */
export function usePhotoUri(photoId: string | null): string | undefined {
  const { photos } = useData();
  const { data } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () => (photoId === null ? null : photos.open(photoId)),
    enabled: photoId !== null,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_EVERY_MS),
  });
  return data?.uri;
}

export function PetAvatar({ pet, size }: { pet: Pick<Pet, 'name' | 'photoId'>; size?: number }) {
  return <Avatar name={pet.name} uri={usePhotoUri(pet.photoId)} size={size} />;
}
