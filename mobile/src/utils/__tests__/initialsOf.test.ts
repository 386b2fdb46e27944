import { initialsOf } from '../initialsOf';

test.each([
  ['Green Gate Grocers', 'GG'],
  ['Smith & Sons', 'SS'],
  ['żuraw (polish shop)', 'ŻP'],
  ['🍺 Taproom', 'T'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
