import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Tabs switch what the screen shows; radios pick a value. */
  as?: 'radio' | 'tab';
  disabled?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  as = 'radio',
  disabled,
}: SegmentedProps<Value>) {
  const colors = useColors();
  return (
    <View
      role={as === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={as}
            label={option.label}
            {...(as === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            fill={chosen ? 'surface' : undefined}
            pressedFill="divider"
            style={[styles.segment, chosen && { borderColor: colors.accent }]}
          >
            <Text variant="secondaryStrong" color={chosen ? 'accent' : 'textMuted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
