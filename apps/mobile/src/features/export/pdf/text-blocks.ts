import type { Column, Paper } from './paper';
import { TEXT, type TextStyle } from './styles';

export const GAP = 6;
const ROOM_UNDER_HEADING = 80;

export interface Paragraph {
  text: string;
  style?: TextStyle;
}

export function indented({ x, width }: Column, indent: number): Column {
  return { x: x + indent, width: width - indent };
}

export function heightOf(paper: Paper, paragraphs: Paragraph[], width: number): number {
  return paragraphs.reduce(
    (height, { text, style = TEXT.body }) =>
      height + paper.linesOf(text, style, width).length * style.lineHeight,
    0,
  );
}

export function printParagraphs(
  paper: Paper,
  paragraphs: Paragraph[],
  { x, width }: Column = paper,
): void {
  for (const { text, style = TEXT.body } of paragraphs) {
    for (const line of paper.linesOf(text, style, width)) {
      paper.reserve(style.lineHeight);
      paper.print(line, style, x);
      paper.y -= style.lineHeight;
    }
  }
}

export function printHeading(paper: Paper, text: string, roomBelow = ROOM_UNDER_HEADING): void {
  paper.y -= 3 * GAP;
  paper.reserve(roomBelow);
  printParagraphs(paper, [{ text, style: TEXT.heading }]);
  paper.y -= GAP / 2;
}

/** One line that ends in an ellipsis if it must. Use it only for text that is in full elsewhere. */
export function shortened(paper: Paper, text: string, style: TextStyle, width: number): string {
  const [first = '', ...rest] = paper.linesOf(text, style, width - paper.widthOf('…', style));
  return rest.length > 0 ? `${first}…` : first;
}
