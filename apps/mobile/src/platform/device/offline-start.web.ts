import { Workbox } from 'workbox-window';
import { createStore } from 'zustand/vanilla';
import type { AppUpdate } from '../../ports/device';
import { foreground } from './signals';

const ignore = () => undefined;

/** Browsers offer service workers only over HTTPS or on localhost, and may refuse them in private mode. */
export function enableOfflineStart(): AppUpdate | null {
  if (!('serviceWorker' in navigator)) return null;
  const workbox = new Workbox('/service-worker.js');
  const ready = createStore(() => false);
  let install = () => workbox.messageSkipWaiting();

  workbox.addEventListener('waiting', () => ready.setState(true));
  // In every tab, since the old version's files are gone. An owner with unsaved text can stay.
  workbox.addEventListener('controlling', () => {
    if (!ready.getState()) return;
    install = () => location.reload();
    install();
  });
  workbox.register().catch(ignore);
  // A browser looks for a new version only when the page loads, and a tab can stay open for weeks.
  foreground.subscribe(() => void workbox.update().catch(ignore));

  return { ready: { get: ready.getState, subscribe: ready.subscribe }, install: () => install() };
}
