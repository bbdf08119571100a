import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorName } from './palette';
import { size as sizes, useColors } from './theme';

/** Import each one from `lucide-react-native/icons/<name>`: the package's index holds them all. */
export type Glyph = ComponentType<{ size: number; color: string }>;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({ glyph: Drawing, color = 'text', size = sizes.icon }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
}
