import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet, View } from 'react-native';
import { AssistantScreen } from '../features/assistant/assistant-screen';
import { ScanScreen } from '../features/scan/scan-screen';
import { TrainingScreen } from '../features/training/training-screen';
import type { TabRoutes } from '../routes';
import { Icon, type Glyph } from '../ui/icon';
import { Text } from '../ui/text';
import { BAR_TEXT_GROWTH, radius, size, space, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useKeyboardOpen } from '../ui/use-keyboard-open';
import { screenLayout } from './screen-layout';
import { PetsScreen } from './screens/pets-screen';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Pets: '',
  Scan: 'scan',
  Assistant: 'assistant',
  Training: 'training',
};

const TAB_GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Pets: PawPrint,
  Scan: ScanBarcode,
  Assistant: MessageCircle,
  Training: GraduationCap,
};

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Pets" component={PetsScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Training" component={TrainingScreen} />
    </Tab.Navigator>
  );
}

/** The stock bar has a fixed height, which clips large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  if (useKeyboardOpen()) return null;

  const paint = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View role="navigation" style={[styles.bar, paint, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(TAB_GLYPHS).map(([name, glyph]) => {
          const selected = state.routes[state.index]?.name === name;
          const ink = selected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && { backgroundColor: colors.accentSoft }]}>
                <Icon glyph={glyph} color={ink} />
              </View>
              <Text variant="caption" color={ink} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.row,
    alignItems: 'center',
    paddingVertical: 6,
    outlineOffset: -2,
  },
  pill: { paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radius.card },
});
