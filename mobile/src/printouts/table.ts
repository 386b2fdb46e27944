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

function headings<Row>(columns: Column<Row>[]): Html {
  const cells = columns.map(
    ({ heading, isNumber }) => html`<th class="${isNumber && 'number'}">${heading}</th>`,
  );
  return html`<tr>
    ${cells}
  </tr>`;
}

function line<Row>(columns: Column<Row>[], row: Row): Html {
  const cells = columns.map(
    ({ cell, isNumber }) => html`<td class="${isNumber && 'number'}">${cell(row)}</td>`,
  );
  return html`<tr>
    ${cells}
  </tr>`;
}

function plainTable<Row>(columns: Column<Row>[], rows: readonly Row[], widths?: Html[]): Html {
  return html`<table>
    ${widths}
    <thead>
      ${headings(columns)}
    </thead>
    ${rows.map(
      (row) =>
        html`<tbody>
          ${line(columns, row)}
        </tbody>`,
    )}
  </table>`;
}

function twoLineTable<Row>(lead: Column<Row>, rest: Column<Row>[], rows: readonly Row[]): Html {
  const entry = (row: Row) =>
    html`<tbody>
      <tr>
        <td class="lead" colspan="${rest.length}">${lead.cell(row)}</td>
      </tr>
      ${line(rest, row)}
    </tbody>`;
  return html`<table>
    <thead>
      ${headings(rest)}
    </thead>
    ${rows.map(entry)}
  </table>`;
}

/** Where the columns are too many for the roll, the first one gets a line to itself. */
export function table<Row>(paper: Paper, columns: Column<Row>[], rows: readonly Row[]): Html {
  if (paper === 'a4') return plainTable(columns, rows);

  const kept = columns.filter((column) => !column.isA4Only);
  const [lead, ...rest] = kept;
  if (lead && kept.length > COLUMNS_ACROSS_ROLL) return twoLineTable(lead, rest, rows);
  return plainTable(kept, rows);
}

/** For the first table under the letterhead, where it may run over many A4 pages. */
export function longTable<Row>(paper: Paper, columns: Column<Row>[], rows: readonly Row[]): Html {
  if (paper !== 'a4') return table(paper, columns, rows);

  const { pages, columnPercentages } = paginate(
    rows,
    columns.map((column) => column.heading),
    (row) => columns.map((column) => column.cell(row)),
  );
  const widths = columnPercentages.map(
    (share) => html`<col style="width: ${share.toFixed(1)}%" />`,
  );
  return html`<div class="pages">${pages.map((page) => plainTable(columns, page, widths))}</div>`;
}
