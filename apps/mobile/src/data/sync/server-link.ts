import type { Api, ApiFailure } from '../../ports/api';
import type { Clock } from '../../ports/device';
import type { HouseholdCopy } from '../database/household-copy';

/** Long enough for a page of records on a poor connection. */
export const TRANSFER_TIMEOUT_MS = 60_000;

export const STORAGE_FAILURE: ApiFailure = {
  code: 'unavailable',
  message: 'This device couldn’t save what it synced. Free some space.',
};

/** This device's copy of a household, and the server that it syncs with. */
export interface ServerLink {
  copy: HouseholdCopy;
  householdId: string;
  api: Api;
  clock: Clock;
}
