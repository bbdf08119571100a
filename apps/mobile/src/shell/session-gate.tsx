import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { ReminderScheduler } from '../features/reminders/reminder-scheduler';
import { FirstHouseholdScreen } from '../features/sign-in/first-household-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { ScanQueueProvider } from '../hooks/use-scan-queue';
import { AccountContext, useSession } from '../hooks/use-session';
import { Loading } from '../ui/states';
import { HouseholdScope } from './household-scope';
import { Navigation } from './navigation';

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
      {household ? (
        <HouseholdScope key={`${user.id} ${household.id}`} householdId={household.id}>
          <ReminderScheduler />
          <ScanQueueProvider>
            <Navigation />
          </ScanQueueProvider>
        </HouseholdScope>
      ) : (
        <FirstHouseholdScreen />
      )}
    </AccountContext>
  );
}
