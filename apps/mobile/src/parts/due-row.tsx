import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../ui/icon';
import { Column, Divider, Row } from '../ui/layout';
import { radius, size, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface DueRowProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  button: ReactNode;
  children: ReactNode;
}

/** One of today's things on a pet's card: a link to its page, and its one-tap button. */
export function DueRow({ icon, button, children, ...link }: DueRowProps) {
  return (
    <>
      <Divider />
      <Row gap="sm" stacks>
        <Touchable style={styles.link} {...link}>
          <Icon glyph={icon} color="accent" />
          <Column gap="none" grow>
            {children}
          </Column>
        </Touchable>
        {button}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
});
