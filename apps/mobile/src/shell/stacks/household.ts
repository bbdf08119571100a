import { DeleteAccountScreen } from '../../features/household/delete-account-screen';
import { HouseholdScreen } from '../../features/household/household-screen';
import type { StackScreens } from './stack-screens';

export const householdScreens: StackScreens = {
  Household: { path: 'settings/household', component: HouseholdScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
};
