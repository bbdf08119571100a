import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Note, Text } from './text';
import { radius, space, useColors } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  detail?: string;
  action?: ButtonProps;
  otherAction?: ButtonProps;
}

export function EmptyState({ icon, title, detail, action, otherAction }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Column gap="lg" align="center" style={styles.centre}>
      <View style={[styles.drawing, { backgroundColor: colors.accentSoft }]}>
        <Icon glyph={icon} color="accent" size={40} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {detail ? <Note centered>{detail}</Note> : null}
      </Column>
      {action && <Button {...action} />}
      {otherAction && <Button variant="plain" {...otherAction} />}
    </Column>
  );
}

const SPINNER_DELAY_MS = 400;

/** Stays blank at first, so that local data appears without a flash. */
export function Loading({ label = 'Loading' }: { label?: string }) {
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.centre}>
      {slow && <ActivityIndicator aria-label={label} size="large" color={colors.accent} />}
    </View>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="Couldn’t read your records"
        detail="Nothing was changed."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined ? <Loading /> : children(query.data);
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  drawing: { padding: space.xl, borderRadius: radius.pill },
  words: { alignSelf: 'stretch' },
});
