import Lock from 'lucide-react-native/icons/lock';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { ColorName } from './palette';
import { Text } from './text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';
import { useSingleTap } from './use-single-tap';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface Look {
  fill?: ColorName;
  pressedFill: ColorName;
  ink: ColorName;
}

const LOOKS: Record<ButtonVariant | 'disabled', Look> = {
  primary: { fill: 'accent', pressedFill: 'accentPressed', ink: 'onAccent' },
  secondary: { fill: 'accentSoft', pressedFill: 'divider', ink: 'accent' },
  plain: { pressedFill: 'accentSoft', ink: 'accent' },
  danger: { fill: 'dangerSoft', pressedFill: 'divider', ink: 'danger' },
  disabled: { fill: 'inset', pressedFill: 'inset', ink: 'textMuted' },
};

export interface ButtonProps {
  label: string;
  /** Replaces the label for a screen reader, where the label alone is vague: "Add" → "Add protein". */
  spokenLabel?: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: Glyph;
  /** Shows that the action needs Pro. */
  locked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  locked,
  disabled,
  busy,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const { ink, ...fills } = LOOKS[disabled ? 'disabled' : variant];
  const glyph = locked ? Lock : icon;
  return (
    <Touchable
      label={spokenLabel}
      accessibilityHint={locked ? 'Needs Pro' : undefined}
      onPress={useSingleTap(onPress)}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, grow && styles.grow]}
      {...fills}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && glyph && <Icon glyph={glyph} color={ink} size={20} />}
      <Text variant="bodyStrong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Sits among lines of small print. Its target is full size, and overlaps the space round it. */
export function TextButton({
  label,
  spokenLabel = label,
  onPress,
  locked,
}: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress' | 'locked'>) {
  return (
    <Touchable
      label={spokenLabel}
      accessibilityHint={locked ? 'Needs Pro' : undefined}
      onPress={onPress}
      pressedFill="accentSoft"
      style={styles.textButton}
    >
      {locked && <Icon glyph={Lock} color="accent" size={16} />}
      <Text variant="secondaryStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, color = 'accent', onPress, ...rest }: IconButtonProps) {
  return (
    <Touchable style={styles.iconButton} onPress={useSingleTap(onPress)} {...rest}>
      <Icon glyph={icon} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  textButton: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginVertical: -space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
