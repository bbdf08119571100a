import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Card, Column, Divider } from './layout';
import { Heading, Note, Text } from './text';
import { size, space } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Replaces the chevron. Put a control here only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  locked?: boolean;
  danger?: boolean;
}

export function ListRow({ title, detail, icon, trailing, onPress, locked, danger }: ListRowProps) {
  const content = (
    <>
      {icon && <Icon glyph={icon} color={danger ? 'danger' : 'accent'} />}
      <Column gap="none" grow>
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {detail ? <Note>{detail}</Note> : null}
      </Column>
      {trailing ??
        (onPress && <Icon glyph={locked ? Lock : ChevronRight} color="textMuted" size={20} />)}
    </>
  );
  if (!onPress) return <View style={listRow}>{content}</View>;
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={listRow}>
      {content}
    </Touchable>
  );
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    // A card would clip a focus ring drawn outside its row.
    outlineOffset: -2,
  },
  section: { marginTop: space.md },
});

export const listRow = styles.row;
