import { isBlank } from './cells';
import type { ImportMap } from './importMap';
import { unreadable } from './problems';
import { textOf, type Cell, type Field, type Fields } from './types';

/** How far down a title or a preamble may push the header. */
const HEADER_SEARCH_ROWS = 50;

export interface Column extends Field {
  name: string;
  /** What messages call it. */
  heading: string;
  cellIn(row: Cell[]): Cell;
}

function keyOf(heading: Cell): string {
  return textOf(heading)
    .normalize()
    .toLowerCase()
    .replace(/[\s_.*:-]/g, '');
}

function headingsFor(name: string, map: ImportMap): string[] {
  return [map.columns[name] ?? name].flat();
}

/** The row that names the most of our fields, and how many it names. */
export function findHeader(
  rows: Cell[][],
  fields: Fields,
  map: ImportMap,
): { index: number; score: number } {
  const wanted = Object.keys(fields).flatMap((name) => headingsFor(name, map).map(keyOf));

  function scoreOf(row: Cell[] = []): number {
    const keys = new Set(row.map(keyOf));
    return wanted.filter((key) => keys.has(key)).length;
  }

  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(scoreOf);
  const index = map.headerRow ? map.headerRow - 1 : scores.indexOf(Math.max(...scores));
  return { index, score: scoreOf(rows[index]) };
}

const quoted = (texts: string[]) => texts.map((text) => `"${text}"`).join(', ');

function placeOf(heading: string, header: Cell[]): number {
  const keys = header.map(keyOf);
  const place = keys.indexOf(keyOf(heading));
  if (place === keys.lastIndexOf(keyOf(heading))) return place;
  throw unreadable(`Two columns are headed "${heading}". Remove or rename one.`);
}

function cellAt(places: number[], row: Cell[]): Cell {
  const cells = places.map((place) => row[place] ?? '');
  if (cells.length === 1) return cells[0] ?? '';
  return cells
    .filter((cell) => !isBlank(cell))
    .map(textOf)
    .join(', ');
}

function refuseMissing(missing: string[], header: Cell[]): never {
  throw unreadable(
    `The file has no column ${quoted(missing)}. Its header has ${quoted(header.map(textOf).filter(Boolean))}. ` +
      'Rename a column, or give a --map that names it or fixes its value.',
  );
}

/** Where each field's cells come from: the header, by way of the map, or else the map's fixed values. */
export function matchColumns(header: Cell[], fields: Fields, map: ImportMap) {
  const columns: Column[] = [];
  const missing: string[] = [];
  const used: number[] = [];

  for (const [name, field] of Object.entries(fields)) {
    const headings = headingsFor(name, map);
    const places = headings
      .map((heading) => placeOf(heading, header))
      .filter((place) => place >= 0);
    const meanings = new Map(Object.entries(map.values[name] ?? {}));
    const fixed = map.fixed[name];
    used.push(...places);

    function cellIn(row: Cell[]): Cell {
      const cell = cellAt(places, row);
      return meanings.get(textOf(cell)) ?? cell;
    }

    if (places.length > 0)
      columns.push({ ...field, name, heading: textOf(cellAt(places, header)), cellIn });
    else if (fixed !== undefined)
      columns.push({ ...field, name, heading: `${name} (fixed by the map)`, cellIn: () => fixed });
    else if (field.required) missing.push(...headings);
  }
  if (missing.length > 0) refuseMissing(missing, header);

  const ignoredColumns = header
    .map(textOf)
    .filter((heading, place) => heading && !used.includes(place));
  return { columns, ignoredColumns };
}
