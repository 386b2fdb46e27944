import { html, type Content } from './html';

// WebKit, which prints on iOS, doesn't repeat a table's heading, and nothing can be measured before
// printing. So heights are estimated, in the page's rem, and a page of 84 is never filled to its end.
const FIRST_PAGE_HEIGHT = 46;
const LATER_PAGE_HEIGHT = 74;
const PAGE_WIDTH = 54;
const CELL_PADDING = 1.3;
const CHARACTER_WIDTH = 0.5;
const LINE_HEIGHT = 1.4;
const ROW_PADDING = 1.2;

type Row = Content[];

/** The length of each line of a cell: its own text, and each detail under it. */
function lineLengths(cell: Content): number[] {
  if (typeof cell === 'string') return [cell.length];

  const lines = html`${cell}`.markup.split('<small>');
  const asText = (line: string) => line.replace(/<[^>]*>/g, '').replace(/&#\d+;|\s+/g, ' ');
  return lines.map((line) => asText(line).trim().length);
}

function totalOf(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

/** In characters. The widest column is the one that wraps, within what the others leave of the page. */
function columnWidths(rows: number[][][]): number[] {
  const widths: number[] = [];
  for (const cells of rows) {
    for (const [column, lengths] of cells.entries()) {
      widths[column] = Math.max(widths[column] ?? 0, ...lengths);
    }
  }
  const across = (PAGE_WIDTH - CELL_PADDING * (widths.length - 1)) / CHARACTER_WIDTH;
  const others = totalOf(widths) - Math.max(...widths);
  const widest = Math.max(across - others, across / widths.length);
  return widths.map((width) => Math.min(width, widest));
}

function asPercentages(widths: number[]): number[] {
  const padded = widths.map((width) => width * CHARACTER_WIDTH + CELL_PADDING);
  return padded.map((width) => (100 * width) / totalOf(padded));
}

function rowHeight(cells: number[][], perLine: number): number {
  const linesIn = (lengths: number[]) =>
    lengths.reduce((lines, length) => lines + Math.ceil(length / perLine), 0);
  return ROW_PADDING + LINE_HEIGHT * Math.max(...cells.map(linesIn));
}

/** Splits a table's rows into runs that each fit on an A4 page, the first under a letterhead. */
export function paginate(
  headings: string[],
  rows: Row[],
): { pages: Row[][]; columnPercentages: number[] } {
  const measured = rows.map((row) => ({ row, cells: row.map(lineLengths) }));
  const widths = columnWidths([headings.map(lineLengths), ...measured.map(({ cells }) => cells)]);
  const perLine = Math.max(...widths);

  let page: Row[] = [];
  let room = FIRST_PAGE_HEIGHT;
  const pages = [page];
  for (const { row, cells } of measured) {
    const height = rowHeight(cells, perLine);
    if (height > room && page.length > 0) {
      page = [];
      pages.push(page);
      room = LATER_PAGE_HEIGHT;
    }
    page.push(row);
    room -= height;
  }
  return { pages, columnPercentages: asPercentages(widths) };
}
