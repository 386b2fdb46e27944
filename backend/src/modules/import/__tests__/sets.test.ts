import { describe, expect, test } from 'vitest';

import { startBackend } from '../../../__tests__/support/backend';
import { importLines } from './importing';

const { addCompany } = await startBackend();

const PRODUCTS = ['id,name,netPrice,vatRate,costPrice', 'a,Cola,10,23,8', 'b,Crisps,5,23,3'];

async function startImporting() {
  const company = await addCompany();
  const phone = await company.signIn('anna');
  return {
    load: (set, ...lines) => importLines(company, set, lines),
    pulled: async (set) => (await phone.get(`/sync/${set}`)).body.items,
  };
}

test.each([
  [
    'customers',
    'customers',
    ['ID,Name,Route day', '007,Larder,Thursday'],
    { id: '007', routeDay: 4 },
  ],
  ['packagings', 'packagings', ['id,name,deposit_net', 'crate,Crate,4'], { depositNet: '4.00' }],
  [
    'rebate-rules',
    'prices',
    ['id,rebateGroupId,productId,categoryId,percent', 'r,shops,a,,5%'],
    { productId: 'a', percent: '5' },
  ],
  ['stock', 'stock', ['productId,warehouseId,qty', 'a,van-anna,12'], { productId: 'a', qty: '12' }],
])('a file of %s reaches the phone', async (set, pulledSet, lines, item) => {
  const { load, pulled } = await startImporting();
  await load('products', ...PRODUCTS);

  await load(set, ...lines);

  expect(await pulled(pulledSet)).toMatchObject([item]);
});

test('a column that the file lacks leaves its field as it was', async () => {
  const { load, pulled } = await startImporting();
  await load('products', ...PRODUCTS);

  await load('products', 'id,netPrice', 'b,6');

  expect((await pulled('products')).at(-1)).toMatchObject({
    name: 'Crisps',
    netPrice: '6.00',
    costPrice: '3.00',
  });
});

test('a blank cell clears its field', async () => {
  const { load, pulled } = await startImporting();
  await load('customers', 'id,name,phone,creditLimit', 'c,Larder,555 0100,500');

  await load('customers', 'id,name,phone,creditLimit', 'c,Larder,,');

  expect(await pulled('customers')).toMatchObject([{ phone: null, creditLimit: '0.00' }]);
});

test('a rebate rule can be given a new percent alone', async () => {
  const { load, pulled } = await startImporting();
  await load('rebate-rules', 'id,rebateGroupId,categoryId,percent', 'r,shops,drinks,5');

  await load('rebate-rules', 'id,percent', 'r,7');

  expect(await pulled('prices')).toMatchObject([{ categoryId: 'drinks', percent: '7' }]);
});

describe('a file with bad rows', () => {
  const lines = [
    'id,Name,Net price,vatRate,packagingId',
    'a,Cola,10,23,',
    'b,,5,23,',
    'c,Tea,cheap,23,',
    'd,Beer,2,23,barrel',
  ];

  test('names each by row and heading', async () => {
    const { load } = await startImporting();

    expect((await load('products', ...lines)).messages).toEqual([
      expect.stringMatching(/^Row 3, column "Name": Is blank/),
      expect.stringMatching(/^Row 4, column "Net price": "cheap"/),
      expect.stringMatching(/^Row 5, column "packagingId": .*barrel/),
    ]);
  });

  test("names a row's unknown id along with its bad cell", async () => {
    const { load } = await startImporting();

    const { problems } = await load('products', lines[0], 'c,Tea,cheap,23,barrel');

    expect(problems).toMatchObject([{ column: 'Net price' }, { column: 'packagingId' }]);
  });

  test('writes not even its good ones', async () => {
    const { load, pulled } = await startImporting();

    await load('products', ...PRODUCTS, 'c,Tea,cheap,23,1');

    expect(await pulled('products')).toEqual([]);
  });

  test('says once which column a new item needs', async () => {
    const { load } = await startImporting();

    const { messages } = await load('products', 'id,name,netPrice', 'a,Cola,10', 'b,Tea,5');

    expect(messages).toEqual([expect.stringMatching(/"vatRate": .*no such column.*--map/)]);
  });
});

test('a barcode on two products is refused', async () => {
  const { load } = await startImporting();
  await load('products', ...PRODUCTS);

  const { messages } = await load('products', 'id,barcodes', 'a,036000291452', 'b,0036000291452');

  expect(messages).toEqual([expect.stringMatching(/^Row 3.*also in row 2/)]);
});

test("a product with a packaging's id is traced to its row", async () => {
  const { load } = await startImporting();
  await load('packagings', 'id,name', 'b,Crate');

  const { messages } = await load('products', ...PRODUCTS);

  expect(messages).toEqual(['Row 3, column "id": "b" is already the id of a packaging']);
});

test('stock listed twice for one van names both rows', async () => {
  const { load } = await startImporting();
  await load('products', ...PRODUCTS);

  const { messages } = await load(
    'stock',
    'productId,warehouseId,qty',
    'a,van-anna,1',
    'a,van-ben,1',
    'a,van-anna,2',
  );

  expect(messages).toEqual([expect.stringMatching(/^Row 4.*also in row 2/)]);
});

describe('tasks', () => {
  const round = [
    'id,userId,title,dueDate,steps,planId,planName',
    't1,anna,Visit,2027-01-08,Check chiller|Take order *,north,North round',
    't2,anna,Collect,2027-01-07,,north,',
  ];

  test('a step marked with * is required', async () => {
    const { load, pulled } = await startImporting();

    await load('tasks', ...round);

    expect((await pulled('tasks'))[0].checklist).toMatchObject([
      { label: 'Check chiller', required: false },
      { label: 'Take order', required: true },
    ]);
  });

  test('a bad cell in the row that names a plan is not blamed on its other tasks', async () => {
    const { load } = await startImporting();

    const { problems } = await load('tasks', ...round.with(1, 't1,anna,Visit,soon,,north,North'));

    expect(problems).toMatchObject([{ row: 2, column: 'dueDate' }]);
  });

  test('a new plan spans its tasks', async () => {
    const { load, pulled } = await startImporting();

    await load('tasks', ...round);

    expect(await pulled('plans')).toMatchObject([
      { name: 'North round', startDate: '2027-01-07', endDate: '2027-01-08' },
    ]);
  });

  test("a later file with one of its tasks leaves the plan's dates alone", async () => {
    const { load, pulled } = await startImporting();
    await load('tasks', ...round);

    await load('tasks', round[0], 't1,anna,Visit,2027-01-08,,north,Renamed');

    expect(await pulled('plans')).toMatchObject([
      { name: 'Renamed', startDate: '2027-01-07', endDate: '2027-01-08' },
    ]);
  });
});
