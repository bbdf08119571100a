import { useNavigation } from '@react-navigation/native';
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

  /** Runs `action` now with Pro. Otherwise it opens the paywall, and runs it after a purchase. */
  function withPro(action: () => unknown, paywall?: StackRoutes['Paywall']): void {
    if (session.pro.get()) {
      action();
      return;
    }
    gatedAction.setState({ resume: action });
    navigation.navigate('Paywall', paywall);
  }

  /** The `locked` and `onPress` of a button or row that needs Pro. */
  const gated = (action: () => unknown) => ({ locked: !isPro, onPress: () => withPro(action) });

  return { isPro, withPro, gated };
}
