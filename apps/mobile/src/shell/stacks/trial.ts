import { RemindersScreen } from '../../features/reminders/reminders-screen';
import { FoodHistoryScreen } from '../../features/trial/food-history-screen';
import { SensitivityCheckScreen } from '../../features/trial/sensitivity-check-screen';
import { TrialScreen } from '../../features/trial/trial-screen';
import { TrialSetupScreen } from '../../features/trial/trial-setup-screen';
import type { StackScreens } from './stack-screens';

export const trialScreens: StackScreens = {
  Trial: { path: 'pets/:petId/trial', component: TrialScreen },
  TrialSetup: { path: 'pets/:petId/trial/setup', component: TrialSetupScreen },
  FoodHistory: { path: 'pets/:petId/foods-eaten', component: FoodHistoryScreen },
  SensitivityCheck: { path: 'pets/:petId/recheck', component: SensitivityCheckScreen },
  Reminders: { path: 'settings/reminders', component: RemindersScreen },
};
