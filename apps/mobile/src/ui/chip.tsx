import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import type { ColorName } from './palette';
import { Text } from './text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: Glyph;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel = label,
  role = 'button',
  selected = false,
  icon,
  ...rest
}: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'accent' : 'text';
  const glyph = icon ?? (selected ? Check : undefined);
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      fill={selected ? 'accentSoft' : 'surface'}
      style={[styles.chip, { borderColor: selected ? colors.accent : colors.outline }]}
      {...rest}
    >
      {glyph && <Icon glyph={glyph} color={ink} size={18} />}
      <Text variant="secondaryStrong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONES: Record<Tone, { ink: ColorName; fill: ColorName }> = {
  neutral: { ink: 'textMuted', fill: 'inset' },
  accent: { ink: 'accent', fill: 'accentSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}) {
  const colors = useColors();
  const { ink, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
