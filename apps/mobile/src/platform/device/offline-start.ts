import type { AppUpdate } from '../../ports/device';

/** An installed app already holds all of its code, and its store updates it. */
export function enableOfflineStart(): AppUpdate | null {
  return null;
}
