import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';
import { GatedActionContext, type GatedAction } from '../hooks/use-pro-gate';
import type { StackRoutes } from '../routes';
import { APP_NAME } from '../text/app';
import { PALETTES, type Colors } from '../ui/palette';
import { useColors } from '../ui/theme';
import { exportScreens } from './stacks/export';
import { feedingScreens } from './stacks/feeding';
import { householdScreens } from './stacks/household';
import { mainScreens } from './stacks/main';
import { scanScreens } from './stacks/scans';
import { trainingScreens } from './stacks/training';
import { trialScreens } from './stacks/trial';
import { TAB_PATHS, Tabs } from './tabs';

const Stack = createNativeStackNavigator();

const SCREENS = Object.entries({
  ...mainScreens,
  ...scanScreens,
  ...feedingScreens,
  ...trialScreens,
  ...trainingScreens,
  ...householdScreens,
  ...exportScreens,
});

const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['petfoodscanner://'],
  config: {
    // Puts the tabs under a screen that was reloaded or linked to, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};

function themeOf(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === PALETTES.dark,
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

function pageTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME;
}

export function Navigation() {
  const colors = useColors();
  const [gatedAction] = useState(() => createStore<GatedAction>(() => ({ resume: null })));
  return (
    <GatedActionContext value={gatedAction}>
      <NavigationContainer
        linking={LINKING}
        theme={themeOf(colors)}
        documentTitle={{ formatter: pageTitle }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS.map(([name, { component }]) => (
            // `StackScreens` has already matched each component to its route.
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </GatedActionContext>
  );
}
