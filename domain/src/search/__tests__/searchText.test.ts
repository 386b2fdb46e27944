import { expect, test } from 'vitest';

import { bareTaxId, searchTextOf, searchWordsOf } from '../searchText';

const finds = (query, text) =>
  searchWordsOf(query).every((word) => searchTextOf(text).includes(word));

test.each([
  ['lodz zabka', 'Żabka Łódź'],
  ['koniglich', 'Königlich Essen'],
  ['koniglich', 'Königlich Essen'.normalize('NFD')],
  ['STRASSE', 'Hauptstraße'],
  ['smorrebrod', 'Smørrebrød'],
  ["o'neill", 'O’Neill & Sons'],
])('%s finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test('every word has to match', () => {
  expect(finds('zabka krakow', 'Żabka Łódź')).toBe(false);
});

test.each(['PL 526-104-08-28', 'pl5261040828', '526 104 08 28'])('%s is one tax ID', (taxId) => {
  expect(bareTaxId(taxId)).toBe('5261040828');
});
