import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDialog } from '../ui/dialog';
import { usePlatform } from './use-platform';

/** Asks before unsaved typing is lost. Call the function that it gives before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { lifecycle } = usePlatform();
  const released = useRef(false);

  const mayLeave = () =>
    dialog.confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else void mayLeave().then((leaving) => leaving && navigation.dispatch(action));
  });

  useEffect(() => (unsaved ? lifecycle.warnBeforeClosing?.() : undefined), [unsaved, lifecycle]);

  return () => {
    released.current = true;
  };
}
