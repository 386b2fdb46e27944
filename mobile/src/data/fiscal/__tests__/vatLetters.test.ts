import { lettersByRate } from '../pairing';

const programmed = [
  { letter: 'A', rate: '23' },
  { letter: 'D', rate: '0' },
  { letter: 'E', rate: null },
];

test('pairing again keeps 0% on the exempt letter', () => {
  expect(lettersByRate(programmed, { 0: 'E' })).toEqual({ 23: 'A', 0: 'E' });
});

test('pairing again drops a letter that now has another rate', () => {
  expect(lettersByRate(programmed, { 8: 'A' })).toEqual({ 23: 'A', 0: 'D' });
});
