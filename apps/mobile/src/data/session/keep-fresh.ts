import { MINUTE_MS } from '@pfs/core/values/days';
import type { Unsubscribe } from '../../ports/device';
import type { Platform } from '../../ports/platform';
import type { Session } from './session';

/** As often as records sync, so that a new member's name comes with their first meal. */
const REFRESH_EVERY_MS = MINUTE_MS;

/** Asks for the profile again on foreground, on reconnect, and now and then while in use. */
export function keepSessionFresh(
  session: Session,
  { online, foreground, billing }: Pick<Platform, 'online' | 'foreground' | 'billing'>,
): Unsubscribe {
  async function ask() {
    const { account } = session.store.getState();
    if (!online.get() || !foreground.get()) return;
    void session.retrySignOuts();
    if (!account) return;
    // This hands the server a payment that went through while the app was away.
    if (!account.profile.entitlement.active) await billing.getEntitlement(account.api);
    await session.refresh();
  }

  const refresh = () => void ask().then(session.recheckPro);
  void session.retrySignOuts();
  const timer = setInterval(refresh, REFRESH_EVERY_MS);
  const subscriptions = [
    online.subscribe(refresh),
    foreground.subscribe(refresh),
    session.store.subscribe(({ account }, before) => {
      if (account && !before.account && !account.profile.entitlement.active) refresh();
    }),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
