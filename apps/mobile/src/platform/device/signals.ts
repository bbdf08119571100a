import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Signal } from '../../ports/device';

export function watchConnection(): Signal {
  // The reachability probe would call a third party. Our own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let connected = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === connected) return;
    connected = isConnected;
    listeners.forEach((listener) => listener());
  });

  // iOS sends no word of a change that happened while the app was in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    get: () => connected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const foreground: Signal = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
