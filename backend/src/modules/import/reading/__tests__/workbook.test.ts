import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { read } from './sampleFiles';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="9"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
const [PLAIN, PERCENT, DATE, FIVE_DIGITS] = ['s="0"', 's="1"', 's="2"', 's="3"'];

/** A cell is text, or its attributes and its stored value. */
function sheetXml(rows) {
  const rowsXml = rows.map((cells, index) => {
    const cellsXml = cells.map((cell, column) => {
      const [attributes, value] = Array.isArray(cell) ? cell : ['t="str"', cell];
      return `<c r="${'ABCDE'[column]}${index + 1}" ${attributes}><v>${value}</v></c>`;
    });
    return cells.length > 0 ? `<row r="${index + 1}">${cellsXml.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

function readWorkbook(sheets, options = {}) {
  const names = Object.keys(sheets);
  const listed = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const links = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONS}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${links.join('')}<Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    ],
    ['xl/styles.xml', STYLES],
    ...names.map((name) => [`xl/worksheets/${name}.xml`, sheetXml(sheets[name])]),
  ];
  const bytes = zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
  return read(bytes, { name: 'sample.xlsx', ...options });
}

describe('a workbook’s cell is read as it is shown', () => {
  it.each([
    ['vatRate', [PERCENT, '0.23'], '23'],
    ['netPrice', [PLAIN, '4.3499999999999996'], '4.35'],
    ['validTo', [DATE, '46394'], '2027-01-07'],
    ['name', [FIVE_DIGITS, '123'], '00123'],
    ['name', [PLAIN, '5.901234123457E12'], '5901234123457'],
  ])('%s %j is %s', async (field, cell, value) => {
    const { values } = await readWorkbook({
      Data: [
        ['id', field],
        ['1', cell],
      ],
    });

    expect(values).toEqual([{ id: '1', [field]: value }]);
  });
});

it.each([
  ['an id longer than a spreadsheet’s numbers', [PLAIN, '1234567890123450000'], 'lost its digits'],
  ['a formula’s error', ['t="e"', '#REF!'], "spreadsheet's error"],
])('%s is refused, in the row that the spreadsheet shows', async (_, cell, fault) => {
  const { problems } = await readWorkbook({ Data: [[], ['id', 'name'], [], [cell, 'Tea']] });

  expect(problems).toEqual([{ row: 4, column: 'id', message: expect.stringContaining(fault) }]);
});

describe('of several sheets', () => {
  const sheets = { Help: [['Read me']], North: [['id'], ['n']] };
  const withSouth = { ...sheets, South: [['id'], ['s']] };

  it('the one with our columns is read', async () => {
    expect((await readWorkbook(sheets)).values).toEqual([{ id: 'n' }]);
  });

  it('two that both have them need a choice', async () => {
    await expect(readWorkbook(withSouth)).rejects.toThrow('Choose one with --sheet');
  });

  it('the one that is named is read', async () => {
    expect((await readWorkbook(withSouth, { sheet: 'South' })).values).toEqual([{ id: 's' }]);
  });
});

it('a file that only has the name of a workbook is refused', async () => {
  await expect(read('id\n1', { name: 'sample.xlsx' })).rejects.toThrow("can't be read as an XLSX");
});
