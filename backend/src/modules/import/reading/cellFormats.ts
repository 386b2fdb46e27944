import { strFromU8, unzipSync } from 'fflate';

// read-excel-file gives a cell's bare value. So 23% comes as 0.23, 00123 as 123 and #REF! as a blank,
// and only the workbook's own XML tells what the cell showed.

export type CellFormat = { row: number; column: number } & (
  { kind: 'percent' } | { kind: 'padded'; digits: number } | { kind: 'error' }
);

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const BUILT_IN_CODES = [
  ['9', '0%'],
  ['10', '0.00%'],
] as const;

function readPart(workbook: Buffer, path: string): string {
  const parts = unzipSync(workbook, { filter: ({ name }) => name.endsWith(path) });
  return Object.values(parts)
    .map((part) => strFromU8(part))
    .join('');
}

function tagsNamed(name: string, xml: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}(?:\\s[^>]*)?/?>`, 'g')) ?? [];
}

function attribute(name: string, tag = ''): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** By style number, without the literal text that a format adds. */
function readFormatCodes(workbook: Buffer): string[] {
  const styles = readPart(workbook, '/styles.xml');
  const codes = new Map<string, string>(BUILT_IN_CODES);
  for (const tag of tagsNamed('numFmt', styles)) {
    codes.set(
      attribute('numFmtId', tag),
      attribute('formatCode', tag).replace(/&quot;.*?&quot;|[\\_]./g, ''),
    );
  }
  const cellStyles = styles.split('cellXfs')[1] ?? '';
  return tagsNamed('xf', cellStyles).map((tag) => codes.get(attribute('numFmtId', tag)) ?? '');
}

function readSheetXml(workbook: Buffer, sheetIndex: number): string {
  const id = attribute('id', tagsNamed('sheet', readPart(workbook, '/workbook.xml'))[sheetIndex]);
  const links = tagsNamed('Relationship', readPart(workbook, '/workbook.xml.rels'));
  const target = attribute(
    'Target',
    links.find((link) => attribute('Id', link) === id),
  );
  return readPart(workbook, target.replace(/^\//, ''));
}

/** "B3" is row 2 and column 1. */
function placeOf(tag: string): { row: number; column: number } {
  const reference = attribute('r', tag);
  let column = 0;
  for (const letter of reference.replace(/\d/g, '')) {
    column = column * LETTERS.length + LETTERS.indexOf(letter) + 1;
  }
  return { row: Number(reference.replace(/\D/g, '')) - 1, column: column - 1 };
}

/** The cells of a sheet that show something other than their bare value. */
export function readCellFormats(workbook: Buffer, sheetIndex: number): CellFormat[] {
  const codes = readFormatCodes(workbook);
  const formats: CellFormat[] = [];

  for (const tag of tagsNamed('c', readSheetXml(workbook, sheetIndex))) {
    const code = codes[Number(attribute('s', tag))] ?? '';
    if (attribute('t', tag) === 'e') formats.push({ kind: 'error', ...placeOf(tag) });
    else if (code.includes('%')) formats.push({ kind: 'percent', ...placeOf(tag) });
    else if (/^00+$/.test(code))
      formats.push({ kind: 'padded', digits: code.length, ...placeOf(tag) });
  }
  return formats;
}
