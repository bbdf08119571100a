import type { Context } from '../../http/context';
import { removeUnusedMedia } from '../media/sweep';

/** For after a commit, which stands either way. Upkeep removes any files that a failure leaves. */
export function tidyPhotos(context: Context, householdIds: string[]): Promise<void> {
  return removeUnusedMedia(context, householdIds).catch((error: unknown) =>
    context.log.warn({ err: error }, 'photo removal failed'),
  );
}
