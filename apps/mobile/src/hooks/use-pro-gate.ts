import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { StackRoutes } from '../routes';
import { createRequiredContext } from '../ui/required-context';
import { useSession } from './use-session';

export interface GatedAction {
  resume: (() => unknown) | null;
}

export const [GatedActionContext, useGatedAction] =
  createRequiredContext<StoreApi<GatedAction>>('GatedAction');

export function useProGate() {
  const navigation = useNavigation();
  const session = useSession();
  const gatedAction = useGatedAction();
  const isPro = useStore(session.store, (state) => state.isPro);

  /** Gives true at once with Pro. Otherwise it opens the paywall, and tells how that ended. */
  function obtainPro(paywall?: StackRoutes['Paywall']): Promise<boolean> {
    if (session.pro.get()) return Promise.resolve(true);
    return new Promise((resolve) => {
      gatedAction.setState({ resume: () => resolve(true) });
      // The paywall clears the action as it closes.
      const unsubscribe = gatedAction.subscribe(() => {
        unsubscribe();
        resolve(false);
      });
      navigation.navigate('Paywall', paywall);
    });
  }

  /** Runs `action` within the tap with Pro, as a browser's pickers need, or else after a purchase. */
  function withPro(action: () => unknown, paywall?: StackRoutes['Paywall']): void {
    if (session.pro.get()) action();
    else void obtainPro(paywall).then((obtained) => obtained && action());
  }

  /** The `locked` and `onPress` of a button or row that needs Pro. */
  const gated = (action: () => unknown) => ({ locked: !isPro, onPress: () => withPro(action) });

  return { isPro, obtainPro, withPro, gated };
}

/** For a form that is shown only with Pro. It stays true after a lapse, so that typing is kept. */
export function useHasHadPro(): boolean {
  const { isPro } = useProGate();
  const [hasHadPro, setHasHadPro] = useState(isPro);
  if (isPro && !hasHadPro) setHasHadPro(true);
  return hasHadPro;
}
