import { BAND_OPACITY, type ChartPoint } from '../../../ui/chart/plot';
import { fractionOf, ySpanOf } from '../../../ui/chart/scale';
import type { Chart, Lane, Span } from './content';
import type { Column, Paper } from './paper';
import { ink, RULE_INK, TEXT } from './styles';
import { GAP, indented, printParagraphs } from './text-blocks';

const LABELS_WIDTH = 150;
const LINE_HEIGHT = TEXT.small.lineHeight;
const MARK_RADIUS = 3;
const THINNEST_BAR = 1.5;
const DOT_RADIUS = 1.8;
const MOST_DOTS = 120;
const SHADE_OPACITY = 0.12;
const TRIANGLE = 'M 0 -3.5 L 3.5 3 L -3.5 3 Z';

/** Labels stand to the left of the column. */
interface Canvas extends Column {
  paper: Paper;
  xOf: (value: number) => number;
}

/** A long label keeps its start and its end, unless another would then read the same. */
function labelLines(paper: Paper, label: string, lanes: Lane[]): string[] {
  const room = LABELS_WIDTH - GAP - paper.widthOf('…', TEXT.small);
  const inFull = (text: string) => paper.linesOf(text.replace(/\s+/g, ' '), TEXT.small, room);
  function cut(text: string): string[] {
    const [first = '', ...rest] = inFull(text);
    if (rest.length < 2) return [first, ...rest];
    const words = rest.join(' ').split(' ');
    while (paper.widthOf(words.join(' '), TEXT.small) > room) words.shift();
    return [first, `…${words.join(' ')}`];
  }
  const lines = cut(label);
  const alike = lanes.filter((lane) => cut(lane.label).join() === lines.join());
  return alike.length > 1 ? inFull(label) : lines;
}

function drawGridLine({ paper, x, width }: Canvas, y: number, label: string[]) {
  paper.page.drawLine({
    start: { x, y },
    end: { x: x + width, y },
    thickness: 0.5,
    color: RULE_INK,
  });
  label.forEach((line, index) => {
    const top = y + (label.length / 2 - index) * LINE_HEIGHT;
    paper.print(line, TEXT.small, x - GAP - paper.widthOf(line, TEXT.small), top);
  });
}

function extentOf({ xOf }: Canvas, { first, last }: Span): Column {
  const x = xOf(first - 0.5);
  return { x, width: Math.max(THINNEST_BAR, xOf(last + 0.5) - x) };
}

function drawLane(canvas: Canvas, { shape, tone, spans }: Lane, label: string[]) {
  const { paper, xOf } = canvas;
  const height = label.length * LINE_HEIGHT + 1;
  paper.reserve(height);
  const [y, color] = [paper.y - height / 2, ink(tone)];
  drawGridLine(canvas, y, label);

  if (shape === 'square') {
    const bars = spans.map((span) => extentOf(canvas, span));
    const path = bars.map(({ x, width }) => `M ${x.toFixed(1)} 0 h ${width.toFixed(1)}`).join(' ');
    paper.page.drawSvgPath(path, { x: 0, y, borderColor: color, borderWidth: 2 * MARK_RADIUS });
  } else {
    for (const x of new Set(spans.map(({ first }) => Math.round(xOf(first))))) {
      if (shape === 'circle') paper.page.drawCircle({ x, y, size: MARK_RADIUS, color });
      else paper.page.drawSvgPath(TRIANGLE, { x, y, color });
    }
  }
  paper.y -= height;
}

function drawPlot(canvas: Canvas, { plot, yAxis, lanesAbove = [] }: Chart) {
  if (!yAxis) return;
  const { paper, xOf } = canvas;
  const { line = [], band, target, xRange } = plot;
  const { height, format } = yAxis;
  paper.reserve(height + 2 * GAP);
  const { page } = paper;
  const [low, high] = ySpanOf(plot);
  const bottom = paper.y - GAP - height;
  const yOf = (value: number) => bottom + fractionOf(value, [low, high]) * height;
  // In a path, y counts downwards.
  const pathOf = (points: ChartPoint[]) =>
    `M ${points.map(({ x, y }) => `${xOf(x).toFixed(1)} ${(-yOf(y)).toFixed(1)}`).join(' L ')}`;
  const [origin, color] = [{ x: 0, y: 0 }, ink('accent')];

  for (const { spans, tone } of lanesAbove) {
    const shade = {
      y: bottom,
      height,
      color: ink(tone),
      opacity: SHADE_OPACITY,
      borderColor: ink('surface'),
      borderWidth: 1,
    };
    for (const span of spans) page.drawRectangle({ ...extentOf(canvas, span), ...shade });
  }
  for (const value of [high, (low + high) / 2, low])
    drawGridLine(canvas, yOf(value), paper.linesOf(format(value), TEXT.small, LABELS_WIDTH));
  if (band) {
    const outline = pathOf([...band.upper, ...[...band.lower].reverse()]);
    page.drawSvgPath(`${outline} Z`, { ...origin, color, opacity: BAND_OPACITY });
  }
  if (target) {
    const dashed = { borderColor: ink('textMuted'), borderWidth: 0.8, borderDashArray: [3, 2] };
    page.drawSvgPath(pathOf(xRange.map((x) => ({ x, y: target.y }))), { ...origin, ...dashed });
  }
  page.drawSvgPath(pathOf(line), { ...origin, borderColor: color, borderWidth: 1.2 });
  if (line.length <= MOST_DOTS)
    for (const { x, y } of line) page.drawCircle({ x: xOf(x), y: yOf(y), size: DOT_RADIUS, color });
  paper.y = bottom - GAP;
}

function drawTicks({ paper, x: left, width, xOf }: Canvas, { plot, key }: Chart) {
  paper.reserve(LINE_HEIGHT + GAP);
  for (const tick of plot.xTicks) {
    const [x, y] = [xOf(tick.x), paper.y];
    const [label = ''] = paper.linesOf(tick.label, TEXT.small, width);
    const labelWidth = paper.widthOf(label, TEXT.small);
    const start = Math.max(left, Math.min(x - labelWidth / 2, left + width - labelWidth));
    paper.page.drawLine({ start: { x, y }, end: { x, y: y - 2 }, thickness: 0.5 });
    paper.print(label, TEXT.small, start, y - 2);
  }
  paper.y -= LINE_HEIGHT + GAP / 2;
  if (key) printParagraphs(paper, [{ text: key, style: 'small' }], { x: left, width });
  paper.y -= GAP / 2;
}

function lanesOf({ lanesAbove = [], lanesBelow = [] }: Chart): Lane[] {
  return [...lanesAbove, ...lanesBelow].filter(({ spans }) => spans.length > 0);
}

export function chartHeight(paper: Paper, chart: Chart): number {
  const lanes = lanesOf(chart);
  const lineCount = lanes.flatMap(({ label }) => labelLines(paper, label, lanes)).length;
  const plotHeight = chart.yAxis ? chart.yAxis.height + 2 * GAP : 0;
  return (lineCount + (chart.key ? 2 : 1)) * (LINE_HEIGHT + 1) + plotHeight + GAP;
}

/** Draws the same `Plot` as the app's charts, with a labelled lane for each kind of event. */
export function drawChart(paper: Paper, chart: Chart): void {
  const { plot, lanesAbove = [], lanesBelow = [] } = chart;
  const { x, width } = indented(paper, LABELS_WIDTH);
  const xOf = (value: number) =>
    x + MARK_RADIUS + fractionOf(value, plot.xRange) * (width - 2 * MARK_RADIUS);
  const canvas = { paper, x, width, xOf };
  const lanes = lanesOf(chart);

  function drawLanes(side: Lane[]) {
    for (const lane of side.filter((each) => lanes.includes(each)))
      drawLane(canvas, lane, labelLines(paper, lane.label, lanes));
  }

  const height = chartHeight(paper, chart);
  if (chart.ifRoom && !paper.hasRoomFor(height)) return;
  paper.reserve(height);
  drawLanes(lanesAbove);
  drawPlot(canvas, chart);
  drawLanes(lanesBelow);
  drawTicks(canvas, chart);
}
