import { useEffect, useEffectEvent, useState } from 'react';
import type { HouseholdData } from '../data/household-data';
import { openHouseholdData } from '../data/open-household-data';
import { usePlatform } from '../hooks/use-platform';
import { useApi, useProfile, useSession } from '../hooks/use-session';
import type { Signal } from '../ports/device';

type Opened =
  { status: 'opening' | 'in-another-tab' | 'failed' } | { status: 'open'; data: HouseholdData };

/** The copy of a household that the user has left has nothing to sync with. */
const NEVER: Signal = { get: () => false, subscribe: () => () => undefined };

export function useOpenedHousehold(householdId: string) {
  const platform = usePlatform();
  const { pro, keptStores } = useSession();
  const api = useApi();
  const { user, household } = useProfile();
  const [opened, setOpened] = useState<Opened>({ status: 'opening' });
  const [attempt, setAttempt] = useState(0);

  const open = useEffectEvent(() =>
    openHouseholdData({
      ...platform,
      api,
      pro,
      householdId,
      userId: user.id,
      store: keptStores.find(user).store,
      online: household ? platform.online : NEVER,
      backupDefault: user.backupOn,
      onWaitingForOtherTab: () => setOpened({ status: 'in-another-tab' }),
    }),
  );

  useEffect(() => {
    const opening = open().catch(() => null);
    void opening.then((data) => setOpened(data ? { status: 'open', data } : { status: 'failed' }));
    return () => void opening.then((data) => data?.close());
  }, [attempt]);

  return { opened, retry: () => setAttempt(attempt + 1) };
}
