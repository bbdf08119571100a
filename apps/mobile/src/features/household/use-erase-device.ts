import { useProfile, useSession } from '../../hooks/use-session';
import { showToast } from '../../ui/toast';

/** Erases this account's records and photos. End the session first, which closes them. */
export function useEraseDevice(): (doneMessage: string) => Promise<void> {
  const { keptStores } = useSession();
  const { user } = useProfile();

  return (doneMessage) =>
    keptStores.erase(user).then(
      () => showToast(doneMessage),
      () => showToast('Couldn’t erase this device’s copy. Clearing the app’s data will.'),
    );
}
