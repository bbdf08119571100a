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
  /** For more options than fit on one line: three equal ones to a line. */
  inThirds?: boolean;
  disabled?: boolean;
  maxTextGrowth?: number;
}

const LOOKS = {
  tab: { group: 'tablist', fills: { chosen: 'surface', other: 'inset' }, border: 'inset' },
  radio: {
    group: 'radiogroup',
    fills: { chosen: 'accentSoft', other: 'surface' },
    border: 'outline',
  },
} as const;

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  as = 'radio',
  inThirds,
  disabled,
  maxTextGrowth,
}: SegmentedProps<Value>) {
  const colors = useColors();
  const { group, fills, border } = LOOKS[as];
  return (
    <View
      role={group}
      aria-label={label}
      style={[styles.track, as === 'tab' ? { backgroundColor: colors.inset } : styles.apart]}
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
            fill={chosen ? fills.chosen : fills.other}
            pressedFill="divider"
            style={[
              styles.segment,
              inThirds && styles.third,
              chosen && styles.chosen,
              { borderColor: colors[chosen ? 'accent' : border] },
            ]}
          >
            <Text
              variant="secondaryStrong"
              color={chosen ? 'accent' : 'textMuted'}
              centered
              maxFontSizeMultiplier={maxTextGrowth}
            >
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
    borderWidth: 1,
  },
  third: { minWidth: '33%' },
  chosen: { borderWidth: 2, padding: space.sm - 1 },
  apart: { gap: space.sm },
});
