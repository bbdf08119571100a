import type { ChartMarkers, Plot } from '../../../ui/chart/plot';
import type { ColorName } from '../../../ui/palette';

/** What a document says, apart from how it is laid out. Screens may import this without the PDF library. */
export interface Content {
  title: string;
  subtitle: string;
  sections: Section[];
  footer: string;
}

export interface Section {
  title: string;
  blocks: Block[];
  /** Leaves the first page to the sections before it. */
  overleaf?: boolean;
}

export type Block = Paragraph | Topic | Table | Chart | Gallery;

export interface Paragraph {
  text: string;
  style?: 'title' | 'heading' | 'label' | 'body' | 'strong' | 'alert' | 'muted' | 'small';
}

/** Paragraphs with a label in the margin. */
export interface Topic {
  label: string;
  paragraphs: Paragraph[];
}

export interface Cell extends Paragraph {
  /** The cell takes all the columns from its own to the last. */
  fillsRow?: boolean;
}

export interface Table {
  /** The widths are shares of the page, and add up to 100. */
  columns: { title: string; widthPct: number }[];
  /** A group's rows stay on one page where they can. They are worded only as they are printed. */
  groups: (() => Cell[][])[];
}

export interface Span {
  first: number;
  last: number;
}

/** A square fills its span as a bar, and any other shape marks the span's start. */
export interface Lane extends Pick<ChartMarkers, 'label' | 'shape'> {
  tone: ColorName;
  spans: Span[];
}

export interface Chart {
  plot: Omit<Plot, 'markers' | 'bars'>;
  yAxis?: { height: number; format: (y: number) => string };
  /** Their spans are shaded on the plot. */
  lanesAbove?: Lane[];
  lanesBelow?: Lane[];
  key?: string;
  /** It is left out if it would start another page. */
  ifRoom?: boolean;
}

export interface Gallery {
  photos: { jpeg: Uint8Array | null; caption: string }[];
}

export const plain = (text: string): Paragraph => ({ text });
export const strong = (text: string): Paragraph => ({ text, style: 'strong' });
export const alert = (text: string): Paragraph => ({ text, style: 'alert' });
export const muted = (text: string): Paragraph => ({ text, style: 'muted' });

/** In the order given, without those that have nothing to say. */
export function topics(byLabel: Record<string, Paragraph[]>): Topic[] {
  return Object.entries(byLabel)
    .map(([label, paragraphs]) => ({ label, paragraphs }))
    .filter(({ paragraphs }) => paragraphs.length > 0);
}
