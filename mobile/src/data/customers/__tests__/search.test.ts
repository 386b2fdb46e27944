import { aCustomer, startDay } from '@vanround/dev/testing';

import { searchCustomers } from '../reads';

const customers = [
  aCustomer({ name: 'Żabka Łódź', taxId: 'PL 522-307-12-41', routeDay: 1 }),
  aCustomer({ name: 'Königlich Essen', taxId: '811907980', routeDay: 4 }),
  aCustomer({ name: 'O’Brien’s Corner Larder', taxId: 'IE4821937T', routeDay: 4 }),
  aCustomer({ name: 'Éire 100%* Juice [new?]' }),
];

async function search(filters) {
  const { phone } = await startDay({ customers });
  return searchCustomers(phone.db, { limit: 10, ...filters });
}

async function namesFound(filters) {
  return (await search(filters)).matches.map((customer) => customer.name);
}

test.each([
  ['accents', 'koniglich', 'Königlich Essen'],
  ['word order', 'lodz zabka', 'Żabka Łódź'],
  ['the kind of apostrophe', "o'brien", 'O’Brien’s Corner Larder'],
  ['a tax ID’s stored prefix and dashes', '5223071241', 'Żabka Łódź'],
  ['a tax ID’s typed prefix and spaces', 'DE 811 907 980', 'Königlich Essen'],
])('search ignores %s', async (_ignored, query, name) => {
  expect(await namesFound({ query })).toEqual([name]);
});

test.each(['%', '*', '?', '['])('a typed %s is text, not a wildcard', async (query) => {
  expect(await namesFound({ query })).toEqual(['Éire 100%* Juice [new?]']);
});

test('a route day keeps only the customers visited on it', async () => {
  expect(await namesFound({ routeDay: 1 })).toEqual(['Żabka Łódź']);
});

test('an accented name sorts under its plain letter', async () => {
  const [first] = await namesFound({});

  expect(first).toBe('Éire 100%* Juice [new?]');
});

test('the total counts matches beyond the limit', async () => {
  const { matches, total } = await search({ limit: 1 });

  expect([matches.length, total]).toEqual([1, 4]);
});
