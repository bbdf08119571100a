import type { Paragraph, Topic } from './content';
import type { Column, Paper } from './paper';
import { TEXT, type TextStyle } from './styles';

export const GAP = 6;
const LABEL_WIDTH = 100;
const TOPIC_PADDING = 4;
const TALLEST_KEPT_TOGETHER = 120;

export function indented({ x, width }: Column, indent: number): Column {
  return { x: x + indent, width: width - indent };
}

export function heightOf(paper: Paper, paragraphs: Paragraph[], width: number): number {
  return paragraphs.reduce(
    (height, { text, style = 'body' }) =>
      height + paper.linesOf(text, TEXT[style], width).length * TEXT[style].lineHeight,
    0,
  );
}

export function printParagraphs(
  paper: Paper,
  paragraphs: Paragraph[],
  { x, width }: Column = paper,
): void {
  for (const { text, style: name = 'body' } of paragraphs) {
    const style = TEXT[name];
    for (const line of paper.linesOf(text, style, width)) {
      paper.reserve(style.lineHeight);
      paper.print(line, style, x);
      paper.y -= style.lineHeight;
    }
  }
}

function measureTopic(paper: Paper, { label, paragraphs }: Topic) {
  const labelLines = paper.linesOf(label.replace(/\s+/g, ' '), TEXT.label, LABEL_WIDTH - GAP);
  const labelHeight = labelLines.length * TEXT.label.lineHeight;
  const textHeight = heightOf(paper, paragraphs, paper.width - LABEL_WIDTH);
  return { labelLines, labelHeight, textHeight };
}

export function topicHeight(paper: Paper, topic: Topic): number {
  const { labelHeight, textHeight } = measureTopic(paper, topic);
  return Math.max(labelHeight, textHeight) + 2 * TOPIC_PADDING;
}

export function printTopic(paper: Paper, topic: Topic): void {
  const { labelLines, labelHeight, textHeight } = measureTopic(paper, topic);
  paper.reserve(TOPIC_PADDING + Math.max(labelHeight, Math.min(textHeight, TALLEST_KEPT_TOGETHER)));
  paper.rule();
  paper.y -= TOPIC_PADDING;
  labelLines.forEach((line, index) =>
    paper.print(line, TEXT.label, paper.x, paper.y - index * TEXT.label.lineHeight),
  );
  printParagraphs(paper, topic.paragraphs, indented(paper, LABEL_WIDTH));
  paper.y -= Math.max(0, labelHeight - textHeight) + TOPIC_PADDING;
}

/** One line that ends in an ellipsis if it must. Use it only for text that is in full elsewhere. */
export function shortened(paper: Paper, text: string, style: TextStyle, width: number): string {
  const [first = '', ...rest] = paper.linesOf(text, style, width - paper.widthOf('…', style));
  return rest.length > 0 ? `${first}…` : first;
}
