import { useEffect, useEffectEvent, useState } from 'react';
import type { HouseholdData } from '../data/household-data';
import { openHouseholdData } from '../data/open-household-data';
import { usePlatform } from '../hooks/use-platform';
import { useApi, useProfile, useSession } from '../hooks/use-session';
import type { Signal } from '../ports/device';
import { StorageRefusedError } from '../ports/storage';

type Opened =
  | { status: 'opening' | 'in-another-tab' | 'refused' | 'failed' }
  | { status: 'upgrading'; fraction: number }
  | { status: 'open'; data: HouseholdData };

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
      onUpgrading: (fraction) => fraction < 1 && setOpened({ status: 'upgrading', fraction }),
    }),
  );

  useEffect(() => {
    const opening = open().catch((error: unknown) =>
      setOpened({ status: error instanceof StorageRefusedError ? 'refused' : 'failed' }),
    );
    void opening.then((data) => data && setOpened({ status: 'open', data }));
    return () => void opening.then((data) => data?.close());
  }, [attempt]);

  return { opened, retry: () => setAttempt(attempt + 1) };
}
