import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../routes';
import { exportScreens } from './stacks/export';
import { feedingScreens } from './stacks/feeding';
import { householdScreens } from './stacks/household';
import { mainScreens } from './stacks/main';
import { scanScreens } from './stacks/scans';
import { trainingScreens } from './stacks/training';
import { trialScreens } from './stacks/trial';
import { TAB_PATHS } from './tabs';

export const SCREENS = Object.entries({
  ...mainScreens,
  ...scanScreens,
  ...feedingScreens,
  ...trialScreens,
  ...trainingScreens,
  ...householdScreens,
  ...exportScreens,
});

export const LINKING: Omit<LinkingOptions<StackRoutes>, 'prefixes'> = {
  config: {
    // Puts the tabs under a screen that was reloaded or linked to, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};
