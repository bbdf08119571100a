import { Directory, Paths } from 'expo-file-system';

/** The picker's copies still hold their location. It and the camera also leave some loose. */
const ORIGINAL_PHOTOS = /^ImagePicker$|\.(jpe?g|png|hei[cf]|avif|webp|gif|tiff?|bmp)$/i;
const RESIZED_PHOTOS = 'ImageManipulator';
const EXPORTS = 'exports';

function removeFromCache(isUnwanted: (name: string) => boolean): void {
  for (const entry of Paths.cache.list()) if (isUnwanted(entry.name)) entry.delete();
}

export function removeOriginalPhotos(): void {
  removeFromCache((name) => ORIGINAL_PHOTOS.test(name));
}

/** The receiving app may still be reading when the share sheet closes, so the next export tidies up. */
export function emptyExportsFolder(): Directory {
  removeFromCache((name) => name === EXPORTS);
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create();
  return folder;
}

/** Leaves the rest of the cache, where the running app keeps its fonts and sounds. */
export function removeUsersFiles(): void {
  removeOriginalPhotos();
  removeFromCache((name) => [RESIZED_PHOTOS, EXPORTS].includes(name));
}
