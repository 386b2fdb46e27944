import { describe, expect, test } from 'vitest';

import { startBackend } from '../../../__tests__/support/backend';
import { importLines } from './importing';

const { addCompany } = await startBackend();

const HEADER = 'customerId,number,dueDate,amount';

async function startWithTwoDebtors() {
  const company = await addCompany();
  const load = (rows, options?) => importLines(company, 'open-items', [HEADER, ...rows], options);
  await company.office.push(
    'customers',
    { id: 'bakery', name: 'Bakery' },
    { id: 'deli', name: 'Deli' },
  );
  await load(['bakery,FV/1,2027-01-05,100', 'deli,FV/2,2027-01-06,50']);

  async function owed() {
    const { items } = await (await company.signIn()).pull('customers');
    return Object.fromEntries(
      items.map(({ id, openItems }) => [id, openItems.map((item) => item.amount)]),
    );
  }
  return { load, owed };
}

describe('a file that lacks a customer with open items', () => {
  const onlyDeli = ['deli,FV/2,2027-01-06,30'];

  test('is refused, with the way out', async () => {
    const { load } = await startWithTwoDebtors();

    await expect(load(onlyDeli)).rejects.toThrow(/"bakery".*--absent paid.*--absent keep/);
  });

  test.each([
    ['paid', []],
    ['keep', ['100.00']],
  ])('leaves them, with --absent %s, owing %j', async (absent, bakery) => {
    const { load, owed } = await startWithTwoDebtors();

    await load(onlyDeli, { absent });

    expect(await owed()).toEqual({ bakery, deli: ['30.00'] });
  });
});

test.each([
  ['an unknown customer', 'nobody,FV/3,2027-01-06,50', 'customerId'],
  ['a repeated number', 'deli,FV/2,2027-01-06,50', 'number'],
  ['a negative amount', 'deli,FV/3,2027-01-06,-50', 'amount'],
])('%s is traced to its own row', async (_, row, column) => {
  const { load } = await startWithTwoDebtors();

  const { problems } = await load(['deli,FV/2,2027-01-06,50', row]);

  expect(problems).toMatchObject([{ row: 3, column }]);
});
