import { signOut, signOutLate } from '@pfs/core/api/auth';
import { z } from 'zod';
import type { Api } from '../../ports/api';
import type { DeviceNotes } from '../../ports/device';
import { deviceNote } from './device-note';

/** Remembers each sign-out until the server has heard of it. */
export function createSignOuts(notes: DeviceNotes, publicApi: Api) {
  const note = deviceNote(notes, 'unsent-sign-outs', z.array(z.string()));
  const unsent = () => note.read() ?? [];
  const forget = (sent: string) => note.write(unsent().filter((other) => other !== sent));

  return {
    async send({ token, api }: { token: string; api: Api }): Promise<void> {
      const unsignedToken = token.slice(0, token.lastIndexOf('.') + 1);
      note.write([...unsent(), unsignedToken]);
      if ((await api.call(signOut, {})).ok) forget(unsignedToken);
    },
    retry: async (): Promise<void> => {
      for (const unsignedToken of unsent()) {
        if ((await publicApi.call(signOutLate, { unsignedToken })).ok) forget(unsignedToken);
      }
    },
  };
}
