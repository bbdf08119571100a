export interface ChartPoint {
  x: number;
  y: number;
}

export const BAND_OPACITY = 0.28;

type ChartTone = 'accent' | 'warning' | 'danger' | 'textMuted';

/** Events drawn along the top of the plot, and named in the legend. */
export interface ChartMarkers {
  label: string;
  shape: 'circle' | 'triangle' | 'square';
  tone: ChartTone;
  at: number[];
}

/** What to draw. `x` is any number line, such as days since a start. */
export interface Plot {
  xRange: [number, number];
  xTicks: { x: number; label: string }[];
  /** By default it fits the data and the target, from zero when there are bars. */
  yRange?: [number, number];
  /** At most one for each whole `x`. */
  bars?: ChartPoint[];
  line?: ChartPoint[];
  target?: { y: number; label: string };
  /** A shaded range, behind the line. */
  band?: { label: string; upper: ChartPoint[]; lower: ChartPoint[] };
  markers?: ChartMarkers[];
}

export interface PlotCanvasProps {
  plot: Plot;
  ySpan: [number, number];
  /** The room on every side for the dots at the plot's edges. */
  inset: number;
}
