import type { HouseholdCopy } from '../database/household-copy';
import type { LocalStore } from '../household-data';
import type { OwnedPhotos } from '../photos/photos';

export interface FileServices {
  copy: HouseholdCopy;
  local: LocalStore;
  photos: OwnedPhotos;
  userId: string;
  householdId: string;
  /** Records of any type have changed, and so have these other topics. */
  onChange: (topics: string[]) => Promise<void>;
}
