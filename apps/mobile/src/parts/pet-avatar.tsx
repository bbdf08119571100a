import type { Pet } from '@pfs/core/pets/pet';
import { usePhotoUri } from '../hooks/use-photo';
import { Avatar } from '../ui/avatar';

export function PetAvatar({ pet, size }: { pet: Pick<Pet, 'name' | 'photoId'>; size?: number }) {
  return <Avatar name={pet.name} uri={usePhotoUri(pet.photoId)} size={size} />;
}
