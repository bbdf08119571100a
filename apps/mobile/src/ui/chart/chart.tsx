import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, Row } from '../layout';
import { Note, Text } from '../text';
import { space, useLargeText } from '../theme';
import { Canvas } from './canvas';
import { ChartKey, Marker, MARKER_SIZE } from './chart-key';
import type { Plot } from './plot';
import { fractionOf, ySpanOf } from './scale';

const PLOT_HEIGHT = 128;
/** Half a label's height, which centres each label on its grid line. */
const INSET = 9;
const SLOT_WIDTH = 120;
const EDGE_FRACTION = 0.05;

interface ChartProps {
  plot: Plot;
  /** Says what the drawing shows. It is all that a screen reader hears. */
  summary: string;
  formatY?: (value: number) => string;
}

/** Labels are ordinary text, so they use the system font and show before the drawing has loaded. */
export function Chart({ plot, summary, formatY = String }: ChartProps) {
  const ySpan = ySpanOf(plot);
  const [bottom, top] = ySpan;
  const gridValues = [top, (top + bottom) / 2, bottom];
  const markers = plot.markers?.filter(({ at }) => at.length > 0) ?? [];

  return (
    <Column gap="sm">
      <Column gap="sm" aria-hidden style={styles.drawing}>
        <Row gap="none" align="flex-start">
          <View style={[styles.yLabels, { marginTop: markers.length * styles.lane.height }]}>
            {gridValues.map((value) => (
              <AxisLabel key={value} label={formatY(value)} />
            ))}
          </View>
          <View style={styles.fill}>
            {markers.map(({ label, at, shape, tone }) => (
              <View key={label} style={styles.lane}>
                {[...new Set(at)].map((x) => (
                  <Slot key={x} fraction={fractionOf(x, plot.xRange)}>
                    <Marker shape={shape} tone={tone} />
                  </Slot>
                ))}
              </View>
            ))}
            <View style={styles.plot}>
              <View style={styles.grid}>
                {gridValues.map((value) => (
                  <Divider key={value} />
                ))}
              </View>
              <Canvas plot={plot} ySpan={ySpan} inset={INSET} />
            </View>
            <XLabels {...plot} />
          </View>
        </Row>
        <ChartKey target={plot.target} band={plot.band} markers={markers} />
      </Column>
      <Note>{summary}</Note>
    </Column>
  );
}

function AxisLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {label}
    </Text>
  );
}

const ALIGNMENTS = {
  start: { alignItems: 'flex-start', marginLeft: -INSET },
  centre: { alignItems: 'center', marginLeft: -SLOT_WIDTH / 2 },
  end: { alignItems: 'flex-end', marginLeft: INSET - SLOT_WIDTH },
} as const;

interface SlotProps {
  fraction: number;
  align?: keyof typeof ALIGNMENTS;
  children: ReactNode;
}

function Slot({ fraction, align = 'centre', children }: SlotProps) {
  return (
    <View style={[styles.slot, ALIGNMENTS[align], { left: `${fraction * 100}%` }]}>{children}</View>
  );
}

function alignmentAt(fraction: number): SlotProps['align'] {
  if (fraction < EDGE_FRACTION) return 'start';
  return fraction > 1 - EDGE_FRACTION ? 'end' : 'centre';
}

function XLabels({ xTicks, xRange }: Plot) {
  const largeText = useLargeText();
  const ticks = xTicks.filter(
    (_tick, index) => !largeText || index === 0 || index === xTicks.length - 1,
  );
  return (
    <View style={styles.xLabels}>
      {/* A blank label gives the row its height, since the others are placed absolutely. */}
      <AxisLabel label={'\u00a0'} />
      {ticks.map(({ x, label }) => {
        const fraction = fractionOf(x, xRange);
        return (
          <Slot
            key={x}
            fraction={fraction}
            align={alignmentAt(largeText ? Math.round(fraction) : fraction)}
          >
            <AxisLabel label={label} />
          </Slot>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none', overflow: 'hidden' },
  fill: { flex: 1 },
  yLabels: { height: PLOT_HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  lane: { height: MARKER_SIZE + space.xs, marginHorizontal: INSET },
  plot: { height: PLOT_HEIGHT },
  grid: { position: 'absolute', inset: INSET, justifyContent: 'space-between' },
  xLabels: { marginHorizontal: INSET },
  slot: { position: 'absolute', top: 0, width: SLOT_WIDTH },
});
