import type { Lifecycle, Unsubscribe } from '../../ports/device';

function listen<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

export const lifecycle: Lifecycle = {
  onUncaughtError: (listener) => listen('error', (event) => listener(event.error)),
  warnBeforeClosing: () => listen('beforeunload', (event) => event.preventDefault()),
};
