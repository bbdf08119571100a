import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './use-keyboard-open';

/** The room that the home bar takes, unless the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}
