import { html, type Content, type Html } from './html';
import { paginate } from './pagination';
import type { Paper } from './paper';

export interface Column<Row> {
  heading: string;
  cell: (row: Row) => Content;
  /** Aligned to the right, and kept on one line. */
  isNumber?: boolean;
  isA4Only?: boolean;
}

const COLUMNS_ACROSS_ROLL = 4;

function cellsOf<Row>(columns: Column<Row>[], row: Row): Content[] {
  return columns.map((column) => column.cell(row));
}

function head<Row>(columns: Column<Row>[]): Html {
  const headings = columns.map(
    ({ heading, isNumber }) => html`<th class="${isNumber && 'number'}">${heading}</th>`,
  );
  return html`<thead>
    <tr>
      ${headings}
    </tr>
  </thead>`;
}

function line<Row>(columns: Column<Row>[], cells: Content[]): Html {
  const filled = columns.map(
    ({ isNumber }, index) => html`<td class="${isNumber && 'number'}">${cells[index]}</td>`,
  );
  return html`<tr>
    ${filled}
  </tr>`;
}

function plainTable<Row>(columns: Column<Row>[], rows: Content[][], widths?: Html[]): Html {
  const bodies = rows.map(
    (cells) =>
      html`<tbody>
        ${line(columns, cells)}
      </tbody>`,
  );
  return html`<table>
    ${widths} ${head(columns)} ${bodies}
  </table>`;
}

function twoLineTable<Row>(lead: Column<Row>, rest: Column<Row>[], rows: readonly Row[]): Html {
  const bodies = rows.map(
    (row) =>
      html`<tbody>
        <tr>
          <td class="lead" colspan="${rest.length}">${lead.cell(row)}</td>
        </tr>
        ${line(rest, cellsOf(rest, row))}
      </tbody>`,
  );
  return html`<table>
    ${head(rest)} ${bodies}
  </table>`;
}

/** Where the columns are too many for the roll, the first one gets a line to itself. */
export function table<Row>(paper: Paper, columns: Column<Row>[], rows: readonly Row[]): Html {
  const kept = columns.filter((column) => paper === 'a4' || !column.isA4Only);
  const [lead, ...rest] = kept;
  const isTooWide = paper === 'roll' && kept.length > COLUMNS_ACROSS_ROLL;
  if (lead && isTooWide) return twoLineTable(lead, rest, rows);

  const cells = rows.map((row) => cellsOf(kept, row));
  return plainTable(kept, cells);
}

/** For the first table under the letterhead, where it may run over many A4 pages. */
export function longTable<Row>(paper: Paper, columns: Column<Row>[], rows: readonly Row[]): Html {
  if (paper === 'roll') return table(paper, columns, rows);

  const { pages, columnPercentages } = paginate(
    columns.map((column) => column.heading),
    rows.map((row) => cellsOf(columns, row)),
  );
  const widths = columnPercentages.map(
    (share) => html`<col style="width: ${share.toFixed(1)}%" />`,
  );
  return html`<div class="pages">${pages.map((page) => plainTable(columns, page, widths))}</div>`;
}
