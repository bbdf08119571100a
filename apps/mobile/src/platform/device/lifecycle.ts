import type { Lifecycle } from '../../ports/device';

export const lifecycle: Lifecycle = {
  onUncaughtError(listener) {
    const previous = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      listener(error);
      previous(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previous);
  },
  warnBeforeClosing: null,
};
