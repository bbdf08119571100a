import type { Profile } from '@pfs/core/api/account';
import { z } from 'zod';
import type { Platform } from '../../ports/platform';
import { deviceNote } from './device-note';

const keptStoreSchema = z.object({
  email: z.string(),
  store: z.object({ serverUrl: z.string(), userId: z.string() }),
  lastHousehold: z.object({ id: z.string(), name: z.string() }).nullable(),
});
type KeptStore = z.infer<typeof keptStoreSchema>;

/**
 * Finds a person's records on this device by their verified email address. The server's address and
 * their id can both change, when it moves or is restored, and the device may have the only copy.
 */
export function createKeptStores({
  serverUrl,
  deviceNotes,
  storage,
}: Pick<Platform, 'serverUrl' | 'deviceNotes' | 'storage'>) {
  const note = deviceNote(deviceNotes, 'kept-stores', z.array(keptStoreSchema));
  const ofOthers = (email: string) => note.read()?.filter((kept) => kept.email !== email) ?? [];

  function find({ id, email }: Profile['user']): KeptStore {
    const known = note.read()?.find((kept) => kept.email === email);
    return known ?? { email, store: { serverUrl, userId: id }, lastHousehold: null };
  }

  return {
    find,
    remember({ user, household }: Profile): void {
      if (!household) return;
      const lastHousehold = { id: household.id, name: household.name };
      note.write([...ofOthers(user.email), { ...find(user), lastHousehold }]);
    },
    async erase(user: Profile['user']): Promise<void> {
      await storage.erase(find(user).store);
      note.write(ofOthers(user.email));
    },
  };
}
