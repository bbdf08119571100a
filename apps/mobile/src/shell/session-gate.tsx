import type { Profile } from '@pfs/core/api/account';
import { useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useStore } from 'zustand';
import { FirstHouseholdScreen } from '../features/sign-in/first-household-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { AccountContext, useSession } from '../hooks/use-session';
import { Loading } from '../ui/states';
import { Interruption } from './interruption';

/** Leads from sign-in, through choosing a household, to the app. */
export function SessionGate() {
  const session = useSession();
  const account = useStore(session.store, (state) => state.account);
  // A cached session that can't be read only means signing in again.
  const { isPending } = useQuery({
    queryKey: ['cached-session'],
    queryFn: () => session.restore().then(() => true),
    staleTime: Infinity,
  });

  if (!account) return isPending ? <Loading /> : <SignInScreen />;
  const { user, household } = account.profile;
  return (
    <AccountContext value={account}>
      <SignedIn key={`${user.id} ${household?.id}`} household={household} />
    </AccountContext>
  );
}

function SignedIn({ household }: Pick<Profile, 'household'>) {
  const [showsAccount, setShowsAccount] = useState(false);
  // A first visit needs only sign-in, so a browser fetches the rest of the app here.
  const {
    data: app,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['signed-in-app'],
    queryFn: () => import('./signed-in-app'),
    staleTime: Infinity,
  });

  if (!household && !showsAccount)
    return <FirstHouseholdScreen onOpenAccount={() => setShowsAccount(true)} />;
  if (app) return <app.SignedInApp onCloseAccount={() => setShowsAccount(false)} />;
  if (!isError) return <Loading />;
  return (
    <Interruption
      icon={WifiOff}
      title="Couldn’t load the app"
      detail="Check your connection."
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}
