import { DashPathEffect } from '@shopify/react-native-skia';
import { AreaRange, Bar, CartesianChart, Line, Scatter, type PointsArray } from 'victory-native';
import { useColors } from '../theme';
import { BAND_OPACITY, type ChartPoint, type PlotCanvasProps } from './plot';
import { fractionOf } from './scale';

type Scale = (fraction: number) => number;

const BAR = { share: 0.62, maxWidth: 32, corner: 4 };
const MOST_DOTS = 40;

// Victory rounds any other domain outwards, which would part the drawing from the chart's labels.
const UNIT_SQUARE = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const NO_AXIS = [{ lineWidth: 0, labelOffset: 0 }];

export function PlotCanvas({ plot, ySpan, inset }: PlotCanvasProps) {
  const colors = useColors();
  const { xRange, bars = [], line = [], target, band } = plot;
  const targetLine = target ? xRange.map((x) => ({ x, y: target.y })) : [];

  function place(
    points: ChartPoint[],
    { xScale, yScale }: { xScale: Scale; yScale: Scale },
  ): PointsArray {
    return points.map(({ x, y }) => ({
      x: xScale(fractionOf(x, xRange)),
      y: yScale(fractionOf(y, ySpan)),
      xValue: x,
      yValue: y,
    }));
  }

  return (
    <CartesianChart
      data={UNIT_SQUARE}
      xKey="x"
      yKeys={['y']}
      yAxis={NO_AXIS}
      padding={inset}
      renderOutside={({ chartBounds, ...scales }) => {
        const slotWidth = (chartBounds.right - chartBounds.left) / (xRange[1] - xRange[0]);
        return (
          <>
            {band && (
              <AreaRange
                upperPoints={place(band.upper, scales)}
                lowerPoints={place(band.lower, scales)}
                color={colors.accent}
                opacity={BAND_OPACITY}
              />
            )}
            <Bar
              points={place(bars, scales)}
              chartBounds={chartBounds}
              barWidth={Math.min(BAR.maxWidth, slotWidth * BAR.share)}
              roundedCorners={{ topLeft: BAR.corner, topRight: BAR.corner }}
              color={colors.accent}
            />
            <Line points={place(targetLine, scales)} color={colors.text} strokeWidth={1.5}>
              <DashPathEffect intervals={[5, 4]} />
            </Line>
            <Line
              points={place(line, scales)}
              color={colors.accent}
              strokeWidth={2.5}
              strokeJoin="round"
            />
            {line.length <= MOST_DOTS && (
              <Scatter points={place(line, scales)} color={colors.accent} radius={3.5} />
            )}
          </>
        );
      }}
    >
      {() => null}
    </CartesianChart>
  );
}
