import PawPrint from 'lucide-react-native/icons/paw-print';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Icon } from './icon';
import { radius, useColors } from './theme';

interface AvatarProps {
  name: string;
  uri?: string;
  size?: number;
}

/** Decoration: the name always stands beside it. */
export function Avatar({ name, uri, size = 44 }: AvatarProps) {
  const colors = useColors();
  const [initial = ''] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentSoft }]}
    >
      {initial === '' ? (
        <Icon glyph={PawPrint} color="accent" size={size / 2} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { color: colors.accent, fontSize: size * 0.42 }]}
        >
          {initial}
        </Text>
      )}
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  initial: { fontWeight: '700' },
});
