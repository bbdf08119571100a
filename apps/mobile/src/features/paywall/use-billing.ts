import type { Profile } from '@pfs/core/api/account';
import { usePlatform } from '../../hooks/use-platform';
import { useRequest } from '../../hooks/use-request';
import { useApi, useSession } from '../../hooks/use-session';
import type { ApiResult } from '../../ports/api';
import { showToast } from '../../ui/toast';

export function useBilling() {
  const { billing } = usePlatform();
  const session = useSession();
  const api = useApi();
  const { track, busy, failure } = useRequest();

  async function grantsPro(call: Promise<ApiResult<Profile>>): Promise<boolean> {
    const profile = await track(call);
    if (profile) session.setProfile(profile);
    return profile?.entitlement.active ?? false;
  }

  return {
    busy,
    failure,
    purchase: async () => {
      if (await grantsPro(billing.purchase(api))) session.report({ event: 'purchase' });
    },
    restore: async () => {
      if (await grantsPro(billing.restore(api))) showToast('Pro is restored');
    },
  };
}
