import { QueryClientProvider } from '@tanstack/react-query';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { HouseholdData } from '../data/household-data';
import { DataContext } from '../hooks/use-data';
import { keepQueriesLive } from '../hooks/use-live-query';
import { useSession } from '../hooks/use-session';
import { Button } from '../ui/button';
import { ProgressBar } from '../ui/progress-bar';
import { Loading } from '../ui/states';
import { BackupOnContext } from '../ui/sync-mark';
import { Interruption } from './interruption';
import { LocaleScope } from './locale-scope';
import { createQueryClient } from './query-client';
import { useOpenedHousehold } from './use-opened-household';

export function HouseholdScope({
  householdId,
  children,
}: {
  householdId: string;
  children: ReactNode;
}) {
  const { opened, retry } = useOpenedHousehold(householdId);
  const { signOut } = useSession();
  switch (opened.status) {
    case 'opening':
      return <Loading label="Opening your records" />;
    case 'upgrading':
      return (
        <Interruption
          icon={RefreshCw}
          title="Updating your records"
          detail="This happens once. Nothing is lost if you close the app meanwhile."
          footer={<ProgressBar label="Updating" fraction={opened.fraction} />}
        />
      );
    case 'in-another-tab':
      return (
        <Interruption
          icon={AppWindow}
          title="Open in another tab"
          detail="Close the other tab and this one will take over."
        />
      );
    case 'refused':
      return (
        <Interruption
          icon={AppWindow}
          title="This window can’t keep records"
          detail="The browser gives the app no storage here, as happens in a private window. Open the app in an ordinary window, and let it store site data."
          footer={<Button label="Sign out" variant="plain" onPress={signOut} />}
        />
      );
    case 'failed':
      return (
        <Interruption
          icon={CircleAlert}
          title="Couldn’t open your records"
          detail="They haven’t been changed. Check that this device has free space and that the app is up to date."
          action={{ label: 'Try again', onPress: retry }}
          footer={<Button label="Sign out" variant="plain" onPress={signOut} />}
        />
      );
    case 'open':
      return <LiveData data={opened.data}>{children}</LiveData>;
  }
}

/** Each household gets a cache of its own, so that nothing read for one can show in another. */
function LiveData({ data, children }: { data: HouseholdData; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const backupOn = useStore(data.sync.status, (status) => status.backupOn);
  useLayoutEffect(() => keepQueriesLive(queryClient, data), [queryClient, data]);
  // The foods that are read now are remembered, so the cards needn't ask for them after the pets.
  useLayoutEffect(() => void data.records.list('plan').catch(() => undefined), [data]);
  return (
    <DataContext value={data}>
      <QueryClientProvider client={queryClient}>
        <BackupOnContext value={backupOn}>
          <LocaleScope>{children}</LocaleScope>
        </BackupOnContext>
      </QueryClientProvider>
    </DataContext>
  );
}
