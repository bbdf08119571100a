import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';
import { BAND_OPACITY, type ChartMarkers, type Plot } from './plot';

const SHAPES = { circle: Circle, triangle: Triangle, square: Square };
export const MARKER_SIZE = 12;

export function Marker({ shape, tone }: Pick<ChartMarkers, 'shape' | 'tone'>) {
  const color = useColors()[tone];
  const Shape = SHAPES[shape];
  return <Shape size={MARKER_SIZE} color={color} fill={color} />;
}

export function ChartKey({
  target,
  band,
  markers = [],
}: Pick<Plot, 'target' | 'band' | 'markers'>) {
  if (!target && !band && markers.length === 0) return null;
  return (
    <Row wrap>
      {target && (
        <Row gap="xs" style={styles.entry}>
          <Icon glyph={Ellipsis} size={18} />
          <Text variant="caption" color="textMuted">
            {target.label}
          </Text>
        </Row>
      )}
      {band && (
        <Row gap="xs" style={styles.entry}>
          <View style={{ opacity: BAND_OPACITY }}>
            <Marker shape="square" tone="accent" />
          </View>
          <Text variant="caption" color="textMuted">
            {band.label}
          </Text>
        </Row>
      )}
      {markers.map(({ label, shape, tone }) => (
        <Row key={label} gap="xs" style={styles.entry}>
          <Marker shape={shape} tone={tone} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { maxWidth: '100%' } });
