import type { Profile } from '@pfs/core/api/account';
import { queryOptions, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FirstHouseholdScreen } from '../features/sign-in/first-household-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { AccountContext, useSession } from '../hooks/use-session';
import { Loading } from '../ui/states';
import { Interruption } from './interruption';
import type * as App from './signed-in-app';

/** A first visit needs only sign-in, so a browser fetches the rest later. */
const REST_OF_APP = queryOptions({
  queryKey: ['signed-in-app'],
  queryFn: () => import('./signed-in-app'),
  staleTime: Infinity,
});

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

  if (!account) return isPending ? <Loading /> : <SignedOut />;
  const { user, household } = account.profile;
  return (
    <AccountContext value={account}>
      <SignedIn key={`${user.id} ${household?.id}`} household={household} />
    </AccountContext>
  );
}

function SignedOut() {
  const [showsExample, setShowsExample] = useState(false);
  if (!showsExample) return <SignInScreen onSeeExample={() => setShowsExample(true)} />;
  return (
    <RestOfApp>
      {(app) => <app.SignedOutExample onClose={() => setShowsExample(false)} />}
    </RestOfApp>
  );
}

function SignedIn({ household }: Pick<Profile, 'household'>) {
  const [showsAccount, setShowsAccount] = useState(false);
  usePrefetchQuery(REST_OF_APP);
  if (!household && !showsAccount)
    return <FirstHouseholdScreen onOpenAccount={() => setShowsAccount(true)} />;
  return (
    <RestOfApp>
      {(app) => <app.SignedInApp onCloseAccount={() => setShowsAccount(false)} />}
    </RestOfApp>
  );
}

function RestOfApp({ children }: { children: (app: typeof App) => ReactNode }) {
  const { data: app, isError, refetch } = useQuery(REST_OF_APP);
  if (app) return children(app);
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
