import {
  DefaultTheme,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { usePlatform } from '../hooks/use-platform';
import { GatedActionContext, type GatedAction } from '../hooks/use-pro-gate';
import { APP_NAME } from '../text/app';
import { PALETTES, type Colors } from '../ui/palette';
import { useColors } from '../ui/theme';
import { screenLayout } from './screen-layout';
import { LINKING, SCREENS } from './screen-map';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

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

/** A screen that has closed can't go back again, as it would after a double tap or a slow delete. */
function leavingOnce<Action extends NavigationAction>(
  router: Router<StackNavigationState<ParamListBase>, Action>,
): Partial<typeof router> {
  return {
    getStateForAction(state, action, options) {
      const isFromClosed =
        action.source !== undefined && state.routes.every(({ key }) => key !== action.source);
      return action.type === 'GO_BACK' && isFromClosed
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}

function pageTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME;
}

/** `home` takes the tabs' place for a user in no household, to whom no link applies. */
export function Navigation({ home }: { home?: ReactNode }) {
  const colors = useColors();
  const { linkScheme } = usePlatform();
  const [gatedAction] = useState(() => createStore<GatedAction>(() => ({ resume: null })));
  return (
    <GatedActionContext value={gatedAction}>
      <NavigationContainer
        linking={home ? undefined : { ...LINKING, prefixes: [`${linkScheme}://`] }}
        theme={themeOf(colors)}
        documentTitle={{ formatter: pageTitle }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
          UNSTABLE_router={leavingOnce}
        >
          {home ? (
            <Stack.Screen name="Account">{() => home}</Stack.Screen>
          ) : (
            <Stack.Screen name="Tabs" component={Tabs} />
          )}
          {SCREENS.map(([name, { component }]) => (
            // `StackScreens` has already matched each component to its route.
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </GatedActionContext>
  );
}
