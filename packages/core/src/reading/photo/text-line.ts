import type { Path, Size } from './geometry';

/** A run of print in a photo, in pixels. It follows a path, since photos tilt and tins curve. */
export interface TextLine {
  /** Words with one space between them. */
  text: string;
  /** Through the middle of the letters, from the first to the last. */
  path: Path;
  /** About the distance from one line of a paragraph to the next. */
  height: number;
  /** How far along the path each word starts and ends, where the recogniser tells. */
  wordSpans?: { start: number; end: number }[];
}

/** What a recogniser found, and the size of the picture in the pixels that it measured by. */
export interface PhotoLines extends Size {
  lines: TextLine[];
}
