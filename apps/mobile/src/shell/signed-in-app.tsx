import { AccountScreen } from '../features/household/account-screen';
import { useProfile, useSession } from '../hooks/use-session';
import { HouseholdApp } from './household-app';
import { HouseholdScope } from './household-scope';
import { Navigation } from './navigation';

/** A user in no household has only their account, and the copy of the last one that they were in. */
export function SignedInApp({ onCloseAccount }: { onCloseAccount: () => void }) {
  const { user, household } = useProfile();
  const { keptStores } = useSession();
  if (household) return <HouseholdApp householdId={household.id} />;

  const { lastHousehold } = keptStores.find(user);
  const screens = <Navigation home={<AccountScreen onClose={onCloseAccount} />} />;
  if (!lastHousehold) return screens;
  return <HouseholdScope householdId={lastHousehold.id}>{screens}</HouseholdScope>;
}

// It needs the rules, which a first visit doesn't fetch.
export { SignedOutExample } from './signed-out-example';
