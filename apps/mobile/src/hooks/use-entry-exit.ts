import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, type Ref } from 'react';
import { useLeaveGuard } from './use-leave-guard';

/** Guards a log entry's unsaved typing. Gives a function that goes back, unasked, if the entry is done. */
export function useEntryExit(ref: Ref<{ unsaved: boolean }> | undefined, unsaved: boolean) {
  const navigation = useNavigation();
  const release = useLeaveGuard(unsaved);
  useImperativeHandle(ref, () => ({ unsaved }));

  return (done: boolean): void => {
    if (!done) return;
    release();
    navigation.goBack();
  };
}
