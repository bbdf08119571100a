import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from './announce';
import { TONES, type Tone } from './chip';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

const GLYPHS: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** What to do about it. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = GLYPHS[tone],
  children,
}: NoticeProps) {
  const colors = useColors();
  const { ink, fill } = TONES[tone];

  useEffect(() => {
    if (tone === 'danger') announce(title ? `${title}. ${message}` : message);
  }, [tone, title, message]);

  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Row gap="sm" align="flex-start">
        <Icon glyph={icon} color={ink} size={20} />
        <Column gap="xs" grow>
          {title ? <Text variant="secondaryStrong">{title}</Text> : null}
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
});
