import { truncateSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { readRecords } from '../readRecords';
import { FIELDS, fileWith, read } from './sampleFiles';

describe('a file reads the same as a clean one', () => {
  it.each([
    ['semicolons and a decimal comma', 'id;name;netPrice\n007;Tea, green;12,50'],
    ['tabs', 'id\tname\tnetPrice\n007\tTea, green\t12.50'],
    ['a byte order mark and CRLF', '\uFEFF"id",name,netPrice\r\n007,"Tea, green",12.50\r\n'],
    ['empty rows', '\nid;name;netPrice\n;;\n007;Tea, green;12.50\n\n'],
    ['a title above the header', 'Prices, north, 2027\n\nid;name;netPrice\n007;Tea, green;12.50'],
    ['other case, spaces and underscores', ' ID ;NAME;Net_Price\n007;Tea, green;12.50'],
    ['a space before its quotes', '"id"; "name"; netPrice\n007; "Tea, green"; 12.50'],
    ['its header repeated', 'id;name;netPrice\n007;Tea, green;12.50\nid;name;netPrice'],
  ])('with %s', async (_, content) => {
    expect(await read(content)).toMatchObject({
      values: [{ id: '007', name: 'Tea, green', netPrice: '12.5' }],
      messages: [],
    });
  });

  it('when it is named as windows-1252', async () => {
    const bytes = Buffer.from('id,name\n1,Caf\xe9 \x80', 'latin1');

    expect((await read(bytes, { encoding: 'windows-1252' })).values[0].name).toBe('Café €');
  });
});

it('a blank cell is null, and a column that the file lacks is absent', async () => {
  expect((await read('id,name\n1,')).values).toStrictEqual([{ id: '1', name: null }]);
});

it('columns that are none of ours are named', async () => {
  expect((await read('id,Colour\n1,red')).ignoredColumns).toEqual(['Colour']);
});

it('a lost letter does no harm in a column that is none of ours', async () => {
  expect((await read('id,Memo\n1,Caf\uFFFD')).values).toEqual([{ id: '1' }]);
});

describe('a bad row is named with its column and the way out', () => {
  it.each([
    ['id\n1\n\n1', 'Row 4, column "id": "1" is also in row 2'],
    ['Title\nid,name\n,Tea', 'Row 3, column "id": Is blank'],
    ['id,netPrice,name\n1,12,50,', 'Row 2: Has 4 cells under 3 headings'],
    ['id;netPrice\n1;12,50\n2;1.234', 'Row 3, column "netPrice": "1.234" could be 1.234 or 1234'],
    ['id;netPrice\n1;1.234', '--decimal-mark'],
    ['id,name\n1,Caf\uFFFD', 'Row 2, column "name": "Caf\uFFFD" has lost a letter'],
  ])('%j gives: %s', async (content, message) => {
    expect((await read(content)).messages).toEqual([expect.stringContaining(message)]);
  });

  it.each(['utf-8', 'latin1'])(
    'windows-1252 read as %s asks for the encoding',
    async (encoding) => {
      const { messages } = await read(Buffer.from('id,name\n1,5 \x80 off', 'latin1'), { encoding });

      expect(messages).toEqual([expect.stringMatching(/^Row 2, column "name".* --encoding/)]);
    },
  );

  it('and so is every other', async () => {
    const { problems } = await read('id,netPrice\n1,x\n2,5\n3,y');

    expect(problems.map((problem) => problem.row)).toEqual([2, 4]);
  });
});

describe('a whole file is refused', () => {
  it.each([
    ['', 'is empty'],
    ['1,Tea,12.50', 'no header row'],
    ['name\nTea', 'no column "id"'],
    ['id,name,NAME\n1,a,b', 'Two columns are headed "name"'],
    ['id,name\n1,"Tea\n2,Coffee', 'Row 2: a quotation mark'],
    ['i\0d\0', '--encoding utf-16'],
  ])('%j: %s', async (content, reason) => {
    await expect(read(content)).rejects.toThrow(reason);
  });

  it('for a heading in another encoding', async () => {
    await expect(read(Buffer.from('id,Caf\xe9\n1,Tea', 'latin1'))).rejects.toThrow(
      /^The heading "Caf." has lost a letter.* --encoding/,
    );
  });

  it('past the size limit', async () => {
    const path = fileWith('id');
    truncateSync(path, 201e6);

    await expect(readRecords(path, FIELDS)).rejects.toThrow('larger than 200 MB');
  });
});

describe('a map', () => {
  it.each([
    ['renames columns', 'Code\n1', { columns: { id: 'Code' } }, { id: '1' }],
    [
      'joins columns',
      'id,A,B,C\n1,Tea,NULL,green',
      { columns: { name: ['A', 'B', 'C'] } },
      { id: '1', name: 'Tea, green' },
    ],
    ['fixes a missing column', 'id\n1', { fixed: { vatRate: 23 } }, { id: '1', vatRate: '23' }],
    [
      'fixes no column that is there',
      'id,vatRate\n1,9',
      { fixed: { vatRate: 23 } },
      { id: '1', vatRate: '9' },
    ],
    [
      'translates values',
      'id,vatRate\n1,STD',
      { values: { vatRate: { STD: '23' } } },
      { id: '1', vatRate: '23' },
    ],
    [
      'says where the data starts',
      'id\nid\nMandatory\n1',
      { headerRow: 2, firstDataRow: 4 },
      { id: '1' },
    ],
  ])('%s', async (_, content, map, value) => {
    expect((await read(content, { map })).values).toEqual([value]);
  });

  it('written the wrong way round is refused', async () => {
    await expect(read('Code\n1', { map: { columns: { Code: 'id' } } })).rejects.toThrow(
      'names "Code" where it needs one of our fields',
    );
  });
});

it('a row of totals is named as one', async () => {
  const { messages } = await read('id,name,netPrice\n1,Tea,5\n,Total,5');

  expect(messages).toContain('Row 3: Looks like a row of totals. If so, remove it');
});
