import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useProfile } from '../../hooks/use-session';
import { showToast } from '../../ui/toast';

/** Erases this account's records and photos. End the session first, so that no screen reads them. */
export function useEraseDevice(): (doneMessage: string) => Promise<void> {
  const data = useData();
  const { storage, serverUrl } = usePlatform();
  const { user } = useProfile();

  return async (doneMessage) => {
    try {
      await data.close();
      await storage.erase({ serverUrl, userId: user.id });
      showToast(doneMessage);
    } catch {
      showToast('Couldn’t erase this device’s copy. Clearing the app’s data will.');
    }
  };
}
