import { getProfile, type Profile } from '@pfs/core/api/account';
import type { Api, ApiResult } from '../../ports/api';

/** The outcome of a restore when the device's store has nothing to add to the server's records. */
export async function restoredProfile(api: Api): Promise<ApiResult<Profile>> {
  const profile = await api.call(getProfile, {});
  if (!profile.ok || profile.value.entitlement.active) return profile;
  return { ok: false, code: 'not-found', message: 'There is no active subscription to restore.' };
}
