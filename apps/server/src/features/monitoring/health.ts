import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { arePhotosMissing } from '../media/lost-photos';

/** Under the five seconds that load balancers commonly wait. */
const DEADLINE_MS = 3000;

async function refuseWhenLate(): Promise<never> {
  await sleep(DEADLINE_MS, undefined, { ref: false });
  throw new Refused('unavailable', 'The server’s database or photo folder is not answering.');
}

/** Missing photos are no refusal: a server that was taken out of service could not be sent them. */
export async function readHealth(context: Context): Promise<'ok' | 'photos-missing'> {
  return (await Promise.race([arePhotosMissing(context), refuseWhenLate()]))
    ? 'photos-missing'
    : 'ok';
}
