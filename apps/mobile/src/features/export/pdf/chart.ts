import { runsOf } from '@pfs/core/reports/runs';
import type { ChartMarkers, Plot } from '../../../ui/chart/plot';
import { fractionOf, ySpanOf } from '../../../ui/chart/scale';
import type { Column, Paper } from './paper';
import { ink, RULE_INK, TEXT } from './styles';
import { GAP, shortened } from './text-blocks';

const LANE_HEIGHT = 12;
const MARK_RADIUS = 3;
const THINNEST_BAR = 1;
const DOT_RADIUS = 1.8;
const MOST_DOTS = 120;
const TRIANGLE = 'M 0 -3.5 L 3.5 3 L -3.5 3 Z';

/** Labels stand to the left of the column. */
interface Frame extends Column {
  plotHeight?: number;
  formatY?: (y: number) => string;
}

interface Canvas extends Column {
  paper: Paper;
  xOf: (value: number) => number;
}

function drawGridLine({ paper, x, width }: Canvas, y: number, label: string) {
  paper.page.drawLine({
    start: { x, y },
    end: { x: x + width, y },
    thickness: 0.5,
    color: RULE_INK,
  });
  const line = shortened(paper, label, TEXT.small, x - paper.x - GAP);
  const top = y + TEXT.small.lineHeight / 2;
  paper.print(line, TEXT.small, x - GAP - paper.widthOf(line, TEXT.small), top);
}

/** Squares on neighbouring days join into a bar. */
function drawLane(canvas: Canvas, { label, shape, tone, at }: ChartMarkers) {
  const { paper, xOf } = canvas;
  const y = paper.y - LANE_HEIGHT / 2;
  const color = ink(tone);
  drawGridLine(canvas, y, label);

  if (shape === 'square') {
    const halfDay = (xOf(1) - xOf(0)) / 2 || MARK_RADIUS;
    const overhang = Math.min(MARK_RADIUS, Math.max(THINNEST_BAR / 2, halfDay));
    for (const { first, last } of runsOf(at)) {
      const [start, end] = [
        { x: xOf(first) - overhang, y },
        { x: xOf(last) + overhang, y },
      ];
      paper.page.drawLine({ start, end, thickness: 2 * MARK_RADIUS, color });
    }
  } else {
    for (const x of new Set(at.map(xOf))) {
      if (shape === 'circle') paper.page.drawCircle({ x, y, size: MARK_RADIUS, color });
      else paper.page.drawSvgPath(TRIANGLE, { x, y, color });
    }
  }
  paper.y -= LANE_HEIGHT;
}

function drawLine(canvas: Canvas, plot: Plot, { plotHeight = 0, formatY = String }: Frame) {
  const { paper, xOf } = canvas;
  const [low, high] = ySpanOf(plot);
  const bottom = paper.y - GAP - plotHeight;
  const yOf = (value: number) => bottom + fractionOf(value, [low, high]) * plotHeight;
  for (const value of [high, (low + high) / 2, low])
    drawGridLine(canvas, yOf(value), formatY(value));

  const color = ink('accent');
  const points = (plot.line ?? []).map(({ x, y }) => ({ x: xOf(x), y: yOf(y) }));
  points.forEach((end, index) => {
    paper.page.drawLine({ start: points[index - 1] ?? end, end, thickness: 1.2, color });
    if (points.length <= MOST_DOTS) paper.page.drawCircle({ ...end, size: DOT_RADIUS, color });
  });
  paper.y = bottom - GAP;
}

/** Draws the same `Plot` as the app's charts, with a labelled lane for each kind of marker. */
export function drawChart(paper: Paper, plot: Plot, frame: Frame): void {
  const { x, width, plotHeight = 0 } = frame;
  const { markers = [], xRange, xTicks } = plot;
  const xOf = (value: number) =>
    x + MARK_RADIUS + fractionOf(value, xRange) * (width - 2 * MARK_RADIUS);
  const canvas = { paper, x, width, xOf };

  paper.reserve(markers.length * LANE_HEIGHT + plotHeight + 3 * GAP + TEXT.small.lineHeight);
  paper.y -= GAP / 2;
  for (const lane of markers.filter(({ at }) => at.length > 0)) drawLane(canvas, lane);
  if (plot.line) drawLine(canvas, plot, frame);

  for (const tick of xTicks) {
    const label = shortened(paper, tick.label, TEXT.small, width);
    const room = width - paper.widthOf(label, TEXT.small);
    paper.print(label, TEXT.small, x + fractionOf(tick.x, xRange) * room);
  }
  paper.y -= TEXT.small.lineHeight + GAP / 2;
}
