import type { Pace } from '../../../data/pace';
import type { Cell, Table } from './content';
import type { Paper } from './paper';
import { TEXT } from './styles';
import { GAP } from './text-blocks';

const LINE_HEIGHT = TEXT.body.lineHeight;
const MOST_LINES_KEPT_TOGETHER = 20;

/** A function for each line of the row, which prints that line of every cell. */
function linePrinters(paper: Paper, { columns }: Table, row: Cell[]): (() => void)[] {
  let x = paper.x;
  const cells = row.map(({ text, style: name = 'body', fillsRow }, index) => {
    const [left, style] = [x, TEXT[name]];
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

export async function printTable(paper: Paper, table: Table, pace: Pace): Promise<void> {
  const titles = table.columns.map(({ title }): Cell => ({ text: title, style: 'label' }));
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

  paper.y -= GAP / 2;
  paper.reserve((header.length + 2) * LINE_HEIGHT);
  printHeader();
  for (const [index, rows] of table.groups.entries()) {
    const lines = rows().flatMap((row) => linePrinters(paper, table, row));
    if (index > 0) makeRoomFor(Math.min(lines.length, MOST_LINES_KEPT_TOGETHER));
    for (const printLine of lines) {
      makeRoomFor(1);
      printLine();
    }
    printRule();
    await pace(index / table.groups.length);
  }
  paper.y -= GAP / 2;
}
