import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space, useColors, useLargeText, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
  /** Becomes a column when text is large. */
  stacks?: boolean;
}

export function Row({ wrap, spread, stacks, align = 'center', style, ...rest }: RowProps) {
  const largeText = useLargeText();
  if (stacks && largeText) return <Column style={style} {...rest} />;
  return (
    <Column
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

/** Equal columns, such as a date beside a time. */
export function Halves({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Column>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </Row>
  );
}

/** `flush` drops the padding, for rows that reach the card's edges. */
export function Card({ flush, style, ...rest }: StackProps & { flush?: boolean }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Column
      gap={flush ? 'none' : 'md'}
      style={[styles.card, paint, flush && styles.flush, style]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  half: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth, padding: space.lg },
  flush: { padding: 0, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth },
});
