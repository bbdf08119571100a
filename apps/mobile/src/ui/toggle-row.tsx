import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { listRow } from './list-row';
import { Note, Text } from './text';
import { radius, useColors } from './theme';
import { Touchable } from './touchable';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  as?: 'switch' | 'checkbox';
  disabled?: boolean;
}

/** The whole row is the control, so that it is a large target with one name. */
export function ToggleRow({
  label,
  detail,
  value,
  onChange,
  as = 'switch',
  disabled,
}: ToggleRowProps) {
  return (
    <Touchable
      role={as}
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={listRow}
    >
      {as === 'checkbox' && <CheckMark checked={value} disabled={disabled} />}
      <Column gap="none" grow>
        <Text>{label}</Text>
        {detail ? <Note>{detail}</Note> : null}
      </Column>
      {as === 'switch' && <SwitchMark on={value} />}
    </Touchable>
  );
}

function useMarkPaint(on: boolean) {
  const colors = useColors();
  return on
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
}

export function CheckMark({ checked, disabled }: { checked: boolean; disabled?: boolean }) {
  const colors = useColors();
  const paint = useMarkPaint(checked);
  const unavailable = disabled &&
    !checked && { backgroundColor: colors.inset, borderColor: colors.divider };
  return (
    <View style={[styles.box, paint, unavailable]}>
      {checked && <Icon glyph={Check} color="onAccent" size={18} />}
    </View>
  );
}

function SwitchMark({ on }: { on: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.track, useMarkPaint(on), on && styles.trackOn]}>
      <View style={[styles.thumb, { backgroundColor: on ? colors.onAccent : colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
  },
  track: { width: 52, padding: 3, borderRadius: radius.pill, borderWidth: 2 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
