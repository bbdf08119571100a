import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { isLive, LiveText } from './live-text';
import type { ColorName } from './palette';
import { TEXT_ZOOM } from './text-zoom';
import { typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

/** Phones apply `maxFontSizeMultiplier` themselves. In a browser it caps our own zoom. */
function fontOf(variant: keyof typeof typography, maxZoom?: number | null) {
  const font = typography[variant];
  if (!maxZoom || TEXT_ZOOM <= maxZoom) return font;
  const shrink = maxZoom / TEXT_ZOOM;
  return { ...font, fontSize: font.fontSize * shrink, lineHeight: font.lineHeight * shrink };
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const colors = useColors();
  const Words = isLive(rest) ? LiveText : NativeText;
  return (
    <Words
      style={[
        styles.text,
        fontOf(variant, rest.maxFontSizeMultiplier),
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="bodyStrong" {...rest} />;
}

/** Details, hints and disclaimers. */
export function Note(props: TextProps) {
  return <Text variant="secondary" color="textMuted" {...props} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
