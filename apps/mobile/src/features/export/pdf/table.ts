import type { Paper } from './paper';
import { TEXT } from './styles';
import { GAP, type Paragraph } from './text-blocks';

export interface Cell extends Paragraph {
  /** The cell takes all the columns from its own to the last. */
  fillsRow?: boolean;
}

export interface Table {
  /** The widths are shares of the page, and add up to 100. */
  columns: { title: string; widthPct: number }[];
  /** The rows of a group have no rule between them, and stay on one page where they can. */
  groups: Cell[][][];
}

const LINE_HEIGHT = TEXT.body.lineHeight;
const MOST_LINES_KEPT_TOGETHER = 20;

/** A function for each line of the row, which prints that line of every cell. */
function linePrinters(paper: Paper, { columns }: Table, row: Cell[]): (() => void)[] {
  let x = paper.x;
  const cells = row.map(({ text, style = TEXT.body, fillsRow }, index) => {
    const left = x;
    x += (paper.width * (columns[index]?.widthPct ?? 0)) / 100;
    const right = fillsRow ? paper.x + paper.width : x - GAP;
    return { left, style, lines: paper.linesOf(text, style, right - left) };
  });

  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  return Array.from({ length: lineCount }, (_, index) => () => {
    for (const { left, style, lines } of cells) {
      if (lines[index]) paper.print(lines[index], style, left);
    }
    paper.y -= LINE_HEIGHT;
  });
}

export function printTable(paper: Paper, table: Table): void {
  const titles = table.columns.map(({ title }) => ({ text: title, style: TEXT.label }));
  const header = linePrinters(paper, table, titles);

  function printRule() {
    paper.y -= GAP / 2;
    paper.rule();
    paper.y -= GAP / 2;
  }

  function printHeader() {
    for (const printLine of header) printLine();
    printRule();
  }

  function makeRoomFor(lineCount: number) {
    if (paper.hasRoomFor(lineCount * LINE_HEIGHT)) return;
    paper.reserve(lineCount * LINE_HEIGHT);
    printHeader();
  }

  printHeader();
  table.groups.forEach((rows, index) => {
    const lines = rows.flatMap((row) => linePrinters(paper, table, row));
    if (index > 0) makeRoomFor(Math.min(lines.length, MOST_LINES_KEPT_TOGETHER));
    for (const printLine of lines) {
      makeRoomFor(1);
      printLine();
    }
    printRule();
  });
}
