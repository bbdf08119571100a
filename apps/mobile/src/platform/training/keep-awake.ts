import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let locksTaken = 0;

export function keepAwake(): () => void {
  // A tag of its own stops a late release from ending the next lock.
  const tag = `training-${++locksTaken}`;
  // Battery saving may refuse the lock, and the session works without it.
  const granted = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );

  async function release() {
    if (await granted) await deactivateKeepAwake(tag);
  }
  return () => void release();
}
