import { MINUTE_MS } from '@pfs/core/values/days';
import type { Unsubscribe } from '../../ports/device';
import type { Platform } from '../../ports/platform';
import type { Session } from './session';

const REFRESH_EVERY_MS = 5 * MINUTE_MS;

/** Asks for the profile again on foreground, on reconnect, and now and then while in use. */
export function keepSessionFresh(
  session: Session,
  { online, foreground }: Pick<Platform, 'online' | 'foreground'>,
): Unsubscribe {
  function refresh() {
    const asked = online.get() && foreground.get() ? session.refresh() : Promise.resolve();
    void asked.then(session.recheckPro);
  }

  const timer = setInterval(refresh, REFRESH_EVERY_MS);
  const subscriptions = [online.subscribe(refresh), foreground.subscribe(refresh)];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
