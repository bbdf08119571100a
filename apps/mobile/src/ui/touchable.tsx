import { useId, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from './palette';
import { useColors } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<View>;
  /** The accessible name. It starts with the visible words, for voice control. */
  label: string;
  onPress: () => void;
  fill?: ColorName;
  pressedFill?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

let lastPressedId: string | null = null;

/** A browser changes screens at once, so half of a double click can land on the next one. */
function isStrayClick(event: Partial<GestureResponderEvent>, id: string): boolean {
  if (Platform.OS !== 'web') return false;
  const { nativeEvent } = event;
  // Enter on a tab or radio gives the browser's own event, which wraps none.
  const isRepeat = nativeEvent && 'detail' in nativeEvent && nativeEvent.detail === 2;
  if (isRepeat && id !== lastPressedId) return true;
  lastPressedId = id;
  return false;
}

export function Touchable({
  label,
  role = 'button',
  onPress,
  fill,
  pressedFill = 'inset',
  style,
  ...rest
}: TouchableProps) {
  const colors = useColors();
  const id = useId();

  // React Native Web presses only buttons with the space bar, not checkboxes, radios or tabs.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      if (event.nativeEvent.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      // VoiceOver has no word for a tab, and wouldn't say that it can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      onPress={(event) => isStrayClick(event, id) || onPress()}
      style={({ pressed }) => [
        style,
        fill && { backgroundColor: colors[fill] },
        pressed && { backgroundColor: colors[pressedFill] },
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}
