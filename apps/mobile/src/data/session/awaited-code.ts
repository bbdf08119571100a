import { CODE_LIFE_MINUTES } from '@pfs/core/api/account-fields';
import { MINUTE_MS } from '@pfs/core/values/days';
import { z } from 'zod';
import type { Platform } from '../../ports/platform';
import { deviceNote } from './device-note';

const sentCodeSchema = z.object({ email: z.string(), requestId: z.string() });
export type SentCode = z.infer<typeof sentCodeSchema>;

/** A phone may close the app while its owner is reading the email. */
export function createAwaitedCode({ deviceNotes, clock }: Pick<Platform, 'deviceNotes' | 'clock'>) {
  const schema = z.object({ sent: sentCodeSchema, until: z.number() });
  const note = deviceNote(deviceNotes, 'awaited-code', schema);
  return {
    get: (): SentCode | null => {
      const awaited = note.read();
      return awaited && awaited.until > clock.now() ? awaited.sent : null;
    },
    set: (sent: SentCode | null) =>
      note.write(sent && { sent, until: clock.now() + CODE_LIFE_MINUTES * MINUTE_MS }),
  };
}
