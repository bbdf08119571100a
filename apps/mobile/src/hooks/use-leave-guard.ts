import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_PROMPT } from '../text/prompts';
import { useDialog } from '../ui/dialog';
import { useCloseWarning } from './use-close-warning';

/** Asks before unsaved typing is lost. Call the function that it gives before leaving after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const released = useRef(false);

  async function mayLeave(): Promise<boolean> {
    const discards = await dialog.confirm(DISCARD_PROMPT);
    if (discards) onDiscard?.();
    return discards;
  }

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else void mayLeave().then((leaving) => leaving && navigation.dispatch(action));
  });

  useCloseWarning(unsaved);

  return () => {
    released.current = true;
  };
}
