import type { Household, Profile } from '@pfs/core/api/account';
import { useEffect } from 'react';
import { useRequest } from '../../hooks/use-request';
import { useProfile, useSession } from '../../hooks/use-session';
import type { ApiResult } from '../../ports/api';

export function useHousehold(): Household {
  const { household } = useProfile();
  if (!household) throw new Error('This screen is only for a member of a household.');
  return household;
}

/** Asks the server again as the screen opens. */
export function useFreshHousehold(): Household {
  const session = useSession();
  useEffect(() => void session.refresh(), [session]);
  return useHousehold();
}

/** Tracks a call that answers with the changed profile. `send` says whether it succeeded. */
export function useProfileChange() {
  const session = useSession();
  const { track, busy, failure } = useRequest();

  async function send(call: Promise<ApiResult<Profile>>): Promise<boolean> {
    const profile = await track(call);
    if (profile) session.setProfile(profile);
    return profile !== null;
  }

  return { send, busy, failure };
}
