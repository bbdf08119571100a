import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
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
      onPress={() => onPress()}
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
